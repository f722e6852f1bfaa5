import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildWinningNumber, TIME_IN_CLAIM_WINDOW } from '../support/sampleInvoices.js';
import { setSystemTime } from '../support/systemTime.js';

beforeEach(() => setSystemTime(TIME_IN_CLAIM_WINDOW));

test('shows a prize of 200 offline when the last 3 digits match a first number', async () => {
  await renderApp({ route: '/manual-entry', isOnline: false });

  await fillField('2 letters', 'KT');
  await fillField('8 digits', buildWinningNumber(3).slice(2));
  await fillField('Date', '2026-10-05');
  await pressButton('Save and check');

  expect(await screen.findByText('Sixth prize NT$200')).toBeOnTheScreen();
});
