import { Platform } from 'react-native';

/** A Latin keyboard in place of a Chinese input method. Android ignores `ascii-capable`. */
export const LATIN_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

/** Props of a `TextField` for a code of upper-case letters and digits. */
export const CODE_INPUT_PROPS = { isMonospace: true, autoCapitalize: 'characters', keyboardType: LATIN_KEYBOARD_TYPE };
