import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshRewards } from '../../store/rewards/thunks.js';
import { selectSyncState } from '../../store/sync/slice.js';

/**
 * Refreshes the rewards when the screen gains focus and after each sync, which can advance tasks. A screen in the
 * background makes no request. Returns the handler for pull to refresh.
 */
export function useRewardsRefresh() {
  const dispatch = useDispatch();
  const isSyncing = useSelector((state) => selectSyncState(state).status === 'syncing');

  useFocusEffect(
    useCallback(() => {
      if (!isSyncing) dispatch(refreshRewards());
    }, [dispatch, isSyncing]),
  );

  return () => dispatch(refreshRewards());
}
