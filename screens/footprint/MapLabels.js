import { orderBy } from 'es-toolkit';
import { G, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../constants/typography.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { COUNTIES_BY_CODE, DISTRICTS_BY_CODE } from '../../domain/districts/districts.js';
import { layOutLabels } from './layOutLabels.js';
import { useRegionNames } from './useRegionNames.js';

/** Names as many districts as fit, the most visited first. */
export function DistrictLabels({ map, visitsByDistrict, fontSize }) {
  const { colors } = useTheme();
  const { getShortName } = useRegionNames();
  const shapes = orderBy(map.districts, [({ code }) => visitsByDistrict[code]?.count ?? 0], ['desc']);
  const labels = shapes.map(({ code, x, y }) => ({ code, x, y, text: getShortName(DISTRICTS_BY_CODE[code]) }));
  const texts = layOutLabels(labels, { fontSize, mapWidth: map.width }).map(({ code, x, y, text }) => (
    <SvgText key={code} x={x} y={y + fontSize / 3}>
      {text}
    </SvgText>
  ));

  // The first copy is an outline that keeps the text legible on every shade.
  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize} fontWeight="500" textAnchor="middle">
      <G fill={colors.card} stroke={colors.card} strokeWidth={fontSize / 4} strokeLinejoin="round" opacity={0.8}>
        {texts}
      </G>
      <G fill={colors.text}>{texts}</G>
    </G>
  );
}

/** Names the island counties in their frames. */
export function FrameLabels({ map, fontSize }) {
  const { colors } = useTheme();
  const { getShortName } = useRegionNames();
  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize} fill={colors.secondary}>
      {map.frames
        .filter(({ code }) => COUNTIES_BY_CODE[code])
        .map(({ code, x, y }) => (
          <SvgText key={code} x={x + fontSize / 2} y={y + fontSize * 1.25}>
            {getShortName(COUNTIES_BY_CODE[code])}
          </SvgText>
        ))}
    </G>
  );
}
