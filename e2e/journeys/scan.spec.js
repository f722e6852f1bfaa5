import { choosePhoto } from '../support/choosePhoto.js';
import { expect, test } from '../support/fixtures.js';

/** Photographs a receipt that wins in the latest draw, then erases the scan that showing it caused. */
async function photographWinningReceipt({ app, page }, path) {
  await app.open('/scan');
  await app.runPanelAction('Win');
  await app.waitForText('1 scanned');
  await page.getByTestId('sample-receipt').screenshot({ path });
  await page.evaluate(() => window.localStorage.clear());
}

test('a photo of an invoice shows its prize and stays in the Passbook, offline', async ({ app, page }, testInfo) => {
  const photoPath = testInfo.outputPath('receipt.jpg');
  await photographWinningReceipt({ app, page }, photoPath);
  const requestedHosts = new Set();
  page.on('request', (request) => requestedHosts.add(new URL(request.url().replace(/^blob:/, '')).hostname));
  await app.open('/scan');
  await app.setIsOnline(false);

  await choosePhoto(page, photoPath);
  await expect(page.getByRole('button', { name: /Fifth prize NT\$1,000.*Keep the paper/ })).toBeVisible();

  await app.launch();
  await page.getByPlaceholder('Search stores or items').fill('肉桂捲');
  await page.getByRole('button', { name: /NT\$245/ }).click();
  for (const itemName of ['大杯拿鐵', '肉桂捲', '自帶杯折扣']) {
    await expect(page.getByText(itemName, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  expect(['localhost', '127.0.0.1']).toEqual(expect.arrayContaining([...requestedHosts]));
});
