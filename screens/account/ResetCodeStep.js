import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { passwordResetSchema, RESET_CODE_LIFETIME_MINUTES } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { resetPassword } from '../../store/session/credentials.js';
import { PasswordField } from './CredentialFields.js';
import { CredentialScreen } from './CredentialScreen.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useFinishSignIn } from './useFinishSignIn.js';

/** The second step of a password reset: the code that was mailed to `email`, and the new password. */
export function ResetCodeStep({ email, onResend, onBack }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { showMessage } = useToast();
  const finishSignIn = useFinishSignIn();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    fieldsByErrorCode: { RESET_CODE_INVALID: 'code' },
    async onSubmit(values) {
      await dispatch(resetPassword(values));
      await finishSignIn();
    },
  });
  const [resendCode, isResending] = useAsyncAction(async () => {
    await onResend({ email });
    showMessage(t('reset.resent'));
  });

  return (
    <CredentialScreen
      form={form}
      title={t('reset.title')}
      icon="mail-unread-outline"
      heading={t('reset.codeHeading')}
      message={t('reset.codeMessage', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
      submitLabel={t('reset.submit')}
      onBack={onBack}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('fields.code')}
        isMonospace
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <Button variant="text" isCompact label={t('reset.resend')} isLoading={isResending} onPress={resendCode} />
      <DiscardGuard control={form.control} />
    </CredentialScreen>
  );
}
