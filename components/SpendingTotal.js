import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { Text } from './Text.js';

/**
 * Shows a `summarizeInvoices` result: the large NT$ total, the count and foreign amounts.
 *
 * @param badge An element beside the total.
 * @param remark Text that follows the count.
 */
export function SpendingTotal({ summary, badge, remark }) {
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
        {compact([t('invoiceCount', { count: summary.count }), remark, ...foreignAmounts]).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, marginBottom: 2 },
});
