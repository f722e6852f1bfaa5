import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';

const LARGE_DIGIT_BOX = { width: 72, height: 84, borderRadius: RADII.button, fontSize: 48 };
const SMALL_DIGIT_BOX = { width: 38, height: 48, borderRadius: RADII.tile, fontSize: 28 };

function DigitBox({ digit, isNext, isMatch }) {
  const { colors, tones } = useTheme();
  const { fontSize, ...boxShape } = useIsTallWindow() ? LARGE_DIGIT_BOX : SMALL_DIGIT_BOX;
  const boxColors = {
    backgroundColor: isMatch ? tones.gold.tint : colors.inset,
    borderColor: isNext ? colors.accent : 'transparent',
  };
  return (
    <View style={[styles.digitBox, boxShape, boxColors]}>
      <Text
        isMonospace
        weight="400"
        color={isMatch ? 'goldText' : 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {digit}
      </Text>
    </View>
  );
}

/** The period and the typed digits. In a short window they share a row, which leaves room for the result. */
export function DigitCard({ periodId, digits, boxCount, isMatch, onPressPeriod }) {
  const { t } = useTranslation('manualEntry');
  const { formatPeriod } = useFormatters();
  const isTallWindow = useIsTallWindow();

  return (
    <Card isCompact style={isTallWindow ? styles.tallCard : styles.shortCard}>
      <Touchable
        accessibilityHint={t('check.choosePeriod')}
        hitSlop={14}
        onPress={onPressPeriod}
        style={isTallWindow ? styles.tallPeriodButton : styles.shortPeriodButton}
      >
        <Text variant="footnote" color="secondary">
          {t('check.prompt')}
        </Text>
        <Row gap={SPACING.xs}>
          <Text variant="section" style={styles.period}>
            {formatPeriod(periodId)}
          </Text>
          <Icon name="caret-down" size={12} color="secondary" />
        </Row>
      </Touchable>
      <Row accessible={digits !== ''} aria-label={[...digits].join(' ')} gap={isTallWindow ? 10 : 6}>
        {range(boxCount).map((index) => (
          <DigitBox key={index} digit={digits[index]} isNext={index === digits.length} isMatch={isMatch} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tallCard: { alignItems: 'center', paddingBottom: SPACING.xl },
  shortCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  tallPeriodButton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
  shortPeriodButton: { flex: 1 },
  period: { flexShrink: 1 },
  digitBox: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
