import fc from 'fast-check';
import { buildCode39, buildLeftQr, buildRightQr } from '../../../dev/demo/invoiceCodes.js';
import { createBarcodeSession, readPhotoBarcodes } from '../../../domain/scan/barcodeSession.js';
import { readScanCases } from '../../support/scanCases.js';

const START_MS = Date.parse('2026-11-08T12:00:00+08:00');
const CHECK_IN = 'smsto:1922:場所代碼：177289824657848';

/** Builds a receipt with a NT$30 item in its left code and `itemName` in its right code. */
function buildReceipt(number, itemName, { unitPrice, amount }) {
  const fields = { number, date: '2026-10-12', amount, items: [{ name: 'Tea', qty: 1, unitPrice: 30 }], itemCount: 2 };
  const right = buildRightQr([{ name: itemName, qty: 1, unitPrice }]);
  return { left: buildLeftQr(fields), right, code39: buildCode39(fields) };
}

const bread = buildReceipt('AA11111111', 'Bread', { unitPrice: 70, amount: 100 });
const milk = buildReceipt('BB22222222', 'Milk', { unitPrice: 45, amount: 75 });
const discountedRice = buildReceipt('CC33333333', 'Rice', { unitPrice: 60, amount: 81 });
const discountedSoup = buildReceipt('DD44444444', 'Soup', { unitPrice: 55, amount: 72 });

/** Reads `[elapsedMs, ...texts]` frames and pairs the codes after each. */
function readFrames(frames) {
  const session = createBarcodeSession();
  const events = [];
  const pairedDrafts = [];
  for (const [elapsedMs, ...texts] of frames) {
    events.push(...texts.flatMap((text) => session.readBarcode(text, START_MS + elapsedMs) ?? []));
    pairedDrafts.push(...session.pairCodes());
  }
  return { session, events, pairedDrafts, scanCount: events.filter(({ type }) => type === 'invoice').length };
}

function describeDrafts(drafts) {
  return drafts.map(({ number, items }) => `${number}: ${items.map(({ name }) => name).join(', ')}`).sort();
}

describe.each([
  ['left', 'right', 'code39'],
  ['left', 'code39', 'right'],
  ['right', 'left', 'code39'],
  ['right', 'code39', 'left'],
  ['code39', 'left', 'right'],
  ['code39', 'right', 'left'],
])('codes in the order %s, %s, %s', (...codeNames) => {
  const frames = codeNames.map((codeName, index) => [index * 400, bread[codeName]]);

  test('are one scan', () => {
    expect(readFrames(frames).scanCount).toBe(1);
  });

  test('give all the items', () => {
    expect(describeDrafts(readFrames(frames).pairedDrafts)).toEqual(['AA11111111: Tea, Bread']);
  });
});

describe('repeated codes', () => {
  test('a code held in view is one scan', () => {
    expect(readFrames([0, 1000, 2000, 3000].map((elapsedMs) => [elapsedMs, bread.left])).scanCount).toBe(1);
  });

  test('a code shown again is a second scan', () => {
    expect(readFrames([0, 2000].map((elapsedMs) => [elapsedMs, bread.left])).scanCount).toBe(2);
  });

  test('an invoice stays in view through its right code', () => {
    const frames = [bread.left, bread.right, bread.right, bread.left].map((text, index) => [index * 1000, text]);

    expect(readFrames(frames).scanCount).toBe(1);
  });

  test('a check-in code that is still in view when the camera restarts is no second check-in', () => {
    const { session } = readFrames([[0, CHECK_IN]]);

    session.resume(START_MS + 60_000);

    expect(session.readBarcode(CHECK_IN, START_MS + 60_300)).toBeNull();
  });
});

describe('right codes', () => {
  // prettier-ignore
  test.each([
    ['follows the previous receipt and matches only its count', [[0, discountedRice.left], [400, discountedSoup.right]]],
    ['precedes the next receipt and matches only its count', [[0, discountedSoup.right], [400, discountedRice.left]]],
    ['comes after the left code has left the view', [[0, bread.left], [5000, bread.right]]],
    ['fits two left codes', [[0, discountedRice.left, discountedSoup.right, discountedSoup.left]]],
    ['competes with another right code', [[0, discountedRice.left, discountedSoup.right, discountedRice.right]]],
    ['is beside the Code 39 of another invoice', [[0, discountedRice.left, discountedSoup.right, discountedSoup.code39]]],
    ['exceeds the item count', [[0, buildLeftQr({ date: '2026-10-12', itemCount: 0 }), milk.right]]],
  ])('ignores one that %s', (_description, frames) => {
    expect(readFrames(frames).pairedDrafts).toEqual([]);
  });

  test('pairs codes of one frame whose items do not sum to the total', () => {
    const { pairedDrafts } = readFrames([[0, discountedRice.right, discountedRice.left]]);

    expect(describeDrafts(pairedDrafts)).toEqual(['CC33333333: Tea, Rice']);
  });

  test('does not reuse one for the next invoice', () => {
    const { pairedDrafts } = readFrames([
      [0, discountedRice.left, discountedRice.right],
      [300, discountedSoup.left, discountedRice.right],
    ]);

    expect(describeDrafts(pairedDrafts)).toEqual(['CC33333333: Tea, Rice']);
  });

  test('pairs the same one with two receipts of the same purchase', () => {
    const secondBread = buildReceipt('EE55555555', 'Bread', { unitPrice: 70, amount: 100 });

    const { pairedDrafts } = readFrames([
      [0, bread.left, bread.right],
      [800, secondBread.left, secondBread.right],
    ]);

    expect(describeDrafts(pairedDrafts)).toEqual(['AA11111111: Tea, Bread', 'EE55555555: Tea, Bread']);
  });

  test('never gives a receipt of a quickly scanned pile the items of another', () => {
    const cases = readScanCases('invoice-qr.json').filter(({ right }) => right);
    const visibleSides = fc.array(fc.shuffledSubarray(['left', 'right']), { minLength: 1, maxLength: 4 });
    const receipts = fc.uniqueArray(fc.tuple(fc.constantFrom(...cases), visibleSides), {
      selector: ([{ left }]) => left,
    });
    fc.assert(
      fc.property(receipts, (shownReceipts) => {
        const frames = shownReceipts.flatMap(([receipt, sidesByFrame], receiptIndex) =>
          sidesByFrame.map((sides, index) => [receiptIndex * 600 + index * 100, ...sides.map((side) => receipt[side])]),
        );
        for (const { number, items } of readFrames(frames).pairedDrafts) {
          expect(items).toMatchObject(cases.find(({ expected }) => expected.number === number).expected.items);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('hints', () => {
  test('reports a foreign code once while it is in view', () => {
    const { events } = readFrames([0, 500].map((elapsedMs) => [elapsedMs, 'https://example.com']));

    expect(events).toEqual([{ type: 'hint', hint: 'foreignCode' }]);
  });

  test('ignores the other codes printed on an invoice', () => {
    const { events } = readFrames([[0, 'T12345678901234567', bread.left, 'https://example.com']]);

    expect(events.map(({ type }) => type)).toEqual(['invoice']);
  });

  test('reports a right code that stays alone', () => {
    const { events } = readFrames([0, 1000, 2000].map((elapsedMs) => [elapsedMs, bread.right]));

    expect(events).toEqual([{ type: 'hint', hint: 'rightCodeOnly' }]);
  });

  test('does not report a right code beside a readable Code 39', () => {
    const { events } = readFrames([0, 1000, 2000].map((elapsedMs) => [elapsedMs, bread.right, bread.code39]));

    expect(events.map(({ type }) => type)).toEqual(['invoice']);
  });
});

test('a photo of two receipts gives each its own items', () => {
  const { drafts } = readPhotoBarcodes([bread.code39, milk.right, bread.left, bread.right, milk.left], START_MS);

  expect(describeDrafts(drafts)).toEqual(['AA11111111: Tea, Bread', 'BB22222222: Tea, Milk']);
});
