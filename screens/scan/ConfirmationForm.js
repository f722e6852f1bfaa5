import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { FormField } from '../../components/FormField.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { applyConfirmation, confirmationSchema, listPeriodChoices } from '../../domain/scan/confirmation.js';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';

function PeriodChips({ control, recognizedPeriodId }) {
  const { t } = useTranslation('scan');
  const translateError = useErrorTranslator();
  const { formatPeriod } = useFormatters();
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'periodId' });
  return (
    <View style={styles.chips}>
      <Text variant="section" color="secondary" style={styles.line}>
        {t('review.uncertain.period')}
      </Text>
      {listPeriodChoices(recognizedPeriodId, today).map((periodId) => (
        <Chip
          key={periodId}
          label={formatPeriod(periodId)}
          isSelected={periodId === value}
          onPress={() => onChange(periodId)}
        />
      ))}
      {error && (
        <Text role="alert" variant="caption" color="danger" style={styles.line}>
          {translateError(error.message)}
        </Text>
      )}
    </View>
  );
}

/** Lets the user check and correct a recognized `draft`. `onEdit` is called when the user types. */
export function ConfirmationForm({ draft, onEdit, onSubmit }) {
  const { t } = useTranslation('scan');
  const { control, submit } = useSchemaForm({
    schema: confirmationSchema,
    defaultValues: { number: draft.number, periodId: draft.periodId, amount: String(draft.amount ?? '') },
    onSubmit: (values) => onSubmit(applyConfirmation(draft, values)),
  });
  return (
    <>
      <Text variant="paragraph" color="secondary">
        {t('review.uncertain.message')}
      </Text>
      <FormField
        control={control}
        name="number"
        label={t('review.uncertain.number')}
        isMonospace
        autoCapitalize="characters"
        onChange={onEdit}
      />
      <PeriodChips control={control} recognizedPeriodId={draft.periodId} />
      <FormField
        control={control}
        name="amount"
        label={t('review.uncertain.amount')}
        keyboardType="number-pad"
        onChange={onEdit}
      />
      <Button label={t('review.uncertain.save')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  line: { width: '100%', paddingHorizontal: SPACING.xs },
});
