import { foldText } from '../text.js';

/** Splits `query` into the terms that must all occur in an invoice's search text. */
export function parseSearchTerms(query) {
  return foldText(query).split(' ').filter(Boolean);
}

/** Returns the searchable text of `invoice`, which is shown under `resolvedStoreName`. */
export function buildSearchText({ number, storeName, note, items }, resolvedStoreName) {
  const printedNumber = `${number.slice(0, 2)}-${number.slice(2)}`;
  return foldText(
    [number, printedNumber, resolvedStoreName, storeName, note, ...items.map(({ name }) => name)].join(' '),
  );
}
