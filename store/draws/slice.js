import { createSlice } from '@reduxjs/toolkit';
import { selectManifest } from '../account/slice.js';

export const drawsSlice = createSlice({
  name: 'draws',
  // `status` is that of the last refresh. `periods` stays available while it is `loading` or `error`.
  initialState: { periods: [], status: 'loading' },
  reducers: {
    // Freezing the array stops Immer from traversing every draw.
    drawsRestored: ({ status }, { payload: periods }) => ({ status, periods: Object.freeze(periods) }),
    drawsChanged: ({ status }, { payload: periods }) => ({ status, periods }),
    drawsStatusChanged(state, { payload: status }) {
      state.status = status;
    },
  },
  selectors: {
    selectDraws: (state) => state.periods,
    selectDraw: (state, periodId) => state.periods.find(({ id }) => id === periodId),
    selectDrawsStatus: (state) => state.status,
  },
});

export const { drawsRestored, drawsChanged, drawsStatusChanged } = drawsSlice.actions;
export const { selectDraws, selectDraw, selectDrawsStatus } = drawsSlice.selectors;

/** Returns `{ periodIds, checkedCount, winCount, prizeTotal }` until the user dismisses it, or null. */
export function selectDrawSummary(state) {
  return selectManifest(state).drawSummary;
}
