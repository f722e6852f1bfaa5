import { StyleSheet, View } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

const ONE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function GridOption({ label, caption, icon, tone, isSelected, isDisabled, ...cardProps }) {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.accent, borderColor: colors.accent };
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.option, isDisabled && styles.disabled, isSelected && selectedColors]}
      {...cardProps}
    >
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
      <Text variant={icon ? 'caption' : 'body'} weight="600" align="center" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
      {caption && (
        <Text variant="caption" color={isSelected ? 'onAccent' : 'secondary'} {...ONE_LINE_PROPS}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** A picker in three columns. Each option is `{ value, label }`, and optionally `{ caption, icon, tone, isDisabled }`. */
export function OptionGrid({ options, value, onSelect }) {
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ value: optionValue, ...optionProps }) => (
        <View key={optionValue} style={styles.cell}>
          <GridOption {...optionProps} isSelected={optionValue === value} onPress={() => onSelect(optionValue)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: HEIGHTS.rowWithSubtitle,
    paddingHorizontal: 0,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  disabled: { opacity: 0.4 },
});
