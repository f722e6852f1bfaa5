import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, token: null },
  reducers: {
    sessionStarted: (_state, { payload: { user, token } }) => ({ user, token }),
    sessionExpired(state) {
      state.token = null;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectToken: (state) => state.token,
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectUser, selectToken } = sessionSlice.selectors;
