import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import mapShapes from '../../assets/mapShapes.generated.json';
import { TapArea } from '../../components/TapArea.js';
import { HEIGHTS } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { findShapeAt, getDistance } from '../../domain/footprint/hitTest.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { DistrictLabels, FrameLabels } from './MapLabels.js';
import { getShade } from './shades.js';

const MAX_HEIGHTS = { nation: 480, county: 380 };
const LABEL_FONT_SIZE = 10.5;
// A smaller visited district is circled, except in the crowded cities of the nationwide map.
const MIN_VISIBLE_RADIUS = 3;
const MARKER_RADIUS = 4.5;
const MARKER_TOUCH_RADIUS = 8;

/** `unitsPerPoint` converts a size on the screen to map units. */
const DistrictShapes = memo(function DistrictShapesContent({ map, visitsByDistrict, unitsPerPoint }) {
  const theme = useTheme();
  const isNation = map === mapShapes.nation;
  return (
    <G strokeLinejoin="round">
      {map.frames.map(({ code, path }) => (
        <Path key={code} d={path} fill="none" stroke={theme.colors.border} strokeWidth={unitsPerPoint} />
      ))}
      {map.districts.map(({ code, path, isIsland }) => {
        const { color, opacity } = getShade(theme, visitsByDistrict[code]?.count);
        return (
          <Path
            key={code}
            testID={`district-${code}`}
            d={path}
            fill={color}
            fillOpacity={opacity}
            stroke={isIsland ? color : theme.colors.card}
            strokeOpacity={isIsland ? opacity : 1}
            strokeWidth={unitsPerPoint * (isNation && !isIsland ? 0.5 : 1)}
          />
        );
      })}
    </G>
  );
});

/** The map of one county, or of the nation when `countyCode` is null. Screen readers read `description`. */
export function DistrictMap({ countyCode, visitsByDistrict, selectedCode, description, onSelect }) {
  const { colors } = useTheme();
  const [availableWidth, onLayout] = useLayoutWidth();
  const map = mapShapes[countyCode ?? 'nation'];
  const unitsPerPoint = Math.max(
    map.width / availableWidth,
    map.height / MAX_HEIGHTS[countyCode ? 'county' : 'nation'],
  );
  const selectedShape = map.districts.find(({ code }) => code === selectedCode);
  const circledShapes = map.districts.filter(
    ({ code, radius, isIsland }) =>
      visitsByDistrict[code] && radius < MIN_VISIBLE_RADIUS * unitsPerPoint && (isIsland || countyCode),
  );
  const Labels = countyCode ? DistrictLabels : FrameLabels;

  function selectDistrictAt({ x, y }) {
    const point = { x: x * unitsPerPoint, y: y * unitsPerPoint };
    const shape =
      circledShapes.find((center) => getDistance(center, point) <= MARKER_TOUCH_RADIUS * unitsPerPoint) ??
      findShapeAt(map.districts, point, (HEIGHTS.touchTarget / 2) * unitsPerPoint);
    onSelect(shape && shape !== selectedShape ? shape.code : null);
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
      <TapArea role="img" aria-label={description} onTap={selectDistrictAt}>
        <Svg
          width={map.width / unitsPerPoint}
          height={map.height / unitsPerPoint}
          viewBox={`0 0 ${map.width} ${map.height}`}
        >
          <DistrictShapes map={map} visitsByDistrict={visitsByDistrict} unitsPerPoint={unitsPerPoint} />
          <G fill="none" strokeLinejoin="round" strokeLinecap="round" strokeWidth={1.5 * unitsPerPoint}>
            {!countyCode && <Path d={map.countyBorders} stroke={colors.card} />}
            {circledShapes.map(({ code, x, y }) => (
              <Circle key={code} cx={x} cy={y} r={MARKER_RADIUS * unitsPerPoint} stroke={colors.accentText} />
            ))}
            {selectedShape && <Path d={selectedShape.path} stroke={colors.text} />}
          </G>
          <Labels map={map} visitsByDistrict={visitsByDistrict} fontSize={LABEL_FONT_SIZE * unitsPerPoint} />
        </Svg>
      </TapArea>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', overflow: 'hidden', marginHorizontal: -10 },
});
