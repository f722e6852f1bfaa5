import { chunk, range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemTile } from './ItemTile.js';

const GAP = 10;
const COLUMN_COUNTS = { theme: 2, exportService: 1, goods: 2, petFood: 3, petToy: 3 };
const LARGE_FONT_SCALE = 1.3;

/** Lays out shop items of one kind in columns, one fewer when the text is large. */
export function ItemGrid({ items, onSelect }) {
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(COLUMN_COUNTS[items[0].kind] - (fontScale >= LARGE_FONT_SCALE ? 1 : 0), 1);

  return (
    <View style={styles.grid}>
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
