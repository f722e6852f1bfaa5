import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { getLastDrawnPeriodId } from '../../domain/periods.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { useDrawsRefresh } from './useDrawsRefresh.js';

/** Warns when a draw has taken place since `latestDraw`, the newest one on the device. */
export function OutdatedDrawsBanner({ latestDraw }) {
  const { t } = useTranslation('prizes');
  const { formatPeriod } = useFormatters();
  const requestDraws = useDrawsRefresh();
  const lastDrawnPeriodId = getLastDrawnPeriodId(useToday());
  if (latestDraw.id >= lastDrawnPeriodId) return null;

  return (
    <Banner
      tone="orange"
      icon="cloud-offline-outline"
      message={t('numbers.outdated', { period: formatPeriod(lastDrawnPeriodId) })}
      action={{ label: t('common:retry'), onPress: requestDraws }}
    />
  );
}
