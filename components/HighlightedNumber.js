import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** Shows `number` in monospace, with its last `matchLength` characters on gold. */
export function HighlightedNumber({ number, matchLength = 0, fontSize = 22 }) {
  const { tones } = useTheme();
  const splitIndex = number.length - matchLength;
  const textProps = { isMonospace: true, maxFontSizeMultiplier: 1.2, style: { fontSize, lineHeight: fontSize * 1.35 } };
  return (
    <Row accessible aria-label={number} gap={0}>
      <Text weight="400" {...textProps}>
        {number.slice(0, splitIndex)}
      </Text>
      {matchLength > 0 && (
        <View style={[styles.match, { backgroundColor: tones.gold.tint }]}>
          <Text weight="700" color="goldText" {...textProps}>
            {number.slice(splitIndex)}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  match: { marginLeft: 1, paddingHorizontal: 3, borderRadius: 6 },
});
