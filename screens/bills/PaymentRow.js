import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { BILL_TYPE_TILES, PAYMENT_STATUS_BADGES } from './billAppearance.js';

export function PaymentRow({ payment: { id, billType, amount, status, createdAt } }) {
  const { t } = useTranslation('bills');
  const { formatMoney, formatTimestampDate } = useFormatters();
  return (
    <ListRow
      {...BILL_TYPE_TILES[billType]}
      title={t(`types.${billType}`)}
      subtitle={formatTimestampDate(createdAt)}
      hasChevron={false}
      onPress={() => router.navigate(`/bills/${id}`)}
      trailing={
        <View style={styles.trailing}>
          <Text weight="600" isNumeric color={status === 'failed' ? 'secondary' : 'text'}>
            {formatMoney(amount)}
          </Text>
          <Badge tone={PAYMENT_STATUS_BADGES[status].tone} label={t(`statuses.${status}`)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
