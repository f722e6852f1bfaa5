import { isEqual, sumBy } from 'es-toolkit';
import { parseDate } from '../dates.js';
import { getPeriodId } from '../periods.js';
import { parseQrTail } from './qrTail.js';

// The byte capacity of the largest QR code. The limit bounds the parsing time of any other input.
const MAX_QR_LENGTH = 2953;
const BUYER_ID_PATTERN = /^(?!0+$)\d{8}$/;
// A code that is not valid UTF-8 on its own arrives as Latin-1, and so does its byte order mark.
const BYTE_ORDER_MARK_PATTERN = /^(?:\ufeff|\xef\xbb\xbf)/;
// Number, ROC or Gregorian date, random code, sales amount, total, buyer ID, seller ID.
const HEADER_PATTERN =
  /^[\s\0\xef\xbb\xbf]*([A-Z]{2}\d{8})(20\d{6}|\d{7})([\dA-Z ]{4})([\dA-F ]{8})([\dA-F]{8})([\d ]{8})(\d{8})/i;
const RIGHT_PREFIX_PATTERN = /^[\s\0\xef\xbb\xbf]*\*\*/;

/** How strongly the content of a right code shows that it continues a left code. */
export const CONTINUATION_SCORES = { none: 0, countMatches: 1, totalMatches: 2, countAndTotalMatch: 3 };

/** Returns whether `text` has the header of a left code, even with a date that does not exist. */
export function isLeftQr(text) {
  return HEADER_PATTERN.test(text);
}

export function isRightQr(text) {
  return RIGHT_PREFIX_PATTERN.test(text);
}

/** A total of 0 makes a win ineligible, so it is believed only when nothing suggests that it was omitted. */
function readAmount(salesHex, totalHex, tail) {
  const total = parseInt(totalHex, 16);
  if (total > 0) return total;
  if (!tail || parseInt(salesHex, 16) > 0) return null;
  return tail.isCrossBorder ? tail.crossBorderAmount : 0;
}

function hasItemTotal(items, amount) {
  return Math.abs(sumBy(items, ({ qty, unitPrice }) => qty * unitPrice) - amount) < 1;
}

/** Free text after the items can have the shape of one: "列印 12:30:55". */
function omitFreeText({ items, declaredCount }, amount) {
  const declaredItems = items.slice(0, declaredCount);
  return amount > 0 && hasItemTotal(declaredItems, amount) && !hasItemTotal(items, amount) ? declaredItems : items;
}

function parseCodes(leftText, rightText) {
  const header = HEADER_PATTERN.exec(leftText);
  const date = header && parseDate(header[2]);
  if (!date) return null;

  const [headerText, number, , randomCode, salesHex, totalHex, buyerId, sellerId] = header;
  const leftTail = leftText.slice(headerText.length, MAX_QR_LENGTH);
  const rightTail = isRightQr(rightText) ? rightText.slice(0, MAX_QR_LENGTH).replace(RIGHT_PREFIX_PATTERN, '') : '';
  const tail = parseQrTail(leftTail, rightTail, BYTE_ORDER_MARK_PATTERN.test(leftText));
  const amount = readAmount(salesHex, totalHex, tail);
  const invoice = {
    number: number.toUpperCase(),
    date,
    periodId: getPeriodId(date),
    randomCode: /^\d{4}$/.test(randomCode) ? randomCode : null,
    amount,
    buyerId: BUYER_ID_PATTERN.test(buyerId) ? buyerId : null,
    sellerId,
    items: tail ? omitFreeText(tail, amount) : [],
  };
  return { invoice, tail };
}

/**
 * Parses the QR codes of an e-invoice. The header is parsed on its own, so a damaged item list never loses the invoice.
 *
 * @param rightText Optional; ignored unless it is a right code.
 * @returns `{ number, date, periodId, randomCode, amount, buyerId, sellerId, items }`, or null.
 */
export function parseInvoiceQr(leftText, rightText) {
  return parseCodes(leftText, rightText)?.invoice ?? null;
}

/** Returns one of `CONTINUATION_SCORES` for a valid `leftText`. */
export function scoreContinuation(leftText, rightText) {
  const leftCode = parseCodes(leftText);
  const bothCodes = parseCodes(leftText, rightText);
  if (isEqual(leftCode.invoice.items, bothCodes.invoice.items)) return CONTINUATION_SCORES.none;

  const { invoice, tail } = bothCodes;
  const hasMatchingCount = tail.rowCount === tail.declaredCount;
  // Free items of any invoice would preserve a total that the left code already reaches.
  if (hasItemTotal(invoice.items, invoice.amount) && !hasItemTotal(leftCode.invoice.items, invoice.amount)) {
    return hasMatchingCount ? CONTINUATION_SCORES.countAndTotalMatch : CONTINUATION_SCORES.totalMatches;
  }
  return hasMatchingCount ? CONTINUATION_SCORES.countMatches : CONTINUATION_SCORES.none;
}
