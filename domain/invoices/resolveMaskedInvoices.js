import { groupBy } from 'es-toolkit';
import { isCloudInvoice } from '../claims.js';
import { isMaskedNumber } from '../prizes.js';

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
 * Replaces each masked invoice of an import that has an unmasked copy with that copy, flagged, and its own tombstone.
 *
 * @param storedInvoices Must include every stored invoice with the date and seller of a masked one.
 */
export function resolveMaskedInvoices(storedInvoices, listedInvoices) {
  if (!listedInvoices.some(({ number }) => isMaskedNumber(number))) return listedInvoices;
  const storedByMaskKey = groupBy(storedInvoices, getMaskKey);
  const listedIds = new Set(listedInvoices.map(({ id }) => id));

  return listedInvoices.flatMap((invoice) => {
    const { number, isVoid, isDonated, createdAt } = invoice;
    const unmaskedInvoice =
      isMaskedNumber(number) && findUnmaskedInvoice(invoice, storedByMaskKey[getMaskKey(invoice)] ?? [], listedIds);
    if (!unmaskedInvoice) return [invoice];
    return [
      { ...unmaskedInvoice, isVoid, isDonated },
      { ...invoice, deletedAt: createdAt },
    ];
  });
}
