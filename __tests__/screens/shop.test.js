import { act, screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../../constants/themes.js';
import { fillField, pressButton } from '../support/interactions.js';
import { findBalance, renderRewards } from '../support/renderRewards.js';
import { buildScannedInvoices, DELIVERY, getTimeHoursAgo } from '../support/rewards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

/** Delays each `POST /shop/buy` until the returned function is called. */
function blockPurchases(api) {
  let unblock;
  const promise = new Promise((resolve) => {
    unblock = resolve;
  });
  api.interceptors.request.use(async (config) => {
    if (config.url === '/shop/buy') await promise;
    return config;
  });
  return unblock;
}

/** Makes each later `GET /me` fail, as when the connection drops just after a change. */
function failUserRequests(api) {
  api.interceptors.request.use((config) => {
    if (config.url === '/me') throw new Error('connection reset');
    return config;
  });
}

function dropNextPurchaseResponse(api) {
  const interceptorId = api.interceptors.response.use((response) => {
    if (response.config.url !== '/shop/buy') return response;
    api.interceptors.response.eject(interceptorId);
    throw new Error('connection reset');
  });
}

describe('shop', () => {
  test('restyles the app with a bought theme', async () => {
    await renderRewards(server, { route: '/themes', coins: 80 });

    await pressButton(/^Oolong/);
    await pressButton('Buy for 80 coins');
    await pressButton('Use this theme');

    await waitFor(() => expect(screen.getByText('My themes')).toHaveStyle({ color: THEMES.oolong.light.secondary }));
  });

  test('applies a theme although the member cannot be fetched again', async () => {
    const { api } = await renderRewards(server, { route: '/themes', coins: 80, ownedItemIds: ['theme-oolong'] });
    failUserRequests(api);

    await pressButton(/^Oolong/);
    await pressButton('Use this theme');

    expect(await screen.findByRole('button', { name: /^Oolong/ })).toHaveTextContent(/In use/);
  });

  test('shows the balance after a purchase although the member cannot be fetched again', async () => {
    const { api } = await renderRewards(server, { route: '/shop?kind=petFood', coins: 100 });
    failUserRequests(api);

    await pressButton('Buy for 10 coins');
    await pressButton('Close');

    expect(await findBalance(90)).toBeOnTheScreen();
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
    dropNextPurchaseResponse(api);

    await pressButton('Buy for 10 coins');
    await screen.findByText(/Can’t reach Piaoji/);
    await pressButton('Buy for 10 coins');

    await screen.findByText('Yum! Thank you!');
    expect(await readUser()).toMatchObject({ coins: 90 });
  });

  test('hides the error of a purchase that is retried', async () => {
    const { api } = await renderRewards(server, { route: '/shop?kind=petFood', coins: 100 });
    dropNextPurchaseResponse(api);
    await pressButton('Buy for 10 coins');
    await screen.findByText(/Can’t reach Piaoji/);

    await pressButton('Buy for 10 coins');

    expect(screen.queryByText(/Can’t reach Piaoji/)).toBeNull();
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

  test('only offers the delivery form when the member left before the purchase was confirmed', async () => {
    const { api } = await renderRewards(server, { route: '/rewards', coins: 900 });
    const unblockPurchases = blockPurchases(api);
    for (const name of ['Shop', /^Jiji tote bag/, 'Buy for 900 coins', 'Close', 'Back']) await pressButton(name);

    unblockPurchases();

    expect(await screen.findByRole('button', { name: 'Add address' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Recipient')).toBeNull();
  });

  test('shows an order that needs an address on the Rewards tab', async () => {
    await renderRewards(server, { route: '/rewards', coins: 600, ownedItemIds: ['goods-mug'] });

    expect(await screen.findByRole('button', { name: /My orders/ })).toHaveTextContent(/Needs address/);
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

  test('leads a member who cannot afford any food to the tasks', async () => {
    await renderRewards(server, { route: '/pet' });

    await pressButton('Feed');
    await pressButton('Earn coins');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('disables the other foods while one is being bought', async () => {
    const { api } = await renderRewards(server, { route: '/pet', coins: 100 });
    blockPurchases(api);

    await pressButton('Feed');
    await pressButton(/^Millet/);

    expect(await screen.findByRole('button', { name: /^Bubble tea/, disabled: true })).toBeOnTheScreen();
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
