import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../constants/layout.js';
import { ListGroupItem } from './ListGroup.js';
import { PullToRefresh } from './PullToRefresh.js';

/**
 * A `ListGroup` of any length. It scrolls, so it belongs in a `Screen` that does not. Other props go to `FlashList`.
 *
 * @param renderRow `(item, index)` returns one row.
 * @param header Elements that scroll above the rows.
 * @param onRefresh Enables pull to refresh; returns a promise.
 */
export function VirtualListGroup({ data, renderRow, header, onRefresh, ...listProps }) {
  return (
    <FlashList
      data={data}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </ListGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponentStyle={styles.footer}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      // Otherwise a row that is added at the top appears outside the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
