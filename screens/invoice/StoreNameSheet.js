import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { storeNameSchema } from '../../domain/invoices/schema.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const formSchema = z.object({ storeName: storeNameSchema });

function StoreNameForm({ storeName, sellerId, onSave, onClose }) {
  const { t } = useTranslation('invoice');
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: formSchema,
    defaultValues: { storeName: storeName ?? '' },
    async onSubmit(values) {
      await onSave({ storeName: values.storeName.trim() || null });
      onClose();
    },
  });
  useSheetDiscardGuard(control);

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="storeName"
        label={t('storeName')}
        hint={sellerId ? t('storeNameHint', { sellerId }) : undefined}
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

export function StoreNameSheet({ isVisible, ...formProps }) {
  const { t } = useTranslation('invoice');
  return (
    <FormSheet isVisible={isVisible} title={t('nameStore')} onClose={formProps.onClose}>
      <StoreNameForm {...formProps} />
    </FormSheet>
  );
}
