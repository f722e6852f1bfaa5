import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getNotificationContent } from '../../services/notificationContent.js';
import { UnreadDot } from './UnreadDot.js';

const ICONS_BY_TYPE = {
  win: { icon: 'trophy', tone: 'prize' },
  drawUpdate: { icon: 'megaphone-outline', tone: 'accent' },
  carrierImport: { icon: 'cloud-download-outline', tone: 'green' },
};

/** `onOpen` receives the route of the notification's subject. */
export function NotificationRow({ notification, onOpen }) {
  const { t, i18n } = useTranslation('notifications');
  const { formatTimeAgo } = useFormatters();
  const { title, body, url } = getNotificationContent(notification, i18n);
  const subtitle = `${body}\n${formatTimeAgo(notification.createdAt)}`;

  return (
    <ListRow
      {...ICONS_BY_TYPE[notification.type]}
      title={title}
      subtitle={subtitle}
      aria-label={notification.read ? undefined : t('unreadLabel', { title, subtitle })}
      trailing={!notification.read && <UnreadDot />}
      hasChevron={false}
      onPress={() => onOpen(url)}
    />
  );
}
