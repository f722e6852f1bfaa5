import { isEqual, partition, sumBy } from 'es-toolkit';
import { mergeInvoices } from '../../domain/invoices/merge.js';
import { mergeBatch } from '../../domain/sync/mergeBatch.js';
import { mergeRecords, RECORD_KINDS } from '../../domain/sync/records.js';
import { runTransaction } from '../account/runTransaction.js';
import { applyPrize, readPeriodShards, writeInvoices } from '../invoices/invoiceShards.js';
import { writeRecords } from '../records/recordShards.js';
import { restoreProgressed } from './slice.js';

// A smaller difference from the server's clock cannot be told from the response's latency.
const MIN_CLOCK_OFFSET_MS = 15_000;

function takeServerCopy(stored, serverCopy) {
  return isEqual(stored, serverCopy) ? stored : serverCopy;
}

/**
 * A queued record is merged with the server's copy and stays queued. Any other is replaced by it, because the server
 * has already merged the device's copy, and may have clamped its times.
 */
async function applyServerCopies(transaction, { shards, serverCopies, merge, write }) {
  const storedRecords = shards.flatMap(({ records }) => records);
  const queuedIds = new Set(shards.flatMap(({ syncQueue }) => Object.keys(syncQueue)));
  const [queuedCopies, otherCopies] = partition(serverCopies, ({ id }) => queuedIds.has(id));
  await write(transaction, mergeBatch(storedRecords, queuedCopies, merge));
  await write({ ...transaction, queueState: null }, mergeBatch(storedRecords, otherCopies, takeServerCopy));
}

async function applyPage(transaction, page) {
  const { getDraw, today } = transaction;
  await applyServerCopies(transaction, {
    shards: await readPeriodShards(
      transaction,
      page.invoices.map(({ periodId }) => periodId),
    ),
    serverCopies: page.invoices.map((invoice) => applyPrize(invoice, getDraw(invoice.periodId), today)),
    merge: mergeInvoices,
    write: writeInvoices,
  });
  for (const kind of RECORD_KINDS) {
    await applyServerCopies(transaction, {
      shards: [await transaction.readShard(kind)],
      serverCopies: page[kind],
      merge: mergeRecords,
      write: (target, records) => writeRecords(target, kind, records),
    });
  }
}

function computeClockOffsetMs(serverTime) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  return Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs;
}

/** Downloads one page, and commits it with its cursor. Resolves to the page. */
function pullPage(database, requestSync) {
  return async (dispatch) => {
    const { syncCursor, unreadableShards } = database.getManifest();
    const page = await requestSync({ params: { since: syncCursor } });
    const clockOffsetMs = computeClockOffsetMs(page.serverTime);

    async function commitPage(transaction) {
      await applyPage(transaction, page);
      // A shard that was set aside meanwhile has reset the cursor, so the download starts again.
      if (transaction.getManifest().unreadableShards !== unreadableShards) return { ...page, hasMore: true };
      transaction.updateManifest({ syncCursor: page.cursor, clockOffsetMs });
      if (!page.hasMore) transaction.updateManifest({ lastSyncedAt: page.serverTime });
      return page;
    }

    return dispatch(runTransaction(commitPage, database));
  };
}

/** Downloads the changes after the stored cursor. The account's first download on this device reports progress. */
export function pullChanges(database, requestSync) {
  return async (dispatch) => {
    const isRestore = !database.getManifest().lastSyncedAt;
    let receivedCount = 0;
    let page;
    do {
      page = await dispatch(pullPage(database, requestSync));
      receivedCount += sumBy(['invoices', ...RECORD_KINDS], (kind) => page[kind].length);
      if (isRestore && page.hasMore) {
        dispatch(restoreProgressed({ receivedCount, totalCount: receivedCount + page.remainingCount }));
      }
    } while (page.hasMore);
  };
}
