import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** One row's part of a group's card. A virtualised list uses it directly. */
export function ListGroupItem({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const surfaceColors = { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.item, surfaceColors, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

/** A card of rows with separators. */
export function ListGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
