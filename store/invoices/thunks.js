// Each thunk resolves after its write. It rejects with the code STORAGE_WRITE_FAILED when the write fails, and with
// a ZodError when its input is invalid.
import { delay, groupBy, omit, pick, pickBy } from 'es-toolkit';
import { applyEdit, markAddedByUser, pickEditableValues } from '../../domain/invoices/edits.js';
import { createInvoice, hasSameLotteryNumber } from '../../domain/invoices/invoice.js';
import { truncateToLimits } from '../../domain/invoices/limits.js';
import { mergeInvoices } from '../../domain/invoices/merge.js';
import { EDITABLE_FIELDS, invoiceSchema } from '../../domain/invoices/schema.js';
import { getInvoicePeriodId } from '../../domain/periods.js';
import { parseBatch } from '../../domain/sync/parseBatch.js';
import { runTransaction } from '../account/runTransaction.js';
import { getLiveRecords, getMonthShardName } from '../database/shards.js';
import { mergeIntoStoredInvoices, readInvoice, readPeriodInvoices, writeInvoices } from './invoiceShards.js';

// A correction drops these: they describe the old number, and must not override a stored invoice of the new one.
const NUMBER_SPECIFIC_FIELDS = [
  'createdAt',
  'updatedAt',
  'editTimes',
  'isCloudChecked',
  'cloudPrizeTier',
  'prizeStatus',
  'prizeTier',
  'prizeAmount',
];

function parseDraft(draft, now) {
  return createInvoice(invoiceSchema.parse(draft), now);
}

async function requireInvoice(transaction, invoiceId) {
  const invoice = await readInvoice(transaction, invoiceId);
  if (!invoice) throw new Error(`No invoice has the ID "${invoiceId}"`);
  return invoice;
}

/** Resolves to `invoice` as stored, with its prize result. */
async function writeInvoice(transaction, invoice) {
  await writeInvoices(transaction, [invoice]);
  return readInvoice(transaction, invoice.id);
}

function writeEdit(transaction, stored, edited) {
  const changes = pickBy(pick(edited, EDITABLE_FIELDS), (value, field) => value !== stored[field]);
  return writeInvoice(transaction, applyEdit(stored, changes, transaction.now));
}

function writeTombstone(transaction, stored) {
  return writeInvoice(transaction, applyEdit(stored, { deletedAt: transaction.now }, transaction.now));
}

async function addInvoice(transaction, invoice) {
  const { now } = transaction;
  const stored = await readInvoice(transaction, invoice.id);
  if (!stored) return { invoice: await writeInvoice(transaction, markAddedByUser(invoice, now)), isDuplicate: false };

  const merged = mergeInvoices(stored, invoice);
  if (stored.deletedAt) {
    // The values that the user enters again replace those of the deleted invoice.
    const restored = applyEdit(merged, pickEditableValues(invoice), now);
    return { invoice: await writeInvoice(transaction, restored), isDuplicate: false };
  }
  return { invoice: merged === stored ? stored : await writeInvoice(transaction, merged), isDuplicate: true };
}

/** Resolves to `{ invoice, isDuplicate }`. A duplicate only fills the gaps of the stored invoice. */
export function saveInvoice(draft) {
  return runTransaction((transaction) => addInvoice(transaction, parseDraft(draft, transaction.now)));
}

/** Changes `note`, `claimedAt`, `storeName` or `category`, unless the invoice is deleted. Resolves to the invoice. */
export function editInvoice(invoiceId, changes) {
  return runTransaction(async (transaction) => {
    const stored = await requireInvoice(transaction, invoiceId);
    return stored.deletedAt ? stored : writeEdit(transaction, stored, parseDraft({ ...stored, ...changes }));
  });
}

/**
 * Replaces the fields that `draft` has. A new number or period deletes the invoice and adds a typed one, which
 * earns no reward a second time.
 * A claimed mark stays only if the prize does, that is, when only the letters change.
 * Resolves to `{ invoice, isDuplicate }`; `isDuplicate` means that the new ID was already stored.
 */
export function correctInvoice(invoiceId, draft) {
  return runTransaction(async (transaction) => {
    const stored = await requireInvoice(transaction, invoiceId);
    const periodId = getInvoicePeriodId(draft);
    const date = periodId === stored.periodId ? stored.date : null;
    const corrected = parseDraft({ ...stored, date, ...draft, periodId, deletedAt: null });
    if (corrected.id === invoiceId) {
      return { invoice: await writeEdit(transaction, stored, corrected), isDuplicate: false };
    }
    await writeTombstone(transaction, stored);
    const fields = omit(corrected, NUMBER_SPECIFIC_FIELDS);
    const claimedAt = hasSameLotteryNumber(stored, corrected) ? stored.claimedAt : null;
    return addInvoice(transaction, createInvoice({ ...fields, claimedAt, source: 'manual' }, transaction.now));
  });
}

export function deleteInvoice(invoiceId) {
  return runTransaction(async (transaction) =>
    writeTombstone(transaction, await requireInvoice(transaction, invoiceId)),
  );
}

/** Undoes the deletion of `invoice`. */
export function restoreInvoice(invoice) {
  return runTransaction(async (transaction) => {
    const tombstone = await requireInvoice(transaction, invoice.id);
    return writeInvoice(transaction, applyEdit(tombstone, { deletedAt: null }, transaction.now));
  });
}

/**
 * Merges `drafts`, one transaction a period, so a rerun after a failure adds only the rest. It restores no deleted
 * invoice. Resolves to `{ addedCount, duplicateCount, invalidDrafts }`.
 *
 * @param onProgress Called with `{ processedCount, totalCount }` after each period.
 */
export function importInvoices(drafts, { onProgress } = {}) {
  return async (dispatch, _getState, { databaseRef }) => {
    const database = databaseRef.current;
    const invalidDrafts = [];
    let addedCount = 0;
    let processedCount = 0;

    function mergeDrafts(transaction, periodDrafts) {
      const { records, rejections } = parseBatch(invoiceSchema, periodDrafts.map(truncateToLimits));
      rejections.forEach(({ index }) => invalidDrafts.push(periodDrafts[index]));
      const invoices = records.map((draft) => createInvoice(draft, transaction.now));
      return mergeIntoStoredInvoices(transaction, invoices);
    }

    for (const periodDrafts of Object.values(groupBy(drafts, getInvoicePeriodId))) {
      // Yields to the event loop, so that the progress renders.
      if (processedCount > 0) await delay(0);
      const result = await dispatch(runTransaction((transaction) => mergeDrafts(transaction, periodDrafts), database));
      addedCount += result.addedInvoices.length;
      processedCount += periodDrafts.length;
      onProgress?.({ processedCount, totalCount: drafts.length });
    }
    return { addedCount, duplicateCount: drafts.length - addedCount - invalidDrafts.length, invalidDrafts };
  };
}

/** Resolves to a stored invoice with the digits and period of `draft` but other letters, or null. */
export function findSimilarInvoice(draft) {
  return async (_dispatch, _getState, { databaseRef }) => {
    const invoices = await readPeriodInvoices(databaseRef.current, [getInvoicePeriodId(draft)]);
    const isSimilar = (invoice) => invoice.number !== draft.number && hasSameLotteryNumber(invoice, draft);
    return invoices.find((invoice) => !invoice.deletedAt && isSimilar(invoice)) ?? null;
  };
}

/** Resolves to a month's invoices, newest first: the same frozen array until the month changes. */
export function readMonthInvoices(monthKey) {
  return async (_dispatch, _getState, { databaseRef }) =>
    getLiveRecords(await databaseRef.current.readShard(getMonthShardName(monthKey)));
}
