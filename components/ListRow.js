import { StyleSheet, View } from 'react-native';
import { HEIGHTS, SPACING } from '../constants/layout.js';
import { Chevron } from './Chevron.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a `ListGroup`.
 *
 * @param icon Drawn on a tile when the row has a `tone`.
 * @param leading An element in place of `icon`.
 * @param value Secondary text at the end of the row.
 * @param trailing An element at the end of the row.
 * @param lineCount Truncates `title` and `subtitle`, which otherwise wrap.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive,
  isDisabled,
  lineCount,
  style,
  ...props
}) {
  const color = isDestructive ? 'danger' : undefined;
  const rowStyle = [styles.row, Boolean(subtitle) && styles.tallRow, isDisabled && styles.disabled, style];
  const content = (
    <>
      {leading}
      {icon && (tone ? <IconTile icon={icon} tone={tone} /> : <Icon name={icon} color={color ?? 'secondary'} />)}
      <View style={styles.labels}>
        <Text color={color} numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="footnote" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Chevron />}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  tallRow: { minHeight: HEIGHTS.rowWithSubtitle },
  disabled: { opacity: 0.5 },
  labels: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
