// A range in progress is compared with the same days of the range before, and a past one with all of it.
import { getMonthKey } from '../dates.js';
import { summarizeInvoices } from '../invoices/totals.js';
import { addRanges, listRangeMonths, summarizeMonths } from './ranges.js';

/** Returns the month of the previous range that counts only up to `today`'s day, or null when all of it counts. */
export function findPartialMonth(range, today) {
  return today.startsWith(range) ? getMonthKey(addRanges(range, -1) + today.slice(range.length)) : null;
}

/**
 * Returns the change of `total` from the previous range in whole percent, or null when either has no spending.
 *
 * @param partialMonthInvoices The invoices of `findPartialMonth(range, today)`; empty when that is null.
 */
export function computeChangePercent({ range, total, today, monthSummaries, partialMonthInvoices }) {
  const partialMonthKey = findPartialMonth(range, today);
  const wholeMonthKeys = listRangeMonths(addRanges(range, -1)).filter(
    (monthKey) => !partialMonthKey || monthKey < partialMonthKey,
  );
  const elapsedInvoices = partialMonthInvoices.filter(({ date }) => !date || date.slice(8) <= today.slice(8));
  const previousTotal =
    summarizeMonths(wholeMonthKeys, monthSummaries).total + summarizeInvoices(elapsedInvoices).total;
  return previousTotal > 0 && total > 0 ? Math.round((total / previousTotal - 1) * 100) : null;
}
