import fc from 'fast-check';
import { parseInvoiceText } from '../../../domain/scan/invoiceText.js';
import { readScanCases } from '../../support/scanCases.js';

const cases = readScanCases('invoice-text.json');
const readableCases = cases.filter(({ expected }) => expected);
const [PERIOD, NUMBER, DATE] = ['115年09-10月', 'AB-12345678', '2026-10-12 08:42:10'];

test.each(readableCases)('reads $expected.number', ({ lines, expected, hasLetterError }) => {
  const number = hasLetterError ? expect.stringContaining(expected.number.slice(2)) : expected.number;

  expect(parseInvoiceText(lines)).toMatchObject({ number, periodId: expected.periodId });
});

test('is confident about at least 80% of the readable cases', () => {
  const confidentCases = readableCases.filter(({ lines }) => parseInvoiceText(lines).isConfident);

  expect(confidentCases.length / readableCases.length).toBeGreaterThanOrEqual(0.8);
});

test.each([
  ...cases.filter(({ expected }) => !expected).map(({ lines }) => [lines]),
  [[]],
  [[PERIOD, 'NO 12345678', '#16900386', '序:04140107', 'TEL 2700123']],
  [[PERIOD, '訂單編號: PO12345678']],
  [[PERIOD, '機號 TM00001234']],
  [[PERIOD, '原發票號碼 AB12345678']],
  [[PERIOD, 'AB-123456789']],
  [[PERIOD, 'AB-1234567']],
])('finds no invoice in %j', (lines) => {
  expect(parseInvoiceText(lines)).toBeNull();
});

test.each([
  ['中華民國113年11-12月份', '11311-12'],
  ['中 華 民 國 110 年 9 - 10 月 份', '11009-10'],
  ['１１４年０７－０８月', '11407-08'],
  ['114年07一08月', '11407-08'],
  ['114年0708月', '11407-08'],
  ['114年 9 10 月', '11409-10'],
  ['114年7月-8月', '11407-08'],
  ['114年07/08月', '11407-08'],
  ['一一二年三、四月份', '11203-04'],
  ['一一〇年九、十月份', '11009-10'],
  ['一百一十三年十一、十二月份', '11311-12'],
  ['一百零九年一、二月', '10901-02'],
  ['114年12月', null],
  ['114年08-09月', null],
])('reads the period of %s as %s', (line, periodId) => {
  expect(parseInvoiceText([line, NUMBER]).periodId).toBe(periodId);
});

test.each(['2026-10-0519:38:05', '115/10/5', '2026-10--05', '中華民國115年10月5日'])('reads the date of %s', (line) => {
  expect(parseInvoiceText([PERIOD, NUMBER, line])).toMatchObject({ date: '2026-10-05', isConfident: true });
});

test.each([
  [['隨機碼：6135 總計：$1,250', '賣方：12345675 買方：22334455'], 1250, '12345675'],
  [['總言十： 820', '壹方12345675'], 820, '12345675'],
  [['合計 3 項', '合計 120', '統編 12345675'], 120, '12345675'],
  [['折扣合計 20', '數量合計 3', '銷售額合計 476', '總計 500'], 500, null],
  [['總計 1 250'], null, null],
  [['合計 120', '總計 100', '買受人', '統編 22334455'], null, null],
  [['總計：$031', '賣方12345675', '貫方22334455'], null, null],
])('reads the total and seller ID of %j only where they are clear', (lines, amount, sellerId) => {
  expect(parseInvoiceText([PERIOD, NUMBER, ...lines])).toMatchObject({ amount, sellerId });
});

test.each([
  ['two numbers', [PERIOD, NUMBER, 'CD-87654321', DATE]],
  ['another number further from the period', ['CD87654321', '門市', PERIOD, NUMBER, DATE]],
  ['a number far from the period', [PERIOD, DATE, '紅茶 30', '合計 30', NUMBER]],
  ['a logo joined to the number', [PERIOD, `Mart${NUMBER}Mart`, DATE]],
  ['two periods', [PERIOD, '115年07-08月', NUMBER, DATE]],
  ['a date in another period', [PERIOD, NUMBER, '2025-10-12']],
  ['no date', [PERIOD, NUMBER]],
  ['no printed period', [NUMBER, DATE]],
  ['a letter among the digits', [PERIOD, 'AB-I234S678', DATE]],
  ['a digit among the letters', [PERIOD, 'A8-12345678', DATE]],
  ['a space among the digits', [PERIOD, 'ab 1234 5678', DATE]],
  ['letters on their own line', [PERIOD, 'AB', '12345678', DATE]],
  ['letters on the line after the digits', [PERIOD, '12345678', 'AB', DATE]],
  ['digits without letters nearer to the period', [PERIOD, '87654321', NUMBER, DATE]],
  ['an incomplete number nearer to the period', [PERIOD, 'CD-876543', DATE, NUMBER]],
  ['a third letter before a space', [PERIOD, `T ${NUMBER}`, DATE]],
  ['a ninth digit after a space', [PERIOD, `${NUMBER} 9`, DATE]],
])('proposes the number without confidence given %s', (_description, lines) => {
  expect(parseInvoiceText(lines)).toMatchObject({ number: 'AB12345678', periodId: '11509-10', isConfident: false });
});

test('proposes the letters NQ when they were read as NO', () => {
  expect(parseInvoiceText([PERIOD, 'NO-12345678', DATE])).toMatchObject({ number: 'NQ12345678', isConfident: false });
});

test.each(['優惠券有效至 2026-10-31', '領獎期間 115年12月6日至116年3月5日'])(
  'takes no date or period from %s',
  (line) => {
    expect(parseInvoiceText([NUMBER, line])).toMatchObject({ date: null, periodId: null });
  },
);

test('is never confident and wrong when lines are lost, reordered or mixed with noise', () => {
  const damagedCase = fc
    .constantFrom(...readableCases)
    .chain(({ lines, expected }) => fc.tuple(fc.shuffledSubarray(lines), fc.constant(expected)));
  fc.assert(
    fc.property(damagedCase, fc.array(fc.string({ unit: 'binary' })), ([lines, expected], noiseLines) => {
      const reading = parseInvoiceText([...lines, ...noiseLines]);
      const isCorrect = reading?.periodId === expected.periodId && reading.number.endsWith(expected.number.slice(2));
      return isCorrect || !reading?.isConfident;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('is never confident about a period with a misread digit', () => {
  fc.assert(
    fc.property(fc.constantFrom(0, 1, 2, 4, 5, 7, 8), fc.nat(9), (index, digit) => {
      const reading = parseInvoiceText([PERIOD.slice(0, index) + digit + PERIOD.slice(index + 1), NUMBER, DATE]);
      return reading.periodId === '11509-10' || !reading.isConfident;
    }),
    { seed: 1, numRuns: 300 },
  );
});
