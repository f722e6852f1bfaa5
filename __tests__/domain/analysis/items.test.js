import { identity } from 'es-toolkit';
import { buildItemHistory } from '../../../domain/analysis/itemHistory.js';
import { rankItems } from '../../../domain/analysis/items.js';
import { buildInvoices, buildItem } from '../../support/spendingFixtures.js';

test('items are ranked by their number of invoices, not of lines', () => {
  const invoices = buildInvoices([
    { items: [buildItem('茶葉蛋', 13), buildItem('鮮乳', 92), buildItem('鮮乳', 92), buildItem('鮮乳', 92)] },
    { items: [buildItem('茶葉蛋', 13, 2)] },
  ]);

  expect(rankItems(invoices)).toMatchObject([
    { name: '茶葉蛋', count: 2, total: 39 },
    { name: '鮮乳', count: 1, total: 276 },
  ]);
});

test('names that differ in width, case or spaces are one item', () => {
  const invoices = buildInvoices(['鮮乳 936ml', '鮮乳９３６ＭＬ'].map((name) => ({ items: [buildItem(name, 92)] })));

  expect(rankItems(invoices)).toMatchObject([{ name: '鮮乳 936ml', count: 2 }]);
});

test.each([
  ['a discount', { items: [buildItem('自帶杯折扣', -5)] }],
  ['a free line', { items: [buildItem('點數', 0)] }],
  ['a line without a name', { items: [buildItem(' ', 20)] }],
  ['an item of a void invoice', { items: [buildItem('鮮乳', 92)], isVoid: true }],
  ['an item in a foreign currency', { items: [buildItem('Storage plan', 3)], currency: 'USD' }],
])('%s is not ranked', (_description, fields) => {
  expect(rankItems(buildInvoices([fields]))).toEqual([]);
});

test("an item's history lists each store's unit prices, oldest first", () => {
  const invoices = buildInvoices([
    { date: '2025-10-20', storeName: '超市', items: [buildItem('鮮乳', 95, 2), buildItem('雞蛋', 79)] },
    { date: '2025-10-10', storeName: '超商', items: [buildItem('鮮乳', 99)] },
    { date: '2025-10-01', storeName: '超市', items: [{ name: '鮮乳', qty: 3, amount: 276 }] },
  ]);

  expect(buildItemHistory(invoices, '鮮乳', identity).stores).toMatchObject([
    {
      key: '超市',
      prices: [
        { date: '2025-10-01', price: 92 },
        { date: '2025-10-20', price: 95 },
      ],
    },
    { key: '超商', prices: [{ date: '2025-10-10', price: 99 }] },
  ]);
});

test('a line without a quantity adds to the total but gives no price', () => {
  const invoices = buildInvoices([{ items: [{ name: '鮮乳', amount: 184 }] }]);

  expect(buildItemHistory(invoices, '鮮乳', identity)).toMatchObject({ total: 184, stores: [] });
});
