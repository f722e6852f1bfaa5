import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import { accountOpened, selectAccountId, selectManifest } from '../account/slice.js';
import { countUnsentChanges } from '../database/manifest.js';
import { selectIsOnline } from '../network.js';
import { selectToken, selectUser } from '../session/slice.js';

const initialState = { isSyncing: false, failureCount: 0, error: null, restoreProgress: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    syncSucceeded: () => initialState,
    syncFailed: (state, { payload: error }) => ({ ...initialState, error, failureCount: state.failureCount + 1 }),
    restoreProgressed: (state, { payload: restoreProgress }) => ({ ...state, restoreProgress }),
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => initialState),
});

export const { syncStarted, syncSucceeded, syncFailed, restoreProgressed } = syncSlice.actions;

/** Returns the `{ status, code, message }` of the last sync if it failed, or null. */
export function selectSyncError(state) {
  return state.sync.error;
}

/** Returns true when the session's token belongs to the open account. */
export function selectIsAuthorized(state) {
  return Boolean(selectToken(state)) && selectUser(state)?.id === selectAccountId(state);
}

function selectActivityStatus(state) {
  // While the user signs in or out, the session and the open account differ for a moment.
  if (selectUser(state)?.id !== selectAccountId(state)) return 'off';
  if (!selectToken(state)) return 'expired';
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.isSyncing) return 'syncing';
  return selectSyncError(state) ? 'error' : null;
}

/**
 * Returns `{ status, pendingCount, rejectedCount, lastSyncedAt, restoreProgress }`.
 * `status` is `off` (a guest), `expired`, `offline`, `syncing`, `error`, `pending` or `synced`. `pendingCount` counts
 * every unsent change, rejected ones included. `restoreProgress` is `{ receivedCount, totalCount }` or null.
 */
export const selectSyncState = createSelector(
  [selectActivityStatus, selectManifest, (state) => state.sync.restoreProgress],
  (activityStatus, { shards, lastSyncedAt }, restoreProgress) => {
    const rejectedCount = sumBy(Object.values(shards), (entry) => entry.rejectedCount);
    const pendingCount = countUnsentChanges({ shards });
    const status = activityStatus ?? (pendingCount > 0 || !lastSyncedAt ? 'pending' : 'synced');
    return { status, pendingCount, rejectedCount, lastSyncedAt, restoreProgress };
  },
);
