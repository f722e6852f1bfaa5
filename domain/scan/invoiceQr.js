import { isEqual, sumBy } from 'es-toolkit';
import { parseDate } from '../dates.js';
import { getPeriodId } from '../periods.js';
import { parseQrTail } from './qrTail.js';

// The byte capacity of the largest QR code. The limit bounds the parsing time of any other input.
const MAX_QR_LENGTH = 2953;
const ABSENT_TAX_ID_PATTERN = /^[0 ]+$/;
// Number, ROC or Gregorian date, random code, sales amount, total, buyer ID, seller ID.
const HEADER_PATTERN = /^[\s\0]*([A-Z]{2}\d{8})(20\d{6}|\d{7})([\dA-Z ]{4})[\dA-F]{8}([\dA-F]{8})([\d ]{8})(\d{8})/i;
const RIGHT_PREFIX_PATTERN = /^[\s\0]*\*\*/;

/** How strongly the content of a right code shows that it continues a left code. */
export const CONTINUATION_SCORES = { none: 0, countMatches: 1, totalMatches: 2, countAndTotalMatch: 3 };

/** Returns whether `text` has the header of a left code, even with a date that does not exist. */
export function isLeftQr(text) {
  return HEADER_PATTERN.test(text);
}

export function isRightQr(text) {
  return RIGHT_PREFIX_PATTERN.test(text);
}

function parseCodes(leftText, rightText) {
  const header = HEADER_PATTERN.exec(leftText);
  const date = header && parseDate(header[2]);
  if (!date) return null;

  const [headerText, number, , randomCode, totalHex, buyerId, sellerId] = header;
  const rightTail = isRightQr(rightText) ? rightText.slice(0, MAX_QR_LENGTH).replace(RIGHT_PREFIX_PATTERN, '') : '';
  const tail = parseQrTail(leftText.slice(headerText.length, MAX_QR_LENGTH), rightTail, leftText.startsWith('\ufeff'));
  const headerAmount = parseInt(totalHex, 16);
  const invoice = {
    number: number.toUpperCase(),
    date,
    periodId: getPeriodId(date),
    randomCode: /^\d{4}$/.test(randomCode) ? randomCode : null,
    amount: tail?.isCrossBorder && headerAmount === 0 ? tail.crossBorderAmount : headerAmount,
    buyerId: ABSENT_TAX_ID_PATTERN.test(buyerId) ? null : buyerId,
    sellerId,
    items: tail?.items ?? [],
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

function checkItemList({ invoice, tail }) {
  const itemTotal = sumBy(invoice.items, ({ qty, unitPrice }) => qty * unitPrice);
  return {
    hasMatchingCount: tail?.rowCount === tail?.declaredCount,
    hasMatchingTotal: Math.abs(itemTotal - invoice.amount) < 1,
  };
}

/** Returns one of `CONTINUATION_SCORES` for a valid `leftText`. */
export function scoreContinuation(leftText, rightText) {
  const leftCode = parseCodes(leftText);
  const bothCodes = parseCodes(leftText, rightText);
  if (isEqual(leftCode.invoice.items, bothCodes.invoice.items)) return CONTINUATION_SCORES.none;

  const { hasMatchingCount, hasMatchingTotal } = checkItemList(bothCodes);
  // Free items of any invoice would preserve a total that the left code already reaches.
  if (hasMatchingTotal && !checkItemList(leftCode).hasMatchingTotal) {
    return hasMatchingCount ? CONTINUATION_SCORES.countAndTotalMatch : CONTINUATION_SCORES.totalMatches;
  }
  return hasMatchingCount ? CONTINUATION_SCORES.countMatches : CONTINUATION_SCORES.none;
}
