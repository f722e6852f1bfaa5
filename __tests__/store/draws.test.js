import { noop, range } from 'es-toolkit';
import { selectDraws, selectDrawsStatus, selectDrawSummary } from '../../store/draws/slice.js';
import { dismissDrawSummary, refreshDraws, storeDraws } from '../../store/draws/thunks.js';
import { editInvoice, importInvoices, saveInvoice } from '../../store/invoices/thunks.js';
import { restorePersistedSlices } from '../../store/storage/persistedSlices.js';
import { buildDraft, freezeDate, listNumbers, openTestStore, TEST_DRAW } from '../support/testStore.js';

const EXPECTED_SUMMARY = { periodIds: ['11509-10'], checkedCount: 2, winCount: 1, prizeTotal: 200 };
const OLD_DRAW = {
  ...TEST_DRAW,
  id: '11501-02',
  drawDate: '2026-03-25',
  claimStart: '2026-04-06',
  claimEnd: '2026-07-06',
};

let store;
let latestDraws;

async function handleRequest({ params }) {
  const periods = params ? [TEST_DRAW, OLD_DRAW].filter(({ id }) => id >= params.since) : latestDraws;
  return { data: { periods } };
}

async function readPrizeStatuses() {
  return (await store.readAllInvoices()).map(({ prizeStatus }) => prizeStatus);
}

beforeEach(async () => {
  freezeDate('2026-11-01T04:00:00Z');
  latestDraws = [TEST_DRAW];
  store = await openTestStore({ api: { request: handleRequest } });
  await store.dispatch(importInvoices([buildDraft(), buildDraft({ number: 'CD00000000', date: '2026-09-05' })]));
  freezeDate('2026-11-26T04:00:00Z');
});

test('new numbers turn pending invoices into results', async () => {
  expect(await readPrizeStatuses()).toEqual(['pending', 'pending']);

  await store.dispatch(refreshDraws());

  expect(await readPrizeStatuses()).toEqual(['win', 'noWin']);
});

test('pending invoices become unchecked when the draw date passes without numbers', async () => {
  await store.dispatch(storeDraws([]));

  expect(await readPrizeStatuses()).toEqual(['unchecked', 'unchecked']);
});

test('the summary of a draw survives a restart', async () => {
  await store.dispatch(refreshDraws());

  expect((await store.restart()).select(selectDrawSummary)).toEqual(EXPECTED_SUMMARY);
});

test('a dismissed summary does not return with the same numbers', async () => {
  await store.dispatch(refreshDraws());
  await store.dispatch(dismissDrawSummary());

  store = await store.restart();
  await store.dispatch(refreshDraws());

  expect(store.select(selectDrawSummary)).toBeNull();
});

test('a corrected list replaces the earlier results', async () => {
  await store.dispatch(refreshDraws());
  latestDraws = [{ ...TEST_DRAW, first: ['33333000'] }];

  await store.dispatch(refreshDraws());

  expect(listNumbers(await store.readWins())).toEqual(['CD00000000']);
});

test.each(range(8))('a recheck that is killed after %i writes is completed on the next launch', async (writeCount) => {
  store.storage.failWritesAfter(writeCount);
  await store.dispatch(storeDraws([TEST_DRAW])).catch(noop);

  store = await store.restart();
  await store.dispatch(refreshDraws());

  expect(await readPrizeStatuses()).toEqual(['win', 'noWin']);
  expect(store.select(selectDrawSummary)).toEqual(EXPECTED_SUMMARY);
});

test('a recheck that full storage refused is completed by the next refresh', async () => {
  store.storage.setIsFull(true);
  await store.dispatch(refreshDraws());
  store.storage.setIsFull(false);

  await store.dispatch(refreshDraws());

  expect(await readPrizeStatuses()).toEqual(['win', 'noWin']);
});

test('draws that full storage refused are stored by the next refresh', async () => {
  store.storage.setIsFull(true);
  await store.dispatch(refreshDraws());
  store.storage.setIsFull(false);
  await store.dispatch(refreshDraws());

  store = await store.restart();
  await store.dispatch(restorePersistedSlices());

  expect(store.select(selectDraws)).toEqual([TEST_DRAW]);
});

test('a win stays a win when it is edited while its numbers are not on the device', async () => {
  await store.dispatch(refreshDraws());
  store = await store.restart();

  await store.dispatch(editInvoice('11509-10_AB12345678', { note: 'lunch' }));
  await store.dispatch(storeDraws([]));

  expect(listNumbers(await store.readWins())).toEqual(['AB12345678']);
});

test('a recheck keeps a cloud win that the server found', async () => {
  await store.dispatch(importInvoices([buildDraft({ number: 'EF00000000', cloudPrizeTier: 'cloud500' })]));

  await store.dispatch(refreshDraws());

  expect(await store.readWins()).toContainEqual(expect.objectContaining({ number: 'EF00000000', prizeAmount: 500 }));
});

describe('an invoice of an older period', () => {
  beforeEach(async () => {
    await store.dispatch(saveInvoice(buildDraft({ date: '2026-01-05' })));
    await store.dispatch(refreshDraws());
  });

  test('is checked against its fetched draw', async () => {
    expect((await store.readAllInvoices()).at(-1)).toMatchObject({ periodId: OLD_DRAW.id, prizeStatus: 'win' });
  });

  test('is left out of the summary once its claim window has closed', () => {
    expect(store.select(selectDrawSummary)).toEqual(EXPECTED_SUMMARY);
  });
});

test('a malformed response keeps the stored draws', async () => {
  await store.dispatch(refreshDraws());
  latestDraws = [{ ...TEST_DRAW, first: [] }];

  await store.dispatch(refreshDraws());

  expect([store.select(selectDraws), store.select(selectDrawsStatus)]).toEqual([[TEST_DRAW], 'error']);
});
