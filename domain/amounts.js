import { sumBy } from 'es-toolkit';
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

/** Returns the part of an invoice's total that its items do not account for: negative for an omitted discount. */
export function getUnlistedAmount({ amount, items }) {
  if (amount === null || items.length === 0) return 0;
  return roundToCents(amount - sumBy(items, (item) => item.amount ?? 0));
}
