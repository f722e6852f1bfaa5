import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectIsSessionExpired } from '../../store/session/slice.js';

export function ExpiredSessionBanner() {
  const { t } = useTranslation();
  const isExpired = useSelector(selectIsSessionExpired);
  const action = { label: t('signIn'), onPress: () => router.navigate('/sign-in') };
  return isExpired ? <Banner tone="orange" icon="key-outline" message={t('signInAgain')} action={action} /> : null;
}
