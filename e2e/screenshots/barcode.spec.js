import { registerCarrierSession } from '../../__tests__/support/carrierFixtures.js';
import { captureLoadStates } from '../support/captureLoadStates.js';
import { expect, test } from '../support/fixtures.js';

const LOVE_CODE_PREFERENCE = {
  id: 'defaultLoveCode',
  value: { code: '0051', orgName: '財團法人示範身心障礙者暨偏鄉兒童社會福利慈善事業基金會' },
};

test('Barcode set-up', async ({ app, page, server }) => {
  await app.open('/barcode');
  await app.capture('barcode/guest');
  const session = await server.registerMember();
  await captureLoadStates({ app, page, url: `${server.url}/mobile-barcode`, scenePrefix: 'barcode/' }, () =>
    app.dispatch('startSession', session),
  );
  await app.waitForText('Add your mobile barcode');
  await app.capture('barcode/setup');
  await app.navigate('/carriers');
  await app.capture('carriers/no-barcode');
  await app.pressButton('Add mobile barcode');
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
  await app.pressButton('Change mobile barcode');
  await app.capture('barcode/change');
  await app.pressButton('Close');
  await app.pressButton('More');
  await app.pressButton('Remove mobile barcode');
  await app.capture('barcode/remove');
  await app.pressButton('Cancel');
  await app.runPanelAction(/^Change code/);
  await app.waitForText('Updating…');
  await server.runJobs();
  await app.waitForText('Import paused');
  await app.capture('barcode/code-changed');
});

test('Barcode after a failed import', async ({ app, server }) => {
  await app.open('/barcode', { session: await registerCarrierSession(server) });
  await app.waitForText('Show at checkout');
  await app.runPanelAction('Fail an import');
  await app.waitForText('Updating…');
  await expect(server.runJobs()).rejects.toThrow();
  await app.waitForText('Update failed');
  await app.capture('barcode/import-failed');
});

test.describe('without an AppID', () => {
  test.use({ serverEnvironment: { PLATFORM_APP_ID: '', PLATFORM_API_KEY: '' } });

  test('Imports and linking are unavailable', async ({ app, server }) => {
    await app.open('/barcode', { session: await server.registerMember() });
    await app.fillField('Mobile barcode', '/PJ7K2+Q');
    await app.capture('barcode/no-app-id-setup');
    await app.pressButton('Save');
    await app.waitForText('Import file');
    await app.capture('barcode/no-app-id');
    await app.pressButton('Carriers');
    await app.waitForText('No carriers linked yet');
    await app.capture('carriers/no-app-id');
    await app.navigate('/carriers/link?kind=utility');
    await app.waitForText('Linking isn’t available');
    await app.capture('carriers/no-app-id-link');
  });
});
