import { noop, once } from 'es-toolkit';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { createFakeSecureStore } from '../../dev/fakes/secureStore.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { createApiClient } from '../../services/api/client.js';
import { getVerifyCodeKey } from '../../services/secureKeys.js';
import { createAppStore } from '../../store/createAppStore.js';
import { readMonthInvoices, saveInvoice } from '../../store/invoices/thunks.js';
import { prizeAccountApi } from '../../store/prizeAccount/api.js';
import { savePrizeAccount } from '../../store/prizeAccount/thunks.js';
import { signIn } from '../../store/session/credentials.js';
import {
  selectIsSessionExpired,
  selectToken,
  selectUser,
  sessionEnded,
  sessionExpired,
} from '../../store/session/slice.js';
import {
  deleteAccount,
  refreshUser,
  restoreSession,
  signOut,
  startSession,
  updateUser,
} from '../../store/session/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraft } from '../support/testStore.js';

let server;
let member;
let keychain;
let services;
let store;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.registerMember();
  keychain = createFakeStorage();
  services = {
    api: createApiClient({ baseUrl: server.url }),
    storage: createFakeStorage(),
    secureStore: createFakeSecureStore(keychain),
  };
  store = createAppStore(services);
  await store.dispatch(startSession(member));
  await store.dispatch(saveInvoice(buildDraft()));
});

async function restoreState(serviceOverrides) {
  const { dispatch, getState } = createAppStore({ ...services, ...serviceOverrides });
  await dispatch(restoreSession());
  return getState();
}

describe('restoreSession', () => {
  test('restores the token', async () => {
    expect(selectToken(await restoreState())).toBe(member.token);
  });

  test('asks for sign-in when the secure store has lost the token', async () => {
    const secureStore = createFakeSecureStore(createFakeStorage());

    expect(selectIsSessionExpired(await restoreState({ secureStore }))).toBe(true);
  });

  test('ignores a token that has outlived a reinstall', async () => {
    expect(selectToken(await restoreState({ storage: createFakeStorage() }))).toBeNull();
  });
});

describe('signOut', () => {
  test('erases a synced account from the device', async () => {
    await store.dispatch(syncNow());

    await store.dispatch(signOut());

    expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(member.user.id));
  });

  test('removes the token and the verification code', async () => {
    await services.secureStore.setItem(getVerifyCodeKey(member.user.id), 'secret');

    await store.dispatch(signOut());

    expect(await keychain.getAllKeys()).toEqual([]);
  });

  test('revokes the token on the server', async () => {
    const logoutResponse = new Promise((resolve) => {
      services.api.interceptors.response.use((response) => {
        if (response.config.url === '/auth/logout') resolve();
        return response;
      });
    });

    await store.dispatch(signOut());
    await logoutResponse;

    expect((await member.get('/me')).status).toBe(401);
  });

  test('keeps unsent changes for the next sign-in to send', async () => {
    await store.dispatch(signOut());

    await store.dispatch(signIn({ email: member.user.email, password: DEMO_PASSWORD }));
    await store.dispatch(syncNow());

    const { rows } = await server.db.query('select number from invoices where user_id = $1', [member.user.id]);
    expect(rows).toEqual([{ number: 'AB12345678' }]);
  });

  test('shows the next account nothing of the last', async () => {
    await store.dispatch(signOut());

    await store.dispatch(startSession(await server.registerMember()));
    await store.dispatch(syncNow());

    expect(await store.dispatch(readMonthInvoices('2026-10'))).toEqual([]);
  });
});

test("another member's sign-in erases the synced account whose session has expired", async () => {
  await store.dispatch(syncNow());
  store.dispatch(sessionExpired());

  await store.dispatch(startSession(await server.registerMember()));

  expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(member.user.id));
});

test('deleteAccount erases unsent changes too', async () => {
  await store.dispatch(deleteAccount());

  expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(member.user.id));
});

test('a response that arrives after a sign-out is not cached for the next account', async () => {
  services.api.interceptors.response.use(async (response) => {
    if (response.config.url === '/prize-account') await store.dispatch(signOut());
    return response;
  });

  await store.dispatch(savePrizeAccount({ bankCode: '004', accountNumber: '123456789' })).catch(noop);

  expect(prizeAccountApi.endpoints.getPrizeAccount.select()(store.getState()).data).toBeUndefined();
});

test('refreshUser ignores a response that arrives after the session has ended', async () => {
  const refresh = store.dispatch(refreshUser());

  store.dispatch(sessionEnded());
  await refresh;

  expect(selectUser(store.getState())).toBeNull();
});

test('refreshUser does not undo a change that was saved during its request', async () => {
  const turnPushOff = once(() => store.dispatch(updateUser({ pushEnabled: false })));
  services.api.interceptors.response.use(async (response) => {
    if (response.config.method === 'get') await turnPushOff();
    return response;
  });

  await store.dispatch(refreshUser());

  expect(selectUser(store.getState()).pushEnabled).toBe(false);
});
