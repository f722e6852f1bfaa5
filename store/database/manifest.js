// The manifest names the current revision of each shard. Writing it is the commit point of every transaction.
import { isPlainObject, sortBy, sumBy } from 'es-toolkit';
import { parseJson } from '../storage/jsonStorage.js';
import { getAccountKey } from '../storage/keys.js';
import { describeShard, parseShardMonthKey } from './shards.js';

const FORMAT_VERSION = 1;

export const EMPTY_MANIFEST = {
  formatVersion: FORMAT_VERSION,
  revision: 0,
  // By shard name: its location and the result of `describeShard`.
  shards: {},
  // Locations of the shards that could not be parsed. Their keys are kept.
  unreadableShards: [],
  hasUnreportedDamage: false,
  drawSummary: null,
  syncCursor: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
};

export function getManifestKey(accountId) {
  return getAccountKey(accountId, 'manifest');
}

/** Returns the manifest entries of the months that have an invoice, each with its `monthKey`, newest first. */
export function listMonthEntries(shardEntries) {
  return Object.keys(shardEntries)
    .filter((name) => shardEntries[name].summary?.count > 0)
    .sort()
    .reverse()
    .map((name) => ({ ...shardEntries[name], monthKey: parseShardMonthKey(name) }));
}

/** Counts the changes that the server has not accepted, rejected ones included. */
export function countUnsentChanges({ shards }) {
  return sumBy(Object.values(shards), ({ pendingCount, rejectedCount }) => pendingCount + rejectedCount);
}

/** Returns `manifest` with a shard set aside. Resetting the cursor makes the next sync restore a member's records. */
export function quarantineShard(manifest, { name, revision, partCount }) {
  const { [name]: _entry, ...shards } = manifest.shards;
  const unreadableShards = [...manifest.unreadableShards, { name, revision, partCount }];
  return { ...manifest, shards, unreadableShards, hasUnreportedDamage: true, syncCursor: null };
}

/** Builds a manifest from the newest readable revision of each stored shard. */
async function rebuildManifest(shardStorage) {
  const locations = sortBy(await shardStorage.listLocations(), ['revision']);
  const shards = {};
  const unreadableShards = [];
  for (const location of locations) {
    const shard = await shardStorage.readShard(location);
    if (shard) shards[location.name] = { ...location, ...describeShard(location.name, shard) };
    else unreadableShards.push(location);
  }
  const revision = locations.at(-1)?.revision ?? 0;
  return { ...EMPTY_MANIFEST, revision, shards, unreadableShards, hasUnreportedDamage: unreadableShards.length > 0 };
}

/** Reads an account's manifest, and rebuilds one that is missing or malformed. */
export async function readManifest(storage, shardStorage, accountId) {
  const manifest = parseJson(await storage.getItem(getManifestKey(accountId)));
  if (manifest?.formatVersion > FORMAT_VERSION) {
    throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, got ${manifest.formatVersion}`);
  }
  const isValid = isPlainObject(manifest?.shards) && Object.keys(EMPTY_MANIFEST).every((field) => field in manifest);
  return isValid ? manifest : rebuildManifest(shardStorage);
}
