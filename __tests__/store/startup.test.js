import { jest } from '@jest/globals';
import { noop } from 'es-toolkit';
import { createFakeAppState } from '../../dev/fakes/appState.js';
import { createFakeNetwork } from '../../dev/fakes/network.js';
import { createFakeSecureStore } from '../../dev/fakes/secureStore.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { createAppStore } from '../../store/createAppStore.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { startSession } from '../../store/session/thunks.js';
import { selectStartupStatus, startApp } from '../../store/startup.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { buildDraft, TEST_DRAW } from '../support/testStore.js';

const MINUTE_MS = 60_000;
const NOW = '2026-10-06T00:00:00.000Z';
const SESSION = { user: { id: 'member-1' }, token: 'token' };
const EMPTY_RECORDS = { invoices: [], sellerPreferences: [], preferences: [], memberCards: [] };
const RESPONSES = {
  'GET /periods/latest': { periods: [] },
  'GET /sync': { ...EMPTY_RECORDS, cursor: '0', hasMore: false, remainingCount: 0, serverTime: NOW },
  'POST /sync': { rejected: [] },
};
const DEVICE_EVENTS = [
  ['foreground', ({ appState }) => appState.setIsActive(true)],
  ['reconnect', ({ network }) => network.setIsOnline(false).then(() => network.setIsOnline(true))],
];

let services;
let store;
let stopApp;
let requests;
let isServerDown;

async function handleRequest({ method = 'GET', url }) {
  requests.push(`${method} ${url}`);
  if (isServerDown) throw new Error('Network Error');
  return { data: RESPONSES[`${method} ${url}`] };
}

/** Resolves to the requests that the app sends within `durationMs` after `action`. */
async function recordRequests(action, durationMs = 1000) {
  requests = [];
  await action(services);
  await jest.advanceTimersByTimeAsync(durationMs);
  return requests;
}

function scanInvoice(fields) {
  return () => store.dispatch(saveInvoice(buildDraft(fields)));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  isServerDown = false;
  const storage = createFakeStorage();
  services = {
    storage,
    api: { request: handleRequest },
    appState: createFakeAppState(),
    network: createFakeNetwork(storage),
    secureStore: createFakeSecureStore(storage),
  };
  store = createAppStore(services);
  await recordRequests(async () => {
    stopApp = await store.dispatch(startApp());
  });
});

afterEach(() => stopApp());

test('a start-up that fails to read storage can be repeated', async () => {
  stopApp();
  services.storage.setIsReadFailing(true);
  await store.dispatch(startApp());
  expect(selectStartupStatus(store.getState())).toBe('error');

  services.storage.setIsReadFailing(false);
  stopApp = await store.dispatch(startApp());

  expect(selectStartupStatus(store.getState())).toBe('ready');
});

describe('a guest', () => {
  test('fetches the draws on launch', () => {
    expect(requests).toEqual(['GET /periods/latest']);
  });

  test.each(DEVICE_EVENTS)('fetches the draws on %s', async (_eventName, emitEvent) => {
    expect(await recordRequests(emitEvent)).toEqual(['GET /periods/latest']);
  });

  test('fetches older draws after scanning an old invoice', async () => {
    expect(await recordRequests(scanInvoice({ date: '2026-01-05' }))).toContain('GET /periods');
  });

  test('sends nothing after scanning a current invoice', async () => {
    expect(await recordRequests(scanInvoice())).toEqual([]);
  });
});

describe('an app that stays open on the day of a draw', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2026-11-25T12:00:00+08:00'));
    await recordRequests(({ appState }) => appState.setIsActive(true));
  });

  test('fetches the draws every minute from 13:00', async () => {
    expect(await recordRequests(noop, 62 * MINUTE_MS)).toEqual(Array(3).fill('GET /periods/latest'));
  });

  test('stops once it has the numbers', async () => {
    await recordRequests(() => store.dispatch(storeDraws([TEST_DRAW])), 60 * MINUTE_MS);

    expect(await recordRequests(noop, 60 * MINUTE_MS)).toEqual([]);
  });
});

describe('a member', () => {
  beforeEach(() => recordRequests(() => store.dispatch(startSession(SESSION))));

  test('syncs on sign-in', () => {
    expect(requests).toContain('GET /sync');
  });

  test.each(DEVICE_EVENTS)('syncs on %s', async (_eventName, emitEvent) => {
    expect(await recordRequests(emitEvent)).toContain('GET /sync');
  });

  test('syncs once after a write', async () => {
    expect(await recordRequests(scanInvoice(), MINUTE_MS)).toEqual(['POST /sync', 'GET /sync']);
  });

  test('retries a failed sync with a growing delay', async () => {
    isServerDown = true;

    // The delays are 2–4, 4–8, 8–16, 16–32 and 32–64 s.
    expect(await recordRequests(scanInvoice(), 62_000)).toHaveLength(5);
  });

  test('uploads a change within 5 minutes after a day-long outage', async () => {
    isServerDown = true;
    await recordRequests(scanInvoice(), 24 * 60 * MINUTE_MS);

    isServerDown = false;
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(selectSyncState(store.getState())).toMatchObject({ status: 'synced', pendingCount: 0 });
  });

  test('has no retry scheduled after the app stops', async () => {
    isServerDown = true;
    await recordRequests(scanInvoice());

    await recordRequests(stopApp);

    expect(jest.getTimerCount()).toBe(0);
  });
});
