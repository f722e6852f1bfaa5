import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet.js';
import { RangeStepper } from '../../components/RangeStepper.js';
import { addMonths, getMonthKey } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';

function MonthSheet({ monthKey, monthSummaries, onSelectMonth, onClose }) {
  const { t } = useTranslation('passbook');
  const { formatMoney, formatMonth } = useFormatters();
  const options = Object.keys(monthSummaries)
    .sort()
    .reverse()
    .map((value) => ({
      value,
      label: formatMonth(value),
      subtitle: `${t('invoiceCount', { count: monthSummaries[value].count })} · ${formatMoney(monthSummaries[value].total)}`,
    }));
  return (
    <OptionSheet
      isVisible
      title={t('chooseMonth')}
      options={options}
      value={monthKey}
      onSelect={onSelectMonth}
      onClose={onClose}
    />
  );
}

export function MonthPicker({ monthKey, monthSummaries, onSelectMonth }) {
  const { t } = useTranslation('passbook');
  const { formatMonth } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthKeys = [...Object.keys(monthSummaries), getMonthKey(useToday())].sort();

  return (
    <>
      <RangeStepper
        label={formatMonth(monthKey)}
        hint={t('chooseMonth')}
        onPress={() => setIsSheetOpen(true)}
        previous={{
          label: t('previousMonth'),
          isDisabled: monthKey <= monthKeys[0],
          onPress: () => onSelectMonth(addMonths(monthKey, -1)),
        }}
        next={{
          label: t('nextMonth'),
          isDisabled: monthKey >= monthKeys.at(-1),
          onPress: () => onSelectMonth(addMonths(monthKey, 1)),
        }}
      />
      {isSheetOpen && (
        <MonthSheet
          monthKey={monthKey}
          monthSummaries={monthSummaries}
          onSelectMonth={onSelectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
