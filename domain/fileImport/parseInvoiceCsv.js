import { dropWhile } from 'es-toolkit';
import { parseInvoiceNumber } from './cells.js';
import { isEmailInvoiceRow, parseEmailRows } from './parseEmailRows.js';
import { parsePortalRows } from './parsePortalRows.js';
import { isPortalHeader } from './portalColumns.js';
import { splitRows } from './splitRows.js';

const MAX_EXCERPT_LENGTH = 80;
const LAYOUT_SAMPLE_ROW_COUNT = 1000;

function isTitleRow(row) {
  return !isPortalHeader(row) && !isEmailInvoiceRow(row) && !row.cells.some((cell) => parseInvoiceNumber(cell));
}

/**
 * Parses any of the Ministry's three CSV layouts. It never throws; text in no such layout has no invoices.
 *
 * @returns `invoices`, as drafts in file order, and `skippedRows`, as `{ rowNumber, reason, text }`.
 */
export function parseInvoiceCsv(text) {
  const rows = dropWhile(splitRows(text), isTitleRow);
  const sampleRows = rows.slice(0, LAYOUT_SAMPLE_ROW_COUNT);
  // A portal row starts with the user's name for a carrier, which can be "M".
  const isEmail = !sampleRows.some(isPortalHeader) && sampleRows.some(isEmailInvoiceRow);
  const { invoices, skippedRows } = isEmail ? parseEmailRows(rows) : parsePortalRows(rows);
  return {
    invoices,
    skippedRows: skippedRows.map((row) => ({
      rowNumber: row.rowNumber,
      reason: row.reason,
      text: row.text.slice(0, MAX_EXCERPT_LENGTH),
    })),
  };
}
