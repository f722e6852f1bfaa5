import { StyleSheet, View } from 'react-native';
import { HEIGHTS, RADII } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// With less room for the message, the action wraps below it.
const MIN_MESSAGE_WIDTH = 170;

/** An inline notice. `action` is an optional `{ label, onPress }`. */
export function Banner({ message, tone = 'accent', icon = 'information-circle-outline', action }) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap={10} aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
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
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: HEIGHTS.touchTarget, paddingLeft: 14, borderRadius: RADII.input },
  // The padding is here because a hit slop ends at the parent's bounds.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
    paddingRight: 14,
    paddingVertical: 13,
  },
  message: { flexBasis: MIN_MESSAGE_WIDTH, flexGrow: 1, flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
});
