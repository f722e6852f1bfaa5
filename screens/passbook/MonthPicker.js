import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { HEIGHTS } from '../../constants/layout.js';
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
    <Row gap={0} style={styles.picker}>
      <IconButton
        icon="chevron-back"
        size={18}
        label={t('previousMonth')}
        isDisabled={monthKey <= monthKeys[0]}
        onPress={() => onSelectMonth(addMonths(monthKey, -1))}
      />
      <Touchable accessibilityHint={t('chooseMonth')} onPress={() => setIsSheetOpen(true)} style={styles.month}>
        <Text weight="600">{formatMonth(monthKey)}</Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={18}
        label={t('nextMonth')}
        isDisabled={monthKey >= monthKeys.at(-1)}
        onPress={() => onSelectMonth(addMonths(monthKey, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          monthKey={monthKey}
          monthSummaries={monthSummaries}
          onSelectMonth={onSelectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chevrons align with the card's text, and their touch targets extend into its padding.
  picker: { marginHorizontal: -17, marginVertical: -8 },
  month: { justifyContent: 'center', minHeight: HEIGHTS.touchTarget, marginHorizontal: -4 },
});
