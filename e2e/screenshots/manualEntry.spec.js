import { buildWinningNumber } from '../../__tests__/support/sampleInvoices.js';
import { buildSampleDraw, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { addPeriods, getPeriodMonthKeys } from '../../domain/periods.js';
import { test } from '../support/fixtures.js';

const [latestDraw] = buildSampleDraws(getTaipeiDate(Date.now()));

test('Manual Entry', async ({ app, page }) => {
  async function typeDigits(digits) {
    for (const digit of digits) await app.pressButton(digit);
  }

  await app.open('/manual-entry');
  await app.capture('manual-entry/empty');
  await app.fillField('8 digits', '123');
  await app.pressButton('Save and check');
  await app.capture('manual-entry/invalid');
  await app.pressButton('Back');
  await app.capture('manual-entry/discard');
  await app.pressButton('Keep editing');
  await app.fillField('2 letters', buildWinningNumber(3, latestDraw));
  await app.fillField('Date', `${getPeriodMonthKeys(latestDraw.id)[0]}-15`);
  await app.pressButton('Save and check');
  await app.waitForText('Invoice saved');
  await app.capture('manual-entry/result');
  await app.pressButton('Enter another');
  await page.getByRole('tab', { name: 'Check only' }).click();
  await app.capture('check-only/empty');
  await typeDigits(latestDraw.first[0].slice(-3));
  await app.capture('check-only/win');
  await typeDigits(latestDraw.special.slice(-3));
  await app.capture('check-only/possible-special');
  await typeDigits('246');
  await app.capture('check-only/no-win');
  await app.dispatch('storeDraws', [buildSampleDraw(addPeriods(latestDraw.id, 1))]);
  await typeDigits(latestDraw.first[0].slice(-3));
  await app.capture('check-only/other-period');
});
