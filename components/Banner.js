import { StyleSheet } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** An inline notice. `action` is an optional `{ label, onPress }`. */
export function Banner({ message, tone = 'accent', icon = 'information-circle-outline', action }) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap={10} aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <Text variant="footnote" weight="500" color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={14}>
          <Text variant="section" weight="700" color={text} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
