export { findDistrictCode } from './districts/findDistrictCode.js';
export { checkPrize } from './prizes.js';
export { parseInvoiceQr } from './scan/invoiceQr.js';
export { parseInvoiceText } from './scan/invoiceText.js';
