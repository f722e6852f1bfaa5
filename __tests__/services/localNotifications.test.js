import * as Notifications from 'expo-notifications';
import { createLocalNotifications } from '../../services/device/localNotifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'claim', title: 'Title', body: 'Body', url: '/wins', timestampMs: 1_800_000_000_000 };

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createLocalNotifications().getPermission()).toBe(expectedStatus);
});

test('schedules a notification at its time, with its route', async () => {
  await createLocalNotifications().replaceSchedule([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'claim',
    content: { title: 'Title', body: 'Body', sound: true, data: { url: '/wins' } },
    trigger: { type: 'date', date: REMINDER.timestampMs, channelId: 'default' },
  });
});

test('keeps only the last of two overlapping schedules', async () => {
  const scheduledIds = new Set();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => scheduledIds.add(identifier));
  const { replaceSchedule } = createLocalNotifications();

  await Promise.all([replaceSchedule([REMINDER]), replaceSchedule([{ ...REMINDER, id: 'draw' }])]);

  expect([...scheduledIds]).toEqual(['draw']);
});

test('reports the tap that launched the app', () => {
  const content = { data: { url: '/wins' } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });
  const listener = jest.fn();

  createLocalNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/wins');
});
