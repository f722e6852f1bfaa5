// The monthly e-mail's layouts: an M row for each invoice, followed by a D row for each of its items.
import { dropWhile, zipObject } from 'es-toolkit';
import { normalizeCode } from '../text.js';
import { isBlank, parseDecimal, parseInvoiceNumber } from './cells.js';
import { createRecordReader } from './createRecordReader.js';

const LEGACY_FIELDS = ['status', 'number', 'date', 'sellerId', 'sellerName', 'carrierName', 'carrierNumber', 'amount'];
const CURRENT_FIELDS = ['carrierName', 'carrierNumber', 'date', 'sellerId', 'sellerName', 'number', 'amount', 'status'];
const STATUS_PATTERN = /^\s*已?(開立|作廢|註銷|捐贈)/;

function splitRowType(row) {
  const [typeCell, ...cells] = dropWhile(row.cells, isBlank);
  return { row, type: normalizeCode(typeCell), cells };
}

export function isEmailInvoiceRow(row) {
  return splitRowType(row).type === 'M';
}

function buildRecord(cells) {
  const fields = STATUS_PATTERN.test(cells[0]) ? LEGACY_FIELDS : CURRENT_FIELDS;
  // Surplus cells come from unquoted commas in the seller's name.
  const nameStart = fields.indexOf('sellerName');
  const nameEnd = nameStart + 1 + Math.max(cells.length - fields.length, 0);
  return zipObject(fields, [
    ...cells.slice(0, nameStart),
    cells.slice(nameStart, nameEnd).join(),
    ...cells.slice(nameEnd),
  ]);
}

export function parseEmailRows(rows) {
  const entries = rows.map(splitRowType);
  const records = entries.map(({ type, cells }) => (type === 'M' ? buildRecord(cells) : null));
  const { parseFields, buildDraft } = createRecordReader(records.filter(Boolean));
  const invoices = [];
  const skippedRows = [];
  // A number can recur, masked or in another period, so an item belongs to the latest M row with its number.
  const invoicesByNumber = new Map();

  function addInvoice(row, record) {
    const fields = parseFields(record);
    const invoice = fields.reason ? null : buildDraft(record, fields);
    invoicesByNumber.set(parseInvoiceNumber(record.number), invoice);
    if (invoice) invoices.push(invoice);
    else skippedRows.push({ ...row, reason: fields.reason });
  }

  function addItem(row, [numberCell, amountCell, ...nameCells]) {
    const invoice = invoicesByNumber.get(parseInvoiceNumber(numberCell));
    const amount = parseDecimal(amountCell);
    if (!invoice) skippedRows.push({ ...row, reason: 'INVOICE_MISSING' });
    else if (amount === null && !isBlank(amountCell)) skippedRows.push({ ...row, reason: 'AMOUNT_INVALID' });
    else invoice.items.push({ name: nameCells.join().trim(), qty: null, unitPrice: null, amount });
  }

  entries.forEach(({ row, type, cells }, index) => {
    if (type === 'M') addInvoice(row, records[index]);
    else if (type === 'D') addItem(row, cells);
    else skippedRows.push({ ...row, reason: 'NOT_AN_INVOICE' });
  });
  return { invoices, skippedRows };
}
