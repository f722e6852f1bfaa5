import { createInvoice } from '../../../domain/invoices/invoice.js';
import { mergeInvoices } from '../../../domain/invoices/merge.js';
import { mergeInvoiceBatch } from '../../../domain/invoices/mergeInvoiceBatch.js';
import { resolveMaskedInvoices } from '../../../domain/invoices/resolveMaskedInvoices.js';

function buildInvoice(number, importDay, fields) {
  const draft = { number, date: '2026-10-01', sellerId: '22555003', amount: 45, source: 'carrier', ...fields };
  return createInvoice(draft, `2026-10-0${importDay}T00:00:00.000Z`);
}

function mergeListing(storedInvoices, listedInvoices) {
  return mergeInvoiceBatch(storedInvoices, resolveMaskedInvoices(storedInvoices, listedInvoices));
}

const unmasked = buildInvoice('AB12345001', 1);
const masked = buildInvoice('AB12345***', 2, { isVoid: true });

test('a masked invoice marks its earlier unmasked copy and is not listed itself', () => {
  const { changedInvoices, addedInvoices } = mergeListing([unmasked], [masked]);

  expect(changedInvoices).toContainEqual({ ...unmasked, isVoid: true });
  expect(addedInvoices).toEqual([]);
});

test.each([
  ['has another amount', [{ ...unmasked, amount: 60 }], [masked]],
  ['has another seller', [{ ...unmasked, sellerId: '11111111' }], [masked]],
  ['was scanned from paper', [{ ...unmasked, source: 'qr' }], [masked]],
  ['an earlier import listed beside it', [unmasked, masked], [masked]],
  ['is one of two candidates', [unmasked, buildInvoice('AB12345002', 1)], [masked]],
  ['is listed as valid in the same batch', [unmasked], [masked, unmasked]],
  [
    'was stored after the masked copy',
    [masked, buildInvoice('AB12345002', 3)],
    [buildInvoice('AB12345***', 4, { isVoid: true })],
  ],
])('a masked invoice does not mark an invoice that %s', (_description, storedInvoices, incomingInvoices) => {
  const { changedInvoices } = mergeListing(storedInvoices, incomingInvoices);

  expect(changedInvoices.filter(({ id }) => id !== masked.id)).toEqual([]);
});

describe('an invoice that a masked one has marked', () => {
  const { changedInvoices: storedInvoices } = mergeListing([unmasked], [masked]);
  const relisted = buildInvoice(unmasked.number, 3);

  test('is valid again when one import lists both', () => {
    const { changedInvoices } = mergeListing(storedInvoices, [masked, relisted]);

    expect(changedInvoices).toMatchObject([{ id: unmasked.id, isVoid: false }]);
  });

  test('stays valid when it then meets a copy that is still marked', () => {
    const [cleared] = mergeListing(storedInvoices, [masked, relisted]).changedInvoices;

    expect(mergeInvoices({ ...unmasked, isVoid: true }, cleared).isVoid).toBe(false);
  });

  test('stays marked when the earlier file is imported again', () => {
    expect(mergeListing(storedInvoices, [relisted]).changedInvoices).toEqual([]);
  });
});

test('equal masked numbers with another date or seller are separate invoices', () => {
  const others = [{ date: '2026-10-02' }, { sellerId: '11111111' }].map((fields) =>
    buildInvoice('AB12345***', 2, fields),
  );

  expect(mergeInvoiceBatch([], [masked, ...others]).addedInvoices).toHaveLength(3);
});

test('an invoice that occurs twice in a batch is added once', () => {
  expect(mergeInvoiceBatch([], [{ ...unmasked, amount: null }, unmasked]).addedInvoices).toEqual([unmasked]);
});
