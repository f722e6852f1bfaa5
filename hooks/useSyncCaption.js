import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters.js';
import { useMonthSummaries } from './useMonthSummaries.js';
import { useSyncStatusText } from './useSyncStatusText.js';

/** Returns the caption of a member's account card, such as "1,204 invoices · Synced just now". */
export function useSyncCaption() {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormatters();
  const statusText = useSyncStatusText();
  const count = sumBy(Object.values(useMonthSummaries()), (summary) => summary.count);
  return t('caption', { count, countText: formatNumber(count), statusText });
}
