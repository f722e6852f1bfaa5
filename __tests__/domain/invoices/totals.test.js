import { createInvoice } from '../../../domain/invoices/invoice.js';
import { summarizeInvoices } from '../../../domain/invoices/totals.js';

test.each([
  ['sums cents without a rounding error', [{ amount: 0.1 }, { amount: 0.2 }], { total: 0.3 }],
  ['counts an invoice without an amount', [{ amount: 45 }, {}], { count: 2, total: 45 }],
  ['leaves a void invoice out of the total', [{ amount: 45 }, { amount: 60, isVoid: true }], { total: 45 }],
  ['treats the currency TWD as NT$', [{ amount: 45, currency: 'TWD' }], { total: 45 }],
  ['keeps a foreign amount apart', [{ amount: 9.99, currency: 'USD' }], { total: 0, foreignTotals: { USD: 9.99 } }],
])('summarizeInvoices %s', (_description, drafts, expected) => {
  const invoices = drafts.map((draft) => createInvoice({ number: 'AB12345678', periodId: '11509-10', ...draft }));

  expect(summarizeInvoices(invoices)).toMatchObject(expected);
});
