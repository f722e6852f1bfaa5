import { addMonths, getMonthKey } from '../dates.js';

/** A month is drawn on the 5th of the next one, by when stores have uploaded its last cloud invoices. */
export function getExtraDrawDate(monthKey) {
  return `${addMonths(monthKey, 1)}-05`;
}

/** Returns the newest month whose draw date is `today` or earlier. */
export function getLastDueMonthKey(today) {
  const previousMonthKey = addMonths(getMonthKey(today), -1);
  return getExtraDrawDate(previousMonthKey) <= today ? previousMonthKey : addMonths(previousMonthKey, -1);
}
