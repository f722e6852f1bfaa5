import { partition } from 'es-toolkit';
import { runTransaction } from '../account/runTransaction.js';
import { getRecordKind, setQueueState } from '../database/shards.js';

// Small enough to upload within the request timeout on a slow mobile connection.
const MAX_BATCH_LENGTH = 250_000;

/** Returns the first pending records of `shard`, up to the one that reaches the length limit. */
function takePendingBatch(shard) {
  const batch = [];
  let batchLength = 0;
  for (const record of shard.records) {
    if (shard.syncQueue[record.id] !== 'pending') continue;
    batch.push(record);
    batchLength += JSON.stringify(record).length;
    if (batchLength >= MAX_BATCH_LENGTH) break;
  }
  return batch;
}

async function acknowledgeBatch(transaction, shardName, batch, rejections) {
  const shard = await transaction.readShard(shardName);
  // A record that changed during the request is a new object, and stays queued.
  const currentRecords = new Set(shard.records);
  const rejectedIds = new Set(rejections.map(({ index }) => batch[index].id));
  const [rejectedRecords, acceptedRecords] = partition(
    batch.filter((record) => currentRecords.has(record)),
    ({ id }) => rejectedIds.has(id),
  );
  const dequeuedShard = setQueueState(shard, acceptedRecords, null);
  transaction.writeShard(shardName, setQueueState(dequeuedShard, rejectedRecords, 'rejected'));
}

function findPendingShardName(database) {
  return Object.values(database.getManifest().shards).find(({ pendingCount }) => pendingCount > 0)?.name;
}

/** Uploads the queue. A record leaves it only after the server has confirmed that very version. */
export function pushChanges(database, requestSync) {
  return async (dispatch) => {
    for (let name = findPendingShardName(database); name; name = findPendingShardName(database)) {
      const batch = takePendingBatch(await database.readShard(name));
      const { rejected } = await requestSync({ method: 'POST', data: { [getRecordKind(name)]: batch } });
      await dispatch(runTransaction((transaction) => acknowledgeBatch(transaction, name, batch, rejected), database));
    }
  };
}
