// Runs the code whose libraries have a separate build for phones, and compares its results with the source's in Node.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { decodeText } from '../../domain/fileImport/decodeText.js';
import { parseInvoiceCsv, parseInvoiceQr, parseInvoiceText } from '../../domain/index.js';
import { encodeBarcode } from '../../services/encodeBarcode.js';

const CSV_FIXTURES = ['email-current.csv', 'email-legacy-big5.csv', 'portal-export.csv'];
const BARCODE_TEXTS = { code39: '/ABC+123', code128: 'Card-42', ean13: '4710000000011', qr: '會員 42' };

function readFixture(fileName) {
  return readFileSync(`__tests__/fixtures/${fileName}`);
}

// The bundle's objects have the prototypes of its own context.
function assertEqualData(bundleValue, expectedValue) {
  assert.deepEqual(structuredClone(bundleValue), expectedValue);
}

function checkScanParsers(requireSource) {
  for (const { left, right } of JSON.parse(readFixture('invoice-qr.json'))) {
    assertEqualData(
      requireSource('/domain/scan/invoiceQr.js').parseInvoiceQr(left, right),
      parseInvoiceQr(left, right),
    );
  }
  for (const { lines } of JSON.parse(readFixture('invoice-text.json'))) {
    assertEqualData(requireSource('/domain/scan/invoiceText.js').parseInvoiceText(lines), parseInvoiceText(lines));
  }
}

function checkFileImport(requireSource) {
  for (const bytes of CSV_FIXTURES.map((fileName) => new Uint8Array(readFixture(fileName)))) {
    const text = requireSource('/domain/fileImport/decodeText.js').decodeText(bytes);
    assert.equal(text, decodeText(bytes));
    assertEqualData(
      requireSource('/domain/fileImport/parseInvoiceCsv.js').parseInvoiceCsv(text),
      parseInvoiceCsv(text),
    );
  }
}

function checkBarcodes(requireSource) {
  for (const [symbology, text] of Object.entries(BARCODE_TEXTS)) {
    const rows = requireSource('/services/encodeBarcode.js').encodeBarcode(symbology, text);
    assertEqualData(rows, encodeBarcode(symbology, text));
  }
}

function checkLocales(requireSource) {
  const { createI18n } = requireSource('/locales/i18n.js');
  const { getFormatters } = requireSource('/locales/formatters.js');
  assert.match(createI18n('en').t('notifications:carrierImport.title', { count: 2 }), /^2 .*invoices$/);
  assert.match(createI18n('zh-TW').t('notifications:carrierImport.title', { count: 1 }), /1 張/);
  assert.equal(getFormatters('zh-TW').formatDayWithWeekday('2027-01-08'), '1月8日 週五');
}

async function checkWorkbook(requireSource) {
  const labels = { sheetName: '發票', columns: {}, statuses: {}, categories: {} };
  const bytes = await requireSource('/domain/export/workbook.js').writeWorkbook([{ itemName: '拿鐵' }], labels);
  assert.match(Buffer.from(bytes).toString('latin1'), /^PK.*xl\/worksheets\/sheet1\.xml/s);
}

/** @param requireSource See `runBundle`. */
export async function checkBehaviour(requireSource) {
  checkScanParsers(requireSource);
  checkFileImport(requireSource);
  checkBarcodes(requireSource);
  checkLocales(requireSource);
  await checkWorkbook(requireSource);
}
