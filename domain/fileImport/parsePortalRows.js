// The portal's download: one row for each item, repeating the fields of its invoice.
import { sumBy } from 'es-toolkit';
import { roundToCents } from '../amounts.js';
import { isBlank, parseDecimal, parseInvoiceNumber } from './cells.js';
import { createRecordReader } from './createRecordReader.js';
import { createRecordBuilder, isPortalHeader } from './portalColumns.js';

/** Downloads that were pasted together can overlap, so each header starts a section whose items are summed alone. */
function splitSections(rows) {
  const sections = [{ rows: [] }];
  for (const row of rows) {
    if (isPortalHeader(row)) sections.push({ headerCells: row.cells, rows: [] });
    else sections.at(-1).rows.push(row);
  }
  return sections;
}

function sumItems(items) {
  const isKnown = items.length > 0 && items.every(({ amount }) => amount !== null);
  return isKnown ? roundToCents(sumBy(items, ({ amount }) => amount)) : null;
}

function parseSection({ headerCells, rows }) {
  const buildRecord = createRecordBuilder(headerCells);
  const records = rows.map(({ cells }) => buildRecord(cells));
  const { parseFields, buildDraft } = createRecordReader(records);
  const invoicesByKey = new Map();
  const skippedRows = [];
  const incompleteNumbers = new Set();

  records.forEach((record, index) => {
    const fields = parseFields(record);
    if (fields.reason) {
      skippedRows.push({ ...rows[index], reason: fields.reason });
      incompleteNumbers.add(parseInvoiceNumber(record.number));
      return;
    }
    const key = `${fields.number} ${fields.date} ${fields.sellerId}`;
    if (!invoicesByKey.has(key)) invoicesByKey.set(key, buildDraft(record, fields));
    if (fields.amount === null && isBlank(record.itemName)) return;
    invoicesByKey.get(key).items.push({
      name: record.itemName?.trim() ?? '',
      qty: parseDecimal(record.qty),
      unitPrice: parseDecimal(record.unitPrice),
      amount: fields.amount,
    });
  });

  const invoices = [...invoicesByKey.values()];
  // An invoice that lost a row has no total, which a later import can fill; a wrong one would stay.
  for (const invoice of invoices) {
    invoice.amount = incompleteNumbers.has(invoice.number) ? null : sumItems(invoice.items);
  }
  return { invoices, skippedRows };
}

export function parsePortalRows(rows) {
  const results = splitSections(rows).map(parseSection);
  return {
    invoices: results.flatMap(({ invoices }) => invoices),
    skippedRows: results.flatMap(({ skippedRows }) => skippedRows),
  };
}
