import { buildBillBarcodes, buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../../dev/demo/bills.js';
import { BILL_TYPES, billSchema } from '../../../domain/bills/billSchema.js';
import { debitAccountSchema } from '../../../domain/bills/debitAccount.js';

function listErrorCodes(schema, input) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}

function buildScannedBill(billType, barcodeAmount, amount) {
  const barcodes = buildBillBarcodes({ dueDate: '2027-01-20', reference: '12345678', amount: barcodeAmount });
  return { source: 'scan', billType, barcodes, amount };
}

test.each(BILL_TYPES)('accepts its own output for a %s bill', (billType) => {
  const bill = billSchema.parse(buildTypedBill(billType));

  expect(billSchema.parse(bill)).toEqual(bill);
});

test.each([
  ['telecom', 'phoneNumber', '+886 900-123-456', '0900123456'],
  ['telecom', 'phoneNumber', '(02) 2345 6789', '0223456789'],
  ['tollTag', 'plateNumber', 'ａｂｃ－１２３４', 'ABC1234'],
  ['tollTag', 'amount', 'NT$1,200', 1200],
  ['water', 'reference', '1557 3522-0726', '155735220726'],
  ['water', 'dueDate', '116/1/20', '2027-01-20'],
  ['water', 'dueDate', '1160120', '2027-01-20'],
])('normalizes a %s bill’s %s "%s"', (billType, fieldName, text, expected) => {
  expect(billSchema.parse(buildTypedBill(billType, { [fieldName]: text }))[fieldName]).toBe(expected);
});

test.each([
  ['tuition', { schoolName: ' ' }, 'BILL_SCHOOL_INVALID'],
  ['creditCard', { issuerCode: '82' }, 'BANK_CODE_INVALID'],
  ['telecom', { operator: '' }, 'BILL_OPTION_REQUIRED'],
  ['telecom', { phoneNumber: '12345' }, 'BILL_PHONE_INVALID'],
  ['water', { waterNumber: '12' }, 'BILL_WATER_NUMBER_INVALID'],
  ['parking', { reference: '123' }, 'BILL_REFERENCE_INVALID'],
  ['fuelFee', { dueDate: '01/02/2027' }, 'BILL_DUE_DATE_INVALID'],
  ['tollTag', { plateNumber: 'A1' }, 'BILL_PLATE_INVALID'],
  ['tollTag', { amount: '' }, 'BILL_AMOUNT_INVALID'],
  ['tollTag', { amount: 0 }, 'BILL_AMOUNT_INVALID'],
  ['tollTag', { amount: '10.5' }, 'BILL_AMOUNT_INVALID'],
  ['tollTag', { amount: 10_000_000 }, 'BILL_AMOUNT_INVALID'],
])('rejects a %s bill with %j', (billType, fields, expectedCode) => {
  expect(listErrorCodes(billSchema, buildTypedBill(billType, fields))).toEqual([expectedCode]);
});

test('rejects an amount other than the barcode’s', () => {
  expect(listErrorCodes(billSchema, buildScannedBill('water', 789, 1))).toEqual(['BILL_AMOUNT_MISMATCH']);
});

test.each([
  ['a credit card bill', buildScannedBill('creditCard', 789, 100)],
  ['a barcode without an amount', buildScannedBill('tuition', 0, 100)],
])('lets the payer choose the amount of %s', (_description, bill) => {
  expect(billSchema.parse(bill).amount).toBe(100);
});

test('rejects incomplete barcodes', () => {
  const bill = { ...buildScannedBill('water', 789, 789), barcodes: ['1508086CY', '', ''] };

  expect(listErrorCodes(billSchema, bill)).toEqual(['BILL_BARCODES_INCOMPLETE']);
});

test.each([
  ['ａ123456789', []],
  ['A800000014', []],
  ['A123456788', ['HOLDER_ID_INVALID']],
  ['', ['HOLDER_ID_INVALID']],
])('validates the national ID "%s"', (nationalId, expectedCodes) => {
  expect(listErrorCodes(debitAccountSchema, { ...SAMPLE_BANK_ACCOUNT, nationalId })).toEqual(expectedCodes);
});
