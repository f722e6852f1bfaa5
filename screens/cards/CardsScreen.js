import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SortableList } from '../../components/SortableList.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../hooks/useToast.js';
import { selectMemberCards } from '../../store/cards/selectors.js';
import { reorderMemberCards } from '../../store/cards/thunks.js';
import { CardsGate } from './CardsGate.js';
import { CardTile } from './CardTile.js';

function CardList() {
  const { t } = useTranslation('cards');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const cards = useSelector(selectMemberCards);
  // The store changes only after the write. Until then the dropped row must stay where it was dropped.
  const [unsavedCards, setUnsavedCards] = useState(null);
  const addAction = { label: t('add'), icon: 'add', onPress: () => router.navigate('/cards/edit') };

  async function saveOrder(orderedCards) {
    setUnsavedCards(orderedCards);
    await dispatch(reorderMemberCards(orderedCards)).catch(showError);
    setUnsavedCards(null);
  }

  if (cards.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          illustration={{ subject: 'card' }}
          title={t('empty')}
          message={t('intro.message')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} isScrollable={false} footer={<Button {...addAction} />}>
      <SortableList
        data={unsavedCards ?? cards}
        onReorder={saveOrder}
        renderRow={(card, { rowProps }) => (
          <ListRow
            {...rowProps}
            leading={<CardTile card={card} />}
            title={card.storeName}
            subtitle={card.cardNumber}
            lineCount={1}
            onPress={() => router.navigate(`/cards/${card.id}`)}
          />
        )}
        footer={
          cards.length > 1 && (
            <Text variant="footnote" color="secondary" align="center">
              {t('reorderHint')}
            </Text>
          )
        }
      />
    </Screen>
  );
}

export function CardsScreen() {
  return (
    <CardsGate>
      <CardList />
    </CardsGate>
  );
}
