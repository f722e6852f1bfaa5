import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { MonthSheet } from '../../components/MonthSheet.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { RangeStepper } from '../../components/RangeStepper.js';
import { Row } from '../../components/Row.js';
import { SPACING } from '../../constants/layout.js';
import { addRanges, getYearRange, isYearRange } from '../../domain/analysis/ranges.js';
import { getMonthKey } from '../../domain/dates.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { useToday } from '../../hooks/useToday.js';
import { useRangeFormatter } from './useRangeFormatter.js';

export function RangePicker({ range, onChange }) {
  const { t } = useTranslation('analysis');
  const formatRange = useRangeFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthKeys = uniq([...Object.keys(useMonthSummaries()), getMonthKey(useToday())])
    .sort()
    .reverse();
  const unit = isYearRange(range) ? 'year' : 'month';
  const ranges = unit === 'year' ? uniq(monthKeys.map(getYearRange)) : monthKeys;
  const sheetProps = {
    isVisible: isSheetOpen,
    title: t(`${unit}.choose`),
    onSelect: onChange,
    onClose: () => setIsSheetOpen(false),
  };

  function toggleYear() {
    if (unit === 'month') onChange(getYearRange(range));
    else onChange(monthKeys.find((monthKey) => monthKey.startsWith(range)) ?? `${range}-12`);
  }

  function buildStep(direction, rangeCount, isDisabled) {
    return { label: t(`${unit}.${direction}`), isDisabled, onPress: () => onChange(addRanges(range, rangeCount)) };
  }

  return (
    <Row gap={SPACING.xs} justify="space-between" style={styles.picker}>
      <RangeStepper
        label={formatRange(range)}
        hint={t(`${unit}.choose`)}
        onPress={() => setIsSheetOpen(true)}
        previous={buildStep('previous', -1, range <= ranges.at(-1))}
        next={buildStep('next', 1, range >= ranges[0])}
      />
      <Chip label={t('wholeYear')} isSelected={unit === 'year'} onPress={toggleYear} />
      {unit === 'year' ? (
        <OptionSheet
          {...sheetProps}
          options={ranges.map((value) => ({ value, label: formatRange(value) }))}
          value={range}
        />
      ) : (
        <MonthSheet {...sheetProps} monthKey={range} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexWrap: 'wrap', marginRight: -6 },
});
