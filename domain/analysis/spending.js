import { memoize } from 'es-toolkit';
import { getWeekday } from '../dates.js';
import { summarizeInvoices } from '../invoices/totals.js';
import { rankItems } from './items.js';

export const NO_DATE_KEY = 'noDate';
const UNKNOWN_STORE_KEY = 'unknownStore';

const getWeekdayKey = memoize((date) => (date ? String(getWeekday(date)) : NO_DATE_KEY));

/** Branches that share a name count as one store. */
function getStoreKey(invoice, seller) {
  return seller.storeName ?? invoice.sellerId ?? UNKNOWN_STORE_KEY;
}

/** Every invoice has exactly one key in each dimension, so the groups of a dimension add up to the total. */
const KEY_GETTERS = {
  category: (_invoice, seller) => seller.category ?? 'other',
  weekday: (invoice) => getWeekdayKey(invoice.date),
  store: getStoreKey,
};

export const DIMENSIONS = Object.keys(KEY_GETTERS);

/** Returns `{ key, count, total, foreignTotals, invoices }` for each key of `dimension`, highest total first. */
export function groupSpending(invoices, dimension, resolveSeller) {
  const invoicesByKey = new Map();
  for (const invoice of invoices) {
    const key = KEY_GETTERS[dimension](invoice, resolveSeller(invoice));
    if (invoicesByKey.has(key)) invoicesByKey.get(key).push(invoice);
    else invoicesByKey.set(key, [invoice]);
  }
  return [...invoicesByKey]
    .map(([key, group]) => ({ key, ...summarizeInvoices(group), invoices: group }))
    .sort((first, second) => second.total - first.total || second.count - first.count);
}

/** Returns the invoices whose key in `dimension` is one of `keys`. */
export function filterInvoices(invoices, { dimension, keys }, resolveSeller) {
  return invoices.filter((invoice) => keys.includes(KEY_GETTERS[dimension](invoice, resolveSeller(invoice))));
}

export function analyzeSpending(invoices, resolveSeller) {
  return {
    summary: summarizeInvoices(invoices),
    categories: groupSpending(invoices, 'category', resolveSeller),
    weekdays: groupSpending(invoices, 'weekday', resolveSeller),
    stores: groupSpending(invoices, 'store', resolveSeller),
    items: rankItems(invoices),
  };
}
