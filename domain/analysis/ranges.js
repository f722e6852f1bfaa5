// A range is a month ("2026-10") or a year ("2026").
import { compact, mergeWith, range as listIntegers, sumBy } from 'es-toolkit';
import { roundToCents } from '../amounts.js';
import { addMonths } from '../dates.js';

export const RANGE_PATTERN = /^20\d\d(-(0[1-9]|1[0-2]))?$/;

export function isYearRange(range) {
  return range.length === 4;
}

/** Returns the year of a date, a month key or a range. */
export function getYearRange(dateText) {
  return dateText.slice(0, 4);
}

export function addRanges(range, rangeCount) {
  return isYearRange(range) ? String(Number(range) + rangeCount) : addMonths(range, rangeCount);
}

/** Lists the `monthCount` months that end with `lastMonthKey`, oldest first. */
export function listMonthsUntil(lastMonthKey, monthCount) {
  return listIntegers(1 - monthCount, 1).map((offset) => addMonths(lastMonthKey, offset));
}

export function listRangeMonths(range) {
  return isYearRange(range) ? listMonthsUntil(`${range}-12`, 12) : [range];
}

/** Adds up the Passbook's `{ count, total, foreignTotals }` of `monthKeys`. */
export function summarizeMonths(monthKeys, monthSummaries) {
  const summaries = compact(monthKeys.map((monthKey) => monthSummaries[monthKey]));
  const foreignTotals = {};
  for (const summary of summaries) {
    mergeWith(foreignTotals, summary.foreignTotals, (total, amount) => roundToCents((total ?? 0) + amount));
  }
  return {
    count: sumBy(summaries, ({ count }) => count),
    total: roundToCents(sumBy(summaries, ({ total }) => total)),
    foreignTotals,
  };
}
