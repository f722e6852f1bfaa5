import { Appearance } from 'react-native';

export function createAppearance() {
  return {
    /** Sets the scheme of the system's dialogs, pickers and share sheet in this app: `system`, `light` or `dark`. */
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
