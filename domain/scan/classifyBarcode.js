import { parseCheckIn } from './checkIn.js';
import { parseInvoiceCode39 } from './invoiceCode39.js';
import { isLeftQr, isRightQr, parseInvoiceQr } from './invoiceQr.js';
import { isIssuedInFuture } from './issueDate.js';

// FamilyMart prints this second Code 39 on its invoices.
const TRANSACTION_CODE_PATTERN = /^T\d{17}$/;

/**
 * Identifies scanned text. `kind` is `leftQr` or `code39` (with `invoice`), `checkIn` (with `checkIn`), `rightQr`,
 * `transactionCode`, `invalidDate` or `foreignCode`.
 */
export function classifyBarcode(text, nowMs) {
  if (isRightQr(text)) return { kind: 'rightQr' };

  const isLeftCode = isLeftQr(text);
  const invoice = isLeftCode ? parseInvoiceQr(text) : parseInvoiceCode39(text);
  if (invoice && !isIssuedInFuture(invoice, nowMs)) return { kind: isLeftCode ? 'leftQr' : 'code39', invoice };
  if (invoice || isLeftCode) return { kind: 'invalidDate' };

  const checkIn = parseCheckIn(text);
  if (checkIn) return { kind: 'checkIn', checkIn };
  return { kind: TRANSACTION_CODE_PATTERN.test(text) ? 'transactionCode' : 'foreignCode' };
}
