import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { NO_DATE_KEY } from '../../domain/analysis/spending.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { BarChart } from './BarChart.js';
import { openInvoices } from './navigation.js';

const WEEKDAY_KEYS_FROM_MONDAY = ['1', '2', '3', '4', '5', '6', '0'];

export function WeekdayCard({ range, weekdays }) {
  const { t } = useTranslation('analysis');
  const { formatMoney } = useFormatters();
  const topWeekday = weekdays.find(({ key, total }) => key !== NO_DATE_KEY && total > 0);
  const undated = weekdays.find(({ key }) => key === NO_DATE_KEY);
  const openWeekday = (groupKey) => openInvoices({ range, dimension: 'weekday', groupKey });

  const bars = WEEKDAY_KEYS_FROM_MONDAY.map((key) => {
    const weekday = weekdays.find((candidate) => candidate.key === key);
    const total = weekday?.total ?? 0;
    return {
      key,
      label: t(`shortWeekdays.${key}`),
      description: t('barDescription', { name: t(`weekdays.${key}`), amount: formatMoney(total) }),
      value: total,
      isHighlighted: key === topWeekday?.key,
      isDisabled: !weekday,
      onPress: () => openWeekday(key),
    };
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" weight="700">
        {topWeekday ? t('topWeekday', { weekday: t(`weekdays.${topWeekday.key}`) }) : t('byWeekday')}
      </Text>
      <BarChart bars={bars} height={76} />
      {undated && (
        <Touchable hitSlop={14} onPress={() => openWeekday(NO_DATE_KEY)}>
          <Text variant="caption" color="accentText">
            {t('undated', { count: undated.count, amount: formatMoney(undated.total) })}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
