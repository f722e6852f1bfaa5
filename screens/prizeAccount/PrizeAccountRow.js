import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { usePrizeAccount } from '../../hooks/usePrizeAccount.js';

export function PrizeAccountRow() {
  const { t } = useTranslation('prizeAccount');
  const { data: account } = usePrizeAccount();
  return (
    <ListRow
      icon="business-outline"
      tone="gold"
      title={t('title')}
      value={account && t(`statuses.${account.status}`)}
      onPress={() => router.push('/prize-account')}
    />
  );
}
