import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Touchable } from '../../components/Touchable.js';
import { GUTTER, RADII, SPACING } from '../../constants/layout.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { selectMemberCards } from '../../store/cards/selectors.js';
import { CardFace } from './CardFace.js';

const CARD_GAP = 10;
// Shows that the list scrolls, but too little of the next barcode for a scanner to read it by mistake.
const NEXT_CARD_INSET = 56;

/** The member cards section of the Barcode tab. It extends into the screen's gutters. */
export function CardCarousel() {
  const { t } = useTranslation('cards');
  const cards = useSelector(selectMemberCards);
  const [width, onLayout] = useLayoutWidth();
  const hasCards = cards.length > 0;
  const cardWidth = cards.length > 1 ? width - NEXT_CARD_INSET : width;

  return (
    <View onLayout={onLayout} style={styles.section}>
      <SectionHeader
        title={t('title')}
        action={hasCards && { label: t('manage'), onPress: () => router.navigate('/cards') }}
      />
      {hasCards ? (
        <FlatList
          horizontal
          data={cards}
          initialNumToRender={2}
          windowSize={3}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item: card }) => (
            <Touchable
              aria-label={card.storeName}
              onPress={() => router.navigate(`/cards/${card.id}`)}
              style={[styles.card, { width: cardWidth }]}
            >
              <CardFace card={card} />
            </Touchable>
          )}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon="add"
            tone="green"
            title={t('add')}
            subtitle={t('addHint')}
            onPress={() => router.navigate('/cards/edit')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  list: { marginHorizontal: -GUTTER },
  listContent: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  card: { borderRadius: RADII.card },
});
