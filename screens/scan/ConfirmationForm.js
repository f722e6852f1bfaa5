import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useSheetDiscardGuard } from '../../components/FormSheet.js';
import { InvoiceFields } from '../../components/InvoiceFields.js';
import { Text } from '../../components/Text.js';
import { createInvoiceFormSchema, getInvoiceFormValues } from '../../domain/invoiceForm.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';

/** Lets the user check and correct a recognized `draft`, whose number may lack its letters. */
export function ConfirmationForm({ draft, onSubmit }) {
  const { t } = useTranslation('scan');
  const letters = draft.number.slice(0, -8);
  const form = useSchemaForm({
    schema: createInvoiceFormSchema(useToday()),
    defaultValues: { ...getInvoiceFormValues(draft), letters, digits: draft.number.slice(-8) },
    onSubmit: (values) => onSubmit({ ...draft, ...values }),
  });
  useSheetDiscardGuard(form.control);

  return (
    <>
      <Text variant="paragraph" color="secondary">
        {t(letters ? 'review.uncertain.message' : 'review.uncertain.missingLetters')}
      </Text>
      <InvoiceFields form={form} />
      <Button label={t('review.uncertain.save')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
