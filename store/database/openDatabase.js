import { noop } from 'es-toolkit';
import { getManifestKey, quarantineShard, readManifest } from './manifest.js';
import { describeShard, EMPTY_SHARD } from './shards.js';
import { createShardStorage } from './shardStorage.js';

/**
 * Opens one account's data. Transactions are copy-on-write: new shard revisions first, then the manifest, then the
 * removal of the old revisions. A failure or a kill at any step leaves either the old state or the new one.
 *
 * @param runExclusive The serial writer. The caller holds its lock while the database opens.
 * @param onChange Called with `{ manifest, shards }` after each change; `shards` holds the changed ones by name.
 */
export async function openDatabase({ storage, runExclusive, accountId, onChange }) {
  const shardStorage = createShardStorage(storage, accountId);
  const cachedShards = new Map();
  let manifest = await readManifest(storage, shardStorage, accountId);
  let lastRevision = manifest.revision;
  // A killed or failed transaction leaves shards that the manifest does not name.
  let mayHaveOrphans = true;
  let isClosed = false;

  function publishChange(nextManifest, shards) {
    manifest = nextManifest;
    Object.entries(shards).forEach(([name, shard]) => cachedShards.set(name, shard));
    onChange({ manifest, shards });
  }

  function writeManifest(nextManifest) {
    return storage.setItem(getManifestKey(accountId), JSON.stringify(nextManifest));
  }

  function runWhileOpen(task) {
    return runExclusive(() => {
      if (isClosed) throw new Error(`The database of account "${accountId}" is closed`);
      return task();
    });
  }

  async function loadShard(name) {
    const location = manifest.shards[name];
    if (location && !cachedShards.has(name)) {
      const shard = await shardStorage.readShard(location);
      if (shard) cachedShards.set(name, shard);
      else publishChange(quarantineShard(manifest, location), { [name]: EMPTY_SHARD });
    }
    return cachedShards.get(name) ?? EMPTY_SHARD;
  }

  async function removeOrphans() {
    // A manifest write that reported a failure may still have been applied, and would name the orphans.
    if (lastRevision !== manifest.revision) await writeManifest(manifest);
    await shardStorage.removeOtherShards([...Object.values(manifest.shards), ...manifest.unreadableShards]);
  }

  async function commitChanges(shards, manifestChanges) {
    if (mayHaveOrphans) await removeOrphans();
    mayHaveOrphans = true;
    lastRevision += 1;

    let entries = manifest.shards;
    const replacedLocations = Object.keys(shards).flatMap((name) => entries[name] ?? []);
    for (const [name, shard] of Object.entries(shards)) {
      const location = await shardStorage.writeShard(name, lastRevision, shard);
      entries = { ...entries, [name]: { ...location, ...describeShard(name, shard) } };
    }
    const nextManifest = { ...manifest, ...manifestChanges, revision: lastRevision, shards: entries };
    await writeManifest(nextManifest);
    publishChange(nextManifest, shards);

    // The transaction is committed, so a failed removal is left to the next one.
    await shardStorage.removeShards(replacedLocations).then(() => {
      mayHaveOrphans = false;
    }, noop);
  }

  /** Runs `task(transaction)` and commits its writes atomically. Resolves to the task's result after the commit. */
  function runTransaction(task) {
    return runWhileOpen(async () => {
      const shards = {};
      const manifestChanges = {};
      const result = await task({
        getManifest: () => manifest,
        readShard: async (name) => shards[name] ?? loadShard(name),
        writeShard: (name, shard) => Object.assign(shards, { [name]: shard }),
        updateManifest: (changes) => Object.assign(manifestChanges, changes),
      });
      if (Object.keys({ ...shards, ...manifestChanges }).length > 0) await commitChanges(shards, manifestChanges);
      return result;
    });
  }

  return {
    runTransaction,
    getManifest: () => manifest,
    // An uncached read takes the lock, because a commit removes the revision that it replaces.
    readShard: async (name) => cachedShards.get(name) ?? runWhileOpen(() => loadShard(name)),
    /** Changes manifest fields that are safe to lose. They take effect even if the write fails. Never rejects. */
    updateManifest: (changes) =>
      runWhileOpen(() => {
        publishChange({ ...manifest, ...changes }, {});
        return writeManifest(manifest);
      }).catch(noop),
    getIsClosed: () => isClosed,
    close() {
      isClosed = true;
    },
  };
}
