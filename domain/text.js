/** Converts full-width characters to their half-width forms, collapses white space and trims. */
export function normalizeText(text) {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Replaces the typographic dashes that keyboards and text recognition substitute for "-". */
export function normalizeDashes(text) {
  return text.replace(/[‐‑‒–—―−ー]/g, '-');
}

/** Normalizes a typed identifier: half-width, upper case, without spaces or dashes. */
export function normalizeCode(text) {
  return normalizeDashes(normalizeText(text)).replace(/[ -]/g, '').toUpperCase();
}

/** Removes the differences that a search ignores: character width, letter case, and 臺 for 台. */
export function foldText(text) {
  return normalizeText(text).toLowerCase().replaceAll('臺', '台');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
