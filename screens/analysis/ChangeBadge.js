import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';
import { computeChangePercent, findPartialMonth } from '../../domain/analysis/comparison.js';
import { addRanges, isYearRange } from '../../domain/analysis/ranges.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { useToday } from '../../hooks/useToday.js';

const MAX_PERCENT = 900;

/** Shows how `total` differs from the range before. It renders nothing when there is nothing to compare. */
export function ChangeBadge({ range, total }) {
  const { t } = useTranslation('analysis');
  const { formatMonthName, formatNumber, formatYear } = useFormatters();
  const today = useToday();
  const monthSummaries = useMonthSummaries();
  const partialMonthKey = findPartialMonth(range, today);
  const { invoices: partialMonthInvoices, status } = useMonthInvoices(compact([partialMonthKey]));
  const percent = computeChangePercent({ range, total, today, monthSummaries, partialMonthInvoices });
  if (status !== 'ready' || percent === null) return null;

  const unit = isYearRange(range) ? 'year' : 'month';
  const formatBaseline = unit === 'year' ? formatYear : formatMonthName;
  const baseline = partialMonthKey ? t(`${unit}.partialBaseline`) : formatBaseline(addRanges(range, -1));
  if (percent === 0) return <Badge label={t('change.same', { baseline })} />;
  if (percent < 0) return <Badge tone="green" label={t('change.less', { percent: -percent, baseline })} />;
  if (percent < MAX_PERCENT) return <Badge tone="orange" label={t('change.more', { percent, baseline })} />;
  return (
    <Badge
      tone="orange"
      label={t('change.multiple', { factor: formatNumber(Math.round(percent / 100 + 1)), baseline })}
    />
  );
}
