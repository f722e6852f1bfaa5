import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../constants/layout.js';
import { summarizeInvoices } from '../domain/invoices/totals.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useToday } from '../hooks/useToday.js';
import { InvoiceRow } from './InvoiceRow.js';
import { ListGroupItem } from './ListGroup.js';
import { PullToRefresh } from './PullToRefresh.js';
import { SectionHeader } from './SectionHeader.js';

// Anchoring would scroll past an invoice that is added at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

/** Flattens invoices into headings and rows. Invoices without a date are grouped by period. */
function buildListItems(invoices) {
  const groups = groupBy(invoices, ({ date, periodId }) => date ?? periodId);
  return Object.entries(groups).flatMap(([groupKey, group]) => [
    { type: 'heading', key: groupKey, invoices: group },
    ...group.map((invoice, index) => ({
      type: 'row',
      key: invoice.id,
      invoice,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}

function GroupHeading({ invoices, hasYear }) {
  const { t } = useTranslation('invoice');
  const { formatDate, formatDayWithWeekday, formatMoney, formatPeriod } = useFormatters();
  const [{ date, periodId }] = invoices;
  const formatDay = hasYear ? formatDate : formatDayWithWeekday;
  const { total } = summarizeInvoices(invoices);
  return (
    <SectionHeader
      title={date ? formatDay(date) : `${formatPeriod(periodId)} · ${t('noDate')}`}
      value={total !== 0 && formatMoney(total)}
      style={styles.heading}
    />
  );
}

/**
 * A virtualised list of `invoices`, in their order, grouped by day. It fills a `Screen` that is not scrollable.
 *
 * @param hasYear Shows the year in each day's heading, for a list that spans years.
 * @param emptyState Shown below `header` when there are no invoices.
 */
export function InvoiceList({ ref, invoices, header, emptyState, hasYear, onRefresh }) {
  const today = useToday();
  const listItems = useMemo(() => buildListItems(invoices), [invoices]);

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'heading') return <GroupHeading invoices={item.invoices} hasYear={hasYear} />;
      return (
        <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <InvoiceRow invoice={item.invoice} today={today} />
        </ListGroupItem>
      );
    },
    [hasYear, today],
  );

  return (
    <FlashList
      ref={ref}
      data={listItems}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
  heading: { marginTop: 0, marginBottom: 0, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  emptyState: { paddingTop: SPACING.lg },
});
