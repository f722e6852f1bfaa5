import { isEqual, noop, orderBy, unionBy } from 'es-toolkit';
import { z } from 'zod';
import { getTaipeiDate } from '../../domain/dates.js';
import { drawPeriodSchema } from '../../domain/drawPeriod.js';
import { getLastDrawnPeriodId, getPeriodId } from '../../domain/periods.js';
import { selectShardEntries } from '../account/slice.js';
import { sendRequest } from '../api.js';
import { listMonthEntries } from '../database/manifest.js';
import { selectIsOnline } from '../network.js';
import { recheckInvoices } from './recheck.js';
import { drawsChanged, drawsStatusChanged, selectDraw, selectDraws } from './slice.js';

const responseSchema = z.object({ periods: z.array(drawPeriodSchema) });

/** Adds or replaces `draws`, and rechecks the open account's invoices. */
export function storeDraws(draws) {
  return async (dispatch, getState) => {
    const storedDraws = selectDraws(getState());
    const periods = orderBy(
      unionBy(draws, storedDraws, ({ id }) => id),
      ['id'],
      ['desc'],
    );
    if (!isEqual(periods, storedDraws)) dispatch(drawsChanged(periods));
    await dispatch(recheckInvoices());
  };
}

/** Resolves to whether the server sent valid draws. A malformed response replaces nothing. */
function fetchDraws(requestConfig) {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return false;
    const response = await dispatch(sendRequest(requestConfig));
    const { success, data } = responseSchema.safeParse(response.data);
    if (success) await dispatch(storeDraws(data.periods)).catch(noop);
    return success;
  };
}

/** Returns the oldest drawn period that has invoices but no numbers on the device, or undefined. */
function findOldestMissingPeriodId(state) {
  const lastDrawnPeriodId = getLastDrawnPeriodId(getTaipeiDate(Date.now()));
  return listMonthEntries(selectShardEntries(state))
    .map(({ monthKey }) => getPeriodId(monthKey))
    .findLast((periodId) => periodId <= lastDrawnPeriodId && !selectDraw(state, periodId));
}

/**
 * Brings the draws and every prize result up to date, as far as the network allows. Never rejects: the storage slice
 * reports a recheck that cannot be written, and the next refresh repeats it.
 */
export function refreshDraws() {
  return async (dispatch, getState) => {
    dispatch(drawsStatusChanged('loading'));
    await dispatch(recheckInvoices()).catch(noop);
    const hasLatestDraws = await dispatch(fetchDraws({ url: '/periods/latest' }));
    const since = findOldestMissingPeriodId(getState());
    if (hasLatestDraws && since) await dispatch(fetchDraws({ url: '/periods', params: { since } }));
    dispatch(drawsStatusChanged(hasLatestDraws ? 'ready' : 'error'));
  };
}

export function dismissDrawSummary() {
  return (_dispatch, _getState, { databaseRef }) => databaseRef.current.updateManifest({ drawSummary: null });
}
