import { compact, range, uniq } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CODE_INPUT_PROPS } from '../constants/keyboard.js';
import { SPACING } from '../constants/layout.js';
import { parseDate } from '../domain/dates.js';
import { addPeriods, getPeriodId } from '../domain/periods.js';
import { normalizeCode } from '../domain/text.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useToday } from '../hooks/useToday.js';
import { Button } from './Button.js';
import { CalendarButton } from './CalendarButton.js';
import { Chip } from './Chip.js';
import { FormField } from './FormField.js';

// The current period and the three before it: no older invoice can still be claimed.
const OFFERED_PERIOD_COUNT = 4;

function NumberFields({ form: { control, setValue, setFocus } }) {
  const { t } = useTranslation('manualEntry');
  const { field: lettersField } = useController({ control, name: 'letters' });

  /** Moves on after the second letter, and spreads a pasted whole number over both fields. */
  function handleLettersChange(text) {
    const [, letters, digits] = /^([A-Z]{2})(\d*)$/.exec(normalizeCode(text)) ?? [];
    lettersField.onChange(letters ?? text);
    if (digits) setValue('digits', digits, { shouldDirty: true });
    if (letters) setFocus('digits');
  }

  return (
    <View style={styles.numberFields}>
      <FormField
        control={control}
        name="letters"
        label={t('fields.letters')}
        placeholder="AB"
        {...CODE_INPUT_PROPS}
        onChangeText={handleLettersChange}
        style={styles.letters}
      />
      <FormField
        control={control}
        name="digits"
        label={t('fields.digits')}
        placeholder="12345678"
        isMonospace
        keyboardType="number-pad"
        style={styles.digits}
      />
    </View>
  );
}

function DateFields({ control }) {
  const { t } = useTranslation('manualEntry');
  const { formatPeriod } = useFormatters();
  const today = useToday();
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: periodField } = useController({ control, name: 'periodId', rules: { deps: 'date' } });
  const date = parseDate(dateField.value);
  const isBlank = dateField.value.trim() === '';
  const recentPeriodIds = range(OFFERED_PERIOD_COUNT).map((index) => addPeriods(getPeriodId(today), -index));

  return (
    <>
      <FormField
        control={control}
        name="date"
        label={t('fields.date')}
        placeholder={t('fields.datePlaceholder')}
        hint={date ? t('fields.periodHint', { period: formatPeriod(getPeriodId(date)) }) : t('fields.dateHint')}
        keyboardType="number-pad"
        trailing={
          <>
            <Button variant="text" isCompact label={t('fields.today')} onPress={() => dateField.onChange(today)} />
            <CalendarButton date={date && date < today ? date : today} maxDate={today} onSelect={dateField.onChange} />
          </>
        }
      />
      {isBlank && (
        <View style={styles.periods}>
          {uniq(compact([...recentPeriodIds, periodField.value])).map((periodId) => (
            <Chip
              key={periodId}
              label={formatPeriod(periodId)}
              isSelected={periodId === periodField.value}
              onPress={() => periodField.onChange(periodId)}
              style={styles.period}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** The number, date or period, and amount fields of a `form` on `createInvoiceFormSchema`. */
export function InvoiceFields({ form }) {
  const { t } = useTranslation('manualEntry');
  return (
    <>
      <NumberFields form={form} />
      <DateFields control={form.control} />
      <FormField control={form.control} name="amount" label={t('fields.amount')} keyboardType="number-pad" />
    </>
  );
}

const styles = StyleSheet.create({
  numberFields: { flexDirection: 'row', gap: SPACING.sm },
  letters: { flex: 1 },
  digits: { flex: 1.7 },
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  period: { flexBasis: '45%', flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
});
