import { isAnyOf } from '@reduxjs/toolkit';
import { accountOpened, databaseChanged, selectShardEntries } from '../account/slice.js';
import { parseShardMonthKey } from '../database/shards.js';
import { appForegrounded, networkReconnected } from '../network.js';
import { appStarted, selectStartupStatus } from '../startup.js';
import { refreshDraws } from './thunks.js';

const COMMIT_DEBOUNCE_MS = 300;

const isRefreshTrigger = isAnyOf(appStarted, appForegrounded, networkReconnected, accountOpened);

/** Returns true when a commit has left a month with outdated results, or has added a month that lacks its draw. */
function hasNewUncheckedMonth(action, previousState) {
  if (!databaseChanged.match(action)) return false;
  return Object.entries(action.payload.shards).some(([name, { checkKey }]) => {
    const isNewMonth = !selectShardEntries(previousState)[name]?.summary?.count;
    return parseShardMonthKey(name) && (checkKey === null || (checkKey === 'unchecked' && isNewMonth));
  });
}

export function addDrawListeners(startListening) {
  startListening({
    predicate: (action, _state, previousState) =>
      isRefreshTrigger(action) || hasNewUncheckedMonth(action, previousState),
    async effect(action, { dispatch, getState, cancelActiveListeners, delay }) {
      // The timeout lets the screen render first, and merges the commits of one import into one refresh.
      cancelActiveListeners();
      await delay(databaseChanged.match(action) ? COMMIT_DEBOUNCE_MS : 0);
      if (selectStartupStatus(getState()) === 'ready') await dispatch(refreshDraws());
    },
  });
}
