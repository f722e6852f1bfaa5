import { Mutex } from 'es-toolkit';

/** Returns the value of the JSON `text`, or null when `text` is null or malformed. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The app's one serial writer: JSON values in `storage` (AsyncStorage), written in the order of the calls. */
export function createJsonStorage(storage) {
  const mutex = new Mutex();

  /** Runs `task` with no other write in progress. `task` writes to `storage` directly: the lock is not reentrant. */
  async function runExclusive(task) {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  return {
    runExclusive,
    /** Resolves to null when the value is absent or malformed. */
    readValue: async (key) => parseJson(await storage.getItem(key)),
    writeValue: (key, value) => runExclusive(() => storage.setItem(key, JSON.stringify(value))),
    removeValue: (key) => runExclusive(() => storage.removeItem(key)),
  };
}
