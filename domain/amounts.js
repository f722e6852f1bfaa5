import { normalizeText } from './text.js';

export const MAX_AMOUNT = 9_999_999;

const CURRENCY_MARK_PATTERN = /NT\$|NTD|TWD|\$|元|\s/gi;
const DECIMAL_PATTERN = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

/** Parses an amount such as "NT$1,200" or "１２０元". Returns null when `text` is not a number. */
export function parseAmount(text) {
  const decimalText = normalizeText(text).replace(CURRENCY_MARK_PATTERN, '').replace('−', '-');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText.replaceAll(',', '')) : null;
}

export function roundToCents(amount) {
  return Math.round(amount * 100) / 100;
}
