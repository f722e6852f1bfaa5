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
import { createInvoiceFormSchema, getInvoiceFormValues } from '../../domain/invoiceForm.js';
import { useSaveReporter } from '../../hooks/useSaveReporter.js';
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
  const reportSave = useSaveReporter();
  const params = useLocalSearchParams();
  const [mode, setMode] = useState(params.mode === 'check' ? 'check' : 'save');
  const [saveResult, setSaveResult] = useState(null);
  // Set while the user saves a match from Check only, which resumes at this period afterwards.
  const [checkedPeriodId, setCheckedPeriodId] = useState(null);

  const form = useSchemaForm({
    schema: createInvoiceFormSchema(useToday()),
    defaultValues: getInvoiceFormValues({}),
    async onSubmit(draft) {
      const result = await dispatch(saveInvoice({ ...draft, source: 'manual' }));
      Keyboard.dismiss();
      setSaveResult(result);
      reportSave(result);
    },
  });

  function closeSaveResult() {
    setSaveResult(null);
    form.reset();
    if (checkedPeriodId) setMode('check');
  }

  function selectMode(selectedMode) {
    setCheckedPeriodId(null);
    setMode(selectedMode);
  }

  function enterFullNumber(periodId) {
    form.setValue('periodId', periodId);
    setCheckedPeriodId(periodId);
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
        onChange={selectMode}
      />
      {mode === 'check' ? (
        <DrawsContent>
          {(draws) => (
            <QuickCheck draws={draws} initialPeriodId={checkedPeriodId} onEnterFullNumber={enterFullNumber} />
          )}
        </DrawsContent>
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
