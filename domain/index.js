export { parseBillBarcodes } from './bills/billBarcodes.js';
export { findDistrictCode } from './districts/findDistrictCode.js';
export { parseInvoiceCsv } from './fileImport/parseInvoiceCsv.js';
export { checkPrize } from './prizes.js';
export { parseInvoiceQr } from './scan/invoiceQr.js';
export { parseInvoiceText } from './scan/invoiceText.js';
