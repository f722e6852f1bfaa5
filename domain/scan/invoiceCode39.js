import { buildDate, ROC_YEAR_OFFSET } from '../dates.js';
import { getPeriodId } from '../periods.js';

// ROC year, a month of the period, number, random code. Some scanners keep the "*" start and stop characters.
const CODE39_PATTERN = /^[\s*]*(\d{3})(\d{2})([A-Z]{2}\d{8})(?:(\d{4})|[A-Z]{4})?[\s\0*]*$/i;

/** Parses the Code 39 of an e-invoice into `{ number, periodId, randomCode }`, or returns null. */
export function parseInvoiceCode39(text) {
  const match = CODE39_PATTERN.exec(text);
  if (!match) return null;
  const [, rocYear, month, number, randomCode = null] = match;
  const firstDate = buildDate(Number(rocYear) + ROC_YEAR_OFFSET, Number(month), 1);
  return firstDate && { number: number.toUpperCase(), periodId: getPeriodId(firstDate), randomCode };
}
