import { StyleSheet } from 'react-native';
import { FIXED_COLORS } from '../constants/colors.js';
import { HEIGHTS, RADII } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

function getIconButtonColors(colors, variant) {
  return {
    plain: { backgroundColor: 'transparent', borderColor: 'transparent', iconColor: colors.text },
    outlined: { backgroundColor: colors.card, borderColor: colors.border, iconColor: colors.text },
    filled: { backgroundColor: colors.accent, borderColor: colors.accent, iconColor: colors.onAccent },
    glass: {
      backgroundColor: FIXED_COLORS.glass,
      borderColor: FIXED_COLORS.glassBorder,
      iconColor: FIXED_COLORS.white,
    },
  }[variant];
}

/** `label` is for screen readers. `variant` is `plain`, `outlined`, `filled` or `glass` (over the camera). */
export function IconButton({ icon, label, variant = 'plain', color, size = 22, isDisabled, style, ...props }) {
  const { iconColor, ...surfaceColors } = getIconButtonColors(useTheme().colors, variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, surfaceColors, isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
});
