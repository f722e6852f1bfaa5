import { useTranslation } from 'react-i18next';
import { ExpiredSessionBanner } from './sync/ExpiredSessionBanner.js';
import { RejectedRecordsBanner } from './sync/RejectedRecordsBanner.js';
import { RestoreProgress } from './sync/RestoreProgress.js';
import { StorageProblemBanner } from './sync/StorageProblemBanner.js';

/** Reports whatever keeps invoices from being stored, restored or backed up. Usually it renders nothing. */
export function DataBanners() {
  const { t } = useTranslation('sync');
  return (
    <>
      <StorageProblemBanner />
      <ExpiredSessionBanner message={t('explanation.expired')} />
      <RestoreProgress />
      <RejectedRecordsBanner />
    </>
  );
}
