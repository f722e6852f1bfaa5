import { useChainStores } from '../../hooks/useChainStores.js';
import { usePushEvents } from '../../hooks/usePushEvents.js';
import { useReminderSchedule } from '../../hooks/useReminderSchedule.js';
import { useSyncErrorToast } from '../../hooks/useSyncErrorToast.js';
import { useWidgetUpdates } from '../../hooks/useWidgetUpdates.js';
import { useNativeColorScheme } from './useNativeColorScheme.js';
import { useNotificationLinks } from './useNotificationLinks.js';

/** Runs the effects that last as long as the app, in a leaf component so that they re-render no screen. */
export function AppEffects() {
  useChainStores();
  useNativeColorScheme();
  useNotificationLinks();
  usePushEvents();
  useReminderSchedule();
  useSyncErrorToast();
  useWidgetUpdates();
  return null;
}
