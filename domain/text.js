/** Converts full-width characters to their half-width forms, collapses white space and trims. */
export function normalizeText(text) {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Normalizes a typed identifier: half-width, upper case, without spaces or dashes. */
export function normalizeCode(text) {
  return normalizeText(text)
    .replace(/[\s\-‐‑‒–—−ー]/g, '')
    .toUpperCase();
}
