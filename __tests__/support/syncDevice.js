import { createApiClient } from '../../services/api/client.js';
import { openTestStore } from './testStore.js';

/** Opens a member's store against a test server. `interceptResponse(handler)` runs `handler` on the next response. */
export async function openSyncDevice(server, session) {
  const api = createApiClient({ baseUrl: server.url });
  const responseHandlers = [];
  api.interceptors.response.use(async (response) => {
    await responseHandlers.shift()?.(response);
    return response;
  });

  const device = {
    store: await openTestStore({ api, session }),
    dispatch: (action) => device.store.dispatch(action),
    interceptResponse: (handler) => responseHandlers.push(handler),
    /** The server handles the next request, but the device receives an error. */
    dropResponse: () => device.interceptResponse(() => Promise.reject(new Error('Connection reset'))),
    async restart() {
      device.store = await device.store.restart();
    },
  };
  return device;
}
