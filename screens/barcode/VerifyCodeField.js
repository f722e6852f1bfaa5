import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';

export function VerifyCodeField(props) {
  const { t } = useTranslation('barcode');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="verifyCode"
      hint={t('verifyCode.hint')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      // A password manager would offer the member's Piaoji password, which must not be sent to the Ministry.
      autoComplete="off"
      returnKeyType="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          label={t(isRevealed ? 'verifyCode.hide' : 'verifyCode.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
