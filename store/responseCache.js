// The last response of selected queries, kept on the device for each account.
import { createSlice } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { accountOpened, selectAccountId, selectSessionAccountId } from './account/slice.js';
import { getAccountKey } from './storage/keys.js';
import { writeFailed } from './storage/slice.js';

export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: {},
  reducers: {
    responseCached(state, { payload: { cacheKey, entry } }) {
      state[cacheKey] = entry;
    },
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => ({})),
  selectors: {
    /** Returns `{ data }`, `{}` when the device has no response, or undefined until storage has been read. */
    selectCacheEntry: (state, cacheKey) => state[cacheKey],
  },
});

const { responseCached } = responseCacheSlice.actions;
export const { selectCacheEntry } = responseCacheSlice.selectors;

function getStorageKey(accountId, cacheKey) {
  return getAccountKey(accountId, `responses/${cacheKey}`);
}

export function loadCachedResponse(accountId, cacheKey) {
  return async (dispatch, getState, { jsonStorage }) => {
    // An unreadable entry is a cache miss: the query fetches the data again.
    const entry = await jsonStorage.readValue(getStorageKey(accountId, cacheKey)).catch(() => null);
    if (accountId !== selectAccountId(getState()) || selectCacheEntry(getState(), cacheKey)) return;
    dispatch(responseCached({ cacheKey, entry: entry ?? {} }));
  };
}

export function saveCachedResponse(accountId, cacheKey, data) {
  return async (dispatch, getState, { jsonStorage }) => {
    const entry = { data };
    // During a sign-in, the new member's response can arrive while the previous account is still open.
    const isCurrentAccount =
      accountId === selectAccountId(getState()) && accountId === selectSessionAccountId(getState());
    if (!isCurrentAccount || isEqual(entry, selectCacheEntry(getState(), cacheKey))) return;
    dispatch(responseCached({ cacheKey, entry }));
    await jsonStorage.writeValue(getStorageKey(accountId, cacheKey), entry).catch(() => dispatch(writeFailed()));
  };
}
