import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { GUTTER, HEIGHTS, SPACING } from '../constants/layout.js';
import { Icon } from './Icon.js';
import { ListGroupItem } from './ListGroup.js';
import { Row } from './Row.js';

// The list claims only vertical movement, which leaves the iOS back swipe to the navigator.
const PAN_ACTIVATION_OFFSETS = [-2, 2];

function SortableRow({ item, index, itemCount, isDisabled, renderRow, onMove }) {
  const { t } = useTranslation('carriers');
  const startDrag = useReorderableDrag();
  const targetIndexes = { moveUp: index - 1, moveDown: index + 1 };
  const actionNames = Object.keys(targetIndexes).filter(
    (name) => targetIndexes[name] >= 0 && targetIndexes[name] < itemCount,
  );

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (!actionNames.includes(actionName)) return;
    const to = targetIndexes[actionName];
    onMove({ from: index, to });
    AccessibilityInfo.announceForAccessibility(t('sort.moved', { position: to + 1, total: itemCount }));
  }

  const sortProps = !isDisabled && {
    onLongPress: startDrag,
    accessibilityActions: actionNames.map((name) => ({ name, label: t(`sort.${name}`) })),
    onAccessibilityAction: handleAccessibilityAction,
  };

  return (
    <ListGroupItem isFirst={index === 0} isLast={index === itemCount - 1}>
      <Row gap={0}>
        {renderRow(item, { rowProps: { hasChevron: false, style: styles.row, ...sortProps } })}
        <Pressable
          aria-hidden
          testID="drag-handle"
          disabled={isDisabled}
          onPressIn={startDrag}
          style={[styles.handle, isDisabled && styles.disabled]}
        >
          <Icon name="reorder-three-outline" size={24} color="secondary" />
        </Pressable>
      </Row>
    </ListGroupItem>
  );
}

/**
 * A group of rows that the user reorders by a drag handle, a long press or a screen reader's actions. It scrolls, so
 * it belongs in a `Screen` that does not.
 *
 * @param data Items with an `id`.
 * @param renderRow `(item, { rowProps })` returns a pressable `ListRow` with `rowProps`. The list adds the handle.
 * @param onReorder Receives the items in their new order.
 */
export function SortableList({ data, renderRow, onReorder, isDisabled, header, footer }) {
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(PAN_ACTIVATION_OFFSETS), []);

  function moveItem({ from, to }) {
    onReorder(reorderItems(data, from, to));
  }

  return (
    <ReorderableList
      testID="sortable-list"
      data={data}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      onReorder={moveItem}
      renderItem={({ item, index }) => (
        <SortableRow
          item={item}
          index={index}
          itemCount={data.length}
          isDisabled={isDisabled}
          renderRow={renderRow}
          onMove={moveItem}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  row: { flex: 1, paddingRight: 0 },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget + SPACING.xs,
  },
  disabled: { opacity: 0.35 },
});
