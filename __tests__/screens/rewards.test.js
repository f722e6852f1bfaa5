import { act, screen } from '@testing-library/react-native';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { findBalance, renderRewards } from '../support/renderRewards.js';
import { buildScannedInvoices } from '../support/rewards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('shows a guest what rewards give and a sign-in button', async () => {
  await renderApp({ route: '/rewards' });

  expect(await screen.findByText('Earn coins and titles')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('tasks', () => {
  test('pays a task that a newly saved invoice completes', async () => {
    const { store } = await renderRewards(server, { route: '/rewards' });
    await screen.findByText(/^Save your first invoice/);

    await act(() => store.dispatch(saveInvoice(buildScannedInvoices(1)[0])));
    await pressButton('Claim 30');

    expect(await findBalance(30)).toBeOnTheScreen();
  });

  test('leads from an open task to the tab that advances it', async () => {
    await renderRewards(server, { route: '/rewards' });

    await pressButton('All tasks');
    await pressButton(/^Reach 100 invoices/);
    await pressButton('Scan invoices');

    expect(await screen.findByRole('tab', { name: 'Scan', selected: true })).toBeOnTheScreen();
  });

  test('awards a title whose task is claimed from the list of titles', async () => {
    await renderRewards(server, { route: '/titles', invoices: buildScannedInvoices(1) });

    await pressButton(/^First Scan/);
    await pressButton('Claim 30');

    expect(await screen.findByRole('radio', { name: 'First Scan' })).toBeOnTheScreen();
  });

  test('lets the member hide their title', async () => {
    await renderApp({ route: '/titles', server, session: await server.createDemoMember() });

    await pressByRole('radio', 'No title');

    expect(await screen.findByRole('radio', { name: 'No title', checked: true })).toBeOnTheScreen();
  });
});

describe('referrals', () => {
  test('shares the invite code', async () => {
    const { sharing, readUser } = await renderRewards(server, { route: '/referral' });

    await pressButton('Share');

    expect(sharing.sharedTexts).toEqual([expect.stringContaining((await readUser()).referralCode)]);
  });

  test("redeems a friend's code", async () => {
    const friend = await server.registerMember();
    await renderRewards(server, { route: '/referral' });

    await fillField('A friend’s code', friend.user.referralCode.toLowerCase());
    await pressButton('Redeem');

    expect(await screen.findByText('You’ve redeemed a friend’s code.')).toBeOnTheScreen();
  });

  test('explains an unknown invite code beside its field', async () => {
    await renderRewards(server, { route: '/referral' });

    await fillField('A friend’s code', '0000000000');
    await pressButton('Redeem');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No member has this code/);
  });
});

test('opens an offer from the purchase that prompted it, and reveals its code', async () => {
  const invoices = buildScannedInvoices(1, { category: 'drinks', storeName: '一葉茶屋' });
  await renderRewards(server, { route: '/rewards', invoices });

  await pressButton(/Because you shopped at 一葉茶屋/);
  await pressButton('Use this offer');

  expect(await screen.findByText('LATTE50')).toBeOnTheScreen();
});

test('tells a member without invoices how to get offers', async () => {
  await renderRewards(server, { route: '/rewards' });

  expect(await screen.findByText(/^Save invoices to get offers/)).toBeOnTheScreen();
});

test.each([
  [1, 'Balance: 1 coin'],
  [1280, 'Balance: 1,280 coins'],
])('reads a balance of %i to screen readers as "%s"', async (coins, expectedLabel) => {
  await renderRewards(server, { route: '/tasks', coins });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('lists a purchase in the coin history', async () => {
  await renderRewards(server, { route: '/coins', coins: 100, ownedItemIds: ['theme-oolong'] });

  expect(await screen.findByText('Oolong')).toBeOnTheScreen();
  expect(screen.getByText('−80')).toBeOnTheScreen();
});

describe('extra numbers', () => {
  test('are shown to a guest on Winning Numbers, apart from government prizes', async () => {
    const [{ numbers }] = (await server.sendRequest('GET', '/extra-draws')).draws;

    await renderApp({ route: '/winning-numbers', server });

    expect(await screen.findAllByText(numbers[0])).not.toHaveLength(0);
    expect(screen.getByText('Coins, not a government prize')).toBeOnTheScreen();
  });

  test('show their coins on the Invoice Detail of a winner', async () => {
    const session = await server.createDemoMember();
    const { wins } = await server.sendRequest('GET', '/extra-wins', session);

    await renderApp({ route: `/invoice/${wins[0].invoiceId}`, server, session });

    expect(await screen.findByText('You won 100 coins')).toBeOnTheScreen();
  });

  test('explain a match that was saved after the draw', async () => {
    const [{ monthKey, periodId, numbers }] = (await server.sendRequest('GET', '/extra-draws')).draws;
    const number = `AB12345${numbers[0]}`;
    const invoices = buildScannedInvoices(1, { number, date: `${monthKey}-15` });

    await renderRewards(server, { route: `/invoice/${periodId}_${number}`, invoices });

    expect(await screen.findByText('Not entered in Piaoji’s extra draw')).toBeOnTheScreen();
  });
});
