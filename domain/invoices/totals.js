import { roundToCents } from '../amounts.js';

/** Returns what `invoice` adds to an NT$ total: 0 when it is void, foreign or has no amount. */
function getSpentAmount(invoice) {
  return invoice.isVoid || invoice.currency !== null ? 0 : (invoice.amount ?? 0);
}

/** Returns `{ count, total, foreignTotals }`. Void invoices are counted, since they are listed, but add no amount. */
export function summarizeInvoices(invoices) {
  let total = 0;
  const foreignTotals = {};
  for (const invoice of invoices) {
    const { amount, currency, isVoid } = invoice;
    total += getSpentAmount(invoice);
    if (currency !== null && amount !== null && !isVoid) {
      foreignTotals[currency] = roundToCents((foreignTotals[currency] ?? 0) + amount);
    }
  }
  return { count: invoices.length, total: roundToCents(total), foreignTotals };
}
