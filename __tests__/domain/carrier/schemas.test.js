import { carrierSchema } from '../../../domain/carrier/carrierSchema.js';
import { decodeTagId, getCarrierKind } from '../../../domain/carrier/carrierTypes.js';
import { barcodeSetupSchema } from '../../../domain/carrier/mobileBarcode.js';

function getErrorCode(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

test.each(['/AB+1-.Z', '/ab+1-.z', ' /AB +1-.Z ', '／ＡＢ＋１－．Ｚ', '/AB+1–。Z'])(
  'reads the mobile barcode %j',
  (code) => {
    expect(barcodeSetupSchema.parse({ code }).code).toBe('/AB+1-.Z');
  },
);

test.each(['', '/ABC12', '/ABC12345', 'ABC12345', '/ABC_123', '/ABC/123'])('rejects the mobile barcode %j', (code) => {
  expect(getErrorCode(barcodeSetupSchema, { code })).toBe('MOBILE_BARCODE_INVALID');
});

test('keeps the letter case and symbols of a verification code', () => {
  expect(barcodeSetupSchema.parse({ code: '/ABC1234', verifyCode: ' aB&+=%#1 ' }).verifyCode).toBe('aB&+=%#1');
});

test.each([
  ['transitCard', '１２３４ 5678-90', '1234567890'],
  ['creditCard', '4111 1111 1111 1111', '4111111111111111'],
  ['creditCard', '0937', '0937'],
  ['telecom', '+886 912-345-678', '0912345678'],
  ['telecom', '(02) 2345-6789', '0223456789'],
  ['utility', '11512 bb20481024 a7k3q9', '11512BB20481024A7K3Q9'],
  ['ecommerce', ' Shopper-01 ', 'Shopper-01'],
  ['crossBorderEmail', 'me@example。com', 'me@example.com'],
  ['crossBorderEmail', ' Me@Example.com', 'me@example.com'],
])('normalizes the %s ID %j', (kind, externalId, expectedId) => {
  expect(carrierSchema.parse({ kind, label: 'A', cardType: 'ee0001', externalId }).externalId).toBe(expectedId);
});

test.each([
  ['transitCard', '12AB56', 'CARRIER_CARD_NUMBER_INVALID'],
  ['creditCard', '4111 1111 1111 1112', 'CARRIER_CREDIT_CARD_INVALID'],
  ['telecom', '091234567', 'CARRIER_PHONE_INVALID'],
  ['utility', '11513BB20481024A7K3Q9', 'CARRIER_NUMBER_INVALID'],
  ['ecommerce', '  ', 'CARRIER_ACCOUNT_INVALID'],
  ['crossBorderEmail', 'me@', 'CARRIER_EMAIL_INVALID'],
])('rejects the %s ID %j', (kind, externalId, expectedCode) => {
  expect(getErrorCode(carrierSchema, { kind, label: 'A', cardType: 'EE0001', externalId })).toBe(expectedCode);
});

test.each([
  ['1H0001', 'transitCard'],
  ['BK0001', 'creditCard'],
  ['ED0017', 'utility'],
  ['EJ0115', 'telecom'],
  ['5G0001', 'crossBorderEmail'],
  ['ZZ9999', 'ecommerce'],
])('card type %s is of kind %s', (cardType, expectedKind) => {
  expect(getCarrierKind(cardType)).toBe(expectedKind);
});

test.each([
  ['2A83155E', '1578468138'],
  ['FFFFFFFF', '4294967295'],
  ['04A1B2C3D4E5F6', null],
])('decodes the tag ID %s as %s', (tagId, expectedId) => {
  expect(decodeTagId(tagId)).toBe(expectedId);
});
