import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { resetCodeRequestSchema } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useGetCapabilitiesQuery } from '../../store/capabilities/api.js';
import { requestResetCode } from '../../store/session/credentials.js';
import { EmailField } from './CredentialFields.js';
import { CredentialScreen } from './CredentialScreen.js';
import { ResetCodeStep } from './ResetCodeStep.js';

export function ResetPasswordScreen() {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const params = useLocalSearchParams();
  const { data: capabilities } = useGetCapabilitiesQuery();
  const [recipient, setRecipient] = useState(null);

  async function sendCode({ email }) {
    await dispatch(requestResetCode({ email, language: i18n.language }));
    setRecipient(email);
  }

  const form = useSchemaForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: params.email ?? '' },
    onSubmit: sendCode,
  });

  function openSignIn() {
    router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } });
  }

  if (capabilities?.passwordReset === false) {
    return (
      <Screen title={t('reset.title')} onBack={openSignIn}>
        <EmptyState
          illustration={{ icon: 'mail', tone: 'orange' }}
          title={t('reset.unavailable')}
          message={t('errors.PASSWORD_RESET_UNAVAILABLE')}
        />
      </Screen>
    );
  }
  if (recipient) return <ResetCodeStep email={recipient} onResend={sendCode} onBack={() => setRecipient(null)} />;
  return (
    <CredentialScreen
      form={form}
      title={t('reset.title')}
      icon="key-outline"
      heading={t('reset.heading')}
      message={t('reset.message')}
      submitLabel={t('reset.sendCode')}
      onBack={openSignIn}
    >
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={form.submit} />
    </CredentialScreen>
  );
}
