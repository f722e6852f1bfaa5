import { createEmitter } from './emitter.js';

const OFFLINE_KEY = 'dev/isOffline';

/** The state is kept in `storage`, so that it survives a restart as airplane mode does. */
export function createFakeNetwork(storage) {
  const { subscribe, emit } = createEmitter();
  let isOnlinePromise = storage.getItem(OFFLINE_KEY).then((value) => value !== 'true');

  return {
    subscribe,
    getIsOnline: () => isOnlinePromise,
    async setIsOnline(isOnline) {
      isOnlinePromise = Promise.resolve(isOnline);
      emit(isOnline);
      await storage.setItem(OFFLINE_KEY, String(!isOnline));
    },
  };
}
