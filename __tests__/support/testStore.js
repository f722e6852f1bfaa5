import { jest } from '@jest/globals';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { GUEST_ACCOUNT_ID } from '../../store/account/slice.js';
import { openAccount } from '../../store/account/thunks.js';
import { createAppStore } from '../../store/createAppStore.js';
import { WINS_SHARD_NAME } from '../../store/database/shards.js';
import { loadShards } from '../../store/invoices/loadShards.js';
import { selectLoadedShard, selectMonthSummaries } from '../../store/invoices/slice.js';
import { readMonthInvoices } from '../../store/invoices/thunks.js';
import { sessionStarted } from '../../store/session/slice.js';

const REAL_TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
];

export const TEST_DRAW = {
  id: '11509-10',
  drawDate: '2026-11-25',
  special: '11111111',
  grand: '22222222',
  first: ['33333678'],
  extraSixth: [],
  appExtra: [],
  claimStart: '2026-12-06',
  claimEnd: '2027-03-05',
};

/** By default, an invoice that wins the sixth prize of `TEST_DRAW`. */
export function buildDraft(fields) {
  return { number: 'AB12345678', date: '2026-10-05', source: 'qr', ...fields };
}

/** Stops `Date` at `timestamp` and leaves the timers real. */
export function freezeDate(timestamp) {
  const doNotFake = [...REAL_TIMER_APIS, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'];
  jest.useFakeTimers({ now: Date.parse(timestamp), doNotFake });
}

/**
 * Opens a store without `startApp`, so that it syncs and refreshes only when the test dispatches it.
 *
 * @param session `{ user, token }`; without it the store is a guest's.
 */
export async function openTestStore({ storage = createFakeStorage(), api, session } = {}) {
  const { dispatch, getState } = createAppStore({ storage, api });
  if (session) dispatch(sessionStarted({ user: session.user, token: session.token }));
  await dispatch(openAccount(session?.user.id ?? GUEST_ACCOUNT_ID));

  return {
    dispatch,
    storage,
    select: (selector, ...selectorArguments) => selector(getState(), ...selectorArguments),
    /** Opens another store on a copy of what is stored now, as after a kill. */
    restart: () => openTestStore({ storage: createFakeStorage(storage.getEntries()), api, session }),
    async readAllInvoices() {
      const monthKeys = Object.keys(selectMonthSummaries(getState())).sort().reverse();
      return (await Promise.all(monthKeys.map((monthKey) => dispatch(readMonthInvoices(monthKey))))).flat();
    },
    async readWins() {
      await dispatch(loadShards([WINS_SHARD_NAME]));
      return selectLoadedShard(getState(), WINS_SHARD_NAME).invoices;
    },
    /** Truncates the stored text of a shard, and resolves to its key. */
    async corruptShard(shardName) {
      const key = (await storage.getAllKeys()).find((storedKey) => storedKey.includes(`/${shardName}/`));
      await storage.setItem(key, (await storage.getItem(key)).slice(0, -10));
      return key;
    },
  };
}

export function listNumbers(invoices) {
  return invoices.map(({ number }) => number);
}
