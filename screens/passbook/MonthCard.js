import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { SpendingTotal } from '../../components/SpendingTotal.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { addMonths, countDaysBetween, getMonthKey } from '../../domain/dates.js';
import { summarizeInvoices } from '../../domain/invoices/totals.js';
import { getDrawDate, getNextDrawPeriodId } from '../../domain/periods.js';
import { useToday } from '../../hooks/useToday.js';
import { MonthPicker } from './MonthPicker.js';

const TREND_MONTH_COUNT = 12;
const TREND_HEIGHT = 40;
const BAR_WIDTH = 6;
const EMPTY_SUMMARY = summarizeInvoices([]);

/** Bars for the totals of the months up to `monthKey`. The oldest bars wrap out of view when space is short. */
function TrendBars({ monthKey, monthSummaries }) {
  const { colors } = useTheme();
  const totals = range(TREND_MONTH_COUNT).map((index) => monthSummaries[addMonths(monthKey, -index)]?.total ?? 0);
  const maxTotal = Math.max(...totals, 1);
  const heights = totals.map((total) => Math.max(BAR_WIDTH, (total / maxTotal) * TREND_HEIGHT));
  return (
    <View aria-hidden style={styles.trend}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height,
              marginTop: TREND_HEIGHT - height,
              backgroundColor: index === 0 ? colors.accent : colors.accentTint,
            },
          ]}
        />
      ))}
    </View>
  );
}

function describeChange(t, total, previousTotal) {
  if (!(previousTotal > 0 && total > 0)) return null;
  const percent = Math.round((total / previousTotal - 1) * 100);
  if (percent === 0) return t('sameAsLastMonth');
  return t(percent > 0 ? 'moreThanLastMonth' : 'lessThanLastMonth', { percent: Math.abs(percent) });
}

export function MonthCard({ monthKey, monthSummaries }) {
  const { t } = useTranslation('passbook');
  const today = useToday();
  const summary = monthSummaries[monthKey] ?? EMPTY_SUMMARY;
  const daysToDraw = countDaysBetween(today, getDrawDate(getNextDrawPeriodId(today)));
  // A month in progress is not comparable with a whole one.
  const change =
    monthKey < getMonthKey(today) && describeChange(t, summary.total, monthSummaries[addMonths(monthKey, -1)]?.total);

  return (
    <Card style={styles.card}>
      <Row gap={SPACING.sm} justify="space-between" style={styles.topRow}>
        <MonthPicker monthKey={monthKey} />
        <Badge tone="accent" label={daysToDraw === 0 ? t('drawToday') : t('drawInDays', { count: daysToDraw })} />
      </Row>
      <SpendingTotal
        summary={summary}
        remark={change}
        badge={<TrendBars monthKey={monthKey} monthSummaries={monthSummaries} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  topRow: { flexWrap: 'wrap', marginBottom: SPACING.xs },
  trend: {
    flex: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    columnGap: 4,
    height: TREND_HEIGHT,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
