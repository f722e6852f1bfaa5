import { Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';

const HAS_RIPPLE = Platform.OS === 'android';

/** A button with the platform's press feedback: a ripple on Android, opacity elsewhere. */
export function Touchable({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [styles.clipped, style, pressed && !HAS_RIPPLE && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
