import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext.js';
import { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } from '../store/reminders/api.js';
import { selectSettings, updateSettings } from '../store/settings.js';
import { useToast } from './useToast.js';

/** Reminders are on only when the user has not turned them off and the system allows notifications. */
export function useReminderSetting() {
  const { t } = useTranslation('prizes');
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { showError } = useToast();
  const { areRemindersEnabled, isReminderPromptDismissed } = useSelector(selectSettings);
  const { data: permission } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  async function setIsOn(isOn) {
    dispatch(updateSettings({ areRemindersEnabled: isOn, isReminderPromptDismissed: true }));
    if (!isOn) return;
    const { data: answer } = await requestPermission();
    if (answer === 'denied')
      showError({ code: 'REMINDERS_BLOCKED' }, { label: t('common:settings'), onPress: linking.openSettings });
  }

  return {
    isKnown: permission !== undefined,
    isOn: areRemindersEnabled && permission === 'granted',
    shouldPrompt: areRemindersEnabled && permission === 'undetermined' && !isReminderPromptDismissed,
    setIsOn,
    dismissPrompt: () => dispatch(updateSettings({ isReminderPromptDismissed: true })),
  };
}
