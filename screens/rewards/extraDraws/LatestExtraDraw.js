import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../domain/dates.js';
import { getExtraDrawDate } from '../../../domain/rewards/extraDraws.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { getExtraDraws } from '../../../store/rewards/api.js';
import { ExtraDrawGroup } from './ExtraDrawGroup.js';

export function LatestExtraDraw() {
  const { t } = useTranslation('rewards');
  const { formatMonth, formatMonthDay } = useFormatters();
  const draw = useCachedQuery(getExtraDraws).data?.draws[0];
  if (!draw) return null;

  const nextDate = formatMonthDay(getExtraDrawDate(addMonths(draw.monthKey, 1)));
  return (
    <ExtraDrawGroup
      rows={[{ title: formatMonth(draw.monthKey), numbers: draw.numbers }]}
      note={t('extra.ruleWithNextDraw', { coins: draw.prizeCoins, date: nextDate })}
    />
  );
}
