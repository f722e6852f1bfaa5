import { parseInvoicePeriodId } from '../domain/invoices/invoice.js';
import { getPeriodMonthKeys } from '../domain/periods.js';
import { useMonthInvoices } from './useMonthInvoices.js';

/** Returns `{ invoice, status, retry }`. `invoice` is null when `invoiceId` is malformed, unknown or deleted. */
export function useInvoice(invoiceId) {
  const periodId = invoiceId ? parseInvoicePeriodId(invoiceId) : null;
  const { invoices, status, retry } = useMonthInvoices(periodId ? getPeriodMonthKeys(periodId) : []);
  return { invoice: invoices.find(({ id }) => id === invoiceId) ?? null, status, retry };
}
