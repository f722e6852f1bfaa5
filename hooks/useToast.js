import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ACTION_TOAST_MS, TOAST_MS } from '../constants/timing.js';
import { useErrorTranslator } from './useErrorTranslator.js';

// The app shows one toast at a time.
let lastToastType = null;

function showToast(type, message, action) {
  lastToastType = type;
  const isBrief = type === 'success' && !action;
  Toast.show({ type, text1: message, props: { action }, visibilityTime: isBrief ? TOAST_MS : ACTION_TOAST_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideError() {
  if (lastToastType === 'error') Toast.hide();
}

export function useToast() {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();

  return useMemo(
    () => ({
      /** `action` is an optional `{ label, onPress }`. */
      showMessage: (message, action) => showToast('success', message, action),
      showUndo: (message, onUndo) => showToast('success', message, { label: t('undo'), onPress: onUndo }),
      /** Shows the translation of `error.code`. */
      showError: (error, action) => showToast('error', translateError(error.code), action),
      /** Call when the failed action is retried. A toast with Undo stays. */
      hideError,
    }),
    [t, translateError],
  );
}
