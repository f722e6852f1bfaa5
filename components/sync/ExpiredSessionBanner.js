import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSessionExpired } from '../../store/session/slice.js';
import { Banner } from '../Banner.js';

export function ExpiredSessionBanner({ message }) {
  const { t } = useTranslation();
  const isExpired = useSelector(selectIsSessionExpired);
  const action = { label: t('signIn'), onPress: () => router.navigate('/sign-in') };
  return isExpired ? (
    <Banner tone="orange" icon="key-outline" message={message ?? t('signInAgain')} action={action} />
  ) : null;
}
