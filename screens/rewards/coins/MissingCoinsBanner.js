import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { selectIsOnline } from '../../../store/network.js';
import { selectUser } from '../../../store/session/slice.js';

/** Leads from a sheet to the tasks when the balance is below `priceCoins`. `onClose` closes that sheet. */
export function MissingCoinsBanner({ priceCoins, onClose }) {
  const { t } = useTranslation('shop');
  const isOnline = useSelector(selectIsOnline);
  const missingCoins = priceCoins - useSelector(selectUser).coins;
  if (missingCoins <= 0 || !isOnline) return null;

  function openTasks() {
    onClose();
    router.navigate('/tasks');
  }

  return (
    <Banner
      tone="gold"
      message={t('missingCoins', { count: missingCoins })}
      action={{ label: t('rewards:coins.earn'), onPress: openTasks }}
    />
  );
}
