import { replaceRecords, setQueueState } from '../database/shards.js';

/** Writes `records` of one `kind` over their stored versions, and queues them as `transaction.queueState`. */
export async function writeRecords(transaction, kind, records) {
  if (records.length === 0) return;
  const shard = replaceRecords(await transaction.readShard(kind), records, records);
  transaction.writeShard(kind, setQueueState(shard, records, transaction.queueState));
}
