import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { InvoiceFields } from '../../components/InvoiceFields.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { isEligibleWin } from '../../domain/claims.js';
import { createInvoiceFormSchema, getInvoiceFormValues } from '../../domain/invoiceForm.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { DrawsContent } from '../prizes/DrawsContent.js';
import { QuickCheck } from './QuickCheck.js';
import { SaveResultSheet } from './SaveResultSheet.js';

const MODES = ['save', 'check'];

export function ManualEntryScreen() {
  const { t } = useTranslation('manualEntry');
  const dispatch = useDispatch();
  const playFeedback = useFeedback();
  const params = useLocalSearchParams();
  const [mode, setMode] = useState(params.mode === 'check' ? 'check' : 'save');
  const [saveResult, setSaveResult] = useState(null);

  const form = useSchemaForm({
    schema: createInvoiceFormSchema(useToday()),
    defaultValues: getInvoiceFormValues({}),
    async onSubmit(draft) {
      const result = await dispatch(saveInvoice({ ...draft, source: 'manual' }));
      Keyboard.dismiss();
      setSaveResult(result);
      if (isEligibleWin(result.invoice)) playFeedback('win');
    },
  });

  function closeSaveResult() {
    setSaveResult(null);
    form.reset();
  }

  function enterFullNumber(periodId) {
    form.setValue('periodId', periodId);
    setMode('save');
  }

  return (
    <Screen
      title={t('title')}
      footer={mode === 'save' && <Button label={t('submit')} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'check' ? (
        <DrawsContent>{(draws) => <QuickCheck draws={draws} onEnterFullNumber={enterFullNumber} />}</DrawsContent>
      ) : (
        <>
          <InvoiceFields form={form} />
          <FormField control={form.control} name="storeName" label={t('fields.storeName')} />
          <FormField multiline control={form.control} name="note" label={t('fields.note')} />
        </>
      )}
      {saveResult && <SaveResultSheet {...saveResult} onClose={closeSaveResult} />}
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
