import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';

/** The empty state of a stack screen that needs invoices. Its button returns to the tabs, at Scan. */
export function NoInvoicesState({ subject, title, message }) {
  const { t } = useTranslation('passbook');
  const action = { label: t('empty.action'), icon: 'scan', onPress: () => router.dismissTo('/scan') };
  return <EmptyState illustration={{ subject }} title={title} message={message} action={action} />;
}
