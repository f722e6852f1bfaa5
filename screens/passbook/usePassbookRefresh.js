import { useDispatch } from 'react-redux';
import { refreshDraws } from '../../store/draws/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';

/** Returns the Passbook's pull-to-refresh handler. */
export function usePassbookRefresh() {
  const dispatch = useDispatch();
  return () => Promise.all([dispatch(refreshDraws()), dispatch(syncNow())]);
}
