import { orderBy, uniqBy } from 'es-toolkit';

const DIGITS_BY_LOOKALIKE = { O: '0', D: '0', Q: '0', I: '1', L: '1', '|': '1', Z: '2', S: '5', G: '6', B: '8' };
const LETTERS_BY_LOOKALIKE = { 0: 'Q', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };

// A single character beside the number may belong to it: "T EL 27001234".
const EXACT_NUMBER_PATTERN = /(?<![A-Za-z\d#]|^[A-Z] )([A-Z]{2})[ -]{0,4}(\d{8})(?![A-Za-z\d]|-\d| \d$)/g;
// A logo printed along the paper's edge can join the number: "MartAB-12345678Mart".
const JOINED_NUMBER_PATTERN = /(?<![A-Z#])([A-Z]{2})-+(\d{8})(?!-?\d)/g;
// Two letters, or a letter and a lookalike digit before a dash; then 8 digits or lookalike letters, possibly spaced.
const DAMAGED_NUMBER_PATTERN =
  /(?<![A-Z\d#])(?:([A-Z] ?[A-Z])[ .·_~=一-]{0,4}|([A-Z][02568]|[02568][A-Z]) ?-+ ?)((?:[\dODQIL|ZSGB] ?){7}[\dODQIL|ZSGB])(?![A-Z\d])/g;
const MIN_INTACT_DIGIT_COUNT = 6;
// These letters label other 8-digit values: "NO 12345678".
const LABEL_LETTERS = ['NO', 'ID'];
const OTHER_NUMBER_LABEL_PATTERN =
  /(?:[訂订][單单]|[單单序卡帳機机店][號号]|原[發发]票|[會会][員员]|交易|[載载]具)[^\dA-Z]{0,4}$/;
const TAX_ID_LABEL_PATTERN = /(?:[編编號号方人話话]|TEL|FAX|NO)[ .:]*$/i;
const DIGITS_LINE_PATTERN = /^\d{8}$/;
const INCOMPLETE_NUMBER_PATTERN = /^[A-Z]{0,2}[ -]*\d{5,9}$/;

function findUnlabelledMatches(line, pattern) {
  return [...line.matchAll(pattern)].filter(({ index }) => !OTHER_NUMBER_LABEL_PATTERN.test(line.slice(0, index)));
}

function findIntactNumbers(line, pattern) {
  return findUnlabelledMatches(line, pattern).map(([, letters, digits]) => letters + digits);
}

function replaceLookalikes(text, replacements) {
  return [...text.replaceAll(' ', '')].map((character) => replacements[character] ?? character).join('');
}

function findRepairedNumbers(line) {
  // Q is often read as O, and unlike the label "NO", the letters NQ are followed by a dash.
  return findUnlabelledMatches(line.toUpperCase().replace('NO-', 'NQ-'), DAMAGED_NUMBER_PATTERN)
    .filter(([, , , digits]) => digits.replace(/\D/g, '').length >= MIN_INTACT_DIGIT_COUNT)
    .filter(([matchedText]) => !matchedText.startsWith('TEL'))
    .map(
      ([, letters, damagedLetters, digits]) =>
        replaceLookalikes(letters ?? damagedLetters, LETTERS_BY_LOOKALIKE) +
        replaceLookalikes(digits, DIGITS_BY_LOOKALIKE),
    );
}

/** Handwritten invoices print the letters far enough from the digits to be recognized as separate lines. */
function findSplitNumbers(line, adjacentLines) {
  const digits = /^[A-Z]{2}[ -]*$/.test(line) && adjacentLines.find((other) => DIGITS_LINE_PATTERN.test(other));
  return digits ? [line.slice(0, 2) + digits] : [];
}

/**
 * Lists the distinct invoice numbers in normalized `lines`, the most likely first, as
 * `{ number, isExact, lineDistance }`. `lineDistance` is measured from `periodLineIndex`.
 */
export function findPrintedNumbers(lines, periodLineIndex) {
  const candidates = lines.flatMap((line, index) => {
    const lineDistance = Math.abs(index - periodLineIndex);
    const inexactNumbers = [
      ...findIntactNumbers(line, JOINED_NUMBER_PATTERN),
      ...findSplitNumbers(line, [lines[index + 1], lines[index - 1]]),
      ...findRepairedNumbers(line),
    ];
    return [
      ...findIntactNumbers(line, EXACT_NUMBER_PATTERN).map((number) => ({ number, isExact: true, lineDistance })),
      ...inexactNumbers.map((number) => ({ number, isExact: false, lineDistance })),
    ];
  });
  const invoiceCandidates = candidates.filter(({ number }) => !LABEL_LETTERS.includes(number.slice(0, 2)));
  return uniqBy(orderBy(invoiceCandidates, ['isExact', 'lineDistance'], ['desc', 'asc']), ({ number }) => number);
}

/** Returns whether `line` may be an invoice number of which letters or digits were not recognized. */
export function hasUnreadNumber(line) {
  return INCOMPLETE_NUMBER_PATTERN.test(line);
}

/** Returns the first line that is 8 digits and does not follow a label, or undefined. */
export function findUnlabelledDigits(lines) {
  return lines.find(
    (line, index) => DIGITS_LINE_PATTERN.test(line) && !TAX_ID_LABEL_PATTERN.test(lines[index - 1] ?? ''),
  );
}
