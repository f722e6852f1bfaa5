import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { Card } from '../../../components/Card.js';
import { OfflineBanner } from '../../../components/OfflineBanner.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/layout.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useToast } from '../../../hooks/useToast.js';
import { PetProgress } from '../pet/PetProgress.js';
import { PetScene } from '../pet/PetScene.js';
import { createReaction } from '../pet/reactions.js';
import { useLocalizer } from '../useLocalizer.js';
import { ItemActions } from './ItemActions.js';
import { ItemPreview } from './ItemPreview.js';

function ItemFacts({ item: { kind, growth, stock, endsAt, isOwned } }) {
  const { t } = useTranslation('shop');
  const { formatTimestampMonthDay } = useFormatters();
  return (
    <Row gap={SPACING.sm} aria-live="polite" style={styles.facts}>
      {isOwned && <Badge tone="green" icon="checkmark" label={t('unavailable.ALREADY_OWNED')} />}
      <Badge tone="accent" label={t(`facts.${kind}`, { growth })} />
      {stock > 0 && <Badge tone="orange" label={t('stockLeft', { stock })} />}
      {endsAt && <Badge tone="orange" label={t('rewards:offers.until', { date: formatTimestampMonthDay(endsAt) })} />}
    </Row>
  );
}

export function ItemSheet({ item, onClose }) {
  const { t } = useTranslation('shop');
  const localize = useLocalizer();
  const navigation = useNavigation();
  const { showMessage } = useToast();
  const [reaction, setReaction] = useState(null);

  function requestDelivery(orderId) {
    const openForm = () => router.navigate(`/orders/${orderId}/delivery`);
    onClose();
    // The member can leave the shop before the server answers.
    if (navigation.isFocused()) openForm();
    else showMessage(t('orders.messages.awaitingAddress'), { label: t('orders.addAddress'), onPress: openForm });
  }

  function handlePurchase({ pet, orderId }) {
    if (pet) setReaction(createReaction(pet, item));
    if (orderId) requestDelivery(orderId);
  }

  return (
    <BottomSheet isVisible title={localize(item.name)} onClose={onClose}>
      {reaction ? (
        <Card>
          <PetScene pet={reaction.pet} reaction={reaction} size={148} />
          <PetProgress pet={reaction.pet} />
        </Card>
      ) : (
        <Card style={styles.preview}>
          <ItemPreview item={item} artworkSize={124} />
        </Card>
      )}
      <ItemFacts item={item} />
      <Text variant="paragraph" color="secondary">
        {reaction ? t(`pet:reactions.${reaction.type}`) : localize(item.description)}
      </Text>
      <OfflineBanner message={t('offline')} />
      <ItemActions item={item} onPurchased={handlePurchase} onClose={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', padding: 0 },
  facts: { flexWrap: 'wrap' },
});
