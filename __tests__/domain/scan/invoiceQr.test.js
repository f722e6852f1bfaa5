import fc from 'fast-check';
import iconv from 'iconv-lite';
import { parseInvoiceQr } from '../../../domain/scan/invoiceQr.js';
import { readScanCases } from '../../support/scanCases.js';

const HEADER = 'AB123456781151012582100000000000000640000000012345675';
const PREFIX = `${HEADER}c2FtcGxlLXJlY2VpcHQtMQ==:**********`;
const cases = readScanCases('invoice-qr.json');

function parseRows(leftText, rightText) {
  return parseInvoiceQr(leftText, rightText).items.map(({ name, qty, unitPrice }) => `${name}|${qty}|${unitPrice}`);
}

function misdecode(text, encoding, scannerEncoding) {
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

  test('leaves the amount unknown when a cross-border total is damaged', () => {
    expect(parseInvoiceQr(`${PREFIX.replace('00000064', '00000000')}:1:1:3:00000`).amount).toBeNull();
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
    ['a row without numbers', ':2:2:1:備註:::茶:1:30', '**', ['茶|1|30']],
    ['a thousands separator', ':1:1:1:外套:1:1,200', '**', ['外套|1|1200']],
    ['an unseparated flag before digits', ':1:0:1100%果汁:1:30', '**', ['100%果汁|1|30']],
    ['a single count before digits', ':2:1:100%果汁:1:30', '**', ['100%果汁|1|30']],
    ['a row that ends before its price', ':2:2:1:茶:1:30:蛋:1:', undefined, ['茶|1|30']],
    ['a second text that is no right code', ':1:1:1:', 'https://example.com:1:2', []],
    ['plain text under the Base64 flag', ':1:1:2:茶:1:30', '**', ['茶|1|30']],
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
  const correctNames = ['Café', 'Crème brûlée', 'NESCAFÉ Gold', '85°C', '85°C 咖啡', 'Oreo®Mini', 'Häagen-Dazs', '2×4'];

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
    ['冬瓜茶', 'big5', 1],
    ['冬瓜茶', 'utf8', 0],
  ])('repairs %s in %s that was scanned as Latin-1 under flag %i', (name, encoding, flag) => {
    expect(parseRows(`${PREFIX}:1:1:${flag}:${misdecode(name, encoding, 'latin1')}:1:100`)).toEqual([`${name}|1|100`]);
  });

  test.each(['big5', 'utf8'])('joins a %s character that is split between the codes', (encoding) => {
    const bytes = misdecode('冬瓜茶', encoding, 'latin1');

    expect(parseRows(`${PREFIX}:1:1:0:${bytes.slice(0, 5)}`, `**${bytes.slice(5)}:1:20`)).toEqual(['冬瓜茶|1|20']);
  });

  test('omits an item whose name was destroyed', () => {
    expect(parseRows(`${PREFIX}:2:2:0:${misdecode('冬瓜茶', 'big5', 'utf8')}:1:20:Tea:1:80`)).toEqual(['Tea|1|80']);
  });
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
