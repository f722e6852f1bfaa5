import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { InvoiceNumber } from '../../components/InvoiceNumber.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getUnlistedAmount } from '../../domain/amounts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';

// iOS cannot draw a dashed border on one side only.
function DashedRule() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.border} strokeWidth={1.5} strokeDasharray="4 4" />
    </Svg>
  );
}

function ItemLine({ name, qty = null, unitPrice = null, amount, color }) {
  const { formatNumber } = useFormatters();
  return (
    <Row accessible style={styles.itemLine}>
      <Text weight="400" color={color} style={styles.label}>
        {name}
      </Text>
      {qty !== null && unitPrice !== null && (
        <Text variant="caption" color="secondary">
          {`${formatNumber(qty)} × ${formatNumber(unitPrice)}`}
        </Text>
      )}
      <Text isNumeric align="right" color={color} style={styles.itemAmount}>
        {amount === null ? '–' : formatNumber(amount)}
      </Text>
    </Row>
  );
}

export function ReceiptCard({ invoice }) {
  const { t } = useTranslation('invoice');
  const { formatDate, formatMoney, formatPeriod } = useFormatters();
  const { storeName } = useSelector(selectSellerResolver)(invoice);
  const unlistedAmount = getUnlistedAmount(invoice);

  return (
    <Card>
      <View style={styles.heading}>
        {storeName && (
          <Text variant="title" align="center">
            {storeName}
          </Text>
        )}
        <InvoiceNumber invoice={invoice} />
        <Text variant="caption" color="secondary">
          {`${formatPeriod(invoice.periodId)} · ${invoice.date ? formatDate(invoice.date) : t('noDate')}`}
        </Text>
      </View>
      <DashedRule />
      {invoice.items.map((item, index) => (
        <ItemLine key={index} {...item} name={item.name || t('unnamedItem')} />
      ))}
      {unlistedAmount !== 0 && (
        <ItemLine
          color="secondary"
          name={t(unlistedAmount > 0 ? 'unlistedItems' : 'unlistedDiscount')}
          amount={unlistedAmount}
        />
      )}
      {invoice.items.length === 0 && (
        <Text variant="footnote" color="secondary" align="center">
          {t('noItems')}
        </Text>
      )}
      <DashedRule />
      <Row accessible>
        <Text weight="700" style={styles.label}>
          {t('total')}
        </Text>
        {invoice.amount === null ? (
          <Text color="secondary" align="right" style={styles.label}>
            {t('notRecorded')}
          </Text>
        ) : (
          <Text variant="headline">{formatMoney(invoice.amount, invoice.currency)}</Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
  itemLine: { alignItems: 'baseline' },
  label: { flex: 1 },
  itemAmount: { minWidth: 48 },
});
