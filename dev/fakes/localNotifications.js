import { createEmitter } from './emitter.js';

/** `permission` is the current status, and `promptAnswer` the status after the user answers the prompt. */
export function createFakeLocalNotifications() {
  const tapEmitter = createEmitter();
  const fake = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    shownNotifications: [],
    scheduledNotifications: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    },
    async showNotification(notification) {
      if (fake.permission === 'granted') fake.shownNotifications.push(notification);
    },
    async replaceSchedule(notifications) {
      fake.scheduledNotifications = notifications;
    },
    subscribeToTaps: tapEmitter.subscribe,
    tapNotification: ({ url }) => tapEmitter.emit(url),
  };
  return fake;
}
