import { getInvoiceStatus, isEligibleWin } from '../claims.js';
import { getVisibleNumber } from '../prizes.js';

/**
 * Returns one row for each item of `invoice`, or one row when it has none. An absent value is null.
 * The invoice's total and prize are in its first row only, and a void invoice has no total, so that a column's sum
 * counts each invoice once.
 */
export function buildExportRows(invoice, seller) {
  const items =
    invoice.items.length > 0 ? invoice.items : [{ name: null, qty: null, unitPrice: null, amount: invoice.amount }];
  return items.map((item, index) => ({
    date: invoice.date && new Date(`${invoice.date}T00:00:00Z`),
    periodId: invoice.periodId,
    number: getVisibleNumber(invoice),
    storeName: seller.storeName,
    sellerId: invoice.sellerId,
    category: seller.category,
    itemName: item.name,
    qty: item.qty,
    unitPrice: item.unitPrice,
    amount: item.amount,
    invoiceTotal: index === 0 && !invoice.isVoid ? invoice.amount : null,
    currency: invoice.currency ?? 'TWD',
    status: getInvoiceStatus(invoice),
    prizeAmount: index === 0 && isEligibleWin(invoice) ? invoice.prizeAmount : null,
    carrierName: invoice.carrierName,
    buyerId: invoice.buyerId,
    note: invoice.note,
  }));
}
