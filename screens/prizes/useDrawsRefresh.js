import { useStore } from 'react-redux';
import { getLastDrawnPeriodId } from '../../domain/periods.js';
import { useToast } from '../../hooks/useToast.js';
import { useToday } from '../../hooks/useToday.js';
import { selectDraw, selectDrawsStatus } from '../../store/draws/slice.js';
import { refreshDraws } from '../../store/draws/thunks.js';

/** Returns a function that refreshes the draws at the user's request, and reports why that had no effect. */
export function useDrawsRefresh() {
  const { dispatch, getState } = useStore();
  const { showError } = useToast();
  const lastDrawnPeriodId = getLastDrawnPeriodId(useToday());

  return async function requestDraws() {
    await dispatch(refreshDraws());
    if (selectDrawsStatus(getState()) === 'error') showError({ code: 'NETWORK_ERROR' });
    else if (!selectDraw(getState(), lastDrawnPeriodId)) showError({ code: 'DRAW_UNAVAILABLE' });
  };
}
