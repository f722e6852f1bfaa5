import { isAnyOf } from '@reduxjs/toolkit';
import { random } from 'es-toolkit';
import { accountOpened, databaseChanged } from '../account/slice.js';
import { appForegrounded, networkReconnected } from '../network.js';
import { appStarted, appStopped, selectStartupStatus } from '../startup.js';
import { hasQuarantinedShard } from '../storage/slice.js';
import { selectIsAuthorized, syncFailed } from './slice.js';
import { syncNow } from './thunks.js';

const WRITE_DEBOUNCE_MS = 500;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

// appStopped only cancels the scheduled sync.
const isLifecycleAction = isAnyOf(appStarted, appStopped, appForegrounded, networkReconnected, accountOpened);

function hasQueuedChange(action) {
  if (!databaseChanged.match(action)) return false;
  const { manifest, shards } = action.payload;
  return Object.keys(shards).some((name) => manifest.shards[name]?.pendingCount > 0);
}

function isSyncTrigger(action, state, previousState) {
  return (
    isLifecycleAction(action) ||
    syncFailed.match(action) ||
    hasQueuedChange(action) ||
    hasQuarantinedShard(action, state, previousState) ||
    (selectIsAuthorized(state) && !selectIsAuthorized(previousState))
  );
}

function getSyncDelayMs(action, state) {
  if (!syncFailed.match(action)) return databaseChanged.match(action) ? WRITE_DEBOUNCE_MS : 0;
  // The jitter spreads the retries of many devices after an outage.
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** state.sync.failureCount, MAX_RETRY_DELAY_MS) * random(0.5, 1);
}

/** Keeps one sync scheduled: each trigger replaces the previous one's timeout. */
export function addSyncListeners(startListening) {
  startListening({
    predicate: isSyncTrigger,
    async effect(action, { dispatch, getState, cancelActiveListeners, delay }) {
      cancelActiveListeners();
      if (selectStartupStatus(getState()) !== 'ready' || !selectIsAuthorized(getState())) return;
      await delay(getSyncDelayMs(action, getState()));
      await dispatch(syncNow());
    },
  });
}
