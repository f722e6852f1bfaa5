import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { test } from '../support/fixtures.js';

const LOVE_CODE_PREFERENCE = { id: 'defaultLoveCode', value: { code: '0051', orgName: '財團法人示範社會福利基金會' } };

test('Barcode set-up', async ({ app, page, server }) => {
  await app.open('/barcode');
  await app.capture('barcode/guest');
  await app.dispatch('startSession', await server.registerMember());
  await app.waitForText('Add your mobile barcode');
  await app.capture('barcode/setup');
  await app.fillField('Mobile barcode', '/ABC12');
  await app.pressButton('Save');
  await app.capture('barcode/setup-invalid');
  await app.fillField('Mobile barcode', '/AB+1-.Z');
  await app.pressButton('Save');
  await app.waitForText('Import off');
  await app.capture('barcode/import-off');
  await app.pressButton('Enter code');
  await app.capture('barcode/verify-code');
  await app.pressButton('Close');
  await page.getByRole('tab', { name: 'Love code' }).click();
  await app.capture('barcode/no-love-code');
  await app.navigate('/carriers');
  await app.waitForText('No carriers linked yet');
  await app.capture('carriers/empty');
});

test('Barcode of the demo member', async ({ app, page, server }) => {
  await app.open('/barcode', { session: await server.createDemoMember() });
  await app.dispatch('saveRecords', 'preferences', [LOVE_CODE_PREFERENCE]);
  await app.waitForText('Show at checkout');
  await app.capture('barcode/mobile-barcode');
  await page.getByRole('tab', { name: 'Love code' }).click();
  await app.capture('barcode/love-code');
  await page.getByRole('tab', { name: 'Mobile barcode' }).click();
  await app.pressButton('More');
  await app.capture('barcode/menu');
  await app.pressButton('Close');
  await app.runPanelAction(/^Change code/);
  await app.waitForText('Updating…');
  await server.runJobs();
  await app.waitForText('Import paused');
  await app.capture('barcode/code-changed');
});

test('Barcode while loading and after a failure', async ({ app, page, server }) => {
  const pendingRoutes = [];
  await page.route('**/mobile-barcode', (route) => pendingRoutes.push(route));
  await app.open('/barcode', { session: await server.registerMember() });
  await page.getByLabel('Loading').last().waitFor();
  await app.capture('barcode/loading');
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await app.waitForText('This didn’t load');
  await app.capture('barcode/error');
});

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
  await app.pressButton('Close');
  await app.pressButton('Link carrier');
  await app.capture('carriers/methods');
  await app.pressButton('Close');
  await app.setIsOnline(false);
  await app.capture('carriers/offline');
});

test('Linking a carrier', async ({ app, page, server }) => {
  await app.open('/carriers/link?kind=nfc', { session: await server.createDemoMember() });
  await app.waitForText('Hold your card');
  await app.capture('carriers/nfc-reading');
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
  await app.pressButton('Done');
  await app.waitForText('Try again');
  await app.capture('carriers/link-failed');
});
