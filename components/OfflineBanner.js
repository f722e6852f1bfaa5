import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/network.js';
import { Banner } from './Banner.js';

/** Renders nothing while the device is online. `message` should say what needs the connection. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner tone="orange" icon="cloud-offline-outline" message={message ?? t('offline.banner')} />
  );
}
