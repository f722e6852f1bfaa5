import { createSlice } from '@reduxjs/toolkit';

export const GUEST_ACCOUNT_ID = 'guest';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { accountId: null },
  reducers: {
    accountOpened: (_state, { payload: { accountId } }) => ({ accountId }),
  },
  selectors: { selectAccountId: (state) => state.accountId },
});

export const { accountOpened } = accountSlice.actions;
export const { selectAccountId } = accountSlice.selectors;
