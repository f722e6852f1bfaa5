import { act, screen } from '@testing-library/react-native';
import { buildSampleDraw } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodId } from '../../domain/periods.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice, buildWinningNumber } from '../support/sampleInvoices.js';
import { setUpServer } from '../support/setUpServer.js';

const TODAY = getTaipeiDate(Date.now());
const UPCOMING_DRAW = buildSampleDraw(getPeriodId(TODAY));

const server = setUpServer();

/** Each request publishes one draw, and the previous period's may be outstanding too. */
async function publishUpcomingDraw() {
  await server.sendRequest('POST', '/dev/draws', { body: {} });
  await server.sendRequest('POST', '/dev/draws', { body: {} });
}

test.each([
  ['Sixth NT$200', buildWinningNumber(3, UPCOMING_DRAW)],
  ['No win', 'AB12345678'],
])('a pending invoice becomes "%s" when the new numbers are downloaded', async (expectedLabel, number) => {
  const invoices = [buildInvoice({ number, date: TODAY })];
  const { network } = await renderApp({ server, invoices, isOnline: false });
  await screen.findByText('Not yet drawn');

  await publishUpcomingDraw();
  await act(() => network.setIsOnline(true));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
