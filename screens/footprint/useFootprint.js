import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { loadFootprint } from '../../store/footprint/thunks.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';

/** Returns `{ footprint, status, retry }`. After a change, the previous footprint stays until the next is ready. */
export function useFootprint() {
  const dispatch = useDispatch();
  // Each write of an invoice replaces the summaries.
  const monthSummaries = useMonthSummaries();
  const resolveSeller = useSelector(selectSellerResolver);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadFootprint()).then(
      (footprint) => isCurrent && setResult({ status: 'ready', footprint }),
      () => isCurrent && setResult({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, monthSummaries, resolveSeller, retryCount]);

  function retry() {
    setResult({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}
