import { runTransaction } from '../account/runTransaction.js';
import { requestData } from '../api.js';
import { getRecordKind, setQueueState } from '../database/shards.js';
import { selectIsOnline } from '../network.js';
import { pullChanges } from './pull.js';
import { pushChanges } from './push.js';
import { selectIsAuthorized, syncFailed, syncStarted, syncSucceeded } from './slice.js';

function runSync() {
  return async (dispatch, getState, { databaseRef }) => {
    const database = databaseRef.current;
    const canSync = () => selectIsAuthorized(getState()) && !database.getIsClosed();
    if (!canSync() || !selectIsOnline(getState())) return;

    async function requestSync(config) {
      // Checked before every request: one account's records must never be sent with another's token.
      if (!canSync()) throw new Error('The session changed during the sync');
      return dispatch(requestData({ url: '/sync', ...config }));
    }

    dispatch(syncStarted());
    try {
      await dispatch(pushChanges(database, requestSync));
      await dispatch(pullChanges(database, requestSync));
      if (!database.getIsClosed()) dispatch(syncSucceeded());
    } catch ({ status, code, message }) {
      if (!database.getIsClosed()) dispatch(syncFailed({ status, code, message }));
    }
  };
}

/** Uploads the queue and downloads the changes, after any sync in progress. Never rejects: see `selectSyncState`. */
export function syncNow() {
  return async (dispatch, _getState, { syncMutex }) => {
    await syncMutex.acquire();
    await dispatch(runSync()).finally(() => syncMutex.release());
  };
}

async function readRejectedShards(reader) {
  const rejectedShards = [];
  for (const { name, rejectedCount } of Object.values(reader.getManifest().shards)) {
    if (rejectedCount === 0) continue;
    const shard = await reader.readShard(name);
    rejectedShards.push({ name, shard, records: shard.records.filter(({ id }) => shard.syncQueue[id] === 'rejected') });
  }
  return rejectedShards;
}

/** Resolves to the records that the server has refused, as `{ kind, record }`. */
export function readRejectedRecords() {
  return async (_dispatch, _getState, { databaseRef }) =>
    (await readRejectedShards(databaseRef.current)).flatMap(({ name, records }) =>
      records.map((record) => ({ kind: getRecordKind(name), record })),
    );
}

/** Queues the refused records again, and syncs. */
export function retryRejectedRecords() {
  return async (dispatch) => {
    await dispatch(
      runTransaction(async (transaction) => {
        for (const { name, shard, records } of await readRejectedShards(transaction)) {
          transaction.writeShard(name, setQueueState(shard, records, 'pending'));
        }
      }),
    );
    await dispatch(syncNow());
  };
}
