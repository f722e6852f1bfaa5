import { foldText, normalizeCode } from './text.js';

/** A love code is a string: "000" and "0000" belong to different organizations. */
export const LOVE_CODE_PATTERN = /^\d{3,7}$/;

/** Returns a function that filters `loveCodes` by a query: an exact code first, then code prefixes, then names. */
export function createLoveCodeSearch(loveCodes) {
  const searchTexts = loveCodes.map(({ code, orgName, shortName, city }) =>
    foldText([code, orgName, shortName, city].join(' ')),
  );

  return (query) => {
    const queryCode = normalizeCode(query);
    const keywords = foldText(query).split(' ');
    const exactMatches = loveCodes.filter(({ code }) => code === queryCode);
    const prefixMatches = loveCodes.filter(({ code }) => code.startsWith(queryCode));
    const textMatches = loveCodes.filter((_loveCode, index) =>
      keywords.every((keyword) => searchTexts[index].includes(keyword)),
    );
    return [...new Set([...exactMatches, ...prefixMatches, ...textMatches])];
  };
}
