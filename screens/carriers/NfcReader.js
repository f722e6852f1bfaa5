import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { decodeTagId } from '../../domain/carrier/carrierTypes.js';
import { useToast } from '../../hooks/useToast.js';
import { useNfcTag } from './useNfcTag.js';

/** Calls `onRead({ nfcTagId, externalId })` for a tapped card. `externalId` is empty when the tag does not give it. */
export function NfcReader({ onRead }) {
  const { t } = useTranslation('carriers');
  const { haptics, nfc } = useServices();
  const { showError } = useToast();
  const { status, retry } = useNfcTag((nfcTagId) => {
    haptics.play('scan');
    onRead({ nfcTagId, externalId: decodeTagId(nfcTagId) ?? '' });
  });

  const retryAction = { label: t('common:retry'), icon: 'refresh', onPress: retry };
  const actionsByStatus = {
    off: { label: t('common:settings'), onPress: () => nfc.openSettings().catch(showError) },
    timedOut: retryAction,
    failed: retryAction,
  };

  return (
    <EmptyState
      illustration={{ subject: 'card', icon: 'radio', tone: status === 'reading' ? 'accent' : 'orange' }}
      title={t(`nfc.${status}.title`)}
      message={t(`nfc.${status}.message`)}
      action={actionsByStatus[status]}
    />
  );
}
