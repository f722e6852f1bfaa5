import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useErrorTranslator } from '../hooks/useErrorTranslator.js';
import { selectIsOnline } from '../store/network.js';
import { EmptyState } from './EmptyState.js';

/** Explains a failed load and offers a retry. `error` is an optional `{ code }`. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const isOnline = useSelector(selectIsOnline);
  const isCausedByOffline = !isOnline && error?.code === 'NETWORK_ERROR';
  return (
    <EmptyState
      illustration={{ icon: isCausedByOffline ? 'cloud-offline' : 'alert', tone: 'orange' }}
      title={isCausedByOffline ? t('offline.title') : t('loadFailed')}
      message={isCausedByOffline ? t('offline.message') : translateError(error?.code)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
