import fc from 'fast-check';
import iconv from 'iconv-lite';
import { invoiceSchema } from '../../../domain/invoices/schema.js';
import { readPhotoBarcodes } from '../../../domain/scan/barcodeSession.js';
import { parseInvoiceQr } from '../../../domain/scan/invoiceQr.js';
import { readScanCases } from '../../support/scanCases.js';

const HEADER = 'AB123456781151012582100000000000000640000000012345675';
const PREFIX = `${HEADER}c2FtcGxlLXJlY2VpcHQtMQ==:**********`;
const ZERO_PREFIX = PREFIX.replace('00000064', '00000000');
const cases = readScanCases('invoice-qr.json');

function parseRows(leftText, rightText) {
  return parseInvoiceQr(leftText, rightText).items.map(({ name, qty, unitPrice }) => `${name}|${qty}|${unitPrice}`);
}

function transcodeText(text, encoding, scannerEncoding) {
  return iconv.decode(iconv.encode(text, encoding), scannerEncoding);
}

function encodeBase64(text, encoding = 'utf8') {
  return iconv.encode(text, encoding).toString('base64');
}

test.each(cases)('parses $expected.number with quirks $quirks', ({ left, right, expected }) => {
  expect(parseInvoiceQr(left, right)).toEqual(expected);
});

describe('header', () => {
  test('reads the fields after an 8-digit Gregorian date', () => {
    expect(parseInvoiceQr(`${PREFIX.replace('1151012', '20261012')}:1:1:1:蛋塔:2:50`)).toMatchObject({
      date: '2026-10-12',
      randomCode: '5821',
      amount: 100,
      sellerId: '12345675',
      items: [{ name: '蛋塔' }],
    });
  });

  test('reads four spaces as no random code', () => {
    expect(parseInvoiceQr(PREFIX.replace('5821', '    '))).toMatchObject({ randomCode: null, amount: 100 });
  });

  test.each([
    ['a cross-border total is damaged', `${ZERO_PREFIX}:1:1:3:00000`],
    ['the flag that may say cross-border is missing', ZERO_PREFIX],
    ['only the sales amount is given', `${PREFIX.replace('0000000000000064', '0000005F00000000')}:1:1:1:茶:1:100`],
  ])('reads a total of 0 as unknown when %s', (_description, text) => {
    expect(parseInvoiceQr(text).amount).toBeNull();
  });

  test('reads the total of a free purchase as 0', () => {
    expect(parseInvoiceQr(`${ZERO_PREFIX}:1:1:1:茶:1:30`).amount).toBe(0);
  });

  test('reads a cross-border total that continues in the right code', () => {
    expect(parseInvoiceQr(`${ZERO_PREFIX}:1:1:3:0000000A62:00000`, '**00A62:App:1:10.98')).toMatchObject({
      amount: 10.98,
      items: [{ name: 'App' }],
    });
  });

  test('reads a code whose byte order mark was scanned as Latin-1', () => {
    expect(parseRows(transcodeText(`\ufeff${PREFIX}:1:1:雞肉飯:1:100`, 'utf8', 'latin1'))).toEqual(['雞肉飯|1|100']);
  });

  test.each([
    ['a date that does not exist', PREFIX.replace('1151012', '1150230')],
    ['an incomplete header', HEADER.slice(0, -1)],
    ['a right code', '**蛋餅:1:30'],
    ['a URL', 'https://example.com/AB12345678'],
    ['no text', undefined],
  ])('returns null for %s', (_description, text) => {
    expect(parseInvoiceQr(text)).toBeNull();
  });
});

describe('item list', () => {
  test.each([
    ['NUL padding', ':2:2:1:茶:1:30\0\0', '**:蛋:1:10\0', ['茶|1|30', '蛋|1|10']],
    ['a split inside a price', ':2:2:1:茶:1:3', '**5:蛋:1:10', ['茶|1|35', '蛋|1|10']],
    ['a split at a space in a name', ':1:1:1:Green ', '**Tea:1:30', ['Green Tea|1|30']],
    ['padding inside a split name', ':1:1:1:紅     ', '**茶:1:30', ['紅茶|1|30']],
    ['no colon before a name that starts with digits', ':2:2:1:茶:1:30', '**95無鉛:2:31', ['茶|1|30', '95無鉛|2|31']],
    ['a colon at both ends of the split', ':2:2:1:茶:1:30:', '**:蛋:1:10', ['茶|1|30', '蛋|1|10']],
    ['a colon in a name', ':2:2:1:套餐:雞腿:1:90:茶:1:10', '**', ['套餐:雞腿|1|90', '茶|1|10']],
    ['a numeric name', ':2:2:1:茶:1:30:4710088:2:35', '**', ['茶|1|30', '4710088|2|35']],
    ['a line break in a name', ':1:1:1:大披薩\r\n夏威夷:1:100', '**', ['大披薩 夏威夷|1|100']],
    ['free text after the items', ':1:1:1:茶:1:30:謝謝光臨', '**', ['茶|1|30']],
    ['a time in the free text', ':1:1:1:茶:1:100:列印 12:30:55', '**', ['茶|1|100']],
    ['ideographic spaces before numbers', ':2:2:1:茶:\u30001:\u300030:蛋:1:10', '**', ['茶|1|30', '蛋|1|10']],
    ['padding in Big5', ':2:2:0:Tea:1:30\xa1@\xa1@', '**:Egg:1:10', ['Tea|1|30', 'Egg|1|10']],
    ['a row without numbers', ':2:2:1:備註:::茶:1:30', '**', ['茶|1|30']],
    ['a thousands separator', ':1:1:1:外套:1:1,200', '**', ['外套|1|1200']],
    ['an unseparated flag before digits', ':1:0:1100%果汁:1:30', '**', ['100%果汁|1|30']],
    ['a single count before digits', ':2:1:100%果汁:1:30', '**', ['100%果汁|1|30']],
    ['a row that ends before its price', ':2:2:1:茶:1:30:蛋:1:', undefined, ['茶|1|30']],
    ['a second text that is no right code', ':1:1:1:', 'https://example.com:1:2', []],
    ['plain text under the Base64 flag', ':1:1:2:茶:1:30', '**', ['茶|1|30']],
    ['names in Base64', `:2:2:2:${encodeBase64('紅茶')}:1:30:Cola:1:20`, '**', ['紅茶|1|30', 'Cola|1|20']],
    ['Base64 after an unseparated flag', `:1:0:2${encodeBase64('茶:1:30')}`, '**', ['茶|1|30']],
    ['free text after Base64', `:1:1:2:${encodeBase64('茶:1:30')}:謝謝`, '**', ['茶|1|30']],
    ['Base64 after "**:"', ':1:1:2:', `**:${encodeBase64('茶:1:30')}`, ['茶|1|30']],
    ['Big5 in Base64', `:1:1:2:${encodeBase64('紅茶:1:30', 'big5')}`, '**', ['紅茶|1|30']],
    ['two Base64 texts', `:2:2:2:${encodeBase64('茶:1:5:')}`, `**${encodeBase64('蛋:1:10')}`, ['茶|1|5', '蛋|1|10']],
  ])('handles %s', (_description, leftTail, rightText, expectedRows) => {
    expect(parseRows(PREFIX + leftTail, rightText)).toEqual(expectedRows);
  });

  test('keeps the leading digit of a name after a byte order mark and a single count', () => {
    expect(parseRows(`\ufeff${PREFIX}:1:1:100%果汁:1:30`)).toEqual(['100%果汁|1|30']);
  });

  test.each(['**********', ':**********', ''])('skips a 32-character verification followed by "%s"', (sellerArea) => {
    expect(parseRows(`${HEADER}${'a1'.repeat(16)}${sellerArea}:1:1:1:12吋披薩:1:100`)).toEqual(['12吋披薩|1|100']);
  });
});

describe('item names', () => {
  const correctNames = [
    'Café',
    'Crème brûlée',
    'NESCAFÉ Gold',
    '85°C',
    '85°C 咖啡',
    'Oreo®Mini',
    'Häagen-Dazs',
    '2×4',
    'LEGO®',
    '5 m²',
    '½ chicken',
    'À la carte',
    'Äpfel',
  ];

  test.each(correctNames.flatMap((name) => [0, 1].map((flag) => [name, flag])))(
    'keeps %s under flag %i',
    (name, flag) => {
      expect(parseRows(`${PREFIX}:1:1:${flag}:${name}:1:100`)).toEqual([`${name}|1|100`]);
    },
  );

  test('keeps a Japanese name in half-width katakana', () => {
    expect(parseRows(`${PREFIX}:1:1:1:ｺｰﾋｰ:1:100`)).toEqual(['ｺｰﾋｰ|1|100']);
  });

  test.each([
    ['A餐', 'big5', 0],
    ['焗烤鮭魚', 'big5', 0],
    ['粿', 'big5', 0],
    ['冬瓜茶', 'big5', 1],
    ['焗烤飯', 'big5', 1],
    ['蛋', 'big5', 1],
    ['A餐', 'big5', 1],
    ['冬瓜茶', 'utf8', 0],
  ])('repairs %s in %s that was scanned as Latin-1 under flag %i', (name, encoding, flag) => {
    expect(parseRows(`${PREFIX}:1:1:${flag}:${transcodeText(name, encoding, 'latin1')}:1:100`)).toEqual([
      `${name}|1|100`,
    ]);
  });

  test.each(['big5', 'utf8'])('joins a %s character that is split between the codes', (encoding) => {
    const bytes = transcodeText('冬瓜茶', encoding, 'latin1');

    expect(parseRows(`${PREFIX}:1:1:0:${bytes.slice(0, 5)}`, `**${bytes.slice(5)}:1:20`)).toEqual(['冬瓜茶|1|20']);
  });

  test('omits an undeclared Big5 name that Shift JIS destroyed', () => {
    expect(parseRows(`${PREFIX}:1:1:1:${transcodeText('便當:1:80', 'big5', 'shift_jis')}`)).toEqual([]);
  });

  test('omits an item whose name was destroyed', () => {
    expect(parseRows(`${PREFIX}:2:2:0:${transcodeText('冬瓜茶', 'big5', 'utf8')}:1:20:Tea:1:80`)).toEqual(['Tea|1|80']);
  });
});

test.each([
  ['a name above the length limit', `${PREFIX}:1:1:1:${'a'.repeat(600)}:1:100`],
  ['a quantity that overflows', `${PREFIX}:1:1:1:茶:${'9'.repeat(400)}:100`],
  ['an incomplete buyer ID', PREFIX.replace('6400000000', '641234    ')],
  ['an impossible cross-border total', `${ZERO_PREFIX}:1:1:3:FFFFFFFFFF:FFFFFFFFFF:`],
])('a scan with %s can be saved', (_description, text) => {
  const { drafts } = readPhotoBarcodes([text], Date.parse('2026-11-01'));

  expect(invoiceSchema.parse(drafts[0]).number).toBe('AB12345678');
});

describe('properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(':', '0', '1', '2', '3', '*', '=', ' ', '-', '.', '\ufffd', '¥', 'ｦ', '\xa4', '茶'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const noise = fc.string({ unit: fragment, maxLength: 40, size: 'max' });
  const options = { seed: 1, numRuns: 1000 };

  test('returns null for arbitrary text', () => {
    fc.assert(
      fc.property(noise, noise, (left, right) => parseInvoiceQr(left, right) === null),
      options,
    );
  });

  test('a damaged tail keeps the header and yields only well-formed items', () => {
    const damagedCodes = [fc.constantFrom(...cases), fc.integer({ min: 54, max: 130 }), noise, noise];
    fc.assert(
      fc.property(...damagedCodes, ({ left, expected }, length, leftNoise, rightNoise) => {
        const { number, date, items } = parseInvoiceQr(left.slice(0, length) + leftNoise, `**${rightNoise}`);

        expect([number, date]).toEqual([expected.number, expected.date]);
        for (const { name, qty, unitPrice } of items) {
          expect(name).toMatch(/^[^\ufffd]+$/);
          expect(qty * unitPrice).not.toBeNaN();
        }
      }),
      options,
    );
  });
});
