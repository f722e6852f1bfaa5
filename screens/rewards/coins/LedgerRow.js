import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { Text } from '../../../components/Text.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useLocalizer } from '../useLocalizer.js';

const REASON_STYLES = {
  task: { icon: 'ribbon-outline', tone: 'green' },
  referral: { icon: 'people-outline', tone: 'blue' },
  extraPrize: { icon: 'sparkles-outline', tone: 'purple' },
  petGift: { icon: 'gift-outline', tone: 'pink' },
  purchase: { icon: 'bag-handle-outline', tone: 'orange' },
  refund: { icon: 'arrow-undo-outline', tone: 'teal' },
  adjustment: { icon: 'swap-vertical-outline', tone: 'neutral' },
};

export function LedgerRow({ entry: { amount, reason, label, invoiceId, createdAt } }) {
  const { t } = useTranslation('rewards');
  const { formatTimestampDate, formatNumber } = useFormatters();
  const localize = useLocalizer();
  const date = formatTimestampDate(createdAt);
  const isCredit = amount > 0;
  return (
    <ListRow
      accessible
      {...REASON_STYLES[reason]}
      title={label ? localize(label) : t(`coins.reasons.${reason}`)}
      subtitle={reason === 'refund' ? t('coins.refunded', { date }) : date}
      trailing={
        <Text weight="700" color={isCredit ? 'goldText' : 'text'} isNumeric>
          {`${isCredit ? '+' : ''}${formatNumber(amount)}`}
        </Text>
      }
      onPress={invoiceId ? () => router.navigate(`/invoice/${invoiceId}`) : undefined}
    />
  );
}
