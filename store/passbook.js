import { createSlice } from '@reduxjs/toolkit';
import { accountOpened } from './account/slice.js';

// With a null `monthKey`, the Passbook shows the newest month that has invoices.
const INITIAL_STATE = { monthKey: null };

export const passbookSlice = createSlice({
  name: 'passbook',
  initialState: INITIAL_STATE,
  reducers: { passbookMonthSelected: (_state, { payload: monthKey }) => ({ monthKey }) },
  extraReducers: (builder) => builder.addCase(accountOpened, () => INITIAL_STATE),
  selectors: { selectPassbookMonthKey: (state) => state.monthKey },
});

export const { passbookMonthSelected } = passbookSlice.actions;
export const { selectPassbookMonthKey } = passbookSlice.selectors;
