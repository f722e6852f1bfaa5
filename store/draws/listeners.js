import { isAnyOf } from '@reduxjs/toolkit';
import { getTaipeiDate } from '../../domain/dates.js';
import { getDrawDate, getDrawTimestamp, getNextDrawPeriodId } from '../../domain/periods.js';
import { accountOpened, databaseChanged, selectShardEntries } from '../account/slice.js';
import { parseShardMonthKey } from '../database/shards.js';
import { appForegrounded, networkReconnected } from '../network.js';
import { appStarted, appStopped, selectStartupStatus } from '../startup.js';
import { selectDraw } from './slice.js';
import { refreshDraws } from './thunks.js';

const COMMIT_DEBOUNCE_MS = 300;
const POLLING_INTERVAL_MS = 60_000;

// appStopped only cancels the polling.
const isRefreshTrigger = isAnyOf(appStarted, appStopped, appForegrounded, networkReconnected, accountOpened);

/** Returns true when a commit has left a month with outdated results, or has added a month that lacks its draw. */
function hasNewUncheckedMonth(action, previousState) {
  if (!databaseChanged.match(action)) return false;
  return Object.entries(action.payload.shards).some(([name, { checkKey }]) => {
    const isNewMonth = !selectShardEntries(previousState)[name]?.summary?.count;
    return parseShardMonthKey(name) && (checkKey === null || (checkKey === 'unchecked' && isNewMonth));
  });
}

/** Returns the period that is drawn today while its numbers are not on the device, and otherwise null. */
function findAwaitedPeriodId(state) {
  const today = getTaipeiDate(Date.now());
  const periodId = getNextDrawPeriodId(today);
  return getDrawDate(periodId) === today && !selectDraw(state, periodId) ? periodId : null;
}

/** A guest receives no push, so an app that stays open through the draw has to ask for the numbers. */
async function pollTodaysDraw({ dispatch, getState, delay }) {
  for (let periodId = findAwaitedPeriodId(getState()); periodId; periodId = findAwaitedPeriodId(getState())) {
    await delay(Math.max(getDrawTimestamp(periodId) - Date.now(), POLLING_INTERVAL_MS));
    await dispatch(refreshDraws());
  }
}

export function addDrawListeners(startListening) {
  startListening({
    predicate: (action, _state, previousState) =>
      isRefreshTrigger(action) || hasNewUncheckedMonth(action, previousState),
    async effect(action, { dispatch, getState, cancelActiveListeners, delay }) {
      // The timeout lets the screen render first, and merges the commits of one import into one refresh.
      cancelActiveListeners();
      await delay(databaseChanged.match(action) ? COMMIT_DEBOUNCE_MS : 0);
      if (selectStartupStatus(getState()) !== 'ready') return;
      await dispatch(refreshDraws());
      await pollTodaysDraw({ dispatch, getState, delay });
    },
  });
}
