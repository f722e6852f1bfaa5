import { Appearance } from 'react-native';
import { createAppearance } from '../../services/device/appearance.js';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the %s setting to the system as %s', (setting, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearance().setColorScheme(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
