import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { findCardNumberError } from '../../domain/memberCards.js';
import { useMaxBrightness } from '../../hooks/useMaxBrightness.js';
import { selectMemberCard } from '../../store/cards/selectors.js';
import { CardFace } from './CardFace.js';
import { CardsGate } from './CardsGate.js';
import { EnlargedBarcode } from './EnlargedBarcode.js';
import { useCardActions } from './useCardActions.js';

function FullScreenCard({ card }) {
  const { t } = useTranslation('cards');
  const imageRef = useRef(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { isSharing, editCard, copyNumber, shareCard, showInWidget, deleteCard } = useCardActions(card, imageRef);
  const canEnlarge = card.symbology !== 'qr' && !findCardNumberError(card);
  useMaxBrightness();

  if (isEnlarged && canEnlarge) return <EnlargedBarcode card={card} onClose={() => setIsEnlarged(false)} />;

  const buttonProps = { variant: 'secondary', style: styles.button };
  return (
    <Screen
      title={t('cardTitle')}
      actions={
        <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={() => setIsMenuVisible(true)} />
      }
      footer={
        <Row gap={SPACING.sm}>
          {canEnlarge && (
            <Button {...buttonProps} icon="expand-outline" label={t('enlarge')} onPress={() => setIsEnlarged(true)} />
          )}
          <Button
            {...buttonProps}
            icon="share-outline"
            label={t('common:share')}
            isLoading={isSharing}
            onPress={shareCard}
          />
        </Row>
      }
    >
      <View style={styles.content}>
        <View ref={imageRef} collapsable={false}>
          <CardFace card={card} isLarge />
        </View>
        <Row gap={6} justify="center">
          <Icon name="sunny" size={16} color="secondary" />
          <Text variant="footnote" color="secondary" style={styles.hint}>
            {t('brightness')}
          </Text>
        </Row>
      </View>
      <MenuSheet
        isVisible={isMenuVisible}
        title={card.storeName}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { label: t('common:edit'), icon: 'create-outline', onPress: editCard },
          { label: t('copyNumber'), icon: 'copy-outline', onPress: copyNumber },
          { label: t('showInWidget'), icon: 'apps-outline', onPress: showInWidget },
          { label: t('common:delete'), icon: 'trash-outline', isDestructive: true, onPress: deleteCard },
        ]}
      />
    </Screen>
  );
}

function MissingCard() {
  const { t } = useTranslation('cards');
  return (
    <Screen title={t('cardTitle')}>
      <EmptyState
        illustration={{ subject: 'card', icon: 'trash', tone: 'orange' }}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/cards') }}
      />
    </Screen>
  );
}

export function CardScreen() {
  const { id } = useLocalSearchParams();
  const card = useSelector((state) => selectMemberCard(state, id));
  return <CardsGate>{card ? <FullScreenCard card={card} /> : <MissingCard />}</CardsGate>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingBottom: SPACING.xl },
  hint: { flexShrink: 1 },
  button: { flex: 1 },
});
