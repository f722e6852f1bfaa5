// The fixture is what an installed app has stored. Never regenerate it: a new format version gets a new fixture.
import { readFileSync } from 'node:fs';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { selectDraws } from '../../store/draws/slice.js';
import { selectRecords } from '../../store/records/slice.js';
import { selectSettings } from '../../store/settings.js';
import { restorePersistedSlices } from '../../store/storage/persistedSlices.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { openTestStore } from '../support/testStore.js';

const entries = JSON.parse(readFileSync(new URL('../fixtures/device-format-1.json', import.meta.url), 'utf8'));

describe('format version 1', () => {
  let store;

  beforeEach(async () => {
    store = await openTestStore({
      storage: createFakeStorage(entries),
      session: { user: { id: 'member-1' }, token: 'token' },
    });
    await store.dispatch(restorePersistedSlices());
  });

  test('opens with its invoices', async () => {
    expect(await store.readAllInvoices()).toMatchObject([
      { number: 'AB12345678', note: 'lunch', items: [{ name: '咖啡' }] },
    ]);
  });

  test('opens with its wins', async () => {
    expect(await store.readWins()).toMatchObject([{ number: 'AB12345678', prizeAmount: 200 }]);
  });

  test('opens with its store names', () => {
    expect(store.select(selectRecords, 'sellerPreferences')).toMatchObject([{ storeName: '巷口咖啡' }]);
  });

  test('opens with its sync queue', () => {
    expect(store.select(selectSyncState).pendingCount).toBe(3);
  });

  test('opens with its settings', () => {
    expect(store.select(selectSettings).language).toBe('zh-TW');
  });

  test('opens with its draws', () => {
    expect(store.select(selectDraws)).toMatchObject([{ id: '11509-10' }]);
  });
});
