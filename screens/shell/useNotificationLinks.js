import { useEffect } from 'react';
import { openRoute } from '../../components/navigation.js';
import { useServices } from '../../contexts/ServicesContext.js';

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationLinks() {
  const { localNotifications } = useServices();
  useEffect(() => localNotifications.subscribeToTaps(openRoute), [localNotifications]);
}
