import { noop } from 'es-toolkit';
import { z } from 'zod';
import { chainStoresSchema } from '../../domain/sellers/chainStoresSchema.js';
import { sendRequest } from '../api.js';
import { selectIsOnline } from '../network.js';
import { getDeviceKey } from '../storage/keys.js';
import { chainStoresLoaded, selectChainsDownloadedAtMs } from './slice.js';

const STORAGE_KEY = getDeviceKey('chainStores');
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const storedFileSchema = chainStoresSchema.extend({ downloadedAtMs: z.number() });

/**
 * Loads the stored chain store file, and downloads it when it is missing or outdated.
 * Never rejects: the file is a cache, and the next call repeats whatever failed.
 */
export function refreshChainStores() {
  return async (dispatch, getState, { jsonStorage }) => {
    if (selectChainsDownloadedAtMs(getState()) === 0) {
      const storedFile = storedFileSchema.safeParse(await jsonStorage.readValue(STORAGE_KEY).catch(noop));
      if (storedFile.success) dispatch(chainStoresLoaded(storedFile.data));
    }
    const ageMs = Math.abs(Date.now() - selectChainsDownloadedAtMs(getState()));
    if (ageMs < MAX_AGE_MS || !selectIsOnline(getState())) return;

    const response = await dispatch(sendRequest({ url: '/chain-stores' }));
    const { success, data } = chainStoresSchema.safeParse(response.data);
    if (!success) return;
    const file = { chains: data.chains, downloadedAtMs: Date.now() };
    dispatch(chainStoresLoaded(file));
    await jsonStorage.writeValue(STORAGE_KEY, file).catch(noop);
  };
}
