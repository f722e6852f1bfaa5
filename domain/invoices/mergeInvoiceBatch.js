import { groupBy } from 'es-toolkit';
import { isMaskedNumber } from '../prizes.js';
import { mergeBatch } from '../sync/mergeBatch.js';
import { mergeInvoices } from './merge.js';

const UNMASKED_LENGTH = 7;

function getMaskKey({ number, date, sellerId }) {
  return `${number.slice(0, UNMASKED_LENGTH)}_${date}_${sellerId}`;
}

/**
 * Finds the stored invoice that `maskedInvoice` stands for. A store numbers its invoices consecutively, so the
 * replacement of a void invoice matches the same mask; marking it would hide its prize. A candidate therefore
 * predates the masked copy, is not listed unmasked in the same batch, and is the only one.
 */
function findUnmaskedInvoice(maskedInvoice, sameMaskInvoices, incomingIds) {
  const { createdAt } = sameMaskInvoices.find(({ id }) => id === maskedInvoice.id) ?? maskedInvoice;
  const candidates = sameMaskInvoices.filter(
    (invoice) =>
      !incomingIds.has(invoice.id) &&
      invoice.createdAt < createdAt &&
      (!maskedInvoice.amount || invoice.amount === maskedInvoice.amount),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Replaces each masked invoice that has an unmasked copy with that copy, flagged, and its own tombstone. */
function resolveMaskedInvoices(storedInvoices, incomingInvoices) {
  if (!incomingInvoices.some(({ number }) => isMaskedNumber(number))) return incomingInvoices;
  const storedByMaskKey = groupBy(storedInvoices, getMaskKey);
  const incomingIds = new Set(incomingInvoices.map(({ id }) => id));

  return incomingInvoices.flatMap((invoice) => {
    const { number, isVoid, isDonated, createdAt } = invoice;
    const unmaskedInvoice =
      isMaskedNumber(number) && findUnmaskedInvoice(invoice, storedByMaskKey[getMaskKey(invoice)] ?? [], incomingIds);
    if (!unmaskedInvoice) return [invoice];
    return [
      { ...unmaskedInvoice, isVoid, isDonated },
      { ...invoice, deletedAt: createdAt },
    ];
  });
}

/**
 * Merges complete `incomingInvoices` into `storedInvoices`, which must include every stored invoice with an incoming
 * ID, or with the date and seller of an incoming masked invoice.
 *
 * @returns `changedInvoices` to write, and `addedInvoices`: those of them that are new and not deleted.
 */
export function mergeInvoiceBatch(storedInvoices, incomingInvoices) {
  const resolvedInvoices = resolveMaskedInvoices(storedInvoices, incomingInvoices);
  const changedInvoices = mergeBatch(storedInvoices, resolvedInvoices, mergeInvoices);
  const storedIds = new Set(storedInvoices.map(({ id }) => id));
  const addedInvoices = changedInvoices.filter(({ id, deletedAt }) => !storedIds.has(id) && !deletedAt);
  return { changedInvoices, addedInvoices };
}
