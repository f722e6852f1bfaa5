import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';

const LARGE_DIGIT_BOX = { width: 72, height: 84, fontSize: 48 };
const SMALL_DIGIT_BOX = { width: 52, height: 48, fontSize: 30 };

export function DigitBoxes({ digits, boxCount, isMatch }) {
  const { colors, tones } = useTheme();
  const { fontSize, ...boxSize } = useIsTallWindow() ? LARGE_DIGIT_BOX : SMALL_DIGIT_BOX;
  return (
    <Row accessible={digits !== ''} aria-label={[...digits].join(' ')} gap={10}>
      {range(boxCount).map((index) => (
        <View
          key={index}
          style={[
            styles.digitBox,
            boxSize,
            {
              backgroundColor: isMatch ? tones.gold.tint : colors.inset,
              borderColor: index === digits.length ? colors.accent : 'transparent',
            },
          ]}
        >
          <Text
            isMonospace
            weight="400"
            color={isMatch ? 'goldText' : 'text'}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {digits[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  digitBox: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button, borderWidth: 2 },
});
