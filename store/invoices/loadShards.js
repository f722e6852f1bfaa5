import { sumBy } from 'es-toolkit';
import { runTransaction } from '../account/runTransaction.js';
import { isLiveWin, WINS_SHARD_NAME } from '../database/shards.js';
import { mergeIntoStoredInvoices, updateWinsShard } from './invoiceShards.js';
import { selectLoadedShard, shardLoaded, shardLoadFailed, shardRequested } from './slice.js';

/** A win is stored twice, so it survives an unreadable shard: this restores whichever copy is missing. */
export function repairWins(database) {
  return runTransaction(async (transaction) => {
    const { records: wins } = await transaction.readShard(WINS_SHARD_NAME);
    const entries = Object.values(transaction.getManifest().shards).filter(({ winCount }) => winCount > 0);
    if (wins.length === sumBy(entries, ({ winCount }) => winCount)) return;

    await mergeIntoStoredInvoices(transaction, wins);
    for (const { name } of entries) {
      await updateWinsShard(transaction, (await transaction.readShard(name)).records.filter(isLiveWin));
    }
  }, database);
}

function loadShard(name) {
  return async (dispatch, getState, { databaseRef }) => {
    const database = databaseRef.current;
    const loadedShard = selectLoadedShard(getState(), name);
    if (loadedShard && loadedShard.status !== 'error') return;

    dispatch(shardRequested(name));
    try {
      if (name === WINS_SHARD_NAME) await dispatch(repairWins(database));
      const shard = await database.readShard(name);
      if (!database.getIsClosed()) dispatch(shardLoaded({ name, shard }));
    } catch {
      if (!database.getIsClosed()) dispatch(shardLoadFailed(name));
    }
  };
}

/** Loads those of `shardNames` that are not in the invoices slice, or whose last read failed. */
export function loadShards(shardNames) {
  return (dispatch) => Promise.all(shardNames.map((name) => dispatch(loadShard(name))));
}
