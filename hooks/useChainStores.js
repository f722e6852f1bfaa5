import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext.js';
import { selectIsOnline } from '../store/network.js';
import { refreshChainStores } from '../store/sellers/thunks.js';

/** Keeps the chain store file current: after the first render, on reconnecting and on returning to the foreground. */
export function useChainStores() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    dispatch(refreshChainStores());
    return appState.subscribe((isActive) => {
      if (isActive) dispatch(refreshChainStores());
    });
  }, [appState, dispatch, isOnline]);
}
