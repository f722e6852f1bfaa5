import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getTaipeiDate } from '../../domain/dates.js';
import { selectDraws, selectDrawsStatus } from '../../store/draws/slice.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { selectIsOnline } from '../../store/network.js';
import { buildSampleDraws } from '../demo/sampleDraws.js';

function selectIsServerMissing(state) {
  return selectIsOnline(state) && selectDrawsStatus(state) === 'error' && selectDraws(state).length === 0;
}

/** Stores the sample draws when the dev server is not running. */
export function useSampleDrawsFallback() {
  const dispatch = useDispatch();
  const isServerMissing = useSelector(selectIsServerMissing);

  useEffect(() => {
    if (isServerMissing) dispatch(storeDraws(buildSampleDraws(getTaipeiDate(Date.now()))));
  }, [dispatch, isServerMissing]);
}
