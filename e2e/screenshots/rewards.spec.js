import { createPoster, DELIVERY } from '../../__tests__/support/rewards.js';
import { test } from '../support/fixtures.js';

function scrollToText(page, text) {
  const locator = page.getByText(text).filter({ visible: true }).last();
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function captureRoute(app, route, expectedText, sceneName) {
  await app.navigate(route);
  await app.waitForText(expectedText);
  await app.capture(`rewards/${sceneName}`);
}

test('Rewards as a guest and as a new member', async ({ app, page, server }) => {
  await app.open('/rewards');
  await app.capture('rewards/guest');

  await page.route(`${server.url}/pet`, () => {});
  await app.dispatch('startSession', await server.registerMember());
  await app.capture('rewards/loading');
  await page.unroute(`${server.url}/pet`);
  await app.launch('/rewards');
  await app.waitForText('Save your first invoice');
  await app.capture('rewards/new-member');
  await app.pressButton('Feed');
  await app.waitForText('You need 10 more coins.');
  await app.capture('pet/low-balance');
  await app.pressButton('Close');

  await captureRoute(app, '/coins', 'No coins yet', 'coins-empty');
  await captureRoute(app, '/offers', 'No offers yet', 'offers-empty');
  await captureRoute(app, '/orders', 'No orders yet', 'orders-empty');
  await page.route(`${server.url}/referral`, (route) => route.abort());
  await captureRoute(app, '/referral', 'Try again', 'error');
  await app.navigate('/shop?kind=exportService');
  await app.waitForText('You need 200 more coins.');
  await app.capture('rewards/shop-low-balance');
  await app.pressButton('Close');
  await app.setIsOnline(false);
  await app.capture('rewards/shop-offline');
  await page.evaluate(() => window.piaoji.router.dismissTo('/rewards'));
  await app.capture('rewards/offline');
});

test('Tasks, offers and coins', async ({ app, page, server }) => {
  await app.open('/rewards', { session: await server.createDemoMember() });
  await app.waitForText('Second latte half price');
  await app.capture('rewards/home');
  await scrollToText(page, 'Invite friends');
  await app.capture('rewards/home-end');

  await captureRoute(app, '/tasks', 'Ready to claim', 'tasks');
  await app.pressButton(/^Save 1,000 together/);
  await app.capture('rewards/task-sheet');
  await app.pressButton('Close');
  await app.pressButton(/^10 invoices this month/);
  await app.capture('rewards/task-sheet-done');
  await app.pressButton('Close');
  await captureRoute(app, '/titles', 'Still to earn', 'titles');
  await captureRoute(app, '/referral', 'Your invite code', 'referral');
  await captureRoute(app, '/offers', 'Second latte half price', 'offers');
  await captureRoute(app, '/offers/removed', 'This offer has ended', 'offer-ended');
  await captureRoute(app, '/offers/second-latte', 'Use this offer', 'offer');
  await app.pressButton('Use this offer');
  await app.waitForText('LATTE50');
  await app.capture('rewards/offer-used');
  await captureRoute(app, '/coins', 'Bubble tea', 'coins');
  await page
    .getByRole('button', { name: /^Extra number match/ })
    .first()
    .click();
  await app.waitForText('You won 100 coins');
  await app.capture('rewards/invoice-extra-prize');
  await app.navigate('/winning-numbers');
  await scrollToText(page, /Members get coins/);
  await app.capture('rewards/extra-numbers');
});

test('Shop and orders', async ({ app, page, server }) => {
  const session = await server.createDemoMember();
  await createPoster(server, session)('/dev/coins', { amount: 120_000 });
  await app.open('/shop', { session });
  await app.waitForText('Oolong');
  await app.capture('rewards/shop');
  await scrollToText(page, 'Lucky mug');
  await app.capture('rewards/shop-goods');
  await scrollToText(page, 'Toys for Jiji');
  await app.capture('rewards/shop-pet-items');

  await app.pressButton(/^Jiji tote bag/);
  await app.capture('rewards/goods-sheet');
  await app.pressButton('Buy for 900 coins');
  await app.waitForText('Recipient');
  await app.pressButton('Back');
  await app.pressButton(/My orders/);
  await app.waitForText('Add delivery details');
  await app.capture('rewards/order-needs-address');
  await app.pressButton('Add delivery details');
  await app.pressButton('Save');
  await app.capture('rewards/delivery-errors');
  await app.fillField('Recipient', DELIVERY.recipientName);
  await app.fillField('Phone', DELIVERY.phone);
  await app.fillField('Postal code', DELIVERY.postalCode);
  await app.fillField('Address', DELIVERY.address);
  await app.pressButton('Save');
  await app.waitForText('Change delivery details');
  await app.capture('rewards/order-processing');
  await app.runPanelAction('Ship orders');
  await app.waitForText('Copy tracking number');
  await app.capture('rewards/order-shipped');
});

test('Themes', async ({ app, server }) => {
  const session = await server.createDemoMember();
  const { items } = await server.sendRequest('GET', '/shop', session);
  await app.open('/themes', { session });
  await app.waitForText('Piaoji Blue');
  await app.capture('rewards/themes');
  await app.pressButton(/^Lagoon/);
  await app.capture('rewards/theme-sheet');

  await app.launch('/rewards');
  await app.waitForText('Second latte half price');
  for (const { id, themeId, isOwned } of items.filter(({ kind }) => kind === 'theme')) {
    if (!isOwned) await createPoster(server, session)('/shop/buy', { itemId: id });
    await server.sendRequest('PUT', '/me/theme', { body: { themeId }, token: session.token });
    await app.dispatch('refreshUser');
    await app.capture(`rewards/${id}`);
  }
});
