import { parseBillBarcodes } from '../../../domain/bills/billBarcodes.js';

const SEGMENTS = ['1508086CY', '1557352207269145', '080829000000789'];
const [FIRST, SECOND, THIRD] = SEGMENTS;
const EXPECTED_BILL = { dueDate: '2026-08-08', reference: '1557352207269145', amount: 789, isChecksumValid: true };

test.each(['012', '021', '102', '120', '201', '210'])('parses the segments in the order %s', (order) => {
  expect(parseBillBarcodes([...order].map((index) => SEGMENTS[index]))).toEqual(EXPECTED_BILL);
});

test.each([
  ['lower case', ['1508086cy', SECOND, THIRD]],
  ['full-width characters', ['１５０８０８６ＣＹ', SECOND, THIRD]],
  ['printed asterisks', SEGMENTS.map((segment) => `*${segment}*`)],
  ['white space', [` ${FIRST}\n`, '1557 3522 0726 9145', THIRD]],
  ['a repeated segment', [...SEGMENTS, SECOND]],
  ['an unrelated barcode', [...SEGMENTS, 'EE0001']],
  ['empty entries', ['', null, ...SEGMENTS]],
])('ignores %s', (_description, segments) => {
  expect(parseBillBarcodes(segments)).toEqual(EXPECTED_BILL);
});

test.each([
  ['no segments', []],
  ['a missing segment', [FIRST, THIRD]],
  ['two different amounts', [...SEGMENTS, '080829000000100']],
  ['a first segment without a date', ['1513086CY', SECOND, THIRD]],
  ['a letter in the amount', [FIRST, SECOND, '08082900000078A']],
])('returns null for %s', (_description, segments) => {
  expect(parseBillBarcodes(segments)).toBeNull();
});

test('reports a checksum mismatch and still returns the bill', () => {
  expect(parseBillBarcodes([FIRST, SECOND, '080829000000790'])).toMatchObject({ amount: 790, isChecksumValid: false });
});

// Without the amount 789, the odd positions sum to 41 and the even positions to 78.
test.each([
  ['A for an odd sum of 44', '0808A1000000003'],
  ['B for an odd sum of 43', '0808B1000000002'],
  ['X for an even sum of 88', '08088X000001090'],
  ['Y for an even sum of 87', '08088Y000000090'],
])('accepts the check character %s', (_description, third) => {
  expect(parseBillBarcodes([FIRST, SECOND, third]).isChecksumValid).toBe(true);
});

test('returns no due date for the placeholder 991231', () => {
  expect(parseBillBarcodes(['9912316CY', SECOND, THIRD]).dueDate).toBeNull();
});
