import { addDays, addMonths, getMonthKey } from '../dates.js';
import { addPeriods, getNextDrawPeriodId, getPeriodId, getPeriodMonthKeys } from '../periods.js';

/** The platform keeps 9 months in an odd month and 8 in an even one, so its history always starts with a period. */
function getOldestMonthKey(today) {
  const previousMonthKey = addMonths(getMonthKey(today), -1);
  return getPeriodMonthKeys(addPeriods(getPeriodId(previousMonthKey), -3))[0];
}

/**
 * Returns one `{ startDate, endDate }` for each month to import, newest first. Until its draw, an invoice can be
 * uploaded late, voided or donated, so every period that was undrawn on `lastImportDate` is listed again.
 *
 * @param lastImportDate Null imports the platform's whole history.
 */
export function listImportRanges(lastImportDate, today) {
  const oldestMonthKey = getOldestMonthKey(today);
  const firstMonthKey = lastImportDate ? getPeriodMonthKeys(getNextDrawPeriodId(lastImportDate))[0] : oldestMonthKey;
  const ranges = [];
  let endDate = today;
  while (getMonthKey(endDate) >= firstMonthKey && getMonthKey(endDate) >= oldestMonthKey) {
    const startDate = `${getMonthKey(endDate)}-01`;
    ranges.push({ startDate, endDate });
    endDate = addDays(startDate, -1);
  }
  return ranges;
}
