import { chunk, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { addMonths } from '../domain/dates.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useMonthBounds } from '../hooks/useMonthBounds.js';
import { useMonthSummaries } from '../hooks/useMonthSummaries.js';
import { BottomSheet } from './BottomSheet.js';
import { Card } from './Card.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const MONTHS_PER_YEAR = 12;
const COLUMN_COUNT = 3;

function MonthOption({ monthKey, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation('passbook');
  const { colors } = useTheme();
  const { formatMoney, formatMonth, formatMonthName } = useFormatters();
  const { count = 0, total = 0 } = useMonthSummaries()[monthKey] ?? {};

  return (
    <Card
      role="radio"
      aria-label={`${formatMonth(monthKey)}, ${t('invoiceCount', { count })}, ${formatMoney(total)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        isDisabled && styles.disabled,
        isSelected && { backgroundColor: colors.accent, borderColor: colors.accent },
      ]}
    >
      <Text weight="600" color={isSelected ? 'onAccent' : 'text'}>
        {formatMonthName(monthKey)}
      </Text>
      <Text variant="caption" color={isSelected ? 'onAccent' : 'secondary'} numberOfLines={1} adjustsFontSizeToFit>
        {count > 0 ? formatMoney(total) : '–'}
      </Text>
    </Card>
  );
}

function YearGrid({ selectedMonthKey, onSelect }) {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const { firstMonthKey, lastMonthKey } = useMonthBounds();
  const [year, setYear] = useState(Number(selectedMonthKey.slice(0, 4)));
  const monthKeys = range(MONTHS_PER_YEAR).map((index) => addMonths(`${year}-01`, index));

  return (
    <View style={styles.grid}>
      <Row justify="space-between">
        <IconButton
          variant="outlined"
          icon="chevron-back"
          size={18}
          label={t('previousYear')}
          isDisabled={monthKeys[0] <= firstMonthKey}
          onPress={() => setYear(year - 1)}
        />
        <Text role="heading" variant="headline">
          {formatYear(year)}
        </Text>
        <IconButton
          variant="outlined"
          icon="chevron-forward"
          size={18}
          label={t('nextYear')}
          isDisabled={monthKeys.at(-1) >= lastMonthKey}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      {chunk(monthKeys, COLUMN_COUNT).map((rowMonthKeys) => (
        <Row key={rowMonthKeys[0]} gap={SPACING.sm}>
          {rowMonthKeys.map((monthKey) => (
            <MonthOption
              key={monthKey}
              monthKey={monthKey}
              isSelected={monthKey === selectedMonthKey}
              isDisabled={monthKey < firstMonthKey || monthKey > lastMonthKey}
              onPress={() => onSelect(monthKey)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

/** A month picker in a sheet: one year at a time, with each month's total. */
export function MonthSheet({ monthKey, onSelect, onClose, ...sheetProps }) {
  function selectMonth(selectedMonthKey) {
    onClose();
    onSelect(selectedMonthKey);
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <YearGrid selectedMonthKey={monthKey} onSelect={selectMonth} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    minHeight: HEIGHTS.rowWithSubtitle,
    padding: 2,
    borderRadius: RADII.button,
  },
  disabled: { opacity: 0.4 },
});
