import { test } from '../support/fixtures.js';

test('Export without the service', async ({ app, server }) => {
  await app.open('/export');
  await app.capture('export/guest');
  await app.open('/export', { session: await server.registerMember() });
  await app.waitForText('Unlock export');
  await app.capture('export/locked');
});

test('Export as its owner', async ({ app, page, server }) => {
  await app.open('/export', { session: await server.createDemoMember() });
  await app.waitForText('Export and share');
  await app.capture('export/month');
  await app.pressButton(/^Month/);
  await app.capture('export/month-sheet');
  await app.pressButton('Close');
  await app.setIsOnline(false);
  await page.getByRole('tab', { name: 'Range' }).click();
  await app.pressButton('Export and share');
  await app.waitForText(/^Exported/);
  await app.capture('export/done-offline');

  await app.setIsOnline(true);
  await page.evaluate(() =>
    Object.assign(window.piaoji.services.files, { writeCacheFile: () => new Promise(() => {}) }),
  );
  await app.pressButton('Export and share');
  await app.waitForText(/^Creating/);
  await app.capture('export/progress');
});
