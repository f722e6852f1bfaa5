import { isEqual } from 'es-toolkit';
import { mergeBatch } from '../../domain/sync/mergeBatch.js';
import { RECORD_SCHEMAS } from '../../domain/sync/records.js';
import { getEditTimestamp } from '../../domain/sync/timestamps.js';
import { runTransaction } from '../account/runTransaction.js';
import { writeRecords } from './recordShards.js';

/** An unchanged record keeps its `updatedAt`, so that saving a whole list overrides no other device's edit. */
function replaceVersion(stored, edited) {
  if (isEqual(stored, { ...edited, updatedAt: stored.updatedAt })) return stored;
  return { ...edited, updatedAt: getEditTimestamp(stored.updatedAt, edited.updatedAt) };
}

/** Creates, replaces or restores whole `records` of one `kind`, atomically. */
export function saveRecords(kind, records) {
  return runTransaction(async (transaction) => {
    const editedRecords = records.map((record) =>
      RECORD_SCHEMAS[kind].parse({ ...record, updatedAt: transaction.now, deletedAt: null }),
    );
    const shard = await transaction.readShard(kind);
    await writeRecords(transaction, kind, mergeBatch(shard.records, editedRecords, replaceVersion));
  });
}

export function deleteRecord(kind, id) {
  return runTransaction(async (transaction) => {
    const { now } = transaction;
    const stored = (await transaction.readShard(kind)).records.find((record) => record.id === id);
    if (!stored) return;
    await writeRecords(transaction, kind, [replaceVersion(stored, { ...stored, updatedAt: now, deletedAt: now })]);
  });
}
