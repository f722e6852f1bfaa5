import { Buffer } from 'buffer';
import { router, useLocalSearchParams } from 'expo-router';
import { RANGE_PATTERN } from '../../domain/analysis/ranges.js';
import { getMonthKey } from '../../domain/dates.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns the route's `range`. Like the Passbook, it defaults to the newest month that has invoices. */
export function useRangeParam() {
  const { range } = useLocalSearchParams();
  const monthSummaries = useMonthSummaries();
  const today = useToday();
  return RANGE_PATTERN.test(range) ? range : (Object.keys(monthSummaries).sort().at(-1) ?? getMonthKey(today));
}

/** expo-router decodes a parameter twice, which would alter a store or item name that contains "%20". */
function encodeKey(key) {
  return Buffer.from(key).toString('hex');
}

/** Returns the `groupKey` or `itemKey` with which the route was opened. */
export function useKeyParam() {
  const { encodedKey = '' } = useLocalSearchParams();
  return Buffer.from(String(encodedKey), 'hex').toString();
}

/** Lists the invoices of `range`. With `dimension`, only those of `groupKey`; categories are joined with commas. */
export function openInvoices({ groupKey = '', ...params }) {
  router.navigate({ pathname: '/analysis/invoices', params: { ...params, encodedKey: encodeKey(groupKey) } });
}

/** `subject` is `categories`, `stores` or `items`. */
export function openRanking(range, subject) {
  router.navigate({ pathname: '/analysis/ranking', params: { range, subject } });
}

export function openItem(range, itemKey) {
  router.navigate({ pathname: '/analysis/item', params: { range, encodedKey: encodeKey(itemKey) } });
}
