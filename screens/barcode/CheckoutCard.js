import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarcodeImage } from '../../components/BarcodeImage.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { FIXED_COLORS, LIGHT_COLORS } from '../../constants/colors.js';
import { HEIGHTS, RADII, SPACING } from '../../constants/layout.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useMaxBrightness } from '../../hooks/useMaxBrightness.js';

const BARCODE_HEIGHT = 104;

/** Shows `code` as a Code 39 barcode for a store's scanner, at maximum brightness. `children` are the bottom row. */
export function CheckoutCard({ code, title, icon, backgroundColor, color, children }) {
  const { t } = useTranslation('barcode');
  const copyText = useCopyText();
  useMaxBrightness();

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Row gap={SPACING.sm} justify="space-between" style={styles.row}>
        <Row gap={6} style={styles.shrink}>
          {icon && <Icon name={icon} size={17} color={color} />}
          <Text role="heading" weight="700" color={color} style={styles.shrink}>
            {title}
          </Text>
        </Row>
        <Row gap={SPACING.xs} style={styles.shrink}>
          <Icon name="sunny" size={15} color={color} />
          <Text
            variant="footnote"
            color={color}
            aria-label={t('maxBrightnessLabel')}
            maxFontSizeMultiplier={1.2}
            style={styles.shrink}
          >
            {t('maxBrightness')}
          </Text>
        </Row>
      </Row>
      <View style={styles.panel}>
        <BarcodeImage symbology="code39" text={code} height={BARCODE_HEIGHT} />
        <Touchable aria-label={t('copyCode', { code })} onPress={() => copyText(code)} style={styles.copyButton}>
          <Text isMonospace variant="headline" weight="400" color={FIXED_COLORS.black} style={styles.code}>
            {code}
          </Text>
          <Icon name="copy-outline" size={18} color={LIGHT_COLORS.secondary} />
        </Touchable>
      </View>
      <Row gap={0} justify="space-between" style={[styles.row, styles.footer]}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, borderRadius: RADII.card },
  row: { minHeight: HEIGHTS.touchTarget, padding: SPACING.sm },
  footer: { flexWrap: 'wrap', alignContent: 'center' },
  shrink: { flexShrink: 1 },
  panel: {
    paddingHorizontal: SPACING.xs,
    paddingTop: 24,
    paddingBottom: 6,
    borderRadius: RADII.button,
    backgroundColor: FIXED_COLORS.white,
  },
  copyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.input,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  code: { flexShrink: 1, fontSize: 23, lineHeight: 30, letterSpacing: 3 },
});
