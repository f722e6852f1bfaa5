import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';

const THICKNESS = 20;
// A smaller slice could be neither seen nor tapped.
const MIN_SLICE_PERCENT = 2.5;

const layOutSlices = pie()
  .sort(null)
  .padAngle(0.045)
  .value(({ percent }) => Math.max(percent, MIN_SLICE_PERCENT));

/** Each slice is `{ key, percent, color, onPress }`. Screen readers get `children`, and the legend beside the chart. */
export function DonutChart({ slices, size, children }) {
  const { colors } = useTheme();
  const radius = size / 2;
  const drawArc = arc()
    .innerRadius(radius - THICKNESS)
    .outerRadius(radius)
    .cornerRadius(2);

  return (
    <View>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {slices.length === 0 && (
            <Circle r={radius - THICKNESS / 2} fill="none" stroke={colors.inset} strokeWidth={THICKNESS} />
          )}
          {layOutSlices(slices).map((layout) => (
            <Path key={layout.data.key} d={drawArc(layout)} fill={layout.data.color} onPress={layout.data.onPress} />
          ))}
        </Svg>
      </View>
      <View accessible style={[StyleSheet.absoluteFill, styles.center]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
