import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationLinks() {
  const { localNotifications } = useServices();
  useEffect(() => localNotifications.subscribeToTaps((url) => router.navigate(url)), [localNotifications]);
}
