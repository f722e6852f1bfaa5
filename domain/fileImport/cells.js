// Readers of single cells, as the Ministry writes them and as a spreadsheet saves them.
import { parseAmount } from '../amounts.js';
import { INVOICE_NUMBER_PATTERN } from '../invoices/schema.js';
import { normalizeCode } from '../text.js';

const PLAIN_DECIMAL_PATTERN = /^-?\d+(\.\d+)?(E[+-]\d\d?)?$/i;
// "(9)" and "9-".
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
// A comma before exactly 3 digits separates thousands, as it does in Taiwan.
const DECIMAL_COMMA_PATTERN = /^(-?\d+),(\d{1,2}|\d{4,})$/;
// With fewer than 6 decimals, digits of an 8-digit value are already lost.
const EXPONENT_PATTERN = /^\d\.\d{6,}E\+0?\d$/i;
// A spreadsheet marks digits as text with ' or ="…".
const FORMATTED_INTEGER_PATTERN = /^(?:'|=")?(\d{1,3}(?:[,. ]\d{3})+|\d+)(?:[.,]0+)?"?$/;
const BUSINESS_ID_LENGTH = 8;

export function isBlank(cell = '') {
  return cell.trim() === '';
}

/** Returns null unless `cell` is an invoice number, which may be masked. */
export function parseInvoiceNumber(cell = '') {
  if (INVOICE_NUMBER_PATTERN.test(cell)) return cell;
  const number = normalizeCode(cell);
  return INVOICE_NUMBER_PATTERN.test(number) ? number : null;
}

/** Returns null unless `cell` is a number. */
export function parseDecimal(cell = '') {
  if (PLAIN_DECIMAL_PATTERN.test(cell)) return Number(cell);
  return parseAmount(cell.trim().replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2').replace(DECIMAL_COMMA_PATTERN, '$1.$2'));
}

/** Undoes a number format that a spreadsheet applied to an identifier or a compact date: "20,261,005.00". */
export function removeNumberFormat(text) {
  if (EXPONENT_PATTERN.test(text)) return String(Number(text));
  return FORMATTED_INTEGER_PATTERN.exec(text)?.[1].replace(/\D/g, '') ?? text;
}

/** Restores the leading zeros that a spreadsheet drops. All zeros stand for no business. */
export function parseBusinessId(cell = '') {
  const digits = removeNumberFormat(normalizeCode(cell));
  return /^\d{1,10}$/.test(digits) && Number(digits) > 0 ? digits.padStart(BUSINESS_ID_LENGTH, '0') : null;
}
