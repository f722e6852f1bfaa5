import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

/** Says why bill pay is disabled, and renders nothing while it is available. */
export function AvailabilityBanner() {
  const { t } = useTranslation('bills');
  const { isConfigured } = useBillPayAvailability();
  if (!isConfigured) return <Banner tone="orange" message={t('errors.BILL_PAY_UNAVAILABLE')} />;
  return <OfflineBanner message={t('offline')} />;
}
