import { limitAsync, noop } from 'es-toolkit';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createI18n } from '../../locales/i18n.js';
import { getNotificationContent } from '../notificationContent.js';
import { SESSION_KEY } from '../secureKeys.js';

const TASK_NAME = 'poll-notifications';
const BACKGROUND_INTERVAL_MINUTES = 15;
const FOREGROUND_INTERVAL_MS = 60_000;
/** Holds `{ userId, language, deliveredIds }`, because the background task runs without the Redux store. */
const REGISTRATION_KEY = 'piaoji/device/push';

/**
 * The vendor-free PushService: it polls the server's notification feed and raises a local notification for each new
 * entry. Call it while the bundle loads: the system starts the background task without mounting any component.
 */
export function createPush({ api, appState, localNotifications, secureStore, storage }) {
  const listeners = new Set();
  // Polls and registration changes each read and rewrite the stored registration.
  const runExclusive = limitAsync((task) => task(), 1);
  let stopForegroundPolling = noop;

  async function readRegistration() {
    return JSON.parse(await storage.getItem(REGISTRATION_KEY));
  }

  function writeRegistration(registration) {
    return storage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
  }

  async function deliverNotification(notification, language) {
    const content = getNotificationContent(notification, createI18n(language));
    if ((await localNotifications.getPermission()) === 'granted') {
      await localNotifications.showNotification({ id: `push-${notification.id}`, ...content });
    }
    listeners.forEach((listener) => listener(notification));
  }

  async function pollFeed() {
    const registration = await readRegistration();
    const session = JSON.parse(await secureStore.getItem(SESSION_KEY));
    if (!registration || registration.userId !== session?.userId) return;

    const { data } = await api.get('/notifications', {
      params: { unreadOnly: true },
      headers: { Authorization: `Bearer ${session.token}` },
    });
    // IDs are compared as a set, not with a cursor, because a lower ID can commit after a higher one.
    const unreadIds = data.notifications.map(({ id }) => id);
    // The first poll delivers nothing, so that signing in does not replay the account's history.
    const { deliveredIds = unreadIds, language } = registration;
    for (const notification of data.notifications.filter(({ id }) => !deliveredIds.includes(id)).reverse()) {
      await deliverNotification(notification, language);
    }
    await writeRegistration({ ...registration, deliveredIds: unreadIds });
  }

  /** Resolves to a BackgroundTaskResult. After a failure, the next poll delivers what this one missed. */
  function runPoll() {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return runExclusive(pollFeed).then(
      () => Success,
      () => Failed,
    );
  }

  function startForegroundPolling() {
    stopForegroundPolling();
    const intervalId = setInterval(runPoll, FOREGROUND_INTERVAL_MS);
    const unsubscribe = appState.subscribe((isActive) => isActive && runPoll());
    stopForegroundPolling = () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }

  TaskManager.defineTask(TASK_NAME, runPoll);

  return {
    /** Starts delivering the notifications of `userId` in `language`. Call it again when either changes. */
    async register({ userId, language }) {
      startForegroundPolling();
      await runExclusive(async () => {
        const registration = await readRegistration();
        await writeRegistration({ ...(registration?.userId === userId && registration), userId, language });
        await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
      });
      await runPoll();
    },

    unregister() {
      stopForegroundPolling();
      return runExclusive(async () => {
        await storage.removeItem(REGISTRATION_KEY);
        await BackgroundTask.unregisterTaskAsync(TASK_NAME);
      });
    },

    /** Calls `listener(notification)` for each delivered notification. Returns a function that unsubscribes. */
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
