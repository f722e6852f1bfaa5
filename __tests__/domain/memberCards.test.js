import fc from 'fast-check';
import { cardFormSchema, findCardNumberError, getScannedCardFields, SYMBOLOGIES } from '../../domain/memberCards.js';
import { encodeBarcode } from '../../services/encodeBarcode.js';

function parseCard(fields) {
  return cardFormSchema.safeParse({ storeName: 'Corner Mart', color: 'green', ...fields });
}

test.each([
  ['ean13', '２ 901234-567896', '2901234567896'],
  ['code128', ' 8800 1234 5678 ', '880012345678'],
  ['code128', 'ａb-12', 'ab-12'],
  ['code39', '*da-001*', 'DA-001'],
  ['qr', ' 會員：Ａ1 ', '會員：Ａ1'],
])('normalizes the %s number "%s"', (symbology, cardNumber, expected) => {
  expect(parseCard({ symbology, cardNumber }).data.cardNumber).toBe(expected);
});

test('never alters a scanned number', () => {
  const { data } = parseCard({ symbology: 'code128', cardNumber: '12 34', exactNumber: '12 34' });

  expect(data.cardNumber).toBe('12 34');
});

test.each([
  ['code128', ' ', 'CARD_NUMBER_REQUIRED'],
  ['code128', '會員1', 'CARD_CODE128_CHARACTERS'],
  ['code128', 'A'.repeat(33), 'CARD_CODE128_TOO_LONG'],
  ['code39', 'A_1', 'CARD_CODE39_CHARACTERS'],
  ['code39', 'A'.repeat(25), 'CARD_CODE39_TOO_LONG'],
  ['ean13', '290123456789A', 'CARD_EAN13_CHARACTERS'],
  ['ean13', '290123456789', 'CARD_EAN13_LENGTH'],
  ['ean13', '2901234567890', 'CARD_EAN13_CHECK_DIGIT'],
  ['qr', 'A\ufffd', 'CARD_QR_CHARACTERS'],
  ['qr', 'A'.repeat(301), 'CARD_QR_TOO_LONG'],
])('names the fault of a %s number (%#)', (symbology, cardNumber, message) => {
  expect(parseCard({ symbology, cardNumber }).error.issues).toMatchObject([{ path: ['cardNumber'], message }]);
});

test('reports a missing store and a missing number together', () => {
  const { error } = parseCard({ storeName: ' ', symbology: 'qr', cardNumber: '' });

  expect(error.issues.map(({ message }) => message)).toEqual(['CARD_STORE_REQUIRED', 'CARD_NUMBER_REQUIRED']);
});

test.each(['upc_a', 'ean13'])('restores the leading zero of 12 digits scanned as %s', (type) => {
  expect(getScannedCardFields({ type, text: '036000291452' })).toEqual({
    symbology: 'ean13',
    cardNumber: '0036000291452',
  });
});

test('encodes every number that validation accepts', () => {
  const texts = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(\d{13}|[0-9A-Z .$/+%-]{1,9})$/),
  );
  const validCards = fc
    .record({ symbology: fc.constantFrom(...SYMBOLOGIES), cardNumber: texts })
    .filter((card) => !findCardNumberError(card));

  fc.assert(
    fc.property(validCards, ({ symbology, cardNumber }) => {
      expect(encodeBarcode(symbology, cardNumber).join('')).toMatch(/^0{11,}1[01]+10{11,}$/);
    }),
    { seed: 1, numRuns: 60 },
  );
});
