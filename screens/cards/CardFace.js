import { StyleSheet, View } from 'react-native';
import { BarcodeImage } from '../../components/BarcodeImage.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { getCardColor } from '../../constants/cardColors.js';
import { FIXED_COLORS, LIGHT_COLORS } from '../../constants/colors.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { findCardNumberError } from '../../domain/memberCards.js';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';

const COMPACT_SIZE = { linearHeight: 58, qrHeight: 100, numberVariant: 'caption', lineCount: 1 };
const LARGE_SIZE = { linearHeight: 140, qrHeight: 240, numberVariant: 'title', lineCount: 2 };
// A longer number wraps on a small phone at the large size.
const MAX_LARGE_NUMBER_LENGTH = 22;

/** A frame of `backgroundColor` with a title, around a white panel that holds `children`. */
export function CardFrame({ title, backgroundColor, isLarge, children }) {
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Text
        variant={isLarge ? 'headline' : 'body'}
        weight="600"
        color={FIXED_COLORS.white}
        numberOfLines={isLarge ? 2 : 1}
        style={[styles.title, isLarge && styles.largeTitle]}
      >
        {title}
      </Text>
      <View style={[styles.panel, isLarge && styles.largePanel]}>{children}</View>
    </View>
  );
}

export function CardBarcode({ symbology, text, isLarge }) {
  const { linearHeight, qrHeight, numberVariant, lineCount } = isLarge ? LARGE_SIZE : COMPACT_SIZE;
  const isQr = symbology === 'qr';
  if (isQr && !isLarge) return <BarcodeImage symbology="qr" text={text} height={qrHeight} />;
  return (
    <View style={styles.barcode}>
      <BarcodeImage symbology={symbology} text={text} height={isQr ? qrHeight : linearHeight} />
      <Text
        variant={isQr || text.length > MAX_LARGE_NUMBER_LENGTH ? 'caption' : numberVariant}
        weight="400"
        align="center"
        color={FIXED_COLORS.black}
        numberOfLines={lineCount}
        isMonospace
        style={styles.number}
      >
        {text}
      </Text>
    </View>
  );
}

/** Fills the panel of a card that has no barcode. The panel is white in both themes. */
export function CardMessage({ message }) {
  return (
    <View style={styles.message}>
      <Icon name="barcode-outline" size={28} color={LIGHT_COLORS.outline} />
      <Text variant="footnote" align="center" color={LIGHT_COLORS.secondary}>
        {message}
      </Text>
    </View>
  );
}

/** A number that cannot be encoded is replaced by `placeholder`, or else by its fault. */
export function CardFace({ card, isLarge, placeholder }) {
  const translateError = useErrorTranslator();
  const errorCode = findCardNumberError(card);
  return (
    <CardFrame title={card.storeName} backgroundColor={getCardColor(card.color)} isLarge={isLarge}>
      {errorCode ? (
        <CardMessage message={placeholder ?? translateError(errorCode)} />
      ) : (
        <CardBarcode symbology={card.symbology} text={card.cardNumber} isLarge={isLarge} />
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, padding: 10, borderRadius: RADII.card },
  title: { paddingHorizontal: SPACING.sm, paddingTop: 2 },
  largeTitle: { paddingHorizontal: 10, paddingTop: SPACING.sm, marginBottom: SPACING.xs },
  panel: {
    justifyContent: 'center',
    minHeight: COMPACT_SIZE.qrHeight,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.white,
  },
  largePanel: { paddingVertical: SPACING.lg },
  barcode: { gap: 6, paddingTop: SPACING.sm },
  number: { paddingHorizontal: SPACING.md },
  message: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
});
