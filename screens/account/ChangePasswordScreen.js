import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { passwordChangeSchema } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { changePassword } from '../../store/session/credentials.js';
import { AccountGate } from './AccountGate.js';
import { getNextFieldProps, PasswordField } from './CredentialFields.js';
import { CredentialScreen } from './CredentialScreen.js';

function ChangePasswordForm() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const closeScreen = useCloseScreen();
  const { showMessage } = useToast();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { PASSWORD_INCORRECT: 'currentPassword' },
    async onSubmit(passwords) {
      await dispatch(changePassword(passwords));
      showMessage(t('changePassword.done'));
      closeScreen();
    },
  });

  return (
    <CredentialScreen
      form={form}
      title={t('changePassword.title')}
      icon="lock-closed-outline"
      heading={t('changePassword.heading')}
      message={t('changePassword.message')}
      submitLabel={t('changePassword.submit')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        {...getNextFieldProps(form, 'newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <DiscardGuard control={form.control} />
    </CredentialScreen>
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate title={t('changePassword.title')}>
      <ChangePasswordForm />
    </AccountGate>
  );
}
