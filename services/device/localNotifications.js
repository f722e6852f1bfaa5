import { limitAsync } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android needs a channel before it shows a notification or the permission prompt.
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Piaoji 票吉',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification({ id, title, body, url }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { channelId: CHANNEL_ID, ...trigger },
  });
}

async function replaceSchedule(notifications) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const notification of notifications) {
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notification.timestampMs };
    await scheduleNotification(notification, trigger);
  }
}

/** A notification is `{ id, title, body, url }`; `url` is the route that a tap opens. */
export function createLocalNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Resolves to `granted`, `undetermined` (the prompt can be shown) or `denied` (only Settings can change it). */
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    async showNotification(notification) {
      await createChannel();
      await scheduleNotification(notification);
    },

    /** Replaces every scheduled notification with `notifications`, each due at its `timestampMs`. Calls run in order. */
    replaceSchedule: limitAsync(replaceSchedule, 1),

    /** Calls `listener(url)` for each tap, including one that launched the app. Returns a function that unsubscribes. */
    subscribeToTaps(listener) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data.url);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
