import fc from 'fast-check';
import { buildLeftQr } from '../../../dev/demo/invoiceCodes.js';
import { buildCheckInUrl } from '../../../domain/scan/checkIn.js';
import { classifyBarcode } from '../../../domain/scan/classifyBarcode.js';

const NOW_MS = Date.parse('2026-11-08T12:00:00+08:00');

test.each([
  ['10404UZ176908720122', '10403-04', '0122'],
  ['11303UZ176908720122', '11303-04', '0122'],
  ['*10404UZ176908720122*', '10403-04', '0122'],
  ['10404UZ17690872    ', '10403-04', null],
])('reads the Code 39 "%s"', (text, periodId, randomCode) => {
  expect(classifyBarcode(text, NOW_MS)).toEqual({
    kind: 'code39',
    invoice: { number: 'UZ17690872', periodId, randomCode },
  });
});

test.each([
  ['leftQr', buildLeftQr({ date: '2026-11-09' })],
  ['invalidDate', buildLeftQr({ date: '2026-11-10' })],
  ['invalidDate', buildLeftQr({ date: '2026-02-30' })],
  ['invalidDate', '11602UZ176908720122'],
  ['rightQr', '**'],
  ['transactionCode', 'T12345678901234567'],
  ['foreignCode', '11513UZ176908720122'],
  ['foreignCode', 'https://example.com'],
  ['foreignCode', 'smsto:0912345678:場所代碼：177289824657848'],
  ['foreignCode', 'smsto:19220:場所代碼：177289824657848'],
  ['foreignCode', 'smsto:1922:'],
])('classifies as %s: %s', (kind, text) => {
  expect(classifyBarcode(text, NOW_MS).kind).toBe(kind);
});

test.each(['smsto', 'SMSTO'])('keeps the colons and line breaks of a %s check-in body', (scheme) => {
  const body = '場所代碼:1772 8982 4657 848\n限防疫目的使用';

  expect(classifyBarcode(`${scheme}:1922:${body}`, NOW_MS)).toEqual({ kind: 'checkIn', checkIn: { body } });
});

test.each([
  ['ios', 'sms:1922&body=a%20%26b%3D1%0A'],
  ['android', 'sms:1922?body=a%20%26b%3D1%0A'],
])('escapes the body in the %s composer URL', (platform, expectedUrl) => {
  expect(buildCheckInUrl({ body: 'a &b=1\n' }, platform)).toBe(expectedUrl);
});

test('classifies any text without throwing', () => {
  const prefix = fc.constantFrom('', '**', 'smsto:1922:', '10404UZ1769', 'AB12345678115');
  fc.assert(
    fc.property(prefix, fc.string({ unit: 'binary' }), (start, end) => 'kind' in classifyBarcode(start + end, NOW_MS)),
    { seed: 1, numRuns: 1000 },
  );
});
