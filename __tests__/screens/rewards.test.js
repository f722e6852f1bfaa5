import { act, screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../../constants/themes.js';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { renderRewards } from '../support/renderRewards.js';
import { buildScannedInvoices, DELIVERY, getTimeHoursAgo } from '../support/rewards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

function findBalance(coins) {
  return screen.findByRole('button', { name: `Balance: ${coins} coins` });
}

test('shows a guest what rewards give and a sign-in button', async () => {
  await renderApp({ route: '/rewards' });

  expect(await screen.findByText('Earn coins and titles from tasks')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('tasks', () => {
  test('pays a task that a newly saved invoice completes', async () => {
    const { store } = await renderRewards(server, { route: '/rewards' });
    await screen.findByText('Save your first invoice');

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

  test('lets the member hide their title', async () => {
    await renderApp({ route: '/titles', server, session: await server.createDemoMember() });

    await pressByRole('radio', 'No title');

    expect(await screen.findByRole('radio', { name: 'No title', checked: true })).toBeOnTheScreen();
  });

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

test('lists a purchase in the coin history', async () => {
  await renderRewards(server, { route: '/coins', coins: 100, ownedItemIds: ['theme-oolong'] });

  expect(await screen.findByText('Oolong')).toBeOnTheScreen();
  expect(screen.getByText('−80')).toBeOnTheScreen();
});

describe('shop', () => {
  test('restyles the app with a bought theme', async () => {
    await renderRewards(server, { route: '/themes', coins: 80 });

    await pressButton(/^Oolong/);
    await pressButton('Buy for 80 coins');
    await pressButton('Use this theme');

    await waitFor(() => expect(screen.getByText('My themes')).toHaveStyle({ color: THEMES.oolong.light.secondary }));
  });

  test('returns to an unlocked export screen after selling its service', async () => {
    await renderRewards(server, { route: '/export', coins: 200, invoices: buildScannedInvoices(1) });

    await pressButton('Get it in the shop');
    await pressButton('Buy for 200 coins');
    await pressButton('Export invoices');

    expect(await screen.findByText('Excel workbook (.xlsx)')).toBeOnTheScreen();
  });

  test('is disabled offline, with a banner', async () => {
    const { network } = await renderRewards(server, { route: '/shop?kind=exportService', coins: 500 });
    await screen.findByRole('button', { name: 'Buy for 200 coins' });

    await act(() => network.setIsOnline(false));

    expect(await screen.findByRole('button', { name: 'Buy for 200 coins', disabled: true })).toBeOnTheScreen();
    expect(screen.getAllByText(/The shop needs a connection/)).not.toHaveLength(0);
  });

  test('charges once when a purchase is retried after its response was lost', async () => {
    const { api, readUser } = await renderRewards(server, { route: '/shop?kind=petFood', coins: 100 });
    const interceptorId = api.interceptors.response.use((response) => {
      if (response.config.url !== '/shop/buy') return response;
      api.interceptors.response.eject(interceptorId);
      throw new Error('connection reset');
    });

    await pressButton('Buy for 10 coins');
    await screen.findByText(/Can’t reach Piaoji/);
    await pressButton('Buy for 10 coins');

    await screen.findByText('Yum! Thank you!');
    expect(await readUser()).toMatchObject({ coins: 90 });
  });

  test('takes the delivery details of bought goods and shows the order', async () => {
    await renderRewards(server, { route: '/shop?kind=goods', coins: 900 });

    await pressButton('Buy for 900 coins');
    await fillField('Recipient', DELIVERY.recipientName);
    await fillField('Phone', DELIVERY.phone);
    await fillField('Postal code', DELIVERY.postalCode);
    await fillField('Address', DELIVERY.address);
    await pressButton('Save');

    expect(await screen.findByText(/We’re packing it/)).toBeOnTheScreen();
  });
});

describe('pet', () => {
  test.each([
    [94, 'Yum! Thank you!'],
    [95, 'Jiji has hatched!'],
    [100, 'Yum! Thank you!'],
  ])('at growth %i reacts to 5 points of food with "%s"', async (growth, expectedText) => {
    await renderRewards(server, { route: '/pet', coins: 10, pet: { growth } });

    await pressButton('Feed');
    await pressButton(/^Millet/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('gives a daily gift once hatched', async () => {
    await renderRewards(server, { route: '/pet', pet: { growth: 100, lastFedAt: getTimeHoursAgo(1) } });

    await pressButton('Claim 5');

    expect(await findBalance(5)).toBeOnTheScreen();
  });

  test('is shown after an offline restart', async () => {
    const { network, restart } = await renderRewards(server, {
      route: '/pet',
      pet: { lastFedAt: getTimeHoursAgo(96) },
    });
    await screen.findByText('Jiji is hungry');

    await act(() => network.setIsOnline(false));
    await restart();

    expect(await screen.findByText('Jiji is hungry')).toBeOnTheScreen();
  });
});

describe('extra numbers', () => {
  test('are shown to a guest on Winning Numbers, apart from government prizes', async () => {
    await renderApp({ route: '/winning-numbers', server });

    expect(await screen.findAllByText('861')).not.toHaveLength(0);
    expect(screen.getByText('Coins, not a government prize')).toBeOnTheScreen();
  });

  test('show their coins on the Invoice Detail of a winner', async () => {
    const session = await server.createDemoMember();
    const { wins } = await server.sendRequest('GET', '/extra-wins', session);

    await renderApp({ route: `/invoice/${wins[0].invoiceId}`, server, session });

    expect(await screen.findByText('Piaoji extra number: 100 coins paid')).toBeOnTheScreen();
  });

  test('explain a match that was saved after the draw', async () => {
    const [{ monthKey, periodId, numbers }] = (await server.sendRequest('GET', '/extra-draws')).draws;
    const number = `AB12345${numbers[0]}`;
    const invoices = buildScannedInvoices(1, { number, date: `${monthKey}-15` });

    await renderRewards(server, { route: `/invoice/${periodId}_${number}`, invoices });

    expect(await screen.findByText('Not entered in Piaoji’s extra draw')).toBeOnTheScreen();
  });
});
