import { createSlice } from '@reduxjs/toolkit';
import { databaseChanged, selectManifest } from '../account/slice.js';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed: () => ({ hasWriteFailed: true }),
    writeFailureDismissed: () => ({ hasWriteFailed: false }),
  },
  extraReducers: (builder) =>
    builder.addCase(databaseChanged, (state, { payload: { shards } }) => {
      if (Object.keys(shards).length > 0) state.hasWriteFailed = false;
    }),
});

const { writeFailureDismissed } = storageSlice.actions;
export const { writeFailed } = storageSlice.actions;

/** Returns `writeFailed`, `unreadable` or null. */
export function selectStorageProblem(state) {
  if (state.storage.hasWriteFailed) return 'writeFailed';
  return selectManifest(state).hasUnreportedDamage ? 'unreadable' : null;
}

export function dismissStorageProblem() {
  return (dispatch, getState, { databaseRef }) =>
    selectStorageProblem(getState()) === 'writeFailed'
      ? dispatch(writeFailureDismissed())
      : databaseRef.current.updateManifest({ hasUnreportedDamage: false });
}

/** A listener predicate: true when `action` has set an unreadable shard aside. */
export function hasQuarantinedShard(action, state, previousState) {
  const { unreadableShards } = selectManifest(state);
  return databaseChanged.match(action) && unreadableShards !== selectManifest(previousState).unreadableShards;
}
