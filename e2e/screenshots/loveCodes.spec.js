import { captureLoadStates } from '../support/captureLoadStates.js';
import { test } from '../support/fixtures.js';

test('Love Codes', async ({ app, page, server }) => {
  await app.open('/love-codes');
  await app.capture('love-codes/guest');
  await app.open('/me', { session: await server.registerMember() });
  await app.setIsOnline(false);
  await app.navigate('/love-codes');
  await app.waitForText('Try again');
  await app.capture('love-codes/offline');
  await app.setIsOnline(true);
  await app.waitForText('Organisations');
  await app.capture('love-codes/list');
  await page.getByRole('searchbox', { name: 'Search by code or name' }).fill('4242');
  await app.capture('love-codes/unlisted');
  await app.pressButton('Use it anyway');
  await app.waitForText('Not in the Ministry’s list');
  await app.capture('love-codes/unlisted-default');
  await page.getByRole('radio', { name: /山徑/ }).click();
  await app.capture('love-codes/default');
});

test('Love Codes while loading and after a failure', async ({ app, page, server }) => {
  const session = await server.registerMember();
  await captureLoadStates({ app, page, url: `${server.url}/love-codes`, scenePrefix: 'love-codes/' }, () =>
    app.open('/love-codes', { session }),
  );
});
