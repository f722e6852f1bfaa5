import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { RADII, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useLocalizer } from '../useLocalizer.js';
import { OfferArtwork } from './OfferArtwork.js';
import { useOfferReason } from './useOfferReason.js';

export function OfferCard({ offer, style }) {
  const { t } = useTranslation('rewards');
  const { colors } = useTheme();
  const { formatTimestampMonthDay } = useFormatters();
  const localize = useLocalizer();
  const reason = useOfferReason(offer);
  const date = formatTimestampMonthDay(offer.expiresAt);

  return (
    <Card onPress={() => router.navigate(`/offers/${offer.id}`)} style={[styles.card, style]}>
      <OfferArtwork category={offer.merchantCategory} height={92}>
        <Badge label={t('offers.until', { date })} style={[styles.expiry, { backgroundColor: colors.card }]} />
      </OfferArtwork>
      <View style={styles.labels}>
        <Text weight="600">{localize(offer.title)}</Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {reason}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADII.group },
  expiry: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, borderRadius: RADII.pill },
  labels: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
