// The three payment barcodes that convenience stores scan on a bill.
import { sum, uniq } from 'es-toolkit';
import { buildDate, ROC_YEAR_OFFSET } from '../dates.js';
import { normalizeCode } from '../text.js';

const SEGMENT_PATTERNS = [
  // Due date as yyMMdd, with the ROC year modulo 100; collection code.
  /^\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])[0-9A-Z]{3}$/,
  // Reference.
  /^[0-9A-Z]{16}$/,
  // Billing date; 2 check characters; amount.
  /^[0-9A-Z]{6}\d{9}$/,
];
export const SEGMENT_COUNT = SEGMENT_PATTERNS.length;

const CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CHARACTER_VALUES = '012345678912345678912345678923456789';

/** Returns `{ index, text }` for one of a bill's barcodes, or null. Printed text has Code 39's asterisks around it. */
export function parseBillSegment(barcodeText) {
  const text = normalizeCode(barcodeText).replace(/^\*|\*$/g, '');
  const index = SEGMENT_PATTERNS.findIndex((pattern) => pattern.test(text));
  return index === -1 ? null : { index, text };
}

/** `alphabet` maps the sum modulo 11 of every second character, from `startIndex` in each segment. */
function computeCheckCharacter(segments, startIndex, alphabet) {
  const characters = segments.flatMap((segment) => [...segment].filter((_, index) => index % 2 === startIndex));
  return alphabet[sum(characters.map((character) => Number(CHARACTER_VALUES[CHARACTERS.indexOf(character)]))) % 11];
}

/** Returns the two check characters of three ordered segments, ignoring those that the third one holds. */
export function computeCheckCharacters([first, second, third]) {
  const segments = [first, second, third.slice(0, 4) + third.slice(6)];
  return computeCheckCharacter(segments, 0, 'A123456789B') + computeCheckCharacter(segments, 1, 'X123456789Y');
}

/**
 * Parses a bill's barcodes, given in any order, to `{ dueDate, reference, amount, isChecksumValid }`. Repeated and
 * unrelated barcodes are ignored. Returns null when a segment is missing or has two different values.
 * `dueDate` is null for a placeholder such as 991231, and `amount` is 0 when the payer chooses it.
 */
export function parseBillBarcodes(segments) {
  const parsedSegments = segments.filter((segment) => typeof segment === 'string').map(parseBillSegment);
  const candidates = SEGMENT_PATTERNS.map((_, index) =>
    uniq(parsedSegments.filter((segment) => segment?.index === index).map(({ text }) => text)),
  );
  if (candidates.some((texts) => texts.length !== 1)) return null;

  const [first, reference, third] = candidates.flat();
  const [year, month, day] = first.match(/\d\d/g).map(Number);
  return {
    dueDate: buildDate(ROC_YEAR_OFFSET + 100 + year, month, day),
    reference,
    amount: Number(third.slice(6)),
    isChecksumValid: third.slice(4, 6) === computeCheckCharacters([first, reference, third]),
  };
}
