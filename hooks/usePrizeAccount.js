import { useSelector } from 'react-redux';
import { prizeAccountApi } from '../store/prizeAccount/api.js';
import { selectToken } from '../store/session/slice.js';
import { useCachedQuery } from './useCachedQuery.js';

/** A cached query whose `data` is `{ status, bankCode, accountMasked, updatedAt }`; undefined when signed out. */
export function usePrizeAccount() {
  const hasToken = useSelector((state) => selectToken(state) !== null);
  return useCachedQuery(prizeAccountApi.endpoints.getPrizeAccount, undefined, { skip: !hasToken });
}
