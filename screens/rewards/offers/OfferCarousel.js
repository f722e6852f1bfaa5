import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { GUTTER } from '../../../constants/layout.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { getOffers } from '../../../store/rewards/api.js';
import { OfferCard } from './OfferCard.js';

const FEATURED_OFFER_COUNT = 6;

function NoOffersSection() {
  const { t } = useTranslation('rewards');
  return (
    <>
      <SectionHeader title={t('offers.forYou')} />
      <ListGroup>
        <ListRow
          accessible
          icon="pricetag-outline"
          tone="pink"
          title={t('offers.emptyTitle')}
          subtitle={t('offers.emptyMessage')}
        />
      </ListGroup>
    </>
  );
}

export function OfferCarousel() {
  const { t } = useTranslation('rewards');
  const offers = useCachedQuery(getOffers).data?.offers;
  if (!offers) return null;
  if (offers.length === 0) return <NoOffersSection />;

  return (
    <>
      <SectionHeader
        title={t('offers.forYou')}
        action={{ label: t('offers.all'), onPress: () => router.navigate('/offers') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {offers.slice(0, FEATURED_OFFER_COUNT).map((offer) => (
          <OfferCard key={offer.id} offer={offer} style={styles.card} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -GUTTER },
  cards: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
  card: { flexGrow: 1, width: 236 },
});
