import { parseUtilityBarcodes } from '../../../domain/carrier/utilityBarcodes.js';

const PAYMENT_SEGMENTS = ['1508086CY', '1557352207269145', '080829000000789'];

test.each([
  ['one barcode', ['EE000111512BB20481024A7K3Q9']],
  ['type and number', ['EE0001', '11512BB20481024A7K3Q9']],
  ['a separate check code', ['A7K3Q9', 'EE000111512BB20481024']],
  ['three barcodes out of order', ['A7K3Q9', 'EE0001', '11512BB20481024']],
  ['repeated scans', ['EE0001', 'EE0001', '11512BB20481024', 'EE0001', 'A7K3Q9']],
  ['among payment barcodes', ['EE0001', ...PAYMENT_SEGMENTS, '11512BB20481024', 'A7K3Q9']],
])('reads a water bill: %s', (_description, texts) => {
  expect(parseUtilityBarcodes(texts)).toEqual({ cardType: 'EE0001', externalId: '11512BB20481024A7K3Q9' });
});

test('accepts an unknown card type', () => {
  expect(parseUtilityBarcodes(['ED0021', '11512BB20481024', 'X1Y2'])?.cardType).toBe('ED0021');
});

test.each([
  ['the type is missing', ['11512BB20481024', 'A7K3Q9']],
  ['the check code is missing', ['EE0001', '11512BB20481024']],
  ['the check code has the wrong length', ['EE0001', '11512BB20481024', 'A7K3']],
  ['only a payment barcode has the length of the check code', ['ED0003', '11512BB20481024', ...PAYMENT_SEGMENTS]],
])('returns null when %s', (_description, texts) => {
  expect(parseUtilityBarcodes(texts)).toBeNull();
});
