import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A heading above a group, with an optional `value` or `action` (`{ label, onPress }`) at its end. */
export function SectionHeader({ title, value, action, style }) {
  return (
    <Row style={[styles.header, style]}>
      <Text role="heading" variant="section" color="secondary" style={styles.title}>
        {title}
      </Text>
      {Boolean(value) && (
        <Text variant="section" color="secondary" isNumeric>
          {value}
        </Text>
      )}
      {action && (
        <Touchable onPress={action.onPress} hitSlop={14}>
          <Text variant="section" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
});
