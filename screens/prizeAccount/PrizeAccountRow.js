import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { useBankName } from '../../hooks/useBankName.js';
import { usePrizeAccount } from '../../hooks/usePrizeAccount.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';
import { StatusBadge } from './StatusBadge.js';

export function PrizeAccountRow() {
  const { t } = useTranslation('prizeAccount');
  const getBankName = useBankName();
  const { data: account } = usePrizeAccount();
  return (
    <ListRow
      icon="business-outline"
      tone="gold"
      title={t('title')}
      subtitle={account?.bankCode && `${getBankName(account.bankCode)} ${formatLastDigits(account.accountMasked)}`}
      trailing={account && <StatusBadge status={account.status} />}
      onPress={() => router.navigate('/prize-account')}
    />
  );
}
