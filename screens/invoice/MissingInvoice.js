import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Skeleton } from '../../components/Skeleton.js';

/** What a screen shows in place of an invoice that `useInvoice` has not returned. */
export function MissingInvoice({ status, retry }) {
  const { t } = useTranslation('invoice');
  if (status === 'loading') return <Skeleton cardHeight={180} rowCount={3} />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  return <EmptyState illustration={{ icon: 'help' }} title={t('missing.title')} message={t('missing.message')} />;
}
