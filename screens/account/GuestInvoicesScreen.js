import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useToast } from '../../hooks/useToast.js';
import { adoptGuestData } from '../../store/account/thunks.js';
import { AccountGate } from './AccountGate.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useGuestInvoiceCount } from './useGuestInvoiceCount.js';

function GuestInvoicesOffer() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const closeScreen = useCloseScreen();
  const { showMessage } = useToast();
  const count = useGuestInvoiceCount();
  const [moveInvoices, isMoving] = useAsyncAction(async () => {
    await dispatch(adoptGuestData());
    showMessage(t('guestInvoices.done', { count }));
    closeScreen();
  });
  if (count === 0) return <Redirect href="/account" />;

  const footer = (
    <>
      <Button label={t('guestInvoices.accept')} isLoading={isMoving} isDisabled={!count} onPress={moveInvoices} />
      <Button variant="text" label={t('guestInvoices.decline')} isDisabled={isMoving} onPress={closeScreen} />
    </>
  );
  return (
    <Screen title={t('guestInvoices.title')} footer={footer}>
      {count !== null && (
        <EmptyState
          illustration={{ icon: 'cloud-upload' }}
          title={t('guestInvoices.question', { count })}
          message={t('guestInvoices.message')}
        />
      )}
    </Screen>
  );
}

export function GuestInvoicesScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate isUsableOffline title={t('guestInvoices.title')}>
      <GuestInvoicesOffer />
    </AccountGate>
  );
}
