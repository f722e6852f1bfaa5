import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { registrationSchema } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { registerMember } from '../../store/session/credentials.js';
import { DisplayNameField, EmailField, getNextFieldProps, PasswordField } from './CredentialFields.js';
import { CredentialScreen } from './CredentialScreen.js';
import { useFinishSignIn } from './useFinishSignIn.js';

export function RegisterScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { email = '' } = useLocalSearchParams();
  const finishSignIn = useFinishSignIn();
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email, password: '' },
    fieldsByErrorCode: { EMAIL_TAKEN: 'email' },
    async onSubmit(registration) {
      await dispatch(registerMember(registration));
      await finishSignIn();
    },
  });
  // The error's own advice is to leave for sign-in, which needs no confirmation.
  const isEmailTaken = form.formState.errors.email?.message === 'EMAIL_TAKEN';

  function openSignIn() {
    router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } });
  }

  return (
    <CredentialScreen
      form={form}
      title={t('register.title')}
      icon="person-add-outline"
      heading={t('register.heading')}
      message={t('register.message')}
      submitLabel={t('register.title')}
    >
      <DisplayNameField control={form.control} {...getNextFieldProps(form, 'email')} />
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
      <Button variant="text" isCompact label={t('register.hasAccount')} onPress={openSignIn} />
      {!isEmailTaken && <DiscardGuard control={form.control} />}
    </CredentialScreen>
  );
}
