import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { UnreadDot } from './UnreadDot.js';
import { useNotifications } from './useNotifications.js';

export function NotificationsButton() {
  const { t } = useTranslation('notifications');
  const unreadCount = useNotifications().unreadIds.length;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="outlined"
        label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
        onPress={() => router.navigate('/notifications')}
      />
      {unreadCount > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 1, right: 1 },
});
