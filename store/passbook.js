import { createSlice } from '@reduxjs/toolkit';
import { accountOpened } from './account/slice.js';

// The Passbook shows `monthKey`, or else the month of `invoiceId`, or else the newest month that has invoices.
// An invoice is selected by ID because its month changes when a later read supplies its date.
const INITIAL_STATE = { monthKey: null, invoiceId: null };

export const passbookSlice = createSlice({
  name: 'passbook',
  initialState: INITIAL_STATE,
  reducers: {
    passbookMonthSelected: (_state, { payload: monthKey }) => ({ ...INITIAL_STATE, monthKey }),
    passbookInvoiceSelected: (_state, { payload: invoiceId }) => ({ ...INITIAL_STATE, invoiceId }),
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => INITIAL_STATE),
});

export const { passbookMonthSelected, passbookInvoiceSelected } = passbookSlice.actions;
export const selectPassbookSelection = passbookSlice.selectSlice;
