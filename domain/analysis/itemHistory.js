import { memoize, sumBy } from 'es-toolkit';
import { roundToCents } from '../amounts.js';
import { getItemKey, listPurchasedItems } from './items.js';
import { groupSpending } from './spending.js';

/** An e-mailed CSV file gives neither a quantity nor a unit price, so the price of its items is unknown. */
function findUnitPrice({ qty, unitPrice, amount }) {
  if (unitPrice > 0) return roundToCents(unitPrice);
  return qty > 0 ? roundToCents(amount / qty) : null;
}

/**
 * Describes the purchases of one item among `allInvoices`, which are newest first.
 *
 * @returns `{ name, total, invoices, stores }`. `stores` holds the groups of `groupSpending` that have a dated price,
 *   most visited first, each with its `prices` as `{ date, price }`, oldest first.
 */
export function buildItemHistory(allInvoices, itemKey, resolveSeller) {
  const isMatchingName = memoize((name) => getItemKey(name) === itemKey);
  const listMatchingItems = (invoice) => listPurchasedItems(invoice).filter(({ name }) => isMatchingName(name));
  const invoices = allInvoices.filter((invoice) => listMatchingItems(invoice).length > 0);
  const items = invoices.flatMap(listMatchingItems);

  const stores = groupSpending(invoices, 'store', resolveSeller)
    .map((store) => ({
      ...store,
      prices: store.invoices
        .map((invoice) => ({ date: invoice.date, price: findUnitPrice(listMatchingItems(invoice)[0]) }))
        .filter(({ date, price }) => date !== null && price !== null)
        .reverse(),
    }))
    .filter(({ prices }) => prices.length > 0)
    .sort((first, second) => second.count - first.count);

  return { name: items[0]?.name, total: roundToCents(sumBy(items, ({ amount }) => amount)), invoices, stores };
}
