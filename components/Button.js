import { StyleSheet } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function getButtonColors({ colors, tones }, variant) {
  return {
    primary: { background: colors.accent, foreground: colors.onAccent },
    secondary: { background: colors.border, foreground: colors.text },
    card: { background: colors.card, foreground: colors.text },
    danger: { background: tones.red.tint, foreground: tones.red.text },
    text: { background: 'transparent', foreground: colors.accentText },
    disabled: { background: colors.inset, foreground: colors.secondary },
  }[variant];
}

/** `variant` is `primary`, `secondary`, `card` (on a tinted surface), `danger` or `text`. */
export function Button({ label, icon, variant = 'primary', isCompact, isLoading, isDisabled, style, ...props }) {
  const { background, foreground } = getButtonColors(useTheme(), isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      disabled={Boolean(isDisabled || isLoading)}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, variant !== 'text' && { backgroundColor: background }, style]}
      {...props}
    >
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text weight="600" align="center" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  label: { flexShrink: 1 },
});
