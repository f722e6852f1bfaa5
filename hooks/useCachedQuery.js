import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccountId } from '../store/account/slice.js';
import { loadCachedResponse, saveCachedResponse, selectCacheEntry } from '../store/responseCache.js';

/**
 * `endpoint.useQuery(arg, options)`, with the account's last response as `data` until a new one arrives.
 * `isLoading` and `isError` are true only while there is no data to show; `error` is that of the last request.
 */
export function useCachedQuery(endpoint, arg, options) {
  const dispatch = useDispatch();
  const query = endpoint.useQuery(arg, options);
  const cacheKey = `${endpoint.name}(${JSON.stringify(arg) ?? ''})`;
  const accountId = useSelector(selectAccountId);
  const cacheEntry = useSelector((state) => selectCacheEntry(state, cacheKey));
  const isSkipped = Boolean(options?.skip);
  const isCacheLoading = !isSkipped && !cacheEntry;
  const { currentData } = query;

  useEffect(() => {
    if (isCacheLoading) dispatch(loadCachedResponse(accountId, cacheKey));
  }, [dispatch, accountId, cacheKey, isCacheLoading]);

  useEffect(() => {
    if (currentData !== undefined) dispatch(saveCachedResponse(accountId, cacheKey, currentData));
  }, [dispatch, accountId, cacheKey, currentData]);

  const data = currentData === undefined && !isSkipped ? cacheEntry?.data : currentData;
  const isMissing = !isSkipped && data === undefined;
  const isError = isMissing && query.isError && !isCacheLoading;
  return { ...query, data, isError, isLoading: isMissing && !isError };
}
