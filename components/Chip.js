import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, isSelected = false, onPress, style }) {
  const { colors } = useTheme();
  const surfaceColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, surfaceColors, style]}
    >
      <Text weight={isSelected ? '600' : '500'} color={isSelected ? 'background' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', minHeight: 36, paddingHorizontal: 14, borderRadius: RADII.pill, borderWidth: 1 },
  label: { fontSize: 14, lineHeight: 19 },
});
