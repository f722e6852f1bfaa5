// A shard's JSON text is stored in parts, under `shards/NAME/REVISION/INDEX`. A revision is never rewritten.
// A location is `{ name, revision, partCount }`.
import { countBy, isPlainObject, range } from 'es-toolkit';
import { parseJson } from '../storage/jsonStorage.js';
import { getAccountKey } from '../storage/keys.js';

// A UTF-16 code unit takes up to 3 bytes in UTF-8, and Android cannot read a value above 2 MB.
const MAX_PART_LENGTH = 500_000;

function splitText(text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = text.codePointAt(start + MAX_PART_LENGTH - 1) > 0xffff;
    const end = start + MAX_PART_LENGTH + (splitsSurrogatePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function isShard(value) {
  return isPlainObject(value?.syncQueue) && Array.isArray(value.records) && value.records.every((record) => record?.id);
}

export function createShardStorage(storage, accountId) {
  const keyPrefix = getAccountKey(accountId, 'shards/');

  function getPartKeys({ name, revision, partCount }) {
    return range(partCount).map((index) => `${keyPrefix}${name}/${revision}/${index}`);
  }

  async function listKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    /** Resolves to null when the shard is incomplete or malformed. Rejects on an I/O error, which may be transient. */
    async readShard(location) {
      const parts = await Promise.all(getPartKeys(location).map((key) => storage.getItem(key)));
      const value = parts.includes(null) ? null : parseJson(parts.join(''));
      return isShard(value) ? value : null;
    },

    /** Resolves to the location of the written shard. */
    async writeShard(name, revision, shard) {
      const parts = splitText(JSON.stringify(shard));
      const location = { name, revision, partCount: parts.length };
      await storage.multiSet(getPartKeys(location).map((key, index) => [key, parts[index]]));
      return location;
    },

    async listLocations() {
      const partCounts = countBy(await listKeys(), (key) => key.slice(keyPrefix.length, key.lastIndexOf('/')));
      return Object.entries(partCounts).map(([path, partCount]) => {
        const [name, revision] = path.split('/');
        return { name, revision: Number(revision), partCount };
      });
    },

    removeShards: (locations) => removeKeys(locations.flatMap(getPartKeys)),

    async removeOtherShards(retainedLocations) {
      const retainedKeys = new Set(retainedLocations.flatMap(getPartKeys));
      await removeKeys((await listKeys()).filter((key) => !retainedKeys.has(key)));
    },
  };
}
