import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSampleDraw } from '../../dev/demo/sampleDraws.js';
import { getInvoiceId } from '../../domain/invoices/invoice.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { pressButton, pressByRole, setSwitch } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice, buildWinningNumber, DRAW, NEXT_DRAW, TIME_IN_CLAIM_WINDOW } from '../support/sampleInvoices.js';
import { setSystemTime } from '../support/systemTime.js';

beforeEach(() => setSystemTime(TIME_IN_CLAIM_WINDOW));

const PREVIOUS_DRAW = buildSampleDraw('11507-08');
const WINNING_INVOICE = buildInvoice({ number: buildWinningNumber(4) });
const NEXT_WINNING_INVOICE = buildInvoice({ number: buildWinningNumber(6, NEXT_DRAW), date: '2026-12-01' });

describe('Winning Numbers', () => {
  const route = '/winning-numbers';

  test('shows every number of the latest period', async () => {
    await renderApp({ route, draws: [{ ...DRAW, extraSixth: ['456'] }] });

    for (const number of [DRAW.special, DRAW.grand, ...DRAW.first, '456']) {
      expect(await screen.findByLabelText(number)).toBeOnTheScreen();
    }
  });

  test('shows the claim window of the selected period', async () => {
    await renderApp({ route });

    await pressByRole('tab', 'Jul–Aug 2026');

    expect(screen.getByText('Claim Oct 6 – Jan 5')).toBeOnTheScreen();
  });

  test('warns when the latest draw is not on the device', async () => {
    await renderApp({ route, draws: [PREVIOUS_DRAW], isOnline: false });

    expect(await screen.findByText('The numbers for Sep–Oct 2026 aren’t on this phone yet.')).toBeOnTheScreen();
  });

  test('says why a retry downloaded no draw', async () => {
    await renderApp({ route, draws: [], isOnline: false });

    await pressButton('Try again');

    expect(await screen.findByText(/^Can’t reach Piaoji/)).toBeOnTheScreen();
  });
});

describe('Wins', () => {
  test('opens from the Passbook banner', async () => {
    await renderApp({ invoices: [WINNING_INVOICE] });

    await pressButton(/^1 win · NT\$1,000/);

    expect(await screen.findByText('A counter pays NT$996 after NT$4 stamp tax')).toBeOnTheScreen();
  });

  test('lists the soonest deadline first', async () => {
    setSystemTime('2027-02-10T12:00:00+08:00');
    await renderApp({ route: '/wins', invoices: [NEXT_WINNING_INVOICE, WINNING_INVOICE] });

    const [firstDeadline, secondDeadline] = await screen.findAllByText(/^Claim by/);

    expect(firstDeadline).toHaveTextContent(/Mar 5/);
    expect(secondDeadline).toHaveTextContent(/May 5/);
  });

  test('moves a win to Claimed', async () => {
    await renderApp({ route: '/wins', invoices: [WINNING_INVOICE] });

    await pressButton('Mark as claimed');

    expect(await screen.findByText('Claimed NT$1,000')).toBeOnTheScreen();
  });

  test('claims only one win on a double tap', async () => {
    await renderApp({ route: '/wins', invoices: [WINNING_INVOICE, buildInvoice({ number: buildWinningNumber(3) })] });
    const buttons = await screen.findAllByRole('button', { name: 'Mark as claimed' });

    buttons.forEach((button) => fireEvent.press(button));
    await pressButton('Undo');

    expect(await screen.findByText('NT$1,200')).toBeOnTheScreen();
  });

  test('does not count a match on a void invoice', async () => {
    await renderApp({ route: '/wins', invoices: [{ ...WINNING_INVOICE, isVoid: true }] });

    expect(await screen.findByText('Nothing is waiting to be claimed.')).toBeOnTheScreen();
  });

  // The screen tests run in America/Los_Angeles, 16 hours behind Taipei in March.
  test.each([
    ['2027-03-04T07:50:00', 'Claim by Mar 5 · 1 day left'],
    ['2027-03-04T08:00:00', 'Claim by Mar 5 · Last day'],
    ['2027-03-05T07:50:00', 'Claim by Mar 5 · Last day'],
    ['2027-03-05T08:00:00', 'Expired NT$1,000'],
  ])('at %s local time shows "%s"', async (localTime, expectedText) => {
    setSystemTime(localTime);

    await renderApp({ route: '/wins', invoices: [WINNING_INVOICE] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('draw summary', () => {
  async function renderAfterDraw() {
    const app = await renderApp({ invoices: [NEXT_WINNING_INVOICE, buildInvoice({ date: '2026-11-20' })] });
    await act(() => app.store.dispatch(storeDraws([NEXT_DRAW])));
    return app;
  }

  test('reports how many invoices were checked and what they won', async () => {
    await renderAfterDraw();

    expect(await screen.findByText('Nov–Dec 2026: 2 checked')).toBeOnTheScreen();
    expect(screen.getByText('1 invoice won NT$10,000!')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { restart } = await renderAfterDraw();

    await pressButton('Dismiss the draw summary');
    await restart();
    await screen.findByText('Dec 2026');

    expect(screen.queryByText(/2 checked/)).not.toBeOnTheScreen();
  });
});

describe('reminders', () => {
  function listClaimReminders({ scheduledNotifications }) {
    return scheduledNotifications.filter(({ id }) => id.startsWith('claim'));
  }

  async function renderWithReminders(route) {
    const { localNotifications } = await renderApp({
      route,
      invoices: [WINNING_INVOICE],
      prepare: (services) => services.localNotifications.requestPermission(),
    });
    await waitFor(() => expect(listClaimReminders(localNotifications)).not.toEqual([]));
    return localNotifications;
  }

  test('does not ask for the permission while there is no invoice', async () => {
    await renderApp();

    await screen.findByText('No invoices yet – scan one');

    expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
  });

  test('schedules the draw day after the user accepts the prompt', async () => {
    const { localNotifications } = await renderApp({ invoices: [buildInvoice()] });

    await pressButton('Remind me');

    await waitFor(() =>
      expect(localNotifications.scheduledNotifications[0]).toMatchObject({
        title: 'Draw day for Nov–Dec 2026',
        url: '/winning-numbers',
      }),
    );
  });

  test('schedules reminders 14 and 2 days before a win expires', async () => {
    const localNotifications = await renderWithReminders('/');

    expect(listClaimReminders(localNotifications).map(({ title }) => title)).toEqual([
      '14 days left to claim NT$1,000',
      '2 days left to claim NT$1,000',
    ]);
  });

  test('opens the winning invoice when its reminder is tapped', async () => {
    const localNotifications = await renderWithReminders('/me');

    act(() => localNotifications.tapNotification(listClaimReminders(localNotifications)[0]));

    expect(await screen.findByText('Keep this paper invoice to claim')).toBeOnTheScreen();
  });

  test.each(['Mark as claimed', 'Delete invoice'])('cancels the claim reminders on "%s"', async (buttonName) => {
    const localNotifications = await renderWithReminders(`/invoice/${getInvoiceId(WINNING_INVOICE)}`);

    await pressButton(buttonName);

    await waitFor(() => expect(listClaimReminders(localNotifications)).toEqual([]));
  });

  test('cancels every reminder when Me turns them off', async () => {
    const localNotifications = await renderWithReminders('/me');

    await setSwitch('Prize reminders', false);

    await waitFor(() => expect(localNotifications.scheduledNotifications).toEqual([]));
  });

  test('offers Settings when the permission is denied', async () => {
    const { localNotifications } = await renderApp({ route: '/me' });
    localNotifications.promptAnswer = 'denied';

    await setSwitch('Prize reminders', true);

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
