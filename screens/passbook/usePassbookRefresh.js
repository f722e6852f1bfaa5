import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { requestImport } from '../../store/carrier/thunks.js';
import { refreshDraws } from '../../store/draws/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';

/** Returns the Passbook's pull-to-refresh handler. */
export function usePassbookRefresh() {
  const dispatch = useDispatch();
  const { showError } = useToast();
  return () => Promise.all([dispatch(refreshDraws()), dispatch(syncNow()), dispatch(requestImport()).catch(showError)]);
}
