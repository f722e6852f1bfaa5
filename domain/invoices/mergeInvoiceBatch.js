import { mergeBatch } from '../sync/mergeBatch.js';
import { mergeInvoices } from './merge.js';

/**
 * Merges complete `incomingInvoices` into `storedInvoices`, which must include every stored invoice with an incoming ID.
 *
 * @returns `changedInvoices` to write, and `addedInvoices`: those of them that are new and not deleted.
 */
export function mergeInvoiceBatch(storedInvoices, incomingInvoices) {
  const changedInvoices = mergeBatch(storedInvoices, incomingInvoices, mergeInvoices);
  const storedIds = new Set(storedInvoices.map(({ id }) => id));
  const addedInvoices = changedInvoices.filter(({ id, deletedAt }) => !storedIds.has(id) && !deletedAt);
  return { changedInvoices, addedInvoices };
}
