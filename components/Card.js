import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Touchable } from './Touchable.js';

/** A flat bordered card, tinted when it has a `tone`, and pressable when it has `onPress`. */
export function Card({ tone, isCompact, style, ...props }) {
  const { colors, tones } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const surfaceColors = tone
    ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return <Container style={[styles.card, isCompact && styles.compact, surfaceColors, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card, borderWidth: 1 },
  compact: { paddingHorizontal: SPACING.lg, paddingVertical: 14, borderRadius: RADII.group },
});
