import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Text } from '../../components/Text.js';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';
import { selectIsOnline } from '../../store/network.js';
import { recognizePhotoOnServer } from '../../store/scan/thunks.js';
import { selectToken } from '../../store/session/slice.js';

/** Asks for consent for this one photo, and uploads it only then. */
function ServerRecognitionOffer({ photo, onRecognized }) {
  const { t } = useTranslation('scan');
  const translateError = useErrorTranslator();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [{ isSending, error }, setRequestState] = useState({});

  async function sendPhoto() {
    setRequestState({ isSending: true });
    const result = await dispatch(recognizePhotoOnServer(photo));
    setRequestState({ error: result.error });
    if (result.draft) onRecognized(result.draft);
  }

  return (
    <>
      <Banner icon="lock-closed-outline" message={t('review.unreadable.consent')} />
      <OfflineBanner message={t('review.unreadable.offline')} />
      {error && <Banner tone="red" icon="alert-circle-outline" message={translateError(error.code)} />}
      <Button label={t('review.unreadable.send')} isLoading={isSending} isDisabled={!isOnline} onPress={sendPhoto} />
    </>
  );
}

export function UnreadablePhotoOptions({ photo, onRecognized, onClose }) {
  const { t } = useTranslation('scan');
  const isSignedIn = Boolean(useSelector(selectToken));

  function openManualEntry() {
    onClose();
    router.navigate('/manual-entry');
  }

  return (
    <>
      <Text variant="paragraph" color="secondary">
        {t('review.unreadable.message')}
      </Text>
      {isSignedIn && <ServerRecognitionOffer photo={photo} onRecognized={onRecognized} />}
      <Button variant={isSignedIn ? 'secondary' : 'primary'} label={t('manualEntry')} onPress={openManualEntry} />
    </>
  );
}
