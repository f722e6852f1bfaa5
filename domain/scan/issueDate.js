import { getTaipeiDate } from '../dates.js';
import { getPeriodId } from '../periods.js';

// A register's clock, or the phone's, can be slightly off around midnight.
const CLOCK_TOLERANCE_MS = 24 * 60 * 60 * 1000;

/** Returns whether an invoice's date, or its period when it has no date, is later than `nowMs`. */
export function isIssuedInFuture({ date, periodId }, nowMs) {
  const latestDate = getTaipeiDate(nowMs + CLOCK_TOLERANCE_MS);
  return date ? date > latestDate : periodId > getPeriodId(latestDate);
}
