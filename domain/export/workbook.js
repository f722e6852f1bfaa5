import writeExcelFile from 'write-excel-file/universal-single-thread';

const WIDTHS_BY_COLUMN = {
  date: 12,
  periodId: 11,
  number: 17,
  storeName: 28,
  sellerId: 13,
  category: 15,
  itemName: 30,
  qty: 11,
  unitPrice: 12,
  amount: 11,
  invoiceTotal: 15,
  currency: 11,
  status: 14,
  prizeAmount: 11,
  carrierName: 15,
  buyerId: 13,
  note: 30,
};
const COLUMNS = Object.keys(WIDTHS_BY_COLUMN);
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#E6EEFF' };

/**
 * Resolves to the bytes of an .xlsx file. A cell's type is that of its value, so a string is never a formula or number.
 *
 * @param rows Results of `buildExportRows`.
 * @param labels The texts of the file: `sheetName`, and `columns`, `statuses` and `categories` by key.
 */
export async function writeWorkbook(rows, labels) {
  const headerCells = COLUMNS.map((column) => ({ value: labels.columns[column], ...HEADER_STYLE }));
  const rowCells = rows.map((row) => {
    const labelledRow = { ...row, category: labels.categories[row.category], status: labels.statuses[row.status] };
    return COLUMNS.map((column) => labelledRow[column]);
  });
  const file = writeExcelFile([headerCells, ...rowCells], {
    sheet: labels.sheetName,
    columns: COLUMNS.map((column) => ({ width: WIDTHS_BY_COLUMN[column] })),
    dateFormat: 'yyyy/mm/dd',
    stickyRowsCount: 1,
  });
  // React Native's Blob cannot be built from bytes.
  return new Uint8Array(await file.toArrayBuffer());
}
