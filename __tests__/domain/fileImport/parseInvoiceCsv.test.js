import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { decodeText } from '../../../domain/fileImport/decodeText.js';
import { parseInvoiceCsv } from '../../../domain/fileImport/parseInvoiceCsv.js';
import { invoiceSchema } from '../../../domain/invoices/schema.js';

function readFixture(fileName) {
  return decodeText(readFileSync(new URL(`../../fixtures/${fileName}`, import.meta.url)));
}

const PORTAL = readFixture('portal-export.csv');
const EMAIL = readFixture('email-current.csv');
const LEGACY = readFixture('email-legacy-big5.csv');
const [PORTAL_HEADER] = PORTAL.split('\n');

function parseInvoices(text) {
  return parseInvoiceCsv(text).invoices;
}

function buildPortalRow({ date = '20261005', number = 'AB10000005', amount = '30', name = '飯糰' } = {}) {
  return `手機條碼,${date},${number},30,開立已確認,否,11111111,測試商店,臺北市大安區,,1,30,${amount},${name}`;
}

function buildPortalFile(...rows) {
  return [PORTAL_HEADER, ...rows.map(buildPortalRow)].join('\n');
}

/** Saves `text` as a spreadsheet does after opening it as comma-separated: padded to its widest row. */
function resaveText(text, { delimiter = ',', mapCells = (cells) => cells } = {}) {
  const rows = text.split(/\r?\n/).map((line) => line.split(','));
  const width = Math.max(...rows.map((cells) => cells.length));
  return rows
    .map((cells) => mapCells([...cells, ...Array(width - cells.length).fill('')]).join(delimiter))
    .join('\r\n');
}

describe('portal download', () => {
  test('sums identical rows and a discount into one invoice', () => {
    const item = { name: '鮪魚飯糰', qty: 1, unitPrice: 30, amount: 30 };

    expect(parseInvoices(PORTAL)[0]).toEqual({
      number: 'AB10000005',
      date: '2026-10-05',
      periodId: '11509-10',
      amount: 51,
      sellerId: '11111111',
      buyerId: null,
      storeName: '測試便利商店',
      districtCode: '63000030',
      source: 'carrier',
      carrierName: '手機條碼',
      isVoid: false,
      isDonated: false,
      items: [item, item, { name: '促銷折扣', qty: 1, unitPrice: 0, amount: -9 }],
    });
  });

  test.each([
    ['a fractional quantity', 1, { amount: 90, items: [{ qty: 2.75, unitPrice: 32.7 }] }],
    ['an unquoted comma in an item name', 2, { amount: 60, items: [{ name: '紅茶(L)-少冰,半糖' }] }],
    ['an unquoted comma in a seller name', 3, { storeName: 'EXAMPLE, INC.', sellerId: '00444444', amount: 6.64 }],
    ['a void row without amounts', 4, { number: 'AB10000***', isVoid: true, isDonated: false, amount: null }],
    ['a masked row that is not void as donated', 5, { number: 'AB10000***', isDonated: true, amount: 45 }],
  ])('reads %s', (_title, index, expected) => {
    expect(parseInvoices(PORTAL)[index]).toMatchObject(expected);
  });

  test.each(['"特價', '12" 披薩', '"A"級蛋', '1,2,3,4', '=SUM(A1)', '原發票號碼及發票日期'])(
    'keeps the item name %s and the next row',
    (name) => {
      const [{ items }] = parseInvoices(buildPortalFile({ name }, { name: '茶"' }));

      expect(items.map((item) => item.name)).toEqual([name, '茶"']);
    },
  );

  test.each(['M', 'D', '悠遊卡,媽媽', '注意:公司用'])('reads the rows of a carrier named %s', (carrierName) => {
    const expectedInvoices = parseInvoices(PORTAL).map((invoice) => ({ ...invoice, carrierName }));

    expect(parseInvoices(PORTAL.replace(/^.*?(?=,2026)/gm, carrierName))).toEqual(expectedInvoices);
  });

  test('reads an unquoted comma in an address', () => {
    expect(parseInvoices(buildPortalFile({}).replace('大安區', '大安區一路1,3,5號'))).toMatchObject([
      { storeName: '測試商店', districtCode: '63000030' },
    ]);
  });

  test('reads a quoted item name that spans lines', () => {
    expect(parseInvoices(buildPortalFile({ name: '"進場\n""出場"""' }))[0].items[0].name).toBe('進場\n"出場"');
  });

  test('does not double a total when overlapping downloads are pasted together', () => {
    expect(parseInvoices(`${buildPortalFile({})}\n${buildPortalFile({})}`)).toMatchObject([
      { amount: 30 },
      { amount: 30 },
    ]);
  });

  test('restores the leading zeros of a seller ID', () => {
    expect(parseInvoices(PORTAL.replace('00444444', '444444'))).toEqual(parseInvoices(PORTAL));
  });

  test('ignores a column that the user added', () => {
    const text = resaveText(PORTAL, { mapCells: (cells) => cells.toSpliced(14, 0, '備註') });

    expect(parseInvoices(text)).toEqual(parseInvoices(PORTAL));
  });

  test('reads reordered columns by their titles', () => {
    const text = buildPortalFile({}, { name: '少冰,半糖' });

    expect(parseInvoices(resaveText(text, { mapCells: (cells) => cells.reverse() }))).toEqual(parseInvoices(text));
  });

  test.each([
    ['"1,200"', 1200],
    ['NT$30', 30],
    ['３０', 30],
    ['(9)', -9],
    ['9-', -9],
    ['"6,64"', 6.64],
    ['3.00E+01', 30],
  ])('reads the amount %s', (amount, expected) => {
    expect(parseInvoices(buildPortalFile({ amount }))[0].amount).toBe(expected);
  });
});

describe('e-mail attachments', () => {
  test('reads the current layout', () => {
    expect(parseInvoices(EMAIL)).toMatchObject([
      { number: 'AB10000005', date: '2026-10-03', amount: 161, items: [{ amount: 165 }, { amount: -4 }] },
      { number: 'AB10000002', isVoid: true },
      { carrierName: '悠遊卡', items: [{ name: '進場 17:25\n繳費 22:25\n停車費', qty: null }] },
      { storeName: 'Example Pte, Ltd', amount: 30, items: [{ amount: 29 }] },
    ]);
  });

  test('does not take a carrier name that contains a status for the legacy layout', () => {
    expect(parseInvoices(EMAIL.replace('悠遊卡', '公司開立用'))).toHaveLength(4);
  });

  test('reads the legacy layout, where a Big5 character ends with the byte of the delimiter', () => {
    expect(parseInvoices(LEGACY)).toMatchObject([
      { number: 'AB10000001', date: '2017-06-03', periodId: '10605-06', sellerId: '11111111', amount: 88 },
      { isVoid: true, items: [{ name: '會員商品', amount: 50 }] },
    ]);
  });
});

describe.each([
  ['portal', PORTAL, ',', 6],
  ['current e-mail', EMAIL, '|', 4],
  ['legacy e-mail', LEGACY, '|', 2],
])('the %s sample', (_layout, text, delimiter, invoiceCount) => {
  function respellDates(replacement) {
    return text.replace(/\b(20\d\d)(\d\d)(\d\d)\b/g, replacement);
  }

  test('gives only valid drafts', () => {
    expect(parseInvoices(text).filter((draft) => invoiceSchema.safeParse(draft).success)).toHaveLength(invoiceCount);
  });

  test.each([
    ['CRLF', text.replace(/\r?\n/g, '\r\n')],
    ['CR', text.replace(/\r?\n/g, '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['commas', text.replaceAll(delimiter, ',')],
    ['semicolons', text.replaceAll(delimiter, ';')],
    ['tabs', text.replaceAll(delimiter, '\t')],
    ['no closing delimiters', text.replace(/\|(\r?\n)/g, '$1')],
    ['ISO dates with a time', respellDates('$1-$2-$3 00:00:00')],
    ['ROC dates', respellDates((_date, year, month, day) => `${year - 1911}/${Number(month)}/${Number(day)}`)],
    ['empty rows', text.replace(/\n(?=[MD手])/g, `\n\n${delimiter.repeat(3)}\n`)],
    ['a title row', `我的發票, 2026; 備份\n\n${text}`],
    ['lower-case numbers', text.replaceAll('AB1', 'ab1')],
    ["a spreadsheet's padding", resaveText(text)],
    ["a spreadsheet's semicolons", resaveText(text, { delimiter: ';' })],
    ["a spreadsheet's quotes", resaveText(text, { mapCells: (cells) => cells.map((cell) => `"${cell}"`) })],
  ])('gives the same invoices with %s', (_variant, variantText) => {
    expect(parseInvoiceCsv(variantText)).toEqual({ invoices: parseInvoices(text), skippedRows: [] });
  });

  test.each(['utf-8', 'big5', 'utf-16'])('is decoded from %s', (encoding) => {
    expect(decodeText(new Uint8Array(iconv.encode(text, encoding)))).toBe(text);
  });
});

describe('dates', () => {
  test.each(['2026/10/5', '1151005', '115年10月5日', '2026/10/5 下午 03:00', '05-Oct-26', '46300', '20261005.0'])(
    'reads %s',
    (date) => {
      expect(parseInvoices(buildPortalFile({ date }))[0].date).toBe('2026-10-05');
    },
  );

  test.each([
    ['10/25/2026', '2026-10-05'],
    ['25/10/2026', '2026-05-10'],
  ])('takes the order of 10/05/2026 from %s in another row', (otherDate, expected) => {
    expect(parseInvoices(buildPortalFile({ date: '10/05/2026' }, { date: otherDate }))[0].date).toBe(expected);
  });
});

describe('skipped rows', () => {
  test.each([
    ['NUMBER_INVALID', { number: 'AB123' }],
    ['DATE_INVALID', { date: '20260231' }],
    ['DATE_AMBIGUOUS', { date: '10/05/2026' }],
    ['AMOUNT_INVALID', { amount: '#VALUE!' }],
  ])('names the row and the reason %s', (reason, fields) => {
    expect(parseInvoiceCsv(buildPortalFile({}, fields)).skippedRows).toEqual([
      { rowNumber: 3, reason, text: buildPortalRow(fields).slice(0, 80) },
    ]);
  });

  test('leaves the total of an invoice that lost a row unknown', () => {
    expect(parseInvoices(buildPortalFile({}, { amount: 'n/a' }))).toMatchObject([
      { number: 'AB10000005', amount: null },
    ]);
  });

  test('skips a row whose shifted cells were then reordered', () => {
    const { skippedRows } = parseInvoiceCsv(resaveText(PORTAL, { mapCells: (cells) => cells.reverse() }));

    expect(skippedRows).toMatchObject([{ rowNumber: 7, reason: 'COLUMNS_MISALIGNED' }]);
  });

  test('attaches no item of a skipped invoice to another', () => {
    expect(parseInvoiceCsv(LEGACY.replace('20170604', '')).skippedRows).toMatchObject([
      { rowNumber: 4, reason: 'DATE_INVALID' },
      { rowNumber: 5, reason: 'INVOICE_MISSING' },
    ]);
  });
});

test('never throws on a damaged file', () => {
  const insertion = fc.string({ unit: fc.constantFrom(...'",|;\t\r\nMD*0 -') });
  const property = fc.property(
    fc.constantFrom(PORTAL, EMAIL, LEGACY),
    fc.nat(900),
    fc.nat(60),
    insertion,
    (text, start, length, insertedText) => {
      expect(() => parseInvoiceCsv(text.slice(0, start) + insertedText + text.slice(start + length))).not.toThrow();
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
