import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccountId, selectShardEntries } from '../store/account/slice.js';
import { searchInvoices } from '../store/invoices/search.js';
import { selectSellerResolver } from '../store/sellers/selectors.js';

const NO_INVOICES = [];

/**
 * Searches all months, and again after each change. Returns `{ invoices, isSearching, isError, retry }`.
 * While `isSearching`, `invoices` holds the previous query's result.
 */
export function useInvoiceSearch(query) {
  const dispatch = useDispatch();
  const accountId = useSelector(selectAccountId);
  const shardEntries = useSelector(selectShardEntries);
  const resolveSeller = useSelector(selectSellerResolver);
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  const hasQuery = query.trim() !== '';

  if (result && (!hasQuery || result.accountId !== accountId)) setResult(null);

  useEffect(() => {
    if (!hasQuery) return undefined;
    const controller = new AbortController();

    function finishSearch(invoices, isError) {
      if (!controller.signal.aborted) setResult({ accountId, query, invoices, isError });
    }

    dispatch(searchInvoices(query, controller.signal)).then(
      (invoices) => finishSearch(invoices, false),
      () => finishSearch(NO_INVOICES, true),
    );
    return () => controller.abort();
  }, [dispatch, accountId, query, hasQuery, shardEntries, resolveSeller, attemptCount]);

  return {
    invoices: result?.invoices ?? NO_INVOICES,
    isSearching: hasQuery && result?.query !== query,
    isError: result?.isError ?? false,
    retry,
  };
}
