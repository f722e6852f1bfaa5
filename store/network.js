import { createAction, createSlice } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';

export const appForegrounded = createAction('app/foregrounded');

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    networkReconnected: () => ({ isOnline: true }),
    networkDisconnected: () => ({ isOnline: false }),
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { networkReconnected, networkDisconnected } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;

/** Dispatches connectivity and app state changes, also to RTK Query. Resolves to a function that unsubscribes. */
export function subscribeToDeviceEvents() {
  return async (dispatch, getState, { services }) => {
    const isInitiallyOnline = await services.network.getIsOnline();

    return setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      function handleNetworkChange(isOnline) {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(isOnline ? networkReconnected() : networkDisconnected());
        dispatch(isOnline ? onOnline() : onOffline());
      }

      function handleAppStateChange(isActive) {
        if (isActive) dispatch(appForegrounded());
        dispatch(isActive ? onFocus() : onFocusLost());
      }

      handleNetworkChange(isInitiallyOnline);
      const unsubscribeFromNetwork = services.network.subscribe(handleNetworkChange);
      const unsubscribeFromAppState = services.appState.subscribe(handleAppStateChange);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    });
  };
}
