import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../../domain/sync/records.js';
import { accountOpened, databaseChanged } from '../account/slice.js';
import { getLiveRecords } from '../database/shards.js';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []])),
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(accountOpened, databaseChanged), (state, { payload: { shards } }) => {
      for (const kind of RECORD_KINDS) {
        if (shards[kind]) state[kind] = getLiveRecords(shards[kind]);
      }
    }),
  selectors: {
    selectRecords: (state, kind) => state[kind],
    selectRecord: (state, kind, id) => state[kind].find((record) => record.id === id),
  },
});

export const { selectRecords, selectRecord } = recordsSlice.selectors;
