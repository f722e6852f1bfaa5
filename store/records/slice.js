import { createSlice } from '@reduxjs/toolkit';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: { sellerPreferences: [], preferences: [], memberCards: [] },
  reducers: {},
  selectors: {
    selectRecords: (state, kind) => state[kind],
    selectRecord: (state, kind, id) => state[kind].find((record) => record.id === id),
  },
});

export const { selectRecords, selectRecord } = recordsSlice.selectors;
