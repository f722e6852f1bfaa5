import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { ExpiredSessionBanner } from '../../components/sync/ExpiredSessionBanner.js';
import { GUEST_ACCOUNT_ID } from '../../store/account/slice.js';
import { eraseAccountData } from '../../store/account/thunks.js';
import { selectIsOnline } from '../../store/network.js';
import { selectIsMember, selectIsSessionExpired } from '../../store/session/slice.js';
import { deleteAccount } from '../../store/session/thunks.js';
import { useAsyncAction } from './useAsyncAction.js';

/** The icon of each row, by role, section and translation key. */
const ROW_ICONS = {
  member: {
    deleted: {
      invoices: 'receipt-outline',
      carriers: 'barcode-outline',
      payments: 'wallet-outline',
      rewards: 'gift-outline',
    },
    kept: { ministry: 'business-outline' },
  },
  guest: {
    deleted: { invoices: 'receipt-outline', stores: 'storefront-outline' },
    kept: { settings: 'settings-outline' },
  },
};

function ScopeSection({ userRole, section }) {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionHeader title={t(`deletion.${section}`)} />
      <ListGroup>
        {Object.entries(ROW_ICONS[userRole][section]).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.rows.${name}.title`)}
            subtitle={t(`deletion.rows.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function DeletionResult({ userRole }) {
  const { t } = useTranslation('account');
  const openMe = () => router.dismissTo('/me');
  return (
    <Screen
      title={t(`deletion.${userRole}.title`)}
      onBack={openMe}
      footer={<Button label={t('common:done')} onPress={openMe} />}
    >
      <EmptyState
        illustration={{ icon: 'checkmark', tone: 'green' }}
        title={t(`deletion.${userRole}.doneTitle`)}
        message={t(`deletion.${userRole}.doneMessage`)}
      />
    </Screen>
  );
}

/** Deletes a member's account, or a guest's data on this phone. */
export function DeleteDataScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const isMember = useSelector(selectIsMember);
  const canSendRequest = useSelector((state) => selectIsOnline(state) && !selectIsSessionExpired(state));
  // Fixed at mount, because deleting the account turns the member into a guest.
  const [userRole] = useState(isMember ? 'member' : 'guest');
  const [step, setStep] = useState('review');
  const [deleteData, isDeleting] = useAsyncAction(async () => {
    setStep('review');
    await dispatch(userRole === 'member' ? deleteAccount() : eraseAccountData(GUEST_ACCOUNT_ID));
    setStep('done');
  });

  if (step === 'done') return <DeletionResult userRole={userRole} />;

  const footer = (
    <Button
      variant="danger"
      label={t(`deletion.${userRole}.action`)}
      isLoading={isDeleting}
      isDisabled={isMember && !canSendRequest}
      onPress={() => setStep('confirm')}
    />
  );
  return (
    <Screen title={t(`deletion.${userRole}.title`)} footer={footer}>
      {isMember && <OfflineBanner />}
      <ExpiredSessionBanner />
      <Banner tone="red" icon="warning-outline" message={t(`deletion.${userRole}.warning`)} />
      <ScopeSection userRole={userRole} section="deleted" />
      <ScopeSection userRole={userRole} section="kept" />
      <ConfirmDialog
        isVisible={step === 'confirm'}
        title={t(`deletion.${userRole}.question`)}
        message={t('deletion.irreversible')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteData}
        onCancel={() => setStep('review')}
      />
    </Screen>
  );
}
