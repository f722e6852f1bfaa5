// A shard is `{ records, syncQueue, checkKey }`: one month's invoices, the wins, or all records of another kind.
// `syncQueue` maps the ID of each unsent record to `pending` or `rejected`, so a change and its queue entry are
// one write. `checkKey` identifies the winning numbers that a month's invoices were checked against.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { summarizeInvoices } from '../../domain/invoices/totals.js';

const MONTH_SHARD_PREFIX = 'invoices-';

/** Copies of every month's winning invoices, so that listing them reads one shard. */
export const WINS_SHARD_NAME = 'wins';
export const EMPTY_SHARD = { records: [], syncQueue: {}, checkKey: null };

export function getMonthShardName(monthKey) {
  return `${MONTH_SHARD_PREFIX}${monthKey}`;
}

/** Returns the month key in `shardName`, or null for another kind of shard. */
export function parseShardMonthKey(shardName) {
  return shardName.startsWith(MONTH_SHARD_PREFIX) ? shardName.slice(MONTH_SHARD_PREFIX.length) : null;
}

/** Returns the field of a sync request that holds the records of a shard. */
export function getRecordKind(shardName) {
  return parseShardMonthKey(shardName) ? 'invoices' : shardName;
}

// Memoized, so that a change of only the sync queue re-renders nothing. Frozen, so that Immer does not traverse it.
const omitTombstones = weakMapMemoize((records) => Object.freeze(records.filter(({ deletedAt }) => !deletedAt)));

export function getLiveRecords(shard) {
  return omitTombstones(shard.records);
}

export function isLiveWin({ prizeStatus, deletedAt }) {
  return prizeStatus === 'win' && !deletedAt;
}

/** Returns `shard` with the queue entries of `records` set to `queueState`, or removed when it is null. */
export function setQueueState(shard, records, queueState) {
  const syncQueue = { ...shard.syncQueue };
  for (const { id } of records) {
    if (queueState) syncQueue[id] = queueState;
    else delete syncQueue[id];
  }
  return { ...shard, syncQueue };
}

/** Returns `shard` without the records that have the ID of one of `removedRecords`, and with `addedRecords`. */
export function replaceRecords(shard, removedRecords, addedRecords) {
  const removedIds = new Set(removedRecords.map(({ id }) => id));
  return { ...shard, records: [...shard.records.filter(({ id }) => !removedIds.has(id)), ...addedRecords] };
}

/** Computes what the manifest keeps about a shard, so that these values are known without reading it. */
export function describeShard(shardName, shard) {
  const queueStates = Object.values(shard.syncQueue);
  const rejectedCount = queueStates.filter((queueState) => queueState === 'rejected').length;
  const counts = { pendingCount: queueStates.length - rejectedCount, rejectedCount };
  if (!parseShardMonthKey(shardName)) return counts;
  return {
    ...counts,
    checkKey: shard.checkKey,
    winCount: shard.records.filter(isLiveWin).length,
    summary: summarizeInvoices(getLiveRecords(shard)),
  };
}
