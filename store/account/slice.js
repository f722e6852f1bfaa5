import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_MANIFEST } from '../database/manifest.js';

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
