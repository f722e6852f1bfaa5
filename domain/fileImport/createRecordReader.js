// A record holds the cells of one row by field name, whichever layout the row came from.
import { memoize } from 'es-toolkit';
import { findDistrictCode } from '../districts/findDistrictCode.js';
import { isVoidStatus } from '../invoices/invoice.js';
import { getPeriodId } from '../periods.js';
import { isMaskedNumber } from '../prizes.js';
import { getStoreName } from '../sellers/storeName.js';
import { isBlank, parseBusinessId, parseDecimal, parseInvoiceNumber } from './cells.js';
import { createDateParser } from './createDateParser.js';

/** Creates the reader of one file's `records`. Dates, sellers and addresses repeat, so each is parsed once. */
export function createRecordReader(records) {
  const parseDateCell = createDateParser(records.map(({ date }) => date));
  const parseIdCell = memoize(parseBusinessId);
  const parseNameCell = memoize(getStoreName);
  const parseAddressCell = memoize(findDistrictCode);

  /** Returns `{ number, date, sellerId, amount }`, or the `{ reason }` to skip the row. */
  function parseFields(record) {
    const number = parseInvoiceNumber(record.number);
    const { date, reason } = parseDateCell(record.date);
    const amount = parseDecimal(record.amount);
    if (!number) return { reason: reason === 'DATE_INVALID' ? 'NOT_AN_INVOICE' : 'NUMBER_INVALID' };
    if (reason) return { reason };
    if (record.isMisaligned) return { reason: 'COLUMNS_MISALIGNED' };
    if (amount === null && !isBlank(record.amount)) return { reason: 'AMOUNT_INVALID' };
    return { number, date, sellerId: parseIdCell(record.sellerId), amount };
  }

  function buildDraft(record, fields) {
    const isVoid = isVoidStatus(record.status);
    return {
      ...fields,
      periodId: getPeriodId(fields.date),
      buyerId: parseIdCell(record.buyerId),
      storeName: parseNameCell(record.sellerName),
      districtCode: parseAddressCell(record.sellerAddress),
      source: 'carrier',
      carrierName: record.carrierName?.trim() || null,
      isVoid,
      // Only void and donated numbers are masked, and a donated invoice keeps its ordinary status.
      isDonated: !isVoid && (isMaskedNumber(fields.number) || /捐贈/.test(record.status)),
      items: [],
    };
  }

  return { parseFields, buildDraft };
}
