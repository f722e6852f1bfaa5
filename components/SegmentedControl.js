import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <Text
              align="center"
              weight={isSelected ? '600' : '500'}
              color={isSelected ? 'background' : 'secondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.input },
  segment: { flex: 1, justifyContent: 'center', minHeight: 38, paddingHorizontal: SPACING.xs, borderRadius: 10 },
  label: { fontSize: 14, lineHeight: 19 },
});
