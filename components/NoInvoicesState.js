import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';

/** The empty state of a stack screen that needs invoices. Its button opens Scan. Other props go to `Illustration`. */
export function NoInvoicesState({ title, message, ...illustration }) {
  const { t } = useTranslation('passbook');
  const action = { label: t('empty.action'), icon: 'scan-outline', onPress: () => router.dismissTo('/scan') };
  return <EmptyState illustration={illustration} title={title} message={message} action={action} />;
}
