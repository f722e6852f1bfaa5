// The invoices of the shards that a screen has requested, as `{ status, invoices }` by shard name.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountOpened, databaseChanged, selectShardEntries } from '../account/slice.js';
import { getLiveRecords, parseShardMonthKey } from '../database/shards.js';

export const invoicesSlice = createSlice({
  name: 'invoices',
  initialState: {},
  reducers: {
    shardRequested(state, { payload: name }) {
      state[name] = { status: 'loading', invoices: [] };
    },
    shardLoaded(state, { payload: { name, shard } }) {
      // A commit during the read has already supplied a newer version.
      if (state[name].status !== 'ready') state[name] = { status: 'ready', invoices: getLiveRecords(shard) };
    },
    shardLoadFailed(state, { payload: name }) {
      if (state[name].status !== 'ready') state[name].status = 'error';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, () => ({}))
      .addCase(databaseChanged, (state, { payload: { shards } }) => {
        for (const [name, shard] of Object.entries(shards)) {
          if (state[name]) Object.assign(state[name], { status: 'ready', invoices: getLiveRecords(shard) });
        }
      }),
  selectors: { selectLoadedShard: (state, name) => state[name] },
});

export const { shardRequested, shardLoaded, shardLoadFailed } = invoicesSlice.actions;
export const { selectLoadedShard } = invoicesSlice.selectors;

/** Returns `{ [monthKey]: { count, total, foreignTotals } }` for the months that have an invoice. */
export const selectMonthSummaries = createSelector([selectShardEntries], (shardEntries) => {
  const summaries = {};
  for (const { name, summary } of Object.values(shardEntries)) {
    if (summary?.count > 0) summaries[parseShardMonthKey(name)] = summary;
  }
  return summaries;
});
