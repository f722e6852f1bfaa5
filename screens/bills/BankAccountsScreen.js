import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ListGroup } from '../../components/ListGroup.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useBankName } from '../../hooks/useBankName.js';
import { useToast } from '../../hooks/useToast.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';
import { useGetBankAccountsQuery, useRemoveBankAccountMutation } from '../../store/bills/api.js';
import { selectIsOnline } from '../../store/network.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BankAccountRow } from './BankAccountRow.js';
import { BillsGate } from './BillsGate.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

function RemovableAccountRow({ account }) {
  const { t } = useTranslation('bills');
  const getBankName = useBankName();
  const { showError, showMessage } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeBankAccount, { isLoading }] = useRemoveBankAccountMutation();
  const accountName = `${getBankName(account.bankCode)} ${formatLastDigits(account.accountMasked)}`;

  async function removeAccount() {
    const { error } = await removeBankAccount(account.id);
    setIsConfirming(false);
    if (error) showError(error);
    else showMessage(t('accounts.removed'));
  }

  return (
    <>
      <BankAccountRow
        account={account}
        trailing={
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondary"
            label={t('accounts.removeLabel', { accountName })}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('accounts.removeTitle')}
        message={t('accounts.removeMessage', { accountName })}
        confirmLabel={t('accounts.remove')}
        isLoading={isLoading}
        onConfirm={removeAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function AccountList({ accounts }) {
  const { t } = useTranslation('bills');
  if (accounts.length === 0) {
    return (
      <EmptyState illustration={{ icon: 'business' }} title={t('accounts.empty')} message={t('accounts.emptyHint')} />
    );
  }
  return (
    <>
      <ListGroup>
        {accounts.map((account) => (
          <RemovableAccountRow key={account.id} account={account} />
        ))}
      </ListGroup>
      <Banner icon="lock-closed-outline" message={t('accounts.privacy')} />
    </>
  );
}

function BankAccounts() {
  const { t } = useTranslation('bills');
  const { isAvailable } = useBillPayAvailability();
  const query = useGetBankAccountsQuery();
  return (
    <Screen
      title={t('accounts.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="add"
          label={t('accounts.add')}
          isDisabled={!isAvailable}
          onPress={() => router.navigate('/bills/add-account')}
        />
      }
    >
      <AvailabilityBanner />
      <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
        {(accounts) => <AccountList accounts={accounts} />}
      </QueryContent>
    </Screen>
  );
}

export function BankAccountsScreen() {
  return (
    <BillsGate>
      <BankAccounts />
    </BillsGate>
  );
}
