// A date is a `YYYY-MM-DD` string and a month key a `YYYY-MM` string, both in Asia/Taipei.
// moment is slow on Hermes, so functions that run once per invoice use string operations instead.
import moment from 'moment';
import { normalizeText } from './text.js';

export const ROC_YEAR_OFFSET = 1911;

const DATE_FORMAT = 'YYYY-MM-DD';
// Taiwan has no daylight saving time.
const TAIPEI_OFFSET_MS = 8 * 60 * 60 * 1000;
const SEPARATED_DATE_PATTERN = /^(?:中華)?(?:民國)? ?(\d{3,4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,2}) ?[日號]?$/;
const COMPACT_DATE_PATTERN = /^(\d{3,4})(\d{2})(\d{2})$/;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export function getTaipeiDate(timestampMs) {
  return new Date(timestampMs + TAIPEI_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the Unix time in milliseconds of `hour` o'clock in Taipei on `date`. */
export function getTaipeiTimestamp(date, hour = 0) {
  return Date.parse(`${date}T${String(hour).padStart(2, '0')}:00:00+08:00`);
}

/** Returns the date of a Gregorian `year`, 1-based `month` and `day`, or null when it does not exist. */
export function buildDate(year, month, day) {
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && utcDate.getUTCMonth() === month - 1 && utcDate.getUTCDate() === day;
  return isValid ? utcDate.toISOString().slice(0, 10) : null;
}

/**
 * Parses a year-first date with a Gregorian or ROC year: "2026-10-05", "115/10/5", "115年10月5日", "20261005".
 * Returns null for other text, including day-first and month-first dates, which are ambiguous.
 */
export function parseDate(text) {
  const normalizedText = normalizeText(text);
  const match = SEPARATED_DATE_PATTERN.exec(normalizedText) ?? COMPACT_DATE_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [year, month, day] = match.slice(1).map(Number);
  return buildDate(year < 1000 ? year + ROC_YEAR_OFFSET : year, month, day);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function getMonthKey(date) {
  return date.slice(0, 7);
}

export function addMonths(monthKey, monthCount) {
  const [year, month] = monthKey.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthCount)).toISOString().slice(0, 7);
}
