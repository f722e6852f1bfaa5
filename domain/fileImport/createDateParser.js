import moment from 'moment';
import { addDays, buildDate, parseDate } from '../dates.js';
import { normalizeText } from '../text.js';
import { removeNumberFormat } from './cells.js';

const MAX_DATE_LENGTH = 50;
const TIME_PATTERN = /[ T](?:[上下]午 ?)?\d{1,2}:\d{2}.*$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const SERIAL_PATTERN = /^[45]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';
const MONTH_NAME_FORMATS = ['D-MMM-YY', 'D-MMM-YYYY', 'D MMM YYYY', 'D MMMM YYYY', 'MMM D, YYYY', 'MMMM D, YYYY'];

function parseUnambiguousDate(text) {
  if (SERIAL_PATTERN.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  if (!/[a-z]/i.test(text)) return parseDate(text);
  const date = moment.utc(text.replace(/\b0(\d)\b/, '$1'), MONTH_NAME_FORMATS, 'en', true);
  return date.isValid() ? buildDate(date.year(), date.month() + 1, date.date()) : null;
}

/** Returns the date of `cell` under each order of month and day, or null where it has none. */
function parseReadings(cell) {
  const text = removeNumberFormat(normalizeText(cell).slice(0, MAX_DATE_LENGTH)).replace(TIME_PATTERN, '');
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) {
    const date = parseUnambiguousDate(text);
    return { monthFirst: date, dayFirst: date };
  }
  const [first, second, year] = match.slice(1).map(Number);
  return { monthFirst: buildDate(year, first, second), dayFirst: buildDate(year, second, first) };
}

/**
 * Returns a function that maps each of a file's `dateCells` to `{ date }` or `{ reason }`.
 * "10/05/2026" is read only when another cell, such as "10/25/2026", proves the file's order.
 */
export function createDateParser(dateCells) {
  const readingsByCell = new Map([...new Set(dateCells)].map((cell) => [cell, parseReadings(cell ?? '')]));
  const allReadings = [...readingsByCell.values()];
  const hasMonthFirstDate = allReadings.some(({ monthFirst, dayFirst }) => monthFirst && !dayFirst);
  const hasDayFirstDate = allReadings.some(({ monthFirst, dayFirst }) => dayFirst && !monthFirst);

  return (cell) => {
    const { monthFirst, dayFirst } = readingsByCell.get(cell);
    if (!monthFirst && !dayFirst) return { reason: 'DATE_INVALID' };
    if (!monthFirst || !dayFirst || monthFirst === dayFirst) return { date: monthFirst ?? dayFirst };
    if (hasMonthFirstDate === hasDayFirstDate) return { reason: 'DATE_AMBIGUOUS' };
    return { date: hasMonthFirstDate ? monthFirst : dayFirst };
  };
}
