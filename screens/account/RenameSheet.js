import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet.js';
import { userChangesSchema } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { updateUser } from '../../store/session/thunks.js';
import { DisplayNameField } from './CredentialFields.js';

function RenameForm({ displayName, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm({
    schema: userChangesSchema,
    defaultValues: { displayName },
    onSubmit: (changes) => dispatch(updateUser(changes)).then(onSaved),
  });
  useSheetDiscardGuard(form.control);

  return (
    <>
      <DisplayNameField control={form.control} autoFocus returnKeyType="done" onSubmitEditing={form.submit} />
      <Button label={t('save')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function RenameSheet({ isVisible, displayName, onClose }) {
  const { t } = useTranslation('account');
  return (
    <FormSheet isVisible={isVisible} title={t('rename')} onClose={onClose}>
      <RenameForm displayName={displayName} onSaved={onClose} />
    </FormSheet>
  );
}
