import { noop } from 'es-toolkit';
import { registerCarrierSession } from '../../__tests__/support/carrierFixtures.js';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { captureLoadStates } from '../support/captureLoadStates.js';
import { test } from '../support/fixtures.js';

test('Carriers', async ({ app, server }) => {
  await app.open('/carriers');
  await app.capture('carriers/guest');
  await app.dispatch('startSession', await server.createDemoMember());
  await app.waitForText('Failed');
  await app.capture('carriers/list');
  await app.pressButton(/Failed/);
  await app.capture('carriers/failed-menu');
  await app.pressButton('Close');
  await app.pressButton(/Transit card/);
  await app.capture('carriers/menu');
  await app.pressButton('Rename');
  await app.capture('carriers/rename');
  await app.fillField('Name', '媽媽的敬老悠遊卡（放在玄關抽屜的那一張，搭公車用）');
  await app.pressButton('Save');
  await app.waitForText('媽媽的敬老悠遊卡');
  await app.pressButton('Link carrier');
  await app.capture('carriers/methods');
  await app.pressButton('Close');
  await app.setIsOnline(false);
  await app.capture('carriers/offline');
});

test('Carriers while loading and after a failure', async ({ app, page, server }) => {
  const session = await registerCarrierSession(server);
  // A refresh would request the list again.
  await page.route(`${server.url}/carriers/refresh`, noop);
  await captureLoadStates({ app, page, url: `${server.url}/carriers`, scenePrefix: 'carriers/' }, () =>
    app.open('/carriers', { session }),
  );
});

test('Link forms', async ({ app, server }) => {
  await app.open('/carriers/link?kind=telecom', { session: await registerCarrierSession(server) });
  await app.waitForText('Phone number');
  await app.capture('carriers/telecom-form');
  await app.navigate('/carriers/link?kind=crossBorderEmail');
  await app.capture('carriers/email-form');
  await app.navigate('/carriers/link?kind=creditCard');
  await app.pressButton('Continue');
  await app.capture('carriers/form-invalid');
});

test('Linking a carrier', async ({ app, page, server }) => {
  await page.clock.install();
  await app.open('/carriers/link?kind=nfc', { session: await registerCarrierSession(server) });
  await app.waitForText('Hold your card');
  await app.capture('carriers/nfc-reading');
  await page.clock.fastForward('01:00');
  await app.waitForText('No card found');
  await app.capture('carriers/nfc-timed-out');
  await app.runPanelAction('NFC off');
  await app.capture('carriers/nfc-off');
  await app.runPanelAction('No NFC');
  await app.capture('carriers/nfc-unsupported');
  await app.runPanelAction('NFC on');
  await app.runPanelAction('Tap an NFC card');
  await app.capture('carriers/nfc-form');

  await app.navigate('/carriers/link?kind=utility');
  await page.getByTestId('camera-preview').waitFor();
  await app.capture('carriers/bill-scan');
  await app.runPanelAction('Show a bill’s carrier');
  await app.waitForText('Bill scanned');
  await app.fillField('Name', '水費');
  await app.capture('carriers/bill-form');
  await app.pressButton('Continue');
  await page.getByLabel('Verification code', { exact: true }).fill(FAKE_VERIFY_CODE);
  await app.pressButton('Verify');
  await page.frameLocator('iframe').getByRole('button').waitFor();
  await app.capture('carriers/ministry-page');
  await page.evaluate(() => window.piaoji.services.webPage.failPage());
  await app.capture('carriers/ministry-page-error');
  await app.pressButton('Done');
  await app.waitForText('doesn’t list this carrier');
  await app.capture('carriers/link-failed');
});
