import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { goBack } from '../../components/navigation.js';
import { useToast } from '../../hooks/useToast.js';
import { countGuestInvoices } from '../../store/account/thunks.js';
import { useRequestNotificationPermissionMutation } from '../../store/reminders/api.js';
import { selectUser } from '../../store/session/slice.js';

/**
 * Returns a function that leaves a sign-in screen, by way of the offer to move the guest's invoices.
 * The sign-in screens replace each other in the stack, so going back once returns to where the user started.
 */
export function useFinishSignIn() {
  const { t } = useTranslation('account');
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const { showMessage } = useToast();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  return async function finishSignIn() {
    if (selectUser(getState()).pushEnabled) requestPermission();
    const guestInvoiceCount = await dispatch(countGuestInvoices());
    // The user can leave the screen while the request is in progress.
    if (!navigation.isFocused()) return;
    if (guestInvoiceCount > 0) {
      router.replace('/guest-invoices');
    } else {
      showMessage(t('signIn.done'));
      goBack();
    }
  };
}
