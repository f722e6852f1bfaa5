import { noop, range, sumBy } from 'es-toolkit';
import { buildExportRows } from '../../domain/export/exportRows.js';
import { createFakeFiles } from '../../dev/fakes/files.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import common from '../../locales/en/common.json' with { type: 'json' };
import exportTexts from '../../locales/en/export.json' with { type: 'json' };
import { openAccount } from '../../store/account/thunks.js';
import { createAppStore } from '../../store/createAppStore.js';
import { exportInvoices } from '../../store/export/thunks.js';
import { importInvoices } from '../../store/invoices/thunks.js';
import { readWorkbookRows } from '../support/readWorkbook.js';
import { buildInvoices, buildItem } from '../support/spendingFixtures.js';

const labels = { ...exportTexts.workbook, categories: common.categories };

async function exportRows(fieldsList, { monthKeys = ['2025-10'], onProgress = noop, files = createFakeFiles() } = {}) {
  const { dispatch } = createAppStore({ storage: createFakeStorage(), files });
  await dispatch(openAccount('member-1'));
  await dispatch(importInvoices(buildInvoices(fieldsList)));
  const { uri } = await dispatch(exportInvoices({ monthKeys, labels, onProgress }));
  return readWorkbookRows(await files.readBytes(uri));
}

test('a date is a date cell', async () => {
  const [row] = await exportRows([{ date: '2025-10-01' }]);

  expect(row.Date.toISOString()).toBe('2025-10-01T00:00:00.000Z');
});

test('quantities and amounts are number cells', async () => {
  const rows = await exportRows([{ amount: 45.75, items: [buildItem('汽油', 30.5, 1.5)] }]);

  expect(rows).toMatchObject([{ Quantity: 1.5, 'Unit price': 30.5, Amount: 45.75, 'Invoice total': 45.75 }]);
});

test('a seller ID keeps its leading zeros', async () => {
  expect(await exportRows([{ sellerId: '00000716' }])).toMatchObject([{ 'Seller ID': '00000716' }]);
});

test.each(['=1+1', '@SUM(A1)', '-2+3', '007', '<b>"A&B"</b>', '第一行\n第二行', '𠮷野家 🍜'])(
  'the text %j stays text',
  async (text) => {
    const rows = await exportRows([{ storeName: text, note: text, items: [buildItem(text, 100)] }]);

    expect(rows).toMatchObject([{ Store: text, Note: text, Item: text }]);
  },
);

test('a control character does not corrupt the file', async () => {
  const rows = await exportRows([{ items: [buildItem('鮮\u0001乳', 100)] }]);

  expect(rows).toMatchObject([{ Item: expect.stringMatching(/^鮮.?乳$/) }]);
});

test('an invoice without items has one row with its amount', async () => {
  expect(await exportRows([{ amount: 85 }])).toMatchObject([{ Item: null, Amount: 85, 'Invoice total': 85 }]);
});

test('a missing date or amount is an empty cell', async () => {
  const rows = await exportRows([{ date: null, periodId: '11409-10', amount: null }], { monthKeys: ['2025-09'] });

  expect(rows).toMatchObject([{ Date: null, Period: '11409-10', Amount: null }]);
});

test("the invoice totals add up to the Passbook's total", async () => {
  const items = [buildItem('鮮乳', 60), buildItem('雞蛋', 40)];

  const rows = await exportRows([{ items }, { amount: 85 }, { items, isVoid: true }]);

  expect(sumBy(rows, (row) => row['Invoice total'] ?? 0)).toBe(185);
});

test("a donated invoice's last 3 digits stay hidden", async () => {
  const rows = await exportRows([{ number: 'AB12345678', isDonated: true }]);

  expect(rows).toMatchObject([{ 'Invoice number': 'AB12345***', Status: 'Donated' }]);
});

test('a cloud invoice that was not compared with the cloud prizes is not exported as a plain "No win"', () => {
  const [invoice] = buildInvoices([{ source: 'carrier', prizeStatus: 'noWin' }]);

  const [{ status }] = buildExportRows(invoice, {});

  expect(labels.statuses[status]).toBe('Cloud prizes unchecked');
});

test('a foreign amount is marked with its currency', async () => {
  expect(await exportRows([{ amount: 10.98, currency: 'USD' }])).toMatchObject([{ Amount: 10.98, Currency: 'USD' }]);
});

test('progress is reported before each month and before the write', async () => {
  const steps = [];

  await exportRows([{}], { monthKeys: ['2025-09', '2025-10'], onProgress: (step) => steps.push(step) });

  expect(steps).toEqual([
    { progress: 0, monthKey: '2025-09' },
    { progress: 0.3, monthKey: '2025-10' },
    { progress: 0.6, monthKey: null },
  ]);
});

test('more than 50,000 rows are refused', async () => {
  const items = range(990).map(() => buildItem('蛋', 1));

  await expect(exportRows(range(51).map(() => ({ items })))).rejects.toMatchObject({ code: 'EXPORT_TOO_LARGE' });
});

test('a full device is reported', async () => {
  const files = { writeCacheFile: () => Promise.reject(new Error('ENOSPC')) };

  await expect(exportRows([{}], { files })).rejects.toMatchObject({ code: 'EXPORT_WRITE_FAILED' });
});
