import { compact, partition } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { CATEGORY_STYLES } from '../constants/categories.js';
import { HEIGHTS, SPACING } from '../constants/layout.js';
import { parseSearchTerms } from '../domain/invoices/searchText.js';
import { getVisibleNumber } from '../domain/prizes.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectSellerResolver } from '../store/sellers/selectors.js';
import { IconTile } from './IconTile.js';
import { PrizeBadge } from './PrizeBadge.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_LISTED_ITEM_COUNT = 6;

/** Returns the names to list, starting with those that match `query`. */
function listItemNames({ items }, query = '') {
  const terms = parseSearchTerms(query);
  const isMatch = (name) => terms.some((term) => parseSearchTerms(name).some((word) => word.includes(term)));
  return partition(compact(items.map(({ name }) => name)), isMatch)
    .flat()
    .slice(0, MAX_LISTED_ITEM_COUNT);
}

/**
 * @param hasDate Shows the date, in a list that is not grouped by day.
 * @param query The search that found the invoice.
 */
export const InvoiceRow = memo(function InvoiceRowContent({ invoice, carrierLabel, today, hasDate, query }) {
  const { t } = useTranslation('invoice');
  const { formatDate, formatInvoiceNumber, formatMoney } = useFormatters();
  const { storeName, category } = useSelector((state) => selectSellerResolver(state)(invoice), shallowEqual);
  const number = formatInvoiceNumber(getVisibleNumber(invoice));
  const itemNames = listItemNames(invoice, query);
  const details = compact([
    hasDate && invoice.date && formatDate(invoice.date),
    carrierLabel ?? invoice.carrierName,
    itemNames.join(t('common:listSeparator')) || invoice.note,
  ]);
  const fallbackDetail = storeName ? number : t(`sources.${invoice.source}`);

  return (
    <Touchable onPress={() => router.navigate(`/invoice/${invoice.id}`)} style={styles.row}>
      <IconTile {...CATEGORY_STYLES[category ?? 'other']} />
      <View style={styles.lines}>
        <Row gap={SPACING.sm}>
          <Text numberOfLines={1} style={styles.label}>
            {storeName ?? number}
          </Text>
          <Text
            weight="600"
            isNumeric
            color={invoice.isVoid ? 'secondary' : 'text'}
            style={invoice.isVoid && styles.voidAmount}
          >
            {invoice.amount === null ? '–' : formatMoney(invoice.amount, invoice.currency)}
          </Text>
        </Row>
        <Row gap={SPACING.sm}>
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.label}>
            {details.join(' · ') || fallbackDetail}
          </Text>
          <PrizeBadge invoice={invoice} today={today} />
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.rowWithSubtitle,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 2 },
  label: { flex: 1 },
  voidAmount: { textDecorationLine: 'line-through' },
});
