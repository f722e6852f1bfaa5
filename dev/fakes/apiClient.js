import { AxiosError } from 'axios';
import { createApiClient } from '../../services/api/client.js';

/** The real API client, cut off while the fake `network` is offline or when there is no `baseUrl`. */
export function createFakeApiClient({ baseUrl, network }) {
  const client = createApiClient({ baseUrl });
  client.interceptors.request.use(async (config) => {
    if (baseUrl && (await network.getIsOnline())) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  return client;
}
