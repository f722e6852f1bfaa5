import { createI18n } from '../../locales/i18n.js';
import { getNotificationContent } from '../../services/notificationContent.js';
import { createEmitter } from './emitter.js';

/** `emit(notification)` delivers a server notification on demand, provided that the app has a `registration`. */
export function createFakePush({ localNotifications }) {
  const emitter = createEmitter();
  const fake = {
    registration: null,
    async register(registration) {
      fake.registration = registration;
    },
    async unregister() {
      fake.registration = null;
    },
    onReceive: emitter.subscribe,
    async emit(notification) {
      if (!fake.registration) return;
      await localNotifications.showNotification(
        getNotificationContent(notification, createI18n(fake.registration.language)),
      );
      emitter.emit(notification);
    },
  };
  return fake;
}
