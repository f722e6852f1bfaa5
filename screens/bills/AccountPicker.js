import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { ListGroup } from '../../components/ListGroup.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useBankName } from '../../hooks/useBankName.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';
import { BankAccountRow } from './BankAccountRow.js';

/** Shows the paying `account`, and lets the user choose another of `query`'s accounts or add one. */
export function AccountPicker({ query, account, onSelect }) {
  const { t } = useTranslation('bills');
  const getBankName = useBankName();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!query.data && query.isError) {
    const action = { label: t('common:retry'), onPress: () => query.refetch() };
    return <Banner tone="orange" message={t('accounts.loadFailed')} action={action} />;
  }
  if (!query.data) return <Skeleton rowCount={1} />;
  if (!account) return <Banner message={t('accounts.required')} />;

  function openAccountForm() {
    // Without a choice the first account pays, which will be the new one.
    onSelect(null);
    router.navigate('/bills/add-account');
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SectionHeader title={t('fields.account')} action={{ label: t('accounts.addShort'), onPress: openAccountForm }} />
      <ListGroup>
        <BankAccountRow account={account} onPress={openSheet} />
      </ListGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('fields.account')}
        options={query.data.map(({ id, bankCode, accountMasked }) => ({
          value: id,
          label: getBankName(bankCode),
          subtitle: formatLastDigits(accountMasked),
        }))}
        value={account.id}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
