import { noop, range } from 'es-toolkit';
import { GUEST_ACCOUNT_ID } from '../../store/account/slice.js';
import { adoptGuestData, countGuestInvoices, eraseAccountData, openAccount } from '../../store/account/thunks.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { editInvoice, importInvoices, saveInvoice } from '../../store/invoices/thunks.js';
import { selectRecords } from '../../store/records/slice.js';
import { saveRecords } from '../../store/records/thunks.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { buildDraft, listNumbers, openTestStore, TEST_DRAW } from '../support/testStore.js';

const MEMBER_ID = 'member-1';
const GUEST_NUMBERS = ['AB12345678', 'CD00000000'];

let store;

beforeEach(async () => {
  store = await openTestStore();
  await store.dispatch(
    importInvoices([buildDraft({ note: 'guest' }), buildDraft({ number: 'CD00000000', date: '2026-08-05' })]),
  );
  await store.dispatch(saveRecords('sellerPreferences', [{ id: '11111111', storeName: '巷口' }]));
});

test("a guest's changes are not queued for upload", () => {
  expect(store.select(selectSyncState)).toMatchObject({ status: 'off', pendingCount: 0 });
});

test('another account sees nothing of the previous one', async () => {
  await store.dispatch(openAccount(MEMBER_ID));

  expect([await store.readAllInvoices(), store.select(selectRecords, 'sellerPreferences')]).toEqual([[], []]);
});

test('a save in progress while the account changes stays with the previous account', async () => {
  await Promise.all([
    store.dispatch(saveInvoice(buildDraft({ number: 'EF00000000' }))),
    store.dispatch(openAccount(MEMBER_ID)),
  ]);

  expect([await store.dispatch(countGuestInvoices()), await store.readAllInvoices()]).toEqual([3, []]);
});

describe('adoptGuestData', () => {
  beforeEach(() => store.dispatch(openAccount(MEMBER_ID)));

  test("moves the guest's invoices to the member", async () => {
    await store.dispatch(adoptGuestData());

    expect(listNumbers(await store.readAllInvoices())).toEqual(GUEST_NUMBERS);
    expect(await store.dispatch(countGuestInvoices())).toBe(0);
  });

  test('queues the invoices and store names for upload', async () => {
    await store.dispatch(adoptGuestData());

    expect(store.select(selectSyncState).pendingCount).toBe(3);
  });

  test("does not blank the member's note with one that the guest cleared later", async () => {
    const { invoice } = await store.dispatch(saveInvoice(buildDraft({ note: 'member' })));
    await store.dispatch(openAccount(GUEST_ACCOUNT_ID));
    await store.dispatch(editInvoice(invoice.id, { note: '' }));
    await store.dispatch(openAccount(MEMBER_ID));

    await store.dispatch(adoptGuestData());

    expect((await store.readAllInvoices())[0].note).toBe('member');
  });

  test('moves a win whose month is unreadable', async () => {
    await store.dispatch(openAccount(GUEST_ACCOUNT_ID));
    await store.dispatch(storeDraws([TEST_DRAW]));
    await store.corruptShard('invoices-2026-10');
    await store.dispatch(openAccount(MEMBER_ID));

    await store.dispatch(adoptGuestData());

    expect(listNumbers(await store.readWins())).toEqual(['AB12345678']);
  });

  test.each(range(11))('loses nothing when it is killed after %i writes and repeated', async (writeCount) => {
    store.storage.failWritesAfter(writeCount);
    await store.dispatch(adoptGuestData()).catch(noop);

    store = await store.restart();
    await store.dispatch(openAccount(MEMBER_ID));
    await store.dispatch(adoptGuestData());

    expect(listNumbers(await store.readAllInvoices())).toEqual(GUEST_NUMBERS);
  });
});

describe('eraseAccountData', () => {
  test('removes every key of the account', async () => {
    await store.dispatch(eraseAccountData(GUEST_ACCOUNT_ID));

    expect(await store.storage.getAllKeys()).toEqual([]);
  });

  test('leaves the open account empty and usable', async () => {
    await store.dispatch(eraseAccountData(GUEST_ACCOUNT_ID));
    await store.dispatch(saveInvoice(buildDraft({ number: 'EF00000000' })));

    expect(listNumbers(await store.readAllInvoices())).toEqual(['EF00000000']);
  });

  test('keeps the data of other accounts', async () => {
    await store.dispatch(eraseAccountData(MEMBER_ID));

    expect(listNumbers(await (await store.restart()).readAllInvoices())).toEqual(GUEST_NUMBERS);
  });
});
