import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { PNG_MIME_TYPE } from '../../domain/media.js';
import { useToast } from '../../hooks/useToast.js';

export function ShareMapButton({ viewRef }) {
  const { t } = useTranslation('footprint');
  const { viewCapture, sharing } = useServices();
  const { showError } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareMap() {
    setIsSharing(true);
    try {
      await sharing.shareFile(await viewCapture.capturePng(viewRef), PNG_MIME_TYPE);
    } catch (error) {
      showError(error);
    } finally {
      setIsSharing(false);
    }
  }

  return <IconButton icon="share-outline" label={t('share')} isDisabled={isSharing} onPress={shareMap} />;
}
