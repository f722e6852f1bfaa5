import { Buffer } from 'buffer';

const NON_BASE64_PATTERN = /[^A-Za-z\d+/=]/g;
const CHINESE_TEXT_PATTERN = /^(?!.*\ufffd).*[\u4e00-\u9fff]/s;

/** Each code may be encoded, and padded with "=", on its own, so the result has one text for each. */
export function decodeBase64Texts(text) {
  const parts = text
    .replace(NON_BASE64_PATTERN, '')
    .split(/=+/)
    .map((part) => Buffer.from(part, 'base64'));
  const utf8Texts = parts.map((bytes) => bytes.toString('utf8'));
  // Other bytes are returned as Latin-1, as a scanner would. Only the last character may be incomplete.
  const isUtf8 = !utf8Texts.join('').slice(0, -1).includes('\ufffd');
  return isUtf8 ? utf8Texts : parts.map((bytes) => bytes.toString('latin1'));
}

/** Returns `name` unchanged unless it is the Base64 form of Chinese text: "Cola" is valid Base64 too. */
export function decodeBase64Name(name) {
  const bytes = Buffer.from(name, 'base64');
  const text = bytes.toString('utf8');
  return bytes.toString('base64') === name && CHINESE_TEXT_PATTERN.test(text) ? text : name;
}
