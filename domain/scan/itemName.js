// Scanners return strings, not bytes. A Big5 name arrives decoded as Latin-1, as Shift JIS, or with U+FFFD.
import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

const LATIN1_TEXT_PATTERN = /^[\0-\xff]*$/;
const HALF_WIDTH_KATAKANA_PATTERN = /[\uff61-\uff9f]/;
const UNREADABLE_CHARACTER_PATTERN = /[\ufffd\x80-\x9f]/;
const UTF8_CJK_BYTES_PATTERN = /[\xe3-\xe9\xef][\x80-\xbf]{2}/;
// Lead bytes A1–C6 hold Big5's symbols and frequent characters. Most accented Latin letters are above C6.
const FREQUENT_BIG5_BYTES_PATTERN = /^(?:[\0-\x7e]|[\xa1-\xc6][\x40-\x7e\xa1-\xfe])+$/;
const FREQUENT_LEAD_BYTE_PATTERN = /[\xa1-\xc6]/;
const TWO_HIGH_BYTES_PATTERN = /[\xa1-\xfe].*[\xa1-\xfe]/s;
const RARE_BIG5_BYTES_PATTERN = /^(?:[\xc9-\xf9][\x40-\x7e\xa1-\xfe])+$/;
// Latin text has no such symbol directly before a letter, and no accented capital directly before punctuation.
const NON_LATIN_PAIR_PATTERN = /[¤¥¦§¨ª¬\xad¯³¶¸¹¼¾][\x40-\x7e\xa1-\xfe]|[À-Æ][@[-`{-~]/;
const LATIN_TEXT_PATTERN = /\d°|[a-zé]{2}®|[A-Za-z][®²](?= |$)|[£¥]\d|[À½] |[À-Æ][a-z]{3}/g;
// Shift JIS has no character, or a private one, for many Big5 byte pairs.
const SHIFT_JIS_LOSS_PATTERN = /[\ufffd\ue000-\uf8ff]/;

/** Returns the bytes that a scanner decoded to `name`, one character a byte, or null when `name` is Unicode text. */
function restoreBytes(name) {
  if (LATIN1_TEXT_PATTERN.test(name)) return name;
  if (!HALF_WIDTH_KATAKANA_PATTERN.test(name)) return null;
  return name.replace(/¥|[^\0-\xff]/g, (character) => iconv.encode(character, 'shift_jis').toString('latin1'));
}

/** Returns null for damaged text. Registers cut names at a byte limit, so one broken last character is dropped. */
function getReadableText(text) {
  const completeText = text.replace(/\ufffd$/, '');
  return UNREADABLE_CHARACTER_PATTERN.test(completeText) ? null : completeText;
}

function decodeBytes(bytes, encoding) {
  return getReadableText(iconv.decode(Buffer.from(bytes, 'latin1'), encoding));
}

/** The declared encoding can be wrong, so it only sets how much evidence of Big5 is required. */
function isBig5(name, bytes, isBig5Declared) {
  if (NON_LATIN_PAIR_PATTERN.test(name)) return true;
  const evidence = bytes.replace(LATIN_TEXT_PATTERN, '');
  if (isBig5Declared) return FREQUENT_LEAD_BYTE_PATTERN.test(evidence) || RARE_BIG5_BYTES_PATTERN.test(bytes);
  return FREQUENT_BIG5_BYTES_PATTERN.test(bytes) && TWO_HIGH_BYTES_PATTERN.test(evidence);
}

function repairEncoding(name, isBig5Declared) {
  const bytes = restoreBytes(name);
  if (bytes === null) return getReadableText(name);
  if (SHIFT_JIS_LOSS_PATTERN.test(name)) return null;
  // A UTF-8 code that starts or ends inside a character is invalid on its own, and also arrives as Latin-1.
  const utf8Name = UTF8_CJK_BYTES_PATTERN.test(bytes) ? decodeBytes(bytes, 'utf8') : null;
  if (utf8Name) return utf8Name;
  return isBig5(name, bytes, isBig5Declared) ? decodeBytes(bytes, 'big5') : getReadableText(name);
}

/** Returns the item name to display, or null when `scannedName` cannot be repaired. */
export function decodeItemName(scannedName, isBig5Declared) {
  const name = repairEncoding(scannedName, isBig5Declared);
  // Padding in Big5 is recognized only now, so the colon that follows it is still part of the name.
  return name?.replace(/^\s*:|[\s\0-\x1f]+/g, ' ').trim() || null;
}
