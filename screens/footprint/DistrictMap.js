import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import mapShapes from '../../assets/mapShapes.generated.json';
import { HEIGHTS } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { DistrictLabels, FrameLabels } from './MapLabels.js';
import { getShade } from './shades.js';

const MAX_HEIGHTS = { nation: 480, county: 380 };
const LABEL_FONT_SIZE = 10.5;
// A smaller visited district is circled, except in the crowded cities of the nationwide map.
const MIN_VISIBLE_RADIUS = 3;

/** `unitsPerPoint` converts a size on the screen to map units. */
const DistrictShapes = memo(function DistrictShapesContent({ map, visitsByDistrict, unitsPerPoint, onSelect }) {
  const theme = useTheme();
  const isNation = map === mapShapes.nation;
  const markerRadius = MIN_VISIBLE_RADIUS * unitsPerPoint;
  const touchRadius = (HEIGHTS.touchTarget / 2) * unitsPerPoint;
  return (
    <G strokeLinejoin="round">
      {map.frames.map(({ code, path }) => (
        <Path key={code} d={path} fill="none" stroke={theme.colors.border} strokeWidth={unitsPerPoint} />
      ))}
      {/* An island is too small to tap, so the sea around it responds too. */}
      {map.districts
        .filter(({ isIsland }) => isIsland)
        .map(({ code, x, y }) => (
          <Circle key={code} cx={x} cy={y} r={touchRadius} fill="transparent" onPress={() => onSelect(code)} />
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
            onPress={() => onSelect(code)}
          />
        );
      })}
      {map.districts
        .filter(
          ({ code, radius, isIsland }) => visitsByDistrict[code] && radius < markerRadius && (isIsland || !isNation),
        )
        .map(({ code, x, y }) => (
          <Circle
            key={code}
            cx={x}
            cy={y}
            r={markerRadius * 1.5}
            fill="transparent"
            stroke={theme.colors.accentText}
            strokeWidth={unitsPerPoint}
            onPress={() => onSelect(code)}
          />
        ))}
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
  const canvas = {
    width: map.width / unitsPerPoint,
    height: map.height / unitsPerPoint,
    viewBox: `0 0 ${map.width} ${map.height}`,
  };
  const selectedShape = map.districts.find(({ code }) => code === selectedCode);
  const Labels = countyCode ? DistrictLabels : FrameLabels;

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout} style={styles.container}>
      <View>
        <Svg {...canvas}>
          <DistrictShapes
            map={map}
            visitsByDistrict={visitsByDistrict}
            unitsPerPoint={unitsPerPoint}
            onSelect={onSelect}
          />
        </Svg>
        {/* On a phone an SVG element takes touches even without a fill, so lines and labels have their own layer. */}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Svg {...canvas}>
            <G fill="none" strokeLinejoin="round" strokeLinecap="round" strokeWidth={1.5 * unitsPerPoint}>
              {!countyCode && <Path d={map.countyBorders} stroke={colors.card} />}
              {selectedShape && <Path d={selectedShape.path} stroke={colors.text} />}
            </G>
            <Labels map={map} visitsByDistrict={visitsByDistrict} fontSize={LABEL_FONT_SIZE * unitsPerPoint} />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', overflow: 'hidden', marginHorizontal: -10 },
  overlay: { pointerEvents: 'none' },
});
