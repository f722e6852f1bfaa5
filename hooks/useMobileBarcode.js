import { useSelector } from 'react-redux';
import { carrierApi } from '../store/carrier/api.js';
import { selectIsMember } from '../store/session/slice.js';
import { useCachedQuery } from './useCachedQuery.js';

const POLLING_INTERVALS_MS = { importing: 2_000, fetchingItems: 4_000 };

const endpoint = carrierApi.endpoints.getMobileBarcode;
const selectQuery = endpoint.select();

/** After a failed request, polling resumes with the refetch on reconnect or foreground. */
function selectPollingInterval(state) {
  const { data, isError } = selectQuery(state);
  return isError ? 0 : (POLLING_INTERVALS_MS[data?.importStatus] ?? 0);
}

/**
 * The member's mobile barcode, from the device's copy until the server answers, and polled during an import. `data` is
 * `{ code, verifyCodeStored, importStatus, lastImportedAt }`, null when none is set, and undefined for a guest and
 * while it is unknown.
 */
export function useMobileBarcode() {
  const isMember = useSelector(selectIsMember);
  const pollingInterval = useSelector(selectPollingInterval);
  return useCachedQuery(endpoint, undefined, { skip: !isMember, pollingInterval, skipPollingIfUnfocused: true });
}
