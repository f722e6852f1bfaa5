import { groupBy, keyBy } from 'es-toolkit';
import { isCloudInvoice } from '../claims.js';
import { isMaskedNumber } from '../prizes.js';
import { MASK_FLAGS } from './schema.js';

const UNMASKED_LENGTH = 7;

function getMaskKey({ number, date, sellerId }) {
  return `${number.slice(0, UNMASKED_LENGTH)}_${date}_${sellerId}`;
}

/**
 * Finds the stored invoice that `maskedInvoice` stands for. A store numbers its invoices consecutively, so the
 * replacement of a void invoice, on paper too, matches the same mask; marking it would hide its prize. A candidate is
 * therefore a cloud invoice, predates the masked copy, is not listed unmasked beside it, and is the only one.
 */
function findUnmaskedInvoice(maskedInvoice, sameMaskInvoices, listedIds) {
  // The first listing decides. A later one may be partial, and lack the replacement.
  if (sameMaskInvoices.some(({ id }) => id === maskedInvoice.id)) return undefined;
  const candidates = sameMaskInvoices.filter(
    (invoice) =>
      isCloudInvoice(invoice) &&
      !listedIds.has(invoice.id) &&
      invoice.createdAt < maskedInvoice.createdAt &&
      (!maskedInvoice.amount || invoice.amount === maskedInvoice.amount),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/**
 * Clears the flags that a masked invoice once set on the stored copy of `invoice`, when one import lists both: they are
 * then two invoices. The edit time makes the cleared flag win a merge.
 */
function clearMistakenFlags(invoice, storedInvoice, maskedInvoice) {
  const mistakenFlags = MASK_FLAGS.filter((flag) => storedInvoice?.[flag] && maskedInvoice?.[flag] && !invoice[flag]);
  const clearTimes = Object.fromEntries(mistakenFlags.map((flag) => [flag, invoice.createdAt]));
  return { ...invoice, editTimes: { ...invoice.editTimes, ...clearTimes } };
}

/**
 * Replaces each masked invoice of an import that has an unmasked copy with that copy, flagged, and its own tombstone.
 *
 * @param storedInvoices Must include every stored invoice with the date and seller of a masked one.
 */
export function resolveMaskedInvoices(storedInvoices, listedInvoices) {
  const maskedInvoices = listedInvoices.filter(({ number }) => isMaskedNumber(number));
  if (maskedInvoices.length === 0) return listedInvoices;
  const maskedByMaskKey = keyBy(maskedInvoices, getMaskKey);
  const storedByMaskKey = groupBy(storedInvoices, getMaskKey);
  const listedIds = new Set(listedInvoices.map(({ id }) => id));

  return listedInvoices.flatMap((invoice) => {
    const { number, isVoid, isDonated, createdAt } = invoice;
    const maskKey = getMaskKey(invoice);
    const sameMaskInvoices = storedByMaskKey[maskKey] ?? [];
    if (!isMaskedNumber(number)) {
      const storedInvoice = sameMaskInvoices.find(({ id }) => id === invoice.id);
      return [clearMistakenFlags(invoice, storedInvoice, maskedByMaskKey[maskKey])];
    }
    const unmaskedInvoice = findUnmaskedInvoice(invoice, sameMaskInvoices, listedIds);
    if (!unmaskedInvoice) return [invoice];
    return [
      { ...unmaskedInvoice, isVoid, isDonated },
      { ...invoice, deletedAt: createdAt },
    ];
  });
}
