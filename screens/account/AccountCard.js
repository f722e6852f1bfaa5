import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ExpiredSessionBanner } from '../../components/sync/ExpiredSessionBanner.js';
import { useSyncCaption } from '../../hooks/useSyncCaption.js';
import { selectUser } from '../../store/session/slice.js';
import { ProfileCard } from './ProfileCard.js';

export function AccountCard() {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const syncCaption = useSyncCaption();

  if (!user) {
    return (
      <ProfileCard title={t('guest.title')} caption={t('guest.caption')} onPress={() => router.navigate('/sign-in')} />
    );
  }
  return (
    <>
      <ProfileCard title={user.displayName} caption={syncCaption} onPress={() => router.navigate('/account')} />
      <ExpiredSessionBanner />
    </>
  );
}
