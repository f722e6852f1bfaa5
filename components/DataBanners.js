import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncState } from '../store/sync/slice.js';
import { Banner } from './Banner.js';
import { RejectedRecordsBanner } from './sync/RejectedRecordsBanner.js';
import { RestoreProgress } from './sync/RestoreProgress.js';
import { StorageProblemBanner } from './sync/StorageProblemBanner.js';

/** Reports whatever keeps invoices from being stored, restored or backed up. Usually it renders nothing. */
export function DataBanners() {
  const { t } = useTranslation('sync');
  const isSessionExpired = useSelector((state) => selectSyncState(state).status === 'expired');
  return (
    <>
      <StorageProblemBanner />
      {isSessionExpired && (
        <Banner
          tone="orange"
          icon="key-outline"
          message={t('explanation.expired')}
          action={{ label: t('common:signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
      <RestoreProgress />
      <RejectedRecordsBanner />
    </>
  );
}
