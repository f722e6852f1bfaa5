import { createUploadedInvoice } from '../../domain/invoices/edits.js';
import { mergeInvoiceBatch } from '../../domain/invoices/mergeInvoiceBatch.js';
import { resolveMaskedInvoices } from '../../domain/invoices/resolveMaskedInvoices.js';
import { invoiceSchema } from '../../domain/invoices/schema.js';
import { isMaskedNumber } from '../../domain/prizes.js';
import { parseBatch } from '../../domain/sync/parseBatch.js';
import { lockMembers } from '../users/lockMembers.js';
import { queryInvoices, upsertInvoices } from './queries.js';

/**
 * Validates `drafts` and merges them into a member's invoices; the member's devices receive the changes on their next
 * sync. A draft without `updatedAt` only fills gaps and sets flags: it overrides no edit and no deletion.
 *
 * @param client A client in a transaction.
 * @returns `{ changedInvoices, addedInvoices, rejections }`; see `mergeInvoiceBatch` and `parseBatch`.
 */
export async function saveInvoices(client, userId, drafts) {
  const { records, rejections } = parseBatch(invoiceSchema, drafts);
  await lockMembers(client, [userId]);
  const now = new Date().toISOString();
  const invoices = records.map((draft) => createUploadedInvoice(draft, now));

  const ids = invoices.map(({ id }) => id);
  const maskedDates = invoices.filter(({ number }) => isMaskedNumber(number)).map(({ date }) => date);
  // The second condition scans all of the member's invoices, so it is used only when needed.
  const storedInvoices = await (maskedDates.length === 0
    ? queryInvoices(client, 'user_id = $1 and id = any($2)', [userId, ids])
    : queryInvoices(client, 'user_id = $1 and (id = any($2) or date = any($3))', [userId, ids, maskedDates]));

  // A device has resolved its masked invoices against the whole file, of which it uploads only the changes.
  const areDeviceCopies = records.some(({ createdAt }) => createdAt);
  const resolvedInvoices = areDeviceCopies ? invoices : resolveMaskedInvoices(storedInvoices, invoices);
  const { changedInvoices, addedInvoices } = mergeInvoiceBatch(storedInvoices, resolvedInvoices);
  await upsertInvoices(client, userId, changedInvoices);
  return { changedInvoices, addedInvoices, rejections };
}
