import { impactAsync, notificationAsync } from 'expo-haptics';
import { createHaptics } from '../../services/device/haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  ['scan', 'medium', impactAsync],
  ['duplicate', 'warning', notificationAsync],
  ['win', 'success', notificationAsync],
  ['error', 'error', notificationAsync],
])('plays %s as %s feedback', async (name, feedbackType, libraryFunction) => {
  await createHaptics().play(name);

  expect(libraryFunction).toHaveBeenLastCalledWith(feedbackType);
});
