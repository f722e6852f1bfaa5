import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useToast } from '../../hooks/useToast.js';
import { selectMemberCards, selectWidgetCard } from '../../store/cards/selectors.js';
import { setWidgetCard } from '../../store/cards/thunks.js';
import { CardTile } from '../cards/CardTile.js';

export function WidgetCardPicker() {
  const { t } = useTranslation('widgets');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const cards = useSelector(selectMemberCards);
  const widgetCard = useSelector(selectWidgetCard);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListGroup>
        {widgetCard ? (
          <ListRow icon="swap-horizontal" title={t('chooseCard')} onPress={() => setIsSheetVisible(true)} />
        ) : (
          <ListRow icon="add" title={t('cards:add')} onPress={() => router.navigate('/cards/edit')} />
        )}
      </ListGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('chooseCard')}
        options={cards.map((card) => ({ value: card.id, label: card.storeName, leading: <CardTile card={card} /> }))}
        value={widgetCard?.id}
        onSelect={(id) => dispatch(setWidgetCard(id)).catch(showError)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
