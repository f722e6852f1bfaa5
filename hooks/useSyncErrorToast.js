import { inRange } from 'es-toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectSyncError } from '../store/sync/slice.js';
import { useToast } from './useToast.js';

/** Shows the reason when the server refuses a sync with a 4xx. Retries that fail with the same code stay silent. */
export function useSyncErrorToast() {
  const toast = useToast();
  const error = useSelector(selectSyncError);
  // An expired session has its own banner.
  const code = inRange(error?.status, 400, 500) && error.code !== 'UNAUTHORIZED' ? error.code : null;

  useEffect(() => {
    if (code) toast.showError({ code });
  }, [code, toast]);
}
