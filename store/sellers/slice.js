import { createSlice } from '@reduxjs/toolkit';

export const sellersSlice = createSlice({
  name: 'sellers',
  initialState: { chains: [], downloadedAtMs: 0 },
  reducers: { chainStoresLoaded: (_state, { payload: { chains, downloadedAtMs } }) => ({ chains, downloadedAtMs }) },
  selectors: {
    selectChains: (state) => state.chains,
    selectChainsDownloadedAtMs: (state) => state.downloadedAtMs,
  },
});

export const { chainStoresLoaded } = sellersSlice.actions;
export const { selectChains, selectChainsDownloadedAtMs } = sellersSlice.selectors;
