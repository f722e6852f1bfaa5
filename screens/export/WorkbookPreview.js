import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { buildExportRows } from '../../domain/export/exportRows.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';

const ROW_COUNT = 3;
const COLUMNS = [
  { name: 'storeName', flex: 4 },
  { name: 'itemName', flex: 3 },
  { name: 'amount', flex: 3, align: 'right' },
];

function PreviewRow({ cells, style, ...textProps }) {
  return (
    <Row gap={SPACING.sm} style={[styles.row, style]}>
      {COLUMNS.map(({ name, flex, align }) => (
        <Text key={name} variant="caption" align={align} numberOfLines={1} style={{ flex }} {...textProps}>
          {cells[name] ?? '–'}
        </Text>
      ))}
    </Row>
  );
}

/** A few cells of the workbook's first rows, which are the oldest invoices of `monthKey`. */
export function WorkbookPreview({ monthKey }) {
  const { t } = useTranslation('export');
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatters();
  const resolveSeller = useSelector(selectSellerResolver);
  const { invoices } = useMonthInvoices([monthKey]);
  const rows = invoices
    .slice(-ROW_COUNT)
    .reverse()
    .flatMap((invoice) => buildExportRows(invoice, resolveSeller(invoice)))
    .slice(0, ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <View aria-hidden style={[styles.table, { borderColor: colors.border }]}>
      <PreviewRow
        cells={t('workbook.columns', { returnObjects: true })}
        weight="600"
        color={tones.green.text}
        style={{ backgroundColor: tones.green.tint }}
      />
      {rows.map((row, index) => (
        <PreviewRow
          key={index}
          cells={{ ...row, amount: row.amount === null ? null : formatNumber(row.amount) }}
          style={{ borderTopWidth: 1, borderColor: colors.border }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.badge },
  row: { paddingHorizontal: 10, paddingVertical: 6 },
});
