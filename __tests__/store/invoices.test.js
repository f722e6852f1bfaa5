import { storeDraws } from '../../store/draws/thunks.js';
import { selectMonthSummaries } from '../../store/invoices/slice.js';
import {
  correctInvoice,
  deleteInvoice,
  editInvoice,
  findSimilarInvoice,
  importInvoices,
  restoreInvoice,
  saveInvoice,
} from '../../store/invoices/thunks.js';
import { buildDraft, listNumbers, openTestStore, TEST_DRAW } from '../support/testStore.js';

const CLAIMED_AT = '2026-12-10T00:00:00.000Z';

let store;
let invoice;

beforeEach(async () => {
  store = await openTestStore();
  await store.dispatch(storeDraws([TEST_DRAW]));
  ({ invoice } = await store.dispatch(saveInvoice(buildDraft({ amount: 45, note: 'lunch' }))));
});

describe('saveInvoice', () => {
  test('resolves with the prize result', () => {
    expect(invoice).toMatchObject({ prizeStatus: 'win', prizeTier: 'sixth', prizeAmount: 200 });
  });

  test('has written the invoice when it resolves', async () => {
    expect(await (await store.restart()).readAllInvoices()).toEqual([invoice]);
  });

  test('reports a duplicate and fills only its gaps', async () => {
    const result = await store.dispatch(saveInvoice(buildDraft({ amount: 99, randomCode: '1234' })));

    expect(result).toEqual({ isDuplicate: true, invoice: { ...invoice, randomCode: '1234' } });
  });

  test('treats the same number in another period as a new invoice', async () => {
    expect(await store.dispatch(saveInvoice(buildDraft({ date: '2026-08-05' })))).toMatchObject({ isDuplicate: false });
  });

  test('stores concurrent reads of one receipt as one invoice, in the month of its date', async () => {
    const drafts = [{ date: null, periodId: '11507-08' }, { date: '2026-08-05' }].map(buildDraft);

    await Promise.all(drafts.map((draft) => store.dispatch(saveInvoice(draft))));

    expect((await store.readAllInvoices()).map(({ date }) => date)).toEqual(['2026-10-05', '2026-08-05']);
  });

  test('keeps the object identity of the other invoices', async () => {
    await store.dispatch(saveInvoice(buildDraft({ number: 'CD00000000' })));

    expect(await store.readAllInvoices()).toContain(invoice);
  });

  test('updates the month summary', async () => {
    await store.dispatch(saveInvoice(buildDraft({ number: 'CD00000000', amount: 30 })));

    expect(store.select(selectMonthSummaries)).toEqual({ '2026-10': { count: 2, total: 75, foreignTotals: {} } });
  });

  test('rejects a date outside the period', async () => {
    await expect(store.dispatch(saveInvoice(buildDraft({ periodId: '11507-08' })))).rejects.toThrow(
      'DATE_OUTSIDE_PERIOD',
    );
  });
});

describe('a deleted invoice', () => {
  beforeEach(() => store.dispatch(deleteInvoice(invoice.id)));

  test('leaves its month and the wins', async () => {
    expect([await store.readAllInvoices(), await store.readWins()]).toEqual([[], []]);
  });

  test('is restored with its note', async () => {
    await store.dispatch(restoreInvoice(invoice));

    expect(await store.readWins()).toMatchObject([{ id: invoice.id, note: 'lunch' }]);
  });

  test('takes the new values when it is entered again', async () => {
    const result = await store.dispatch(saveInvoice(buildDraft({ amount: 54 })));

    expect(result).toMatchObject({ isDuplicate: false, invoice: { amount: 54, deletedAt: null } });
  });

  test('is not restored by an import', async () => {
    await store.dispatch(importInvoices([buildDraft({ source: 'carrier' })]));

    expect(await store.readAllInvoices()).toEqual([]);
  });

  test('is not restored by a note that is saved as its screen closes', async () => {
    await store.dispatch(editInvoice(invoice.id, { note: 'dinner' }));

    expect(await store.readAllInvoices()).toEqual([]);
  });
});

test('editInvoice updates the copy in the wins', async () => {
  await store.dispatch(editInvoice(invoice.id, { claimedAt: CLAIMED_AT }));

  expect(await store.readWins()).toMatchObject([{ claimedAt: CLAIMED_AT }]);
});

describe('correctInvoice', () => {
  test('replaces the amount under the same ID', async () => {
    await store.dispatch(correctInvoice(invoice.id, buildDraft({ amount: 54 })));

    expect(await store.readAllInvoices()).toMatchObject([{ id: invoice.id, amount: 54 }]);
  });

  test('moves the note to a corrected number and checks that number', async () => {
    await store.dispatch(correctInvoice(invoice.id, buildDraft({ number: 'AB12345670' })));

    expect(await store.readAllInvoices()).toMatchObject([
      { number: 'AB12345670', note: 'lunch', prizeStatus: 'noWin' },
    ]);
  });

  test('makes an invoice with a corrected number a typed one', async () => {
    await store.dispatch(correctInvoice(invoice.id, buildDraft({ number: 'AB12345670', source: 'ocr' })));

    expect(await store.readAllInvoices()).toMatchObject([{ source: 'manual' }]);
  });

  test('moves the invoice to the period of a corrected date', async () => {
    await store.dispatch(correctInvoice(invoice.id, buildDraft({ date: '2026-08-05' })));

    expect(await store.readAllInvoices()).toMatchObject([{ periodId: '11507-08' }]);
  });

  test.each([
    ['AD12345678', CLAIMED_AT],
    ['AB33333678', null],
  ])('after a claimed win is corrected to %s, claimedAt is %s', async (number, expectedClaimedAt) => {
    await store.dispatch(editInvoice(invoice.id, { claimedAt: CLAIMED_AT }));

    await store.dispatch(correctInvoice(invoice.id, buildDraft({ number })));

    expect(await store.readWins()).toMatchObject([{ number, claimedAt: expectedClaimedAt }]);
  });

  test('reports a corrected number that is already stored', async () => {
    await store.dispatch(saveInvoice(buildDraft({ number: 'AB12345670' })));

    const { isDuplicate } = await store.dispatch(correctInvoice(invoice.id, buildDraft({ number: 'AB12345670' })));

    expect(isDuplicate).toBe(true);
    expect(listNumbers(await store.readAllInvoices())).toEqual(['AB12345670']);
  });
});

describe('importInvoices', () => {
  const invalidDraft = buildDraft({ number: 'invalid' });
  const drafts = [buildDraft(), invalidDraft, buildDraft({ date: '2026-08-05' })];

  test('counts added, duplicate and invalid drafts', async () => {
    expect(await store.dispatch(importInvoices(drafts))).toEqual({
      addedCount: 1,
      duplicateCount: 1,
      invalidDrafts: [invalidDraft],
    });
  });

  test.each([
    ['an item name', { items: [{ name: '茶'.repeat(501) }] }],
    ['an item list', { items: Array(1000).fill({ name: '茶' }) }],
    ['a carrier name', { carrierName: '卡'.repeat(101) }],
  ])('adds an invoice with %s above the limit', async (_description, fields) => {
    const result = await store.dispatch(importInvoices([buildDraft({ number: 'CD00000000', ...fields })]));

    expect(result.addedCount).toBe(1);
  });

  test('writes nothing the second time', async () => {
    await store.dispatch(importInvoices(drafts));
    const entries = store.storage.getEntries();

    await store.dispatch(importInvoices(drafts));

    expect(store.storage.getEntries()).toEqual(entries);
  });

  test('reports progress after each period', async () => {
    const processedCounts = [];

    await store.dispatch(
      importInvoices(drafts, { onProgress: ({ processedCount }) => processedCounts.push(processedCount) }),
    );

    expect(processedCounts).toEqual([2, 3]);
  });
});

test.each([
  ['AD12345678', true],
  ['AB12345678', false],
  ['AD12345670', false],
])('findSimilarInvoice for %s finds the stored invoice: %s', async (number, isFound) => {
  expect(await store.dispatch(findSimilarInvoice(buildDraft({ number })))).toBe(isFound ? invoice : null);
});
