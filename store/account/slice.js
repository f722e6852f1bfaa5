import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_MANIFEST } from '../database/manifest.js';
import { selectUser } from '../session/slice.js';

export const GUEST_ACCOUNT_ID = 'guest';

// Both actions also carry `shards`, the loaded or changed shards by name, for the slices that show their records.
export const accountSlice = createSlice({
  name: 'account',
  initialState: { accountId: null, manifest: EMPTY_MANIFEST },
  reducers: {
    // Freezing the manifest stops Immer from traversing the entry of every month.
    accountOpened: (_state, { payload: { accountId, manifest } }) => ({ accountId, manifest: Object.freeze(manifest) }),
    databaseChanged: ({ accountId }, { payload: { manifest } }) => ({ accountId, manifest: Object.freeze(manifest) }),
  },
  selectors: {
    selectAccountId: (state) => state.accountId,
    selectIsGuestAccount: (state) => state.accountId === GUEST_ACCOUNT_ID,
    selectManifest: (state) => state.manifest,
    selectShardEntries: (state) => state.manifest.shards,
  },
});

export const { accountOpened, databaseChanged } = accountSlice.actions;
export const { selectAccountId, selectIsGuestAccount, selectManifest, selectShardEntries } = accountSlice.selectors;

/** Returns the account that the session calls for. It differs from the open one while the user signs in or out. */
export function selectSessionAccountId(state) {
  return selectUser(state)?.id ?? GUEST_ACCOUNT_ID;
}
