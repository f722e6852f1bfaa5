import { orderBy } from 'es-toolkit';
import { G, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../constants/typography.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { COUNTIES_BY_CODE, DISTRICTS_BY_CODE } from '../../domain/districts/districts.js';
import { layOutLabels } from './layOutLabels.js';
import { useRegionNames } from './useRegionNames.js';

// A smaller district would be hidden by its name.
const MIN_LABELLED_RADIUS_EM = 1.15;

/** Names as many districts as fit, the most visited first. A small island's name is in the sea beside it. */
export function DistrictLabels({ map, visitsByDistrict, fontSize }) {
  const { colors } = useTheme();
  const { getShortName } = useRegionNames();
  const shapes = orderBy(map.districts, [({ code }) => visitsByDistrict[code]?.count ?? 0], ['desc']);
  const candidates = shapes.flatMap(({ code, x, y, radius, isIsland }) => {
    const label = { code, x, y, text: getShortName(DISTRICTS_BY_CODE[code]) };
    if (radius >= MIN_LABELLED_RADIUS_EM * fontSize) return [label];
    const offset = radius + fontSize;
    return isIsland ? [{ ...label, y: y + offset + fontSize < map.height ? y + offset : y - offset }] : [];
  });
  const labels = layOutLabels(candidates, { fontSize, mapWidth: map.width });

  function renderLabels(getFill) {
    return labels.map(({ code, x, y, text }) => (
      <SvgText key={code} x={x} y={y + fontSize / 3} fill={getFill(code)}>
        {text}
      </SvgText>
    ));
  }

  // The first copy is an outline that keeps the text legible on every shade.
  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize} fontWeight="500" textAnchor="middle">
      <G stroke={colors.card} strokeWidth={fontSize / 4} strokeLinejoin="round" strokeOpacity={0.85}>
        {renderLabels(() => colors.card)}
      </G>
      {renderLabels((code) => (visitsByDistrict[code] ? colors.text : colors.secondary))}
    </G>
  );
}

/** Names the island counties above their frames. */
export function FrameLabels({ map, fontSize }) {
  const { colors } = useTheme();
  const { getShortName } = useRegionNames();
  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize} fill={colors.secondary}>
      {map.frames
        .filter(({ code }) => COUNTIES_BY_CODE[code])
        .map(({ code, x, y }) => (
          <SvgText key={code} x={x} y={y - fontSize / 4}>
            {getShortName(COUNTIES_BY_CODE[code])}
          </SvgText>
        ))}
    </G>
  );
}
