import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';

/** Returns the props that make a field's return key move the focus to the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}

export function DisplayNameField(props) {
  const { t } = useTranslation('account');
  return (
    <FormField
      name="displayName"
      label={t('fields.displayName')}
      textContentType="nickname"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation('account');
  return (
    <FormField
      name="email"
      label={t('fields.email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** With `isNew`, the field states the password rule and lets a password manager suggest one. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      hint={isNew ? t('fields.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          size={20}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
