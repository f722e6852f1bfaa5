import { line } from 'd3-shape';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { FONT_FAMILY } from '../../constants/typography.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';

const HEIGHT = 132;
const PADDING = 10;
const AXIS_CHARACTER_WIDTH = 7.5;

/** Maps the extent of sorted `values` onto `start`..`end`. A single value maps to the middle. */
function createLinearScale(values, start, end) {
  const span = values.at(-1) - values[0];
  return (value) => start + (span === 0 ? 0.5 : (value - values[0]) / span) * (end - start);
}

function listExtremes(sortedValues) {
  return uniq([sortedValues[0], sortedValues.at(-1)]);
}

/** Draws one line for each series `{ key, color, prices }`, where `prices` holds `{ date, price }`, oldest first. */
export function PriceChart({ series }) {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const [width, onLayout] = useLayoutWidth();
  const points = series.flatMap(({ prices }) => prices);
  const dateExtremes = listExtremes(points.map(({ date }) => date).sort());
  const priceExtremes = listExtremes(points.map(({ price }) => price).sort((first, second) => first - second));
  const axisWidth = Math.max(...priceExtremes.map((price) => formatNumber(price).length)) * AXIS_CHARACTER_WIDTH + 6;
  const getX = createLinearScale(dateExtremes.map(Date.parse), axisWidth + PADDING, width - PADDING);
  const getY = createLinearScale(priceExtremes, HEIGHT - PADDING, PADDING);

  const description = t('item.chartDescription', {
    startDate: formatDate(dateExtremes[0]),
    endDate: formatDate(dateExtremes.at(-1)),
    lowestPrice: formatMoney(priceExtremes[0]),
    highestPrice: formatMoney(priceExtremes.at(-1)),
  });

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        {priceExtremes.map((price) => (
          <G key={price}>
            <Line
              x1={axisWidth}
              x2={width}
              y1={getY(price)}
              y2={getY(price)}
              stroke={colors.border}
              strokeDasharray="4 4"
            />
            <SvgText y={getY(price) + 4} fontFamily={FONT_FAMILY} fontSize={12} fill={colors.secondary}>
              {formatNumber(price)}
            </SvgText>
          </G>
        ))}
        {series.map(({ key, color, prices }) => {
          const coordinates = prices.map(({ date, price }) => [getX(Date.parse(date)), getY(price)]);
          return (
            <G key={key} fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
              <Path d={line()(coordinates)} strokeWidth={2} />
              {/* A very short segment with round caps is a dot, so that all dots need one native view. */}
              <Path d={coordinates.map(([x, y]) => `M${x} ${y}h0.1`).join('')} strokeWidth={6} />
            </G>
          );
        })}
      </Svg>
      <Row justify={dateExtremes.length > 1 ? 'space-between' : 'center'} style={{ marginLeft: axisWidth }}>
        {dateExtremes.map((date) => (
          <Text key={date} variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {formatDate(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
});
