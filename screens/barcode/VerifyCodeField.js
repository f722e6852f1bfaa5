import { useTranslation } from 'react-i18next';
import { PasswordField } from '../account/CredentialFields.js';

export function VerifyCodeField(props) {
  const { t } = useTranslation('barcode');
  // A password manager would offer the member's Piaoji password, which must not be sent to the Ministry.
  return <PasswordField name="verifyCode" hint={t('verifyCode.hint')} autoComplete="off" {...props} />;
}
