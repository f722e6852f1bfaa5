import { captureLoadStates } from '../support/captureLoadStates.js';
import { test } from '../support/fixtures.js';

test('Prize Account', async ({ app, page, server }) => {
  await app.open('/prize-account');
  await app.capture('prize-account/guest');
  const session = await server.registerMember();
  await captureLoadStates({ app, page, url: `${server.url}/prize-account`, scenePrefix: 'prize-account/' }, () =>
    app.dispatch('startSession', session),
  );
  await app.waitForText('Not set');
  await app.capture('prize-account/unset');
  await app.pressButton('Save and continue');
  await app.capture('prize-account/invalid');
  await app.pressButton('Choose a bank');
  await app.capture('prize-account/banks');
  await page.getByRole('radio', { name: /Chunghwa Post/ }).click();
  await app.fillField('Account number', '00212345676789');
  await app.capture('prize-account/form');
  await app.pressButton('Save and continue');
  await app.waitForText('Done');
  await app.capture('prize-account/ministry');
  await app.pressButton('Done');
  await app.capture('prize-account/pending');
  await app.pressButton('No, it was rejected');
  await app.waitForText('Reported by you');
  await app.setIsOnline(false);
  await app.capture('prize-account/rejected-offline');
});

test("The demo member's prize account and cloud win", async ({ app, server }) => {
  await app.open('/prize-account', { session: await server.createDemoMember() });
  await app.waitForText('Confirmed by you');
  await app.capture('prize-account/active');
  await app.navigate('/wins');
  await app.waitForText('NT$500');
  await app.capture('prize-account/cloud-win');
});
