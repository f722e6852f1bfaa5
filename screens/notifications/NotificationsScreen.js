import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { MemberGate } from '../../components/MemberGate.js';
import { openRoute } from '../../components/navigation.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { VirtualListGroup } from '../../components/VirtualListGroup.js';
import { useToast } from '../../hooks/useToast.js';
import { useMarkNotificationsReadMutation } from '../../store/notifications/api.js';
import { selectUser } from '../../store/session/slice.js';
import { NotificationRow } from './NotificationRow.js';
import { useNotifications } from './useNotifications.js';

const ILLUSTRATION = { icon: 'notifications' };

function NotificationList({ notifications, unreadIds, onRefresh }) {
  const { t } = useTranslation('notifications');
  const { showError } = useToast();
  const [markRead] = useMarkNotificationsReadMutation();
  const hasUnread = unreadIds.length > 0;

  function openSubject(notification, url) {
    if (!notification.read) markRead([notification.id]);
    openRoute(url);
  }

  const header = (
    <>
      <OfflineBanner message={t('offline')} />
      <SectionHeader
        title={hasUnread ? t('unreadCount', { unreadCount: unreadIds.length }) : t('allRead')}
        action={hasUnread && { label: t('markAllRead'), onPress: () => markRead(unreadIds).unwrap().catch(showError) }}
      />
    </>
  );

  return (
    <VirtualListGroup
      data={notifications}
      keyExtractor={({ id }) => String(id)}
      renderRow={(item) => <NotificationRow notification={item} onOpen={(url) => openSubject(item, url)} />}
      header={header}
      onRefresh={onRefresh}
    />
  );
}

function MemberNotifications() {
  const { t } = useTranslation('notifications');
  const { query, unreadIds } = useNotifications();
  const isPushEnabled = useSelector((state) => selectUser(state)?.pushEnabled);
  const hasNotifications = query.data?.length > 0;

  return (
    <Screen title={t('title')} isScrollable={!hasNotifications} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(notifications) =>
          hasNotifications ? (
            <NotificationList notifications={notifications} unreadIds={unreadIds} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              illustration={ILLUSTRATION}
              title={t('empty.title')}
              message={t(isPushEnabled ? 'empty.message' : 'empty.pushOff')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const intro = { illustration: ILLUSTRATION, title: t('intro.title'), message: t('intro.message') };
  return (
    <MemberGate title={t('title')} intro={intro}>
      <MemberNotifications />
    </MemberGate>
  );
}
