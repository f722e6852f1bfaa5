// expo-secure-store rejects any other key.
const KEY_PATTERN = /^[\w.-]+$/;

function getStorageKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, got "${key}"`);
  return `dev/secureStore/${key}`;
}

/** Keeps its values unencrypted in `storage`, so that a session survives a reload of the preview. */
export function createFakeSecureStore(storage) {
  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    setItem: async (key, value) => storage.setItem(getStorageKey(key), value),
    removeItem: async (key) => storage.removeItem(getStorageKey(key)),
  };
}
