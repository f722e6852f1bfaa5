import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../domain/dates.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useMonthBounds } from '../hooks/useMonthBounds.js';
import { useMonthSummaries } from '../hooks/useMonthSummaries.js';
import { BottomSheet } from './BottomSheet.js';
import { IconButton } from './IconButton.js';
import { OptionGrid } from './OptionGrid.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const MONTHS_PER_YEAR = 12;

function YearGrid({ selectedMonthKey, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatMonthName, formatYear } = useFormatters();
  const monthSummaries = useMonthSummaries();
  const { firstMonthKey, lastMonthKey } = useMonthBounds();
  const [year, setYear] = useState(Number(selectedMonthKey.slice(0, 4)));
  const monthKeys = range(MONTHS_PER_YEAR).map((index) => addMonths(`${year}-01`, index));

  function buildOption(monthKey) {
    const { count = 0, total = 0 } = monthSummaries[monthKey] ?? {};
    return {
      value: monthKey,
      label: formatMonthName(monthKey),
      caption: count > 0 ? formatMoney(total) : '–',
      'aria-label': `${formatMonth(monthKey)}, ${t('passbook:invoiceCount', { count })}, ${formatMoney(total)}`,
      isDisabled: monthKey < firstMonthKey || monthKey > lastMonthKey,
    };
  }

  return (
    <>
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
      <OptionGrid options={monthKeys.map(buildOption)} value={selectedMonthKey} onSelect={onSelect} />
    </>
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
