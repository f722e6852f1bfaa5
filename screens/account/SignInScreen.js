import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { credentialsSchema } from '../../domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { signIn } from '../../store/session/credentials.js';
import { selectIsSessionExpired, selectUser } from '../../store/session/slice.js';
import { EmailField, getNextFieldProps, PasswordField } from './CredentialFields.js';
import { CredentialScreen } from './CredentialScreen.js';
import { useFinishSignIn } from './useFinishSignIn.js';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const params = useLocalSearchParams();
  const user = useSelector(selectUser);
  const isExpired = useSelector(selectIsSessionExpired);
  const finishSignIn = useFinishSignIn();
  const form = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: params.email ?? user?.email ?? '', password: '' },
    fieldsByErrorCode: { CREDENTIALS_INVALID: 'password' },
    async onSubmit(credentials) {
      await dispatch(signIn(credentials));
      await finishSignIn();
    },
  });

  function switchForm(pathname) {
    router.replace({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <CredentialScreen
      form={form}
      title={t('common:signIn')}
      icon="receipt-outline"
      heading={t('signIn.heading')}
      message={t(isExpired ? 'signIn.expired' : 'signIn.message')}
      submitLabel={t('common:signIn')}
    >
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => switchForm('/reset-password')}
      />
      <ListGroup>
        <ListRow
          icon="person-add-outline"
          tone="accent"
          title={t('signIn.createAccount')}
          subtitle={t('signIn.createAccountHint')}
          onPress={() => switchForm('/register')}
        />
      </ListGroup>
    </CredentialScreen>
  );
}
