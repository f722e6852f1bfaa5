import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';
import { accountSlice } from './account/slice.js';
import { api } from './api.js';
import { addDrawListeners } from './draws/listeners.js';
import { drawsSlice } from './draws/slice.js';
import { addInvoiceListeners } from './invoices/listeners.js';
import { invoicesSlice } from './invoices/slice.js';
import { networkSlice } from './network.js';
import { passbookSlice } from './passbook.js';
import { recordsSlice } from './records/slice.js';
import { responseCacheSlice } from './responseCache.js';
import { sellersSlice } from './sellers/slice.js';
import { addSessionListeners } from './session/listeners.js';
import { sessionSlice } from './session/slice.js';
import { settingsSlice } from './settings.js';
import { startupSlice } from './startup.js';
import { createJsonStorage } from './storage/jsonStorage.js';
import { addPersistenceListeners } from './storage/persistedSlices.js';
import { storageSlice } from './storage/slice.js';
import { addSyncListeners } from './sync/listeners.js';
import { syncSlice } from './sync/slice.js';

const rootReducer = combineSlices(
  accountSlice,
  api,
  drawsSlice,
  invoicesSlice,
  networkSlice,
  passbookSlice,
  recordsSlice,
  responseCacheSlice,
  sellersSlice,
  sessionSlice,
  settingsSlice,
  startupSlice,
  storageSlice,
  syncSlice,
);

/** Thunks and listeners receive `extra` as their extra argument. */
export function createAppStore(services) {
  const extra = {
    services,
    jsonStorage: createJsonStorage(services.storage),
    // The open account's database.
    databaseRef: { current: null },
    syncMutex: new Mutex(),
  };
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware({ extra });
  addPersistenceListeners(startListening);
  addInvoiceListeners(startListening);
  addDrawListeners(startListening);
  addSessionListeners(startListening);
  addSyncListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    // The two development checks would traverse thousands of invoices on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
}
