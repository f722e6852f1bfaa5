import { useSelector } from 'react-redux';
import { carrierApi } from '../store/carrier/api.js';
import { selectUser } from '../store/session/slice.js';
import { useCachedQuery } from './useCachedQuery.js';

/**
 * The member's mobile barcode, from the device's copy until the server answers. `data` is
 * `{ code, verifyCodeStored, … }`, null when none is set, and undefined for a guest and while it is unknown.
 */
export function useMobileBarcode() {
  const user = useSelector(selectUser);
  return useCachedQuery(carrierApi.endpoints.getMobileBarcode, undefined, { skip: !user });
}
