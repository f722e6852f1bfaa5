import { chunk, range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth.js';
import { ItemTile } from './ItemTile.js';

const GAP = 10;
const MIN_COLUMN_WIDTHS = { theme: 140, goods: 140, petFood: 108, petToy: 108, exportService: Infinity };

/** Lays out shop items of one kind in as many columns as the width and the text size allow. */
export function ItemGrid({ items, onSelect }) {
  const [width, onLayout] = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const minColumnWidth = MIN_COLUMN_WIDTHS[items[0].kind] * Math.max(fontScale, 1);
  const columnCount = Math.max(Math.floor(width / minColumnWidth), 1);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {chunk(items, columnCount).map((rowItems) => (
        <View key={rowItems[0].id} style={styles.row}>
          {range(columnCount).map((index) => (
            <View key={index} style={styles.cell}>
              {rowItems[index] && <ItemTile item={rowItems[index]} onPress={() => onSelect(rowItems[index].id)} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
});
