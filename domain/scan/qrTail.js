// The tail follows the seller ID in the left QR code and continues in the right one:
// verification:sellerArea:encodedItemCount:totalItemCount:flag:name:qty:unitPrice…[:free text]
import { trimEnd } from 'es-toolkit';
import { MAX_STORED_AMOUNT } from '../invoices/limits.js';
import { decodeBase64Name, decodeBase64Texts } from './base64Items.js';
import { decodeItemName } from './itemName.js';

const FLAGS = { big5: '0', base64: '2', crossBorder: '3' };
const PADDING_CHARACTERS = [' ', '\u3000', '\0', '\r', '\n'];
const PLACEHOLDER_QTY = 999;

// The second alternative skips a verification that has another length or no colon after it.
const PREAMBLE_PATTERN = /^(?:[^:]{24}:[^:]*|.*?):(?= *\d{1,4} *: *\d)/s;
const STANDARD_METADATA_PATTERN = /^ *(\d+) *: *\d+ *: *([0-3]) *(?::|$)/;
const UNSEPARATED_FLAG_PATTERN = /^ *(\d+) *: *(\d+) *:([0-2])/;
const SINGLE_COUNT_PATTERN = /^(\d+):([0-3]) *(?::|$)/;
const CROSS_BORDER_AMOUNTS_PATTERN = /^[\da-f]{10}:(0[\da-f]{7})([\da-f]{2})(?::|$)/i;

const DECIMAL = String.raw`[-+]?(?:\d+(?:,\d{3})*(?:\.\d+)?|\.\d+)`;
// A name may contain a colon, and the colon after a price may be missing.
const ITEM_PATTERN = new RegExp(String.raw`[:\s]*([^:\s].*?):(?:\s*(${DECIMAL}))?\s*:(?:\s*(${DECIMAL}))?`, 'gsy');
const ENDS_WITH_PRICE_PATTERN = new RegExp(`:${DECIMAL}:${DECIMAL}$`);
const STARTS_WITH_NAME_PATTERN = /^[\d.,]*[^\d.,:]/;

/** Splits `text`, which starts at the counts, into `{ declaredCount, flag, itemText }`; null when it is malformed. */
function splitMetadata(text, hasByteOrderMark) {
  const buildMetadata = ([matchedText, count], flag) => ({
    declaredCount: Number(count),
    flag,
    itemText: text.slice(matchedText.length),
  });
  const standardMatch = STANDARD_METADATA_PATTERN.exec(text);
  if (standardMatch) return buildMetadata(standardMatch, standardMatch[2]);

  // "1:1:100% juice" is a flag without its colon, or a single count before a name that starts with a digit.
  // Registers of the first kind write a total count of 0; those of the second kind write a byte order mark.
  const unseparatedMatch = UNSEPARATED_FLAG_PATTERN.exec(text);
  if (unseparatedMatch) {
    const [encodedCount, totalCount] = unseparatedMatch.slice(1).map(Number);
    const hasTwoCounts = totalCount === 0 || (totalCount >= encodedCount && !hasByteOrderMark);
    if (hasTwoCounts) return buildMetadata(unseparatedMatch, unseparatedMatch[3]);
  }
  const singleCountMatch = SINGLE_COUNT_PATTERN.exec(text);
  return singleCountMatch && buildMetadata(singleCountMatch, singleCountMatch[2]);
}

function joinItemTexts(leftText, rightText, hasSpaceBetween) {
  // Without a colon, the digits that start a name would extend the price before it.
  if (ENDS_WITH_PRICE_PATTERN.test(leftText) && STARTS_WITH_NAME_PATTERN.test(rightText)) {
    return `${leftText}:${rightText}`;
  }
  return [leftText, rightText].join(hasSpaceBetween ? ' ' : '');
}

function splitRows(itemText) {
  return [...itemText.matchAll(ITEM_PATTERN)]
    .filter(([, , qty, unitPrice]) => qty && unitPrice)
    .map(([, name, qty, unitPrice]) => ({
      name: trimEnd(name, PADDING_CHARACTERS),
      qty: Number(qty.replaceAll(',', '')),
      unitPrice: Number(unitPrice.replaceAll(',', '')),
    }));
}

/** Under the Base64 flag, some registers encode only the names, or nothing. */
function splitBase64Rows(itemText) {
  const plainRows = splitRows(itemText);
  if (plainRows.length > 0) return plainRows.map((row) => ({ ...row, name: decodeBase64Name(row.name) }));
  return splitRows(decodeBase64Texts(itemText).reduce((joinedText, text) => joinItemTexts(joinedText, text, false)));
}

function parseRows(itemText, flag) {
  const rows = flag === FLAGS.base64 ? splitBase64Rows(itemText) : splitRows(itemText);
  return rows.map((row) => ({ ...row, name: decodeItemName(row.name, flag === FLAGS.big5) }));
}

function isItem({ name, qty, unitPrice }) {
  const isPlaceholder = qty === PLACEHOLDER_QTY && unitPrice === 0;
  return name !== null && !isPlaceholder && Math.abs(qty * unitPrice) <= MAX_STORED_AMOUNT;
}

/**
 * Parses the item list of an e-invoice. Returns null when `leftTail` has none.
 *
 * @param leftTail The left code from its verification onwards.
 * @param rightTail The right code without its "**" prefix; empty when it was not read.
 * @returns `rowCount` includes the placeholders and unreadable rows that `items` omits.
 */
export function parseQrTail(leftTail, rightTail, hasByteOrderMark) {
  const unpaddedTail = trimEnd(leftTail, PADDING_CHARACTERS);
  const preamble = PREAMBLE_PATTERN.exec(unpaddedTail);
  const metadata = preamble && splitMetadata(unpaddedTail.slice(preamble[0].length), hasByteOrderMark);
  if (!metadata) return null;

  const { declaredCount, flag } = metadata;
  // A single trailing space is part of a name that continues in the right code; more are padding.
  const hasSpaceBetween = leftTail === `${unpaddedTail} `;
  const itemText = joinItemTexts(metadata.itemText, trimEnd(rightTail, PADDING_CHARACTERS), hasSpaceBetween);
  const isCrossBorder = flag === FLAGS.crossBorder;
  const amounts = isCrossBorder ? CROSS_BORDER_AMOUNTS_PATTERN.exec(itemText) : null;
  const rows = parseRows(amounts ? itemText.slice(amounts[0].length) : itemText, flag);
  return {
    items: rows.filter(isItem),
    rowCount: rows.length,
    declaredCount,
    isCrossBorder,
    crossBorderAmount: amounts && (parseInt(amounts[1], 16) * 100 + parseInt(amounts[2], 16)) / 100,
  };
}
