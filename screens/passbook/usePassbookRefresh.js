import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { requestImport } from '../../store/carrier/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';
import { useDrawsRefresh } from '../prizes/useDrawsRefresh.js';

/** Returns the Passbook's pull-to-refresh handler. */
export function usePassbookRefresh() {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const requestDraws = useDrawsRefresh();
  return () => Promise.all([requestDraws(), dispatch(syncNow()), dispatch(requestImport()).catch(showError)]);
}
