import { SAMPLE_LOVE_CODES } from '../../dev/demo/loveCodes.js';
import { createLoveCodeSearch } from '../../domain/loveCodes.js';

const searchLoveCodes = createLoveCodeSearch([...SAMPLE_LOVE_CODES].reverse());

test.each([
  ['an exact code before prefixes and other matches', '000', ['000', '0000', '9190001']],
  ['no shorter code', '0000', ['0000']],
  ['a code in full-width digits', '００５１', ['0051']],
  ['part of a name', '流浪動物', ['1314']],
  ['臺 by 台', '台灣山徑', ['0051']],
  ['a name in any case', 'LITTLE oak', ['8855']],
  ['a name and a city', '基金會 高雄', ['17885']],
])('finds %s', (_title, query, expectedCodes) => {
  expect(searchLoveCodes(query).map(({ code }) => code)).toEqual(expectedCodes);
});

test('lists every code for an empty query', () => {
  expect(searchLoveCodes('')).toHaveLength(SAMPLE_LOVE_CODES.length);
});
