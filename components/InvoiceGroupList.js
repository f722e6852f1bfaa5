import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../constants/layout.js';
import { useCarrierLabels } from '../hooks/useCarrierLabels.js';
import { useToday } from '../hooks/useToday.js';
import { InvoiceRow } from './InvoiceRow.js';
import { ListGroupItem } from './ListGroup.js';
import { PullToRefresh } from './PullToRefresh.js';
import { SectionHeader } from './SectionHeader.js';

// Anchoring would scroll past an invoice that is added at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

function buildListItems(groups) {
  return Object.entries(groups).flatMap(([groupKey, invoices]) => [
    { type: 'heading', key: groupKey, invoices },
    ...invoices.map((invoice, index) => ({
      type: 'row',
      key: invoice.id,
      invoice,
      isFirst: index === 0,
      isLast: index === invoices.length - 1,
    })),
  ]);
}

/**
 * A virtualised list of invoices under headings. It fills a `Screen` that is not scrollable.
 *
 * @param groups Arrays of invoices, by group key.
 * @param getHeading `(invoices, groupKey)` returns the props of a group's `SectionHeader`.
 * @param rowProps Further props of each `InvoiceRow`.
 * @param emptyState Shown below `header` when there are no groups.
 */
export function InvoiceGroupList({ ref, groups, getHeading, rowProps, header, emptyState, onRefresh }) {
  const today = useToday();
  const carrierLabels = useCarrierLabels();
  const listItems = useMemo(() => buildListItems(groups), [groups]);

  function renderItem({ item }) {
    if (item.type === 'heading')
      return <SectionHeader {...getHeading(item.invoices, item.key)} style={styles.heading} />;
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <InvoiceRow
          invoice={item.invoice}
          carrierLabel={carrierLabels.get(item.invoice.carrierId)}
          today={today}
          {...rowProps}
        />
      </ListGroupItem>
    );
  }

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
