import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { Text } from './Text.js';

/** Shows a `summarizeInvoices` result: the large NT$ total with an optional `badge`, the count and foreign amounts. */
export function SpendingTotal({ summary, badge }) {
  const { t } = useTranslation('passbook');
  const { formatMoney } = useFormatters();
  const foreignAmounts = Object.entries(summary.foreignTotals).map(([currency, amount]) =>
    t('plusForeign', { amount: formatMoney(amount, currency) }),
  );

  return (
    <View>
      <View style={styles.total}>
        <Text variant="display">{formatMoney(summary.total)}</Text>
        {badge}
      </View>
      <Text variant="caption" color="secondary">
        {[t('invoiceCount', { count: summary.count }), ...foreignAmounts].join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, marginBottom: 2 },
});
