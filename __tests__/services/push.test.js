import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createFakeAppState } from '../../dev/fakes/appState.js';
import { createFakeLocalNotifications } from '../../dev/fakes/localNotifications.js';
import { createFakeSecureStore } from '../../dev/fakes/secureStore.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { createApiClient } from '../../services/api/client.js';
import { createPush } from '../../services/device/push.js';
import { SESSION_KEY } from '../../services/secureKeys.js';
import { setUpServer } from '../support/setUpServer.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const server = setUpServer();
let session;
let services;
let push;

beforeEach(async () => {
  jest.clearAllMocks();
  session = await server.registerMember();
  const storage = createFakeStorage();
  services = {
    api: createApiClient({ baseUrl: server.url }),
    appState: createFakeAppState(),
    localNotifications: Object.assign(createFakeLocalNotifications(), { permission: 'granted' }),
    secureStore: createFakeSecureStore(storage),
    storage,
  };
  await services.secureStore.setItem(SESSION_KEY, JSON.stringify({ userId: session.user.id, token: session.token }));
  push = createPush(services);
});
afterEach(() => push.unregister());

function registerPush(language = 'en') {
  return push.register({ userId: session.user.id, language });
}

function createNotification(type) {
  return server.sendRequest('POST', '/dev/notifications', { token: session.token, body: { type } });
}

/** Runs the task as the system does after the app was closed: in a new service that has not called `register`. */
function runBackgroundTask() {
  createPush(services);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return runTask();
}

function listShownTitles() {
  return services.localNotifications.shownNotifications.map(({ title }) => title);
}

test('registers the task that it has defined', async () => {
  await registerPush();

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('raises a local notification from the background, in the registered language', async () => {
  await registerPush('zh-TW');
  await createNotification('drawUpdate');

  await runBackgroundTask();

  expect(services.localNotifications.shownNotifications).toMatchObject([
    { title: '中獎號碼公布了', url: '/winning-numbers' },
  ]);
});

test('calls onReceive listeners when the app returns to the foreground', async () => {
  await registerPush();
  await createNotification('carrierImport');
  const receivedNotification = new Promise(push.onReceive);

  services.appState.setIsActive(true);

  expect(await receivedNotification).toMatchObject({ type: 'carrierImport', payload: { invoiceCount: 3 } });
});

test('delivers a notification once', async () => {
  await registerPush();
  await createNotification('carrierImport');

  await registerPush();
  await runBackgroundTask();

  expect(listShownTitles()).toEqual(['3 new cloud invoices']);
});

test('does not replay notifications from before the first registration', async () => {
  await createNotification('carrierImport');

  await registerPush();
  await runBackgroundTask();

  expect(listShownTitles()).toEqual([]);
});

test('delivers on the next run what a failed one missed', async () => {
  await registerPush();
  await createNotification('carrierImport');
  jest.spyOn(services.api, 'get').mockRejectedValueOnce(new Error('Network Error'));

  await runBackgroundTask();
  await runBackgroundTask();

  expect(listShownTitles()).toEqual(['3 new cloud invoices']);
});

test('delivers nothing after unregister', async () => {
  await registerPush();
  await createNotification('carrierImport');

  await push.unregister();
  await runBackgroundTask();

  expect(listShownTitles()).toEqual([]);
});
