import { noop, sumBy } from 'es-toolkit';
import { markAddedByUser } from '../../domain/invoices/edits.js';
import { mergeBatch } from '../../domain/sync/mergeBatch.js';
import { mergeRecords, RECORD_KINDS } from '../../domain/sync/records.js';
import { api } from '../api.js';
import { getManifestKey, listMonthEntries } from '../database/manifest.js';
import { openDatabase } from '../database/openDatabase.js';
import { EMPTY_SHARD, getLiveRecords, WINS_SHARD_NAME } from '../database/shards.js';
import { mergeIntoStoredInvoices } from '../invoices/invoiceShards.js';
import { writeRecords } from '../records/recordShards.js';
import { getAccountKey } from '../storage/keys.js';
import { runTransaction } from './runTransaction.js';
import { accountOpened, databaseChanged, GUEST_ACCOUNT_ID, selectAccountId, selectIsGuestAccount } from './slice.js';

function openAccountDatabase({ services, jsonStorage: { runExclusive } }, accountId, onChange = noop) {
  return runExclusive(() => openDatabase({ storage: services.storage, runExclusive, accountId, onChange }));
}

/** Replaces the previous account's data in the store with that of `accountId`. */
export function openAccount(accountId) {
  return async (dispatch, getState, extra) => {
    const { databaseRef } = extra;
    // Two open databases of one account would each remove the shards that the other writes.
    const isOpen = () => accountId === selectAccountId(getState()) && !databaseRef.current.getIsClosed();
    if (isOpen()) return;

    const database = await openAccountDatabase(extra, accountId, (change) => {
      if (databaseRef.current === database) dispatch(databaseChanged(change));
    });
    const shards = {};
    for (const kind of RECORD_KINDS) shards[kind] = await database.readShard(kind);

    // Under the lock, so that a write that the previous account has queued completes first.
    await extra.jsonStorage.runExclusive(() => {
      if (isOpen()) return;
      databaseRef.current?.close();
      databaseRef.current = database;
      dispatch(api.util.resetApiState());
      dispatch(accountOpened({ accountId, manifest: database.getManifest(), shards }));
    });
  };
}

/** Removes everything that the device stores for `accountId`. If that account is open, it stays open, empty. */
export function eraseAccountData(accountId) {
  return async (dispatch, getState, { services: { storage }, jsonStorage, databaseRef }) => {
    const isOpen = () => accountId === selectAccountId(getState());
    try {
      await jsonStorage.runExclusive(async () => {
        if (isOpen()) databaseRef.current.close();
        // The manifest goes first: after a kill, it must not name shards that are gone.
        await storage.removeItem(getManifestKey(accountId));
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getAccountKey(accountId, '')));
        if (keys.length > 0) await storage.multiRemove(keys);
      });
    } finally {
      if (isOpen()) await dispatch(openAccount(accountId));
    }
  };
}

export function countGuestInvoices() {
  return async (_dispatch, _getState, extra) => {
    const guestDatabase = await openAccountDatabase(extra, GUEST_ACCOUNT_ID);
    return sumBy(listMonthEntries(guestDatabase.getManifest().shards), ({ summary }) => summary.count);
  };
}

async function adoptRecords(transaction, shardName, records) {
  if (RECORD_KINDS.includes(shardName)) {
    const shard = await transaction.readShard(shardName);
    await writeRecords(transaction, shardName, mergeBatch(shard.records, records, mergeRecords));
  } else {
    await mergeIntoStoredInvoices(
      transaction,
      records.map((invoice) => markAddedByUser(invoice, transaction.now)),
    );
  }
}

function clearReadableShards(transaction) {
  Object.keys(transaction.getManifest().shards).forEach((name) => transaction.writeShard(name, EMPTY_SHARD));
  transaction.updateManifest({ drawSummary: null, hasUnreportedDamage: false });
}

/** Moves the guest's data into the open member account. The guest's copy is cleared last, so a rerun is safe. */
export function adoptGuestData() {
  return async (dispatch, getState, extra) => {
    if (selectIsGuestAccount(getState())) throw new Error('adoptGuestData requires an open member account');
    const database = extra.databaseRef.current;
    const guestDatabase = await openAccountDatabase(extra, GUEST_ACCOUNT_ID);
    const monthShardNames = listMonthEntries(guestDatabase.getManifest().shards).map(({ name }) => name);

    // The wins shard holds the only remaining copy of a win whose month is unreadable.
    for (const name of [...monthShardNames, WINS_SHARD_NAME, ...RECORD_KINDS]) {
      const records = getLiveRecords(await guestDatabase.readShard(name));
      await dispatch(runTransaction((transaction) => adoptRecords(transaction, name, records), database));
    }
    const { hasUnreportedDamage } = guestDatabase.getManifest();
    if (hasUnreportedDamage) await database.updateManifest({ hasUnreportedDamage });
    await guestDatabase.runTransaction(clearReadableShards);
  };
}
