import { createInvoice } from '../../domain/invoices/invoice.js';

/** Completes each of `fieldsList` to an invoice of October 2025 with its own number, which wins no sample draw. */
export function buildInvoices(fieldsList) {
  return fieldsList.map((fields, index) =>
    createInvoice(
      { number: `AB${10_000_000 + index * 2}`, date: '2025-10-06', amount: 100, source: 'qr', ...fields },
      '2025-11-01T00:00:00.000Z',
    ),
  );
}

export function buildItem(name, unitPrice, qty = 1) {
  return { name, qty, unitPrice, amount: unitPrice * qty };
}

/** A member for screens that need no server. */
export const OFFLINE_SESSION = { token: 'test-token', user: { id: 'member-1', displayName: 'Member' } };
