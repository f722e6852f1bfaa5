import { Buffer } from 'buffer';

// Android writes a row of any size, but cannot read one that exceeds its CursorWindow.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const DEFAULT_CAPACITY_BYTES = 200 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with Android's size limits and fault injection.
 *
 * @param initialEntries Values by key, such as the result of another instance's `getEntries()`.
 */
export function createFakeStorage(initialEntries = {}) {
  const rows = new Map();
  let usedBytes = 0;
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let remainingWriteCount = Infinity;
  let isReadFailing = false;

  function readRow(key) {
    if (isReadFailing) throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    const row = rows.get(key);
    if (row?.byteCount > MAX_READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return row?.value ?? null;
  }

  function writeRow(key, value) {
    const byteCount = Buffer.byteLength(value);
    const addedBytes = byteCount - (rows.get(key)?.byteCount ?? 0);
    if (usedBytes + addedBytes > capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    rows.set(key, { value, byteCount });
    usedBytes += addedBytes;
  }

  function removeRow(key) {
    usedBytes -= rows.get(key)?.byteCount ?? 0;
    rows.delete(key);
  }

  function countWrite() {
    if (remainingWriteCount === 0) throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    remainingWriteCount -= 1;
  }

  // As on iOS, an operation on several keys is not atomic.
  async function multiSet(entries) {
    for (const [key, value] of entries) {
      countWrite();
      writeRow(key, value);
    }
  }

  async function multiRemove(keys) {
    for (const key of keys) {
      countWrite();
      removeRow(key);
    }
  }

  Object.entries(initialEntries).forEach(([key, value]) => writeRow(key, value));

  return {
    getItem: async (key) => readRow(key),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)]),
    multiSet,
    multiRemove,
    clear: () => multiRemove([...rows.keys()]),

    getEntries: () => Object.fromEntries([...rows].map(([key, { value }]) => [key, value])),
    /** While full, a write that needs more space fails. */
    setIsFull(isFull) {
      capacityBytes = isFull ? usedBytes : DEFAULT_CAPACITY_BYTES;
    },
    /** Lets `writeCount` more keys be written or removed and fails the rest, as a killed process would. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    setIsReadFailing(isFailing) {
      isReadFailing = isFailing;
    },
  };
}
