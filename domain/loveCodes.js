import { normalizeCode, normalizeText } from './text.js';

/** A love code is a string: "000" and "0000" belong to different organizations. */
export const LOVE_CODE_PATTERN = /^\d{3,7}$/;

function normalizeName(text) {
  return normalizeText(text).toLowerCase().replaceAll('臺', '台');
}

/** Returns a function that filters `loveCodes` by a query: an exact code first, then code prefixes, then names. */
export function createLoveCodeSearch(loveCodes) {
  const searchTexts = loveCodes.map(({ code, orgName, shortName, city }) =>
    normalizeName([code, orgName, shortName, city].join(' ')),
  );

  return (query) => {
    const queryCode = normalizeCode(query);
    const keywords = normalizeName(query).split(' ');
    const exactMatches = loveCodes.filter(({ code }) => code === queryCode);
    const prefixMatches = loveCodes.filter(({ code }) => code.startsWith(queryCode));
    const textMatches = loveCodes.filter((_loveCode, index) =>
      keywords.every((keyword) => searchTexts[index].includes(keyword)),
    );
    return [...new Set([...exactMatches, ...prefixMatches, ...textMatches])];
  };
}
