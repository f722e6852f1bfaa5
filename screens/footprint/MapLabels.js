import { orderBy } from 'es-toolkit';
import { G, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../constants/typography.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { COUNTIES_BY_CODE, DISTRICTS_BY_CODE } from '../../domain/districts/districts.js';
import { layOutLabels } from './layOutLabels.js';
import { getShade, SHADES } from './shades.js';
import { useRegionNames } from './useRegionNames.js';

// A smaller district would be hidden by its name.
const MIN_LABELLED_RADIUS_EM = 1.15;

/** Returns the `{ fill, outline }` of a name. On the stronger shades it is reversed out of the shade's colour. */
function getLabelColors(theme, visitCount) {
  const { colors } = theme;
  if (visitCount >= SHADES[1].minVisitCount) return { fill: colors.card, outline: getShade(theme, visitCount).color };
  return { fill: visitCount > 0 ? colors.text : colors.secondary, outline: colors.card };
}

/** Names as many districts as fit, the most visited first. A small island's name is in the sea beside it. */
export function DistrictLabels({ map, visitsByDistrict, fontSize }) {
  const theme = useTheme();
  const { getShortName } = useRegionNames();
  const countVisits = ({ code }) => visitsByDistrict[code]?.count ?? 0;

  const candidates = orderBy(map.districts, [countVisits], ['desc']).flatMap((shape) => {
    const { code, x, y, radius, isIsland } = shape;
    const text = getShortName(DISTRICTS_BY_CODE[code]);
    const label = { code, x, y, text, ...getLabelColors(theme, countVisits(shape)) };
    if (radius >= MIN_LABELLED_RADIUS_EM * fontSize) return [label];
    const offset = radius + fontSize;
    return isIsland ? [{ ...label, y: y + offset + fontSize < map.height ? y + offset : y - offset }] : [];
  });
  const labels = layOutLabels(candidates, { fontSize, mapWidth: map.width });

  // The first copy of a name is an outline that keeps it legible across borders.
  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize} fontWeight="500" textAnchor="middle" strokeLinejoin="round">
      {labels.map(({ code, x, y, text, fill, outline }) => (
        <G key={code} transform={`translate(${x} ${y + fontSize / 3})`}>
          <SvgText fill={outline} stroke={outline} strokeWidth={fontSize / 4} strokeOpacity={0.85}>
            {text}
          </SvgText>
          <SvgText fill={fill}>{text}</SvgText>
        </G>
      ))}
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
