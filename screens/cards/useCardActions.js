import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { PNG_MIME_TYPE } from '../../domain/media.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useToast } from '../../hooks/useToast.js';
import { deleteMemberCard, saveMemberCard, setWidgetCard } from '../../store/cards/thunks.js';
import { shareMedia } from '../../store/media/thunks.js';

/** The actions of a card's screen. `imageRef` is the view that is shared as an image. */
export function useCardActions(card, imageRef) {
  const { t } = useTranslation('cards');
  const dispatch = useDispatch();
  const { viewCapture } = useServices();
  const { showError, showUndo } = useToast();
  const closeScreen = useCloseScreen();
  const copyText = useCopyText();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard() {
    setIsSharing(true);
    try {
      const uri = await viewCapture.capturePng(imageRef);
      await dispatch(shareMedia({ uri, mimeType: PNG_MIME_TYPE }));
    } finally {
      setIsSharing(false);
    }
  }

  async function showInWidget() {
    await dispatch(setWidgetCard(card.id));
    router.navigate('/widgets');
  }

  async function deleteCard() {
    await dispatch(deleteMemberCard(card.id));
    closeScreen();
    showUndo(t('deleted'), () => dispatch(saveMemberCard(card)).catch(showError));
  }

  return {
    isSharing,
    copyNumber: () => copyText(card.cardNumber),
    editCard: () => router.navigate({ pathname: '/cards/edit', params: { id: card.id } }),
    shareCard: () => shareCard().catch(() => showError({ code: 'CARD_SHARE_FAILED' })),
    showInWidget: () => showInWidget().catch(showError),
    deleteCard: () => deleteCard().catch(showError),
  };
}
