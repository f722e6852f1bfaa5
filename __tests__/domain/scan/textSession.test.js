import { createTextSession, readPhotoText } from '../../../domain/scan/textSession.js';

const NOW_MS = Date.parse('2026-11-08T12:00:00+08:00');
const CLEAR = ['115年09-10月', 'AB-12345678', '2026-10-12', '總計 120'];
const MISREAD = ['115年09-10月', 'AB-12345673', '2026-10-12'];
const UNDATED = ['中華民國115年9-10月份', 'CD 87654321'];
const WITHOUT_PERIOD = ['EF11223344', '2026-10-12'];
const WITHOUT_NUMBER = ['交易明細', '紅茶 30', '合計 30'];

function readFrames(frames) {
  const session = createTextSession();
  return frames.flatMap((lines) => session.readFrame(lines, NOW_MS) ?? []);
}

test.each([
  ['waits for a second frame', [CLEAR], []],
  ['reports an invoice held in view once', Array(6).fill(CLEAR), ['invoice AB12345678']],
  ['discards a misread frame', [MISREAD, CLEAR, CLEAR], ['invoice AB12345678']],
  ['ignores misread frames of a reported invoice', [CLEAR, CLEAR, MISREAD, CLEAR, MISREAD], ['invoice AB12345678']],
  ['reads one invoice after another', [CLEAR, CLEAR, UNDATED, UNDATED], ['invoice AB12345678', 'invoice CD87654321']],
  ['reports an invoice that is shown again', [CLEAR, CLEAR, [], [], CLEAR, CLEAR], Array(2).fill('invoice AB12345678')],
  ['asks once about an invoice without a printed period', Array(7).fill(WITHOUT_PERIOD), ['uncertain EF11223344']],
  ['asks about an old period without a date', Array(3).fill(['111年9-10月', 'CD 87654321']), ['uncertain CD87654321']],
  ['does not fail while the view is empty', Array(9).fill([]), []],
])('%s', (_description, frames, expectedEvents) => {
  expect(readFrames(frames).map(({ type, draft }) => `${type} ${draft.number}`)).toEqual(expectedEvents);
});

test('fails after five frames of text without a number', () => {
  expect(readFrames(Array(5).fill(WITHOUT_NUMBER))).toEqual([{ type: 'unreadable' }]);
});

test('omits a total on which the frames disagree', () => {
  const [{ draft }] = readFrames([CLEAR, CLEAR.with(3, '總計 720')]);

  expect(draft).toMatchObject({ amount: null, date: '2026-10-12', source: 'ocr' });
});

describe('a single photo', () => {
  test.each([
    ['invoice', CLEAR],
    ['uncertain', UNDATED],
    ['unreadable', WITHOUT_NUMBER],
    ['unreadable', ['115年9-10月份', '統一編號', '12345675']],
  ])('is %s given %j', (type, lines) => {
    expect(readPhotoText(lines, NOW_MS).type).toBe(type);
  });

  test('proposes the digits when the pale letters were not recognized', () => {
    expect(readPhotoText(['中華民國115年9-10月份', '87654321'], NOW_MS)).toMatchObject({
      type: 'uncertain',
      draft: { number: '87654321', periodId: '11509-10' },
    });
  });

  test('does not propose a period in the future', () => {
    expect(readPhotoText(['119年09-10月', 'AB-12345678', '119/10/12'], NOW_MS)).toMatchObject({
      type: 'uncertain',
      draft: { periodId: null, date: null },
    });
  });
});
