import { maxBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { isYearRange, listMonthsUntil, listRangeMonths } from '../../domain/analysis/ranges.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { BarChart } from './BarChart.js';
import { openInvoices } from './navigation.js';

const RECENT_MONTH_COUNT = 6;

/** The months of a year with the highest highlighted, or a month beside the five before it. */
export function MonthChart({ range }) {
  const { t } = useTranslation('analysis');
  const { formatMoney, formatMonth, formatMonthName } = useFormatters();
  const monthSummaries = useMonthSummaries();
  const isYear = isYearRange(range);
  const monthKeys = isYear ? listRangeMonths(range) : listMonthsUntil(range, RECENT_MONTH_COUNT);
  const getTotal = (monthKey) => monthSummaries[monthKey]?.total ?? 0;
  const highlightedMonthKey = isYear ? maxBy(monthKeys, getTotal) : range;

  const bars = monthKeys.map((monthKey, index) => ({
    key: monthKey,
    label: isYear ? String(index + 1) : formatMonthName(monthKey),
    description: t('barDescription', { name: formatMonth(monthKey), amount: formatMoney(getTotal(monthKey)) }),
    value: getTotal(monthKey),
    isHighlighted: monthKey === highlightedMonthKey,
    isDisabled: !monthSummaries[monthKey],
    onPress: () => openInvoices({ range: monthKey }),
  }));
  return bars.some(({ value }) => value > 0) && <BarChart bars={bars} height={108} />;
}
