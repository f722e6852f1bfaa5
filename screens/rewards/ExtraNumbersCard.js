import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectDraws } from '../../store/draws/slice.js';
import { getExtraDraws } from '../../store/rewards/api.js';
import { ExtraDrawGroup } from './extraDraws/ExtraDrawGroup.js';

/** The extra numbers of a period by month. The newest period also shows the months that were drawn after it. */
export function ExtraNumbersCard({ drawPeriod }) {
  const { t } = useTranslation('rewards');
  const { formatMonth, formatPeriod } = useFormatters();
  const isNewestPeriod = useSelector((state) => selectDraws(state)[0]?.id === drawPeriod.id);
  const { draws = [] } = useCachedQuery(getExtraDraws).data ?? {};

  const monthRows = draws
    .filter(({ periodId }) => periodId === drawPeriod.id || (isNewestPeriod && periodId > drawPeriod.id))
    .map(({ monthKey, numbers }) => ({ title: formatMonth(monthKey), numbers }));
  if (monthRows.length === 0 && drawPeriod.appExtra.length === 0) return null;

  const periodRow = { title: formatPeriod(drawPeriod.id), numbers: uniq(drawPeriod.appExtra) };
  return <ExtraDrawGroup rows={monthRows.length > 0 ? monthRows : [periodRow]} note={t('extra.rule')} />;
}
