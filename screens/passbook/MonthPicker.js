import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { MonthSheet } from '../../components/MonthSheet.js';
import { RangeStepper } from '../../components/RangeStepper.js';
import { addMonths } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthBounds } from '../../hooks/useMonthBounds.js';
import { passbookMonthSelected } from '../../store/passbook.js';

export function MonthPicker({ monthKey }) {
  const { t } = useTranslation('passbook');
  const dispatch = useDispatch();
  const { formatMonth } = useFormatters();
  const { firstMonthKey, lastMonthKey } = useMonthBounds();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMonth(selectedMonthKey) {
    dispatch(passbookMonthSelected(selectedMonthKey));
  }

  return (
    <>
      <RangeStepper
        label={formatMonth(monthKey)}
        hint={t('chooseMonth')}
        onPress={() => setIsSheetOpen(true)}
        previous={{
          label: t('previousMonth'),
          isDisabled: monthKey <= firstMonthKey,
          onPress: () => selectMonth(addMonths(monthKey, -1)),
        }}
        next={{
          label: t('nextMonth'),
          isDisabled: monthKey >= lastMonthKey,
          onPress: () => selectMonth(addMonths(monthKey, 1)),
        }}
      />
      <MonthSheet
        isVisible={isSheetOpen}
        title={t('chooseMonth')}
        monthKey={monthKey}
        onSelect={selectMonth}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
