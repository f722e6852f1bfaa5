import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../constants/colors.js';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { Touchable } from './Touchable.js';

/** A translucent dark row over the camera, pressable when it has `onPress`. */
export function GlassSurface({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: FIXED_COLORS.glassBorder,
    backgroundColor: FIXED_COLORS.glass,
  },
});
