import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { SPACING } from '../../constants/layout.js';
import { noteSchema } from '../../domain/invoices/schema.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { editInvoice } from '../../store/invoices/thunks.js';

const formSchema = z.object({ note: noteSchema });

export function NoteForm({ invoice }) {
  const { t } = useTranslation('invoice');
  const dispatch = useDispatch();
  const { showMessage } = useToast();
  const { control, formState, reset, submit, isSubmitting } = useSchemaForm({
    schema: formSchema,
    defaultValues: { note: invoice.note },
    async onSubmit({ note }) {
      await dispatch(editInvoice(invoice.id, { note: note.trim() }));
      Keyboard.dismiss();
      showMessage(t('noteSaved'));
    },
  });
  const { isDirty, isSubmitSuccessful } = formState;

  // Follows the stored note, which a sync can change, except while the user has unsaved text.
  useEffect(() => {
    if (!isDirty || isSubmitSuccessful) reset({ note: invoice.note });
  }, [invoice.note, isDirty, isSubmitSuccessful, reset]);

  // Inside the field, the button stays above the keyboard.
  const saveButton = (
    <Button
      isCompact
      label={t('common:save')}
      isLoading={isSubmitting}
      onPress={submit}
      style={{ alignSelf: 'flex-end', margin: SPACING.sm }}
    />
  );

  return (
    <>
      <FormField
        multiline
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        trailing={isDirty && saveButton}
      />
      <DiscardGuard control={control} />
    </>
  );
}
