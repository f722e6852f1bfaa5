import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext.js';
import { getNotificationContent } from '../services/notificationContent.js';
import { refreshDraws } from '../store/draws/thunks.js';
import { notificationsApi } from '../store/notifications/api.js';
import { selectToken, selectUser } from '../store/session/slice.js';
import { syncNow } from '../store/sync/thunks.js';
import { useToast } from './useToast.js';

function selectRecipientId(state) {
  const user = selectUser(state);
  return selectToken(state) && user.pushEnabled ? user.id : null;
}

/** Registers for push while a member has it on, and fetches the data that each event announces. */
export function usePushEvents() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const { localNotifications, push } = useServices();
  const { showError, showMessage } = useToast();
  const userId = useSelector(selectRecipientId);
  const { language } = i18n;

  useEffect(() => {
    const change = userId ? push.register({ userId, language }) : push.unregister();
    change.catch(() => showError({ code: 'PUSH_SETUP_FAILED' }));
  }, [push, userId, language, showError]);

  useEffect(
    () =>
      push.onReceive(async (notification) => {
        dispatch(notificationsApi.util.invalidateTags(['Notifications']));
        dispatch(notification.type === 'drawUpdate' ? refreshDraws() : syncNow());
        // Without the permission, the system shows no banner.
        if ((await localNotifications.getPermission()) !== 'granted') {
          showMessage(getNotificationContent(notification, i18n).title);
        }
      }),
    [push, localNotifications, dispatch, i18n, showMessage],
  );
}
