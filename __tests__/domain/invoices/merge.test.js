import fc from 'fast-check';
import { applyEdit, markAddedByUser } from '../../../domain/invoices/edits.js';
import { createInvoice } from '../../../domain/invoices/invoice.js';
import { mergeInvoices } from '../../../domain/invoices/merge.js';

const TIMESTAMPS = [1, 2, 3, 4].map((day) => `2026-10-0${day}T00:00:00.000Z`);
const [DAY_1, DAY_2, DAY_3, DAY_4] = TIMESTAMPS;
const COFFEE = { name: '咖啡', qty: 1, unitPrice: 45, amount: 45 };
const TEA = { name: '紅茶', qty: 1, unitPrice: 30, amount: 30 };

function buildInvoice(fields, createdAt = DAY_1) {
  return createInvoice({ number: 'AB12345678', periodId: '11509-10', source: 'qr', ...fields }, createdAt);
}

describe('properties', () => {
  const editableFields = {
    date: fc.constantFrom(null, '2026-09-30', '2026-10-01'),
    amount: fc.constantFrom(null, 0, 45),
    note: fc.constantFrom('', 'lunch', 'dinner'),
    claimedAt: fc.constantFrom(null, DAY_1),
    deletedAt: fc.constantFrom(null, DAY_2),
  };
  const draftArbitrary = fc.record({
    ...editableFields,
    source: fc.constantFrom('qr', 'ocr', 'manual', 'carrier'),
    items: fc.constantFrom([], [COFFEE], [TEA], [{ name: '咖啡' }], [COFFEE, TEA]),
    isVoid: fc.boolean(),
    cloudPrizeTier: fc.constantFrom(null, 'cloud500', 'cloud2000'),
    prizeStatus: fc.constantFrom('pending', 'noWin'),
  });
  const timestampArbitrary = fc.constantFrom(...TIMESTAMPS);
  const editArbitrary = fc.tuple(fc.record(editableFields, { requiredKeys: [] }), timestampArbitrary);
  const invoiceArbitrary = fc
    .tuple(draftArbitrary, timestampArbitrary, fc.array(editArbitrary, { maxLength: 2 }))
    .map(([draft, createdAt, edits]) =>
      edits.reduce((invoice, [changes, now]) => applyEdit(invoice, changes, now), buildInvoice(draft, createdAt)),
    );

  function assertProperty(predicate) {
    fc.assert(fc.property(invoiceArbitrary, invoiceArbitrary, invoiceArbitrary, predicate), { seed: 1, numRuns: 1000 });
  }

  test('is commutative', () => {
    assertProperty((first, second) => {
      expect(mergeInvoices(first, second)).toEqual(mergeInvoices(second, first));
    });
  });

  test('is idempotent', () => {
    assertProperty((invoice) => {
      expect(mergeInvoices(invoice, { ...invoice })).toBe(invoice);
    });
  });

  test('is unchanged by merging an input again', () => {
    assertProperty((first, second) => {
      const merged = mergeInvoices(first, second);
      expect(mergeInvoices(merged, second)).toBe(merged);
    });
  });

  test('gives each edited field the same value in any grouping', () => {
    assertProperty((first, second, third) => {
      const leftGrouped = mergeInvoices(mergeInvoices(first, second), third);
      const rightGrouped = mergeInvoices(first, mergeInvoices(second, third));
      Object.keys(leftGrouped.editTimes).forEach((field) => expect(rightGrouped[field]).toBe(leftGrouped[field]));
    });
  });
});

test('the later edit of a field wins, even when it clears the field', () => {
  const earlier = applyEdit(buildInvoice(), { note: 'lunch' }, DAY_2);
  const later = applyEdit(buildInvoice(), { note: '' }, DAY_3);

  expect(mergeInvoices(earlier, later)).toMatchObject({ note: '', updatedAt: DAY_3 });
});

test('edits of different fields are both kept', () => {
  const noted = applyEdit(buildInvoice(), { note: 'lunch' }, DAY_2);
  const claimed = applyEdit(buildInvoice(), { claimedAt: DAY_3 }, DAY_3);

  expect(mergeInvoices(noted, claimed)).toMatchObject({ note: 'lunch', claimedAt: DAY_3 });
});

test('an edit on a slow clock still replaces the version that the user saw', () => {
  const seen = applyEdit(buildInvoice(), { note: 'lunch' }, DAY_4);

  expect(mergeInvoices(seen, applyEdit(seen, { note: 'dinner' }, DAY_2)).note).toBe('dinner');
});

test('a later scan blanks neither a note nor a claimed mark', () => {
  const edited = applyEdit(buildInvoice(), { note: 'lunch', claimedAt: DAY_2 }, DAY_2);
  const scanned = markAddedByUser(buildInvoice({}, DAY_3), DAY_3);

  expect(mergeInvoices(edited, scanned)).toMatchObject({ note: 'lunch', claimedAt: DAY_2 });
});

test('a second creation fills only the gaps of the first', () => {
  const second = buildInvoice({ amount: 99, sellerId: '22555003' }, DAY_2);

  expect(mergeInvoices(buildInvoice({ amount: 45 }), second)).toMatchObject({ amount: 45, sellerId: '22555003' });
});

test('a scanned amount replaces a typed 0', () => {
  const typed = buildInvoice({ source: 'manual', amount: 0 });

  expect(mergeInvoices(typed, buildInvoice({ amount: 99 }, DAY_2)).amount).toBe(99);
});

test.each([
  ['no items', []],
  ['fewer items', [COFFEE]],
  ['items without prices', [{ name: '咖啡' }, { name: '紅茶' }]],
])('an earlier copy with %s takes the complete items', (_description, items) => {
  const complete = buildInvoice({ items: [COFFEE, TEA] }, DAY_2);

  expect(mergeInvoices(buildInvoice({ items }), complete).items).toEqual([COFFEE, TEA]);
});

test.each([
  ['a later import', DAY_3, buildInvoice({ source: 'carrier' }, DAY_4)],
  ['an earlier edit', DAY_3, applyEdit(buildInvoice(), { note: 'lunch' }, DAY_2)],
  ['a later edit', null, applyEdit(buildInvoice(), { note: 'lunch' }, DAY_4)],
  ['a later scan', null, markAddedByUser(buildInvoice({}, DAY_4), DAY_4)],
])('a deletion merged with %s has deletedAt %s', (_description, expectedDeletedAt, other) => {
  const tombstone = applyEdit(buildInvoice(), { deletedAt: DAY_3 }, DAY_3);

  expect(mergeInvoices(tombstone, other).deletedAt).toBe(expectedDeletedAt);
});

test('a price that the right QR code completes replaces its first digits', () => {
  const leftOnly = buildInvoice({ items: [{ ...COFFEE, unitPrice: 4, amount: 4 }] });

  expect(mergeInvoices(leftOnly, buildInvoice({ items: [COFFEE] }, DAY_2)).items).toEqual([COFFEE]);
});

test.each([
  ['manual', 'carrier', 'carrier'],
  ['qr', 'carrier', 'qr'],
  ['carrier', 'qr', 'qr'],
  ['manual', 'qr', 'manual'],
])('source %s merged with a later %s is %s', (source, laterSource, expectedSource) => {
  const merged = mergeInvoices(buildInvoice({ source }), buildInvoice({ source: laterSource }, DAY_2));

  expect(merged.source).toBe(expectedSource);
});
