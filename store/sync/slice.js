import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import { accountOpened, selectAccountId, selectIsGuestAccount, selectManifest } from '../account/slice.js';
import { selectIsOnline } from '../network.js';
import { selectToken, selectUser } from '../session/slice.js';

const initialState = { isSyncing: false, failureCount: 0, restoreProgress: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    syncSucceeded: () => initialState,
    /** The payload is the error, as `{ status, code, message }`. */
    syncFailed: (state) => ({ ...initialState, failureCount: state.failureCount + 1 }),
    restoreProgressed: (state, { payload: restoreProgress }) => ({ ...state, restoreProgress }),
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => initialState),
});

export const { syncStarted, syncSucceeded, syncFailed, restoreProgressed } = syncSlice.actions;

/** Returns true when the session's token belongs to the open account. */
export function selectIsAuthorized(state) {
  return Boolean(selectToken(state)) && selectUser(state)?.id === selectAccountId(state);
}

function selectActivityStatus(state) {
  if (selectIsGuestAccount(state)) return 'off';
  if (!selectIsAuthorized(state)) return 'expired';
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.isSyncing) return 'syncing';
  return state.sync.failureCount > 0 ? 'error' : null;
}

/**
 * Returns `{ status, pendingCount, rejectedCount, lastSyncedAt, restoreProgress }`.
 * `status` is `off` (a guest), `expired`, `offline`, `syncing`, `error`, `pending` or `synced`. `pendingCount` counts
 * every unsent change, rejected ones included. `restoreProgress` is `{ receivedCount, totalCount }` or null.
 */
export const selectSyncState = createSelector(
  [selectActivityStatus, selectManifest, (state) => state.sync.restoreProgress],
  (activityStatus, { shards, lastSyncedAt }, restoreProgress) => {
    const queuedCount = sumBy(Object.values(shards), (entry) => entry.pendingCount);
    const rejectedCount = sumBy(Object.values(shards), (entry) => entry.rejectedCount);
    const status = activityStatus ?? (queuedCount > 0 || !lastSyncedAt ? 'pending' : 'synced');
    return { status, pendingCount: queuedCount + rejectedCount, rejectedCount, lastSyncedAt, restoreProgress };
  },
);
