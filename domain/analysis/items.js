import { memoize } from 'es-toolkit';
import { roundToCents } from '../amounts.js';
import { normalizeText } from '../text.js';

/** Names that differ only in width, case or spaces are one item. */
export function getItemKey(itemName) {
  return normalizeText(itemName).replaceAll(' ', '').toLowerCase();
}

/** Leaves out discounts and free lines, and the items of void and foreign invoices. */
export function listPurchasedItems(invoice) {
  return invoice.isVoid || invoice.currency !== null ? [] : invoice.items.filter(({ amount }) => amount > 0);
}

/** Returns `{ key, name, count, total }` for each named item, most bought first. `count` is a number of invoices. */
export function rankItems(invoices) {
  const getCachedItemKey = memoize(getItemKey);
  const entriesByKey = new Map();
  for (const invoice of invoices) {
    for (const { name, amount } of listPurchasedItems(invoice)) {
      const key = getCachedItemKey(name);
      if (!entriesByKey.has(key)) entriesByKey.set(key, { name, invoiceIds: new Set(), total: 0 });
      const entry = entriesByKey.get(key);
      entry.invoiceIds.add(invoice.id);
      entry.total += amount;
    }
  }
  entriesByKey.delete('');
  return [...entriesByKey]
    .map(([key, { name, invoiceIds, total }]) => ({ key, name, count: invoiceIds.size, total: roundToCents(total) }))
    .sort((first, second) => second.count - first.count || second.total - first.total);
}
