import { createSlice } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { selectSessionAccountId } from './account/slice.js';
import { openAccount } from './account/thunks.js';
import { api } from './api.js';
import { subscribeToDeviceEvents } from './network.js';
import { restoreSession } from './session/thunks.js';
import { restorePersistedSlices } from './storage/persistedSlices.js';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading', errorMessage: null },
  reducers: {
    appStarted: () => ({ status: 'ready', errorMessage: null }),
    appStopped: () => ({ status: 'loading', errorMessage: null }),
    startupFailed: (_state, { payload: errorMessage }) => ({ status: 'error', errorMessage }),
  },
  selectors: { selectStartupStatus: (state) => state.status },
});

const { startupFailed } = startupSlice.actions;
export const { appStarted, appStopped } = startupSlice.actions;
export const { selectStartupStatus } = startupSlice.selectors;

/**
 * Loads what the first screen needs, without waiting for the server. After a failure it can be dispatched again.
 * Resolves to a function that stops the store's timers and subscriptions.
 */
export function startApp() {
  return async (dispatch, getState, { databaseRef }) => {
    try {
      await Promise.all([dispatch(restorePersistedSlices()), dispatch(restoreSession())]);
      await dispatch(openAccount(selectSessionAccountId(getState())));
      const unsubscribe = await dispatch(subscribeToDeviceEvents());
      dispatch(appStarted());
      return () => {
        unsubscribe();
        databaseRef.current.close();
        dispatch(appStopped());
        dispatch(api.util.resetApiState());
      };
    } catch (error) {
      dispatch(startupFailed(error.message));
      return noop;
    }
  };
}
