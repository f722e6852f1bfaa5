import { StyleSheet, View } from 'react-native';
import { HEIGHTS, SPACING } from '../constants/layout.js';
import { Chevron } from './Chevron.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a `ListGroup` that shows a field of a record: a secondary label and a prominent value. */
export function DetailRow({ label, value, color, isMonospace, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <Text variant="paragraph" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text align="right" color={color} isMonospace={isMonospace} selectable={!onPress} style={styles.value}>
        {value}
      </Text>
      {onPress && <Chevron />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
