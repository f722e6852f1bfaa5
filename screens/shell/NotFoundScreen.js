import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        illustration={{ icon: 'help' }}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
