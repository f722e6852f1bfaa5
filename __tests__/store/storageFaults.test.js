import { jest } from '@jest/globals';
import { noop, range } from 'es-toolkit';
import { GUEST_ACCOUNT_ID } from '../../store/account/slice.js';
import { getManifestKey } from '../../store/database/manifest.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { loadShards } from '../../store/invoices/loadShards.js';
import { selectLoadedShard } from '../../store/invoices/slice.js';
import { correctInvoice, importInvoices, saveInvoice } from '../../store/invoices/thunks.js';
import { dismissStorageProblem, selectStorageProblem } from '../../store/storage/slice.js';
import { buildDraft, listNumbers, openTestStore, TEST_DRAW } from '../support/testStore.js';

const MANIFEST_KEY = getManifestKey(GUEST_ACCOUNT_ID);
const newDraft = buildDraft({ number: 'EF00000000', date: '2026-08-06' });

let store;

beforeEach(async () => {
  store = await openTestStore();
  await store.dispatch(storeDraws([TEST_DRAW]));
  await store.dispatch(importInvoices([buildDraft(), buildDraft({ number: 'CD00000000', date: '2026-08-05' })]));
});

test('opening an account reads no month', async () => {
  const getItem = jest.spyOn(store.storage, 'getItem');

  await openTestStore({ storage: store.storage });

  expect(getItem.mock.calls).toEqual([[MANIFEST_KEY]]);
});

test.each(['', 'x'])(
  'a month above the size limit of a key is split between characters (offset "%s")',
  async (note) => {
    const items = range(999).map(() => ({ name: '𠮷'.repeat(250) }));
    const drafts = range(3).map((index) => buildDraft({ number: `GH0000000${index}`, note, items }));
    await store.dispatch(importInvoices(drafts));

    expect(await (await store.restart()).readAllInvoices()).toEqual(await store.readAllInvoices());
    expect(Object.values(store.storage.getEntries()).every((value) => value.isWellFormed())).toBe(true);
  },
);

describe('full storage', () => {
  beforeEach(() => store.storage.setIsFull(true));

  test('rejects a save and reports it', async () => {
    await expect(store.dispatch(saveInvoice(newDraft))).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
    expect(store.select(selectStorageProblem)).toBe('writeFailed');
  });

  test('does not list the unsaved invoice', async () => {
    await store.dispatch(saveInvoice(newDraft)).catch(noop);

    expect(listNumbers(await store.readAllInvoices())).toEqual(['AB12345678', 'CD00000000']);
  });

  test('saves the invoice as new once there is space', async () => {
    await store.dispatch(saveInvoice(newDraft)).catch(noop);
    store.storage.setIsFull(false);

    expect(await store.dispatch(saveInvoice(newDraft))).toMatchObject({ isDuplicate: false });
    expect(store.select(selectStorageProblem)).toBeNull();
  });
});

// The correction writes three shards, then the manifest, then removes three shards.
describe.each(range(7))('a kill after %i writes of a correction', (writeCount) => {
  const isCommitted = writeCount >= 4;
  let restartedStore;

  beforeEach(async () => {
    store.storage.failWritesAfter(writeCount);
    await store.dispatch(correctInvoice('11509-10_AB12345678', newDraft)).catch(noop);
    restartedStore = await store.restart();
  });

  test('leaves all of the correction or none of it', async () => {
    expect(listNumbers(await restartedStore.readAllInvoices())).toEqual([
      isCommitted ? 'EF00000000' : 'AB12345678',
      'CD00000000',
    ]);
    expect(await restartedStore.readWins()).toHaveLength(isCommitted ? 0 : 1);
  });

  test('leaves no unused key after the next save', async () => {
    await restartedStore.dispatch(saveInvoice(buildDraft({ number: 'GH00000000' })));

    expect((await restartedStore.storage.getAllKeys()).filter((key) => key.includes('/shards/'))).toHaveLength(3);
  });
});

test('a manifest write that reports a failure after it was applied loses nothing', async () => {
  const { setItem } = store.storage;
  jest.spyOn(store.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    throw new Error('disk I/O error');
  });
  await store.dispatch(saveInvoice(newDraft)).catch(noop);

  // The next save is killed after it has removed the unused keys.
  store.storage.failWritesAfter(2);
  await store.dispatch(saveInvoice(newDraft)).catch(noop);

  expect(listNumbers(await (await store.restart()).readAllInvoices())).toEqual(['AB12345678', 'CD00000000']);
});

test.each(range(5))(
  'an import that is killed after %i writes and repeated adds each invoice once',
  async (writeCount) => {
    const drafts = [newDraft, { ...newDraft, number: 'GH00000000', date: '2026-06-06' }];
    store.storage.failWritesAfter(writeCount);
    await store.dispatch(importInvoices(drafts)).catch(noop);

    store = await store.restart();
    await store.dispatch(importInvoices(drafts));

    expect(listNumbers(await store.readAllInvoices())).toEqual([
      'AB12345678',
      'EF00000000',
      'CD00000000',
      'GH00000000',
    ]);
  },
);

describe('an unreadable month', () => {
  let corruptKey;

  beforeEach(async () => {
    corruptKey = await store.corruptShard('invoices-2026-08');
    store = await store.restart();
  });

  test('is reported while the other months stay readable', async () => {
    expect(listNumbers(await store.readAllInvoices())).toEqual(['AB12345678']);
    expect(store.select(selectStorageProblem)).toBe('unreadable');
  });

  test('is neither overwritten nor removed by saves into that month', async () => {
    const corruptText = await store.storage.getItem(corruptKey);

    await store.dispatch(saveInvoice(newDraft));
    store = await store.restart();
    await store.dispatch(saveInvoice({ ...newDraft, number: 'GH00000000' }));

    expect(await store.storage.getItem(corruptKey)).toBe(corruptText);
  });

  test('is not reported again after the user dismisses it', async () => {
    await store.readAllInvoices();
    await store.dispatch(dismissStorageProblem());

    store = await store.restart();
    await store.readAllInvoices();

    expect(store.select(selectStorageProblem)).toBeNull();
  });
});

test.each(['wins', 'invoices-2026-10'])('a win survives an unreadable shard "%s"', async (shardName) => {
  await store.corruptShard(shardName);
  store = await store.restart();
  await store.dispatch(storeDraws([TEST_DRAW]));

  await store.readAllInvoices();

  expect(listNumbers(await store.readWins())).toEqual(['AB12345678']);
  expect(listNumbers(await store.readAllInvoices())).toContain('AB12345678');
});

test('a transient read error can be retried and sets nothing aside', async () => {
  const shardName = 'invoices-2026-08';
  store = await store.restart();
  store.storage.setIsReadFailing(true);
  await store.dispatch(loadShards([shardName]));
  expect(store.select(selectLoadedShard, shardName).status).toBe('error');

  store.storage.setIsReadFailing(false);
  await store.dispatch(loadShards([shardName]));

  expect(listNumbers(store.select(selectLoadedShard, shardName).invoices)).toEqual(['CD00000000']);
});

test.each(['{"formatVer', '{}', 'null'])('the malformed manifest %s is rebuilt from the shards', async (text) => {
  await store.storage.setItem(MANIFEST_KEY, text);

  expect(await (await store.restart()).readAllInvoices()).toEqual(await store.readAllInvoices());
});

test('data of a newer format version is not opened', async () => {
  await store.storage.setItem(MANIFEST_KEY, '{"formatVersion":2}');

  await expect(store.restart()).rejects.toThrow('formatVersion must be at most 1, got 2');
});
