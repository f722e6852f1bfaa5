import { View } from 'react-native';

/** The colour key of a chart's or a map's legend. */
export function ColorSwatch({ color, opacity }) {
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color, opacity }} />;
}
