import { mergeRecords } from '../../../domain/sync/records.js';

const record = { id: '22555003', storeName: '小七', category: null, updatedAt: '2026-10-01T00:00:00.000Z' };

test('the later version of a record wins', () => {
  const later = { ...record, storeName: null, updatedAt: '2026-10-02T00:00:00.000Z' };

  expect([mergeRecords(record, later), mergeRecords(later, record)]).toEqual([later, later]);
});

test('a tie has the same winner in any argument and key order', () => {
  const other = { ...record, storeName: '巷口超商' };
  const reorderedOther = Object.fromEntries(Object.entries(other).reverse());

  expect(mergeRecords(record, other)).toEqual(mergeRecords(reorderedOther, record));
});
