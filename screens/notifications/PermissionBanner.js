import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { SPACING } from '../../constants/layout.js';
import { useServices } from '../../contexts/ServicesContext.js';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../store/reminders/api.js';

/** Renders nothing while the system allows notifications. */
export function PermissionBanner() {
  const { t } = useTranslation('notifications');
  const { linking } = useServices();
  const { data: permission } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common:settings'), onPress: () => linking.openSettings() }
      : { label: t('permission.allow'), onPress: () => requestPermission() };
  return (
    <View style={styles.container}>
      <Banner icon="notifications-off-outline" message={t(`permission.${permission}`)} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
