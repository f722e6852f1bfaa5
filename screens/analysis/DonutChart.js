import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { TapArea } from '../../components/TapArea.js';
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
  const layouts = layOutSlices(slices);

  function openSliceAt({ x, y }) {
    const isInCenter = Math.hypot(x - radius, y - radius) < radius / 2;
    // Slice angles run clockwise from the top.
    const angle = Math.PI - Math.atan2(x - radius, y - radius);
    if (!isInCenter) layouts.find(({ endAngle }) => angle <= endAngle)?.data.onPress();
  }

  return (
    <View>
      <TapArea aria-hidden testID="donut-chart" onTap={openSliceAt}>
        <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {slices.length === 0 && (
            <Circle r={radius - THICKNESS / 2} fill="none" stroke={colors.inset} strokeWidth={THICKNESS} />
          )}
          {layouts.map((layout) => (
            <Path key={layout.data.key} d={drawArc(layout)} fill={layout.data.color} />
          ))}
        </Svg>
      </TapArea>
      <View accessible style={[StyleSheet.absoluteFill, styles.center]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
