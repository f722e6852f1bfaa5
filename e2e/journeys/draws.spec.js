import { buildSampleCloudNumbers } from '../../dev/demo/sampleCloudPrizes.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getNextDrawPeriodId, getPeriodMonthKeys } from '../../domain/periods.js';
import { chooseFile } from '../support/chooseFile.js';
import { expect, test } from '../support/fixtures.js';

test('an invoice from a file wins a cloud-exclusive prize in the next draw', async ({ app, page, server }) => {
  const periodId = getNextDrawPeriodId(getTaipeiDate(Date.now()));
  const [number] = buildSampleCloudNumbers(periodId, 'cloud2000');
  const row = `M|手機條碼|/TEST+01|${getPeriodMonthKeys(periodId)[0]}-01|11111111|測試商店|${number}|80|開立|`;
  await app.open('/import', { session: await server.registerMember() });

  await chooseFile(page, { name: 'invoices.csv', mimeType: 'text/csv', buffer: Buffer.from(row) });
  await app.pressButton('Import 1 invoice');
  await app.waitForText('1 invoice added');
  await app.dispatch('syncNow');
  await app.navigate('/wins');
  await app.runPanelAction('Publish the next draw');

  await expect(page.getByText('NT$2,000').filter({ visible: true }).first()).toBeVisible();
});
