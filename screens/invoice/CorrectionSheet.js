import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { InvoiceFields } from '../../components/InvoiceFields.js';
import { createInvoiceFormSchema, getInvoiceFormValues } from '../../domain/invoiceForm.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { correctInvoice } from '../../store/invoices/thunks.js';

function CorrectionForm({ invoice, onCorrected }) {
  const { t } = useTranslation('invoice');
  const dispatch = useDispatch();
  const form = useSchemaForm({
    schema: createInvoiceFormSchema(useToday()),
    defaultValues: getInvoiceFormValues(invoice),
    async onSubmit({ number, date, periodId, amount }) {
      onCorrected(await dispatch(correctInvoice(invoice.id, { number, date, periodId, amount })));
    },
  });
  useSheetDiscardGuard(form.control);

  return (
    <>
      <InvoiceFields form={form} />
      <Button label={t('correction.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function CorrectionSheet({ isVisible, onClose, ...formProps }) {
  const { t } = useTranslation('invoice');
  return (
    <FormSheet isVisible={isVisible} title={t('correction.title')} onClose={onClose}>
      <CorrectionForm {...formProps} />
    </FormSheet>
  );
}
