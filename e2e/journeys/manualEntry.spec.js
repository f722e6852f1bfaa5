import { buildMatchingDigits, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { expect, test } from '../support/fixtures.js';

const [latestDraw] = buildSampleDraws(getTaipeiDate(Date.now()));

test('a guest types in an invoice, and claims the prize that the downloaded numbers give it', async ({ app, page }) => {
  await app.launch();

  await app.pressButton('Manual Entry');
  await page.getByRole('textbox', { name: '2 letters' }).click();
  await page.keyboard.type(`kt${buildMatchingDigits(latestDraw, 4)}`, { delay: 50 });
  await app.fillField('Date', `${getPeriodMonthKeys(latestDraw.id)[0]}-15`);
  await app.pressButton('Save and check');
  await app.pressButton('View invoice');
  await app.pressButton('Mark as claimed');
  await app.waitForText('Mark as not claimed');
  await app.launch();

  await expect(page.getByText('Claimed NT$1,000')).toBeVisible();
});
