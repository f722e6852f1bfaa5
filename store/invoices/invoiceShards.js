// Reads and writes invoices in their month shards. A `reader` is a database or a transaction.
import { groupBy, uniq } from 'es-toolkit';
import { getInvoiceMonthKey, parseInvoicePeriodId, sortInvoicesNewestFirst } from '../../domain/invoices/invoice.js';
import { mergeInvoiceBatch } from '../../domain/invoices/mergeInvoiceBatch.js';
import { resolveMaskedInvoices } from '../../domain/invoices/resolveMaskedInvoices.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { checkPrize, getStatusWithoutNumbers } from '../../domain/prizes.js';
import { getMonthShardName, isLiveWin, replaceRecords, setQueueState, WINS_SHARD_NAME } from '../database/shards.js';

/** Returns a string that changes whenever the prize results of a period's invoices may change. */
export function getCheckKey(periodId, draw, today) {
  if (draw) return [draw.special, draw.grand, ...draw.first, ...draw.extraSixth].join();
  return getStatusWithoutNumbers(periodId, today);
}

export async function readPeriodShards(reader, periodIds) {
  const shards = [];
  for (const monthKey of uniq(periodIds).flatMap(getPeriodMonthKeys)) {
    shards.push(await reader.readShard(getMonthShardName(monthKey)));
  }
  return shards;
}

/** Resolves to the invoices of `periodIds`, tombstones included. */
export async function readPeriodInvoices(reader, periodIds) {
  return (await readPeriodShards(reader, periodIds)).flatMap(({ records }) => records);
}

/** Resolves to the invoice or tombstone with `invoiceId`, or undefined. */
export async function readInvoice(reader, invoiceId) {
  const periodId = parseInvoicePeriodId(invoiceId);
  return (await readPeriodInvoices(reader, periodId ? [periodId] : [])).find(({ id }) => id === invoiceId);
}

/** Returns `invoice` with its current prize result; the same object when the result is unchanged. */
export function applyPrize(invoice, draw, today) {
  const prize = checkPrize(invoice, draw, today);
  // A win stays listed, with its reminders, when the stored draws are lost and cannot be fetched yet.
  if (prize.prizeStatus === 'unchecked' && invoice.prizeTier) return invoice;
  return Object.keys(prize).every((field) => prize[field] === invoice[field]) ? invoice : { ...invoice, ...prize };
}

/** Replaces `invoices` in a shard with `memberInvoices`, those of them that belong in it. Null if it is unaffected. */
function updateShard(shard, invoices, memberInvoices) {
  const { records } = replaceRecords(shard, invoices, memberInvoices);
  if (memberInvoices.length === 0 && records.length === shard.records.length) return null;
  return { ...shard, records: sortInvoicesNewestFirst(records) };
}

export async function updateWinsShard(transaction, invoices) {
  const shard = updateShard(await transaction.readShard(WINS_SHARD_NAME), invoices, invoices.filter(isLiveWin));
  if (shard) transaction.writeShard(WINS_SHARD_NAME, shard);
}

async function updateMonthShard(transaction, monthKey, periodInvoices, checkKey) {
  const name = getMonthShardName(monthKey);
  const storedShard = await transaction.readShard(name);
  const monthInvoices = periodInvoices.filter((invoice) => getInvoiceMonthKey(invoice) === monthKey);
  const shard = updateShard(storedShard, periodInvoices, monthInvoices);
  if (!shard) return;

  // A changed date moves an invoice and its queue entry to the period's other month.
  const dequeuedShard = setQueueState(shard, periodInvoices, null);
  const hasOneCheckKey = storedShard.records.length === 0 || storedShard.checkKey === checkKey;
  transaction.writeShard(name, {
    ...setQueueState(dequeuedShard, monthInvoices, transaction.queueState),
    checkKey: hasOneCheckKey ? checkKey : null,
  });
}

/**
 * Checks the prizes of `invoices`, writes them over their stored versions, and queues them as
 * `transaction.queueState`. Other invoices keep their object identity.
 */
export async function writeInvoices(transaction, invoices) {
  for (const [periodId, periodInvoices] of Object.entries(groupBy(invoices, (invoice) => invoice.periodId))) {
    const draw = transaction.getDraw(periodId);
    const checkedInvoices = periodInvoices.map((invoice) => applyPrize(invoice, draw, transaction.today));
    for (const monthKey of getPeriodMonthKeys(periodId)) {
      await updateMonthShard(transaction, monthKey, checkedInvoices, getCheckKey(periodId, draw, transaction.today));
    }
    await updateWinsShard(transaction, checkedInvoices);
  }
}

/** Merges complete `invoices` into the stored ones. Resolves to the result of `mergeInvoiceBatch`. */
export async function mergeIntoStoredInvoices(transaction, invoices) {
  const periodIds = invoices.map(({ periodId }) => periodId);
  const storedInvoices = await readPeriodInvoices(transaction, periodIds);
  const result = mergeInvoiceBatch(storedInvoices, resolveMaskedInvoices(storedInvoices, invoices));
  await writeInvoices(transaction, result.changedInvoices);
  return result;
}
