import { StyleSheet, View } from 'react-native';
import { BarcodeImage } from '../../components/BarcodeImage.js';
import { Text } from '../../components/Text.js';
import { getCardColor } from '../../constants/cardColors.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII, SPACING } from '../../constants/layout.js';

const SIZES = {
  compact: {
    panelHeight: 100,
    linearHeight: 56,
    qrHeight: 96,
    variant: 'body',
    numberVariant: 'caption',
    lineCount: 1,
  },
  large: {
    panelHeight: 200,
    linearHeight: 140,
    qrHeight: 240,
    variant: 'headline',
    numberVariant: 'title',
    lineCount: 4,
  },
};

/** A card's coloured frame and its white panel, which holds `children`. `size` is `compact` or `large`. */
export function CardFrame({ title, color, size = 'compact', children }) {
  const { panelHeight, variant, lineCount } = SIZES[size];
  return (
    <View style={[styles.frame, { backgroundColor: getCardColor(color) }]}>
      <Text variant={variant} weight="600" color={FIXED_COLORS.white} numberOfLines={lineCount} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.panel, size === 'large' && styles.largePanel, { minHeight: panelHeight }]}>{children}</View>
    </View>
  );
}

export function CardFace({ card: { storeName, cardNumber, symbology, color }, size = 'compact' }) {
  const { linearHeight, qrHeight, numberVariant, lineCount } = SIZES[size];
  const isQr = symbology === 'qr';
  return (
    <CardFrame title={storeName} color={color} size={size}>
      <BarcodeImage symbology={symbology} text={cardNumber} height={isQr ? qrHeight : linearHeight} />
      {(!isQr || size === 'large') && (
        <Text
          variant={numberVariant}
          weight="400"
          align="center"
          color={FIXED_COLORS.black}
          numberOfLines={lineCount}
          isMonospace
          style={styles.number}
        >
          {cardNumber}
        </Text>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, padding: 10, borderRadius: RADII.card },
  title: { paddingHorizontal: SPACING.sm, paddingTop: 2 },
  panel: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.white,
  },
  largePanel: { gap: SPACING.md, paddingVertical: SPACING.xl },
  number: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.md },
});
