import { uniq } from 'es-toolkit';
import { MAX_AMOUNT, parseAmount } from '../amounts.js';
import { getPeriodId } from '../periods.js';
import { normalizeDashes, normalizeText } from '../text.js';
import { findPeriodLineIndex, findPrintedDates, findPrintedPeriods } from './printedDates.js';
import { findPrintedNumbers, findUnlabelledDigits, hasUnreadNumber } from './printedNumber.js';

const MAX_LINE_LENGTH = 300;
// Every kind of invoice prints its number beside its period. A number elsewhere may identify something else.
const MAX_LINE_DISTANCE = 3;
// Recognition mixes Traditional and Simplified forms, and splits 計 into 言十 or 信十. Discounts, quantities and
// amounts before tax have totals of their own.
const TOTAL_PATTERN =
  /(?<![扣量稅税] ?|[售稅税][額额] ?)(?:[總总德] ?(?:[言信]? ?[計计十]|金? ?[額额])|合 ?[計计])[ :]*(?:NT)?\$? ?([\d,]+)(?![\d,.A-Za-z]| \d{3}\b| ?[項项件個點])/g;
// 賣 is misread in many ways, so any 方 that does not follow 買 labels the seller.
const SELLER_ID_PATTERN = /(?<![買买] ?)方[ :]*(\d{8})(?!\d)/g;
const TAX_ID_PATTERN = /[統统] ?[編编][ :]*(\d{8})(?!\d)/g;
const BUYER_LABEL_PATTERN = /[買买] ?[受方]|客 ?[戶户]/;

function normalizeLines(lines) {
  return lines.map((line) => normalizeDashes(normalizeText(line.slice(0, MAX_LINE_LENGTH)))).filter(Boolean);
}

/** Returns the value that `pattern` captures, or null when `text` has none or several different ones. */
function findUniqueValue(text, pattern) {
  const values = uniq([...text.matchAll(pattern)].map(([, value]) => value));
  return values.length === 1 ? values[0] : null;
}

function findAmount(text) {
  const amountText = findUniqueValue(text, TOTAL_PATTERN);
  const amount = amountText && !amountText.startsWith('0') ? parseAmount(amountText) : null;
  return amount > MAX_AMOUNT ? null : amount;
}

function findSellerId(text) {
  const sellerId = findUniqueValue(text, SELLER_ID_PATTERN);
  return sellerId ?? (BUYER_LABEL_PATTERN.test(text) ? null : findUniqueValue(text, TAX_ID_PATTERN));
}

function buildReading(lines, number, isNumberClear) {
  const periodIds = findPrintedPeriods(lines);
  const dates = findPrintedDates(lines);
  const periodId = periodIds[0] ?? (dates.length > 0 ? getPeriodId(dates[0]) : null);
  const periodDates = dates.filter((date) => getPeriodId(date) === periodId);
  const isConsistent = isNumberClear && periodIds.length === 1 && (dates.length === 0 || periodDates.length > 0);
  const text = lines.join('\n');
  return {
    number,
    periodId,
    date: periodDates.length === 1 ? periodDates[0] : null,
    amount: findAmount(text),
    sellerId: findSellerId(text),
    isConsistent,
    isConfident: isConsistent && periodDates.length > 0,
  };
}

/**
 * Reads an invoice from the recognized `lines` of one photo. Returns null when they hold no invoice number.
 *
 * @returns `{ number, periodId, date, amount, sellerId, isConsistent, isConfident }`, with null for unclear values.
 *   `isConsistent`: one intact number beside one printed period, and no conflicting date. `isConfident`: a date also
 *   confirms the period.
 */
export function parseInvoiceText(lines) {
  const normalizedLines = normalizeLines(lines);
  const periodLineIndex = findPeriodLineIndex(normalizedLines);
  const candidates = findPrintedNumbers(normalizedLines, periodLineIndex);
  if (candidates.length === 0) return null;

  const [{ number, isExact, lineDistance }] = candidates;
  const nearerLines = normalizedLines.filter((_line, index) => Math.abs(index - periodLineIndex) < lineDistance);
  const isOnlyNumber = candidates.length === 1 && !nearerLines.some(hasUnreadNumber);
  return buildReading(normalizedLines, number, isExact && lineDistance <= MAX_LINE_DISTANCE && isOnlyNumber);
}

/** Reads an invoice whose pale letters were not recognized: `number` is 8 digits. Requires a printed period. */
export function parseLetterlessText(lines) {
  const normalizedLines = normalizeLines(lines);
  const digits = findUnlabelledDigits(normalizedLines);
  return digits && findPrintedPeriods(normalizedLines).length > 0 ? buildReading(normalizedLines, digits, false) : null;
}
