import { createSlice } from '@reduxjs/toolkit';

// An expired session keeps `user` without `token`, so that the account's data and sync queue stay open.
const initialState = { user: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: { user, token } }) => ({ user, token }),
    sessionEnded: () => initialState,
    sessionExpired(state) {
      state.token = null;
    },
    userReceived(state, { payload: user }) {
      state.user = user;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsMember: (state) => state.user !== null,
    selectToken: (state) => state.token,
    selectIsSessionExpired: (state) => state.user !== null && state.token === null,
  },
});

export const { sessionStarted, sessionEnded, sessionExpired, userReceived } = sessionSlice.actions;
export const { selectUser, selectIsMember, selectToken, selectIsSessionExpired } = sessionSlice.selectors;
