import { clamp } from 'es-toolkit';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { FONT_FAMILY } from '../../constants/typography.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { scaleBars } from '../../domain/analysis/chartScales.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';

const VALUE_HEIGHT = 18;
const VALUE_CHARACTER_WIDTH = 7.4;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.8;

function Bar({ bar, ratio, isTruncated, centerX, barWidth, chartWidth, chartHeight }) {
  const { colors, isDark } = useTheme();
  const { formatNumber } = useFormatters();
  const height = ratio > 0 ? Math.max(ratio * (chartHeight - VALUE_HEIGHT), MIN_BAR_HEIGHT) : EMPTY_BAR_HEIGHT;
  const left = centerX - barWidth / 2;
  const top = chartHeight - height;
  const mutedOpacity = isDark ? 0.42 : 0.22;
  const valueText = formatNumber(Math.round(bar.value));
  const valueRadius = (valueText.length * VALUE_CHARACTER_WIDTH) / 2;

  return (
    <G>
      <Rect
        x={left}
        y={top}
        width={barWidth}
        height={height}
        rx={Math.min(RADII.badge, barWidth / 3, height / 2)}
        fill={ratio > 0 ? colors.accent : colors.border}
        fillOpacity={ratio > 0 && !bar.isHighlighted ? mutedOpacity : 1}
      />
      {isTruncated && <Path d={`M${left - 1} ${top + 20}l${barWidth + 2} -8`} stroke={colors.card} strokeWidth={4} />}
      {ratio > 0 && (bar.isHighlighted || isTruncated) && (
        <SvgText
          x={clamp(centerX, valueRadius, chartWidth - valueRadius)}
          y={top - 5}
          textAnchor="middle"
          fontFamily={FONT_FAMILY}
          fontSize={12}
          fontWeight="600"
          fill={colors.text}
        >
          {valueText}
        </SvgText>
      )}
    </G>
  );
}

/** Each bar is `{ key, label, description, value, isHighlighted, isDisabled, onPress }`. `description` is spoken. */
export function BarChart({ bars, height }) {
  const { colors } = useTheme();
  const [width, onLayout] = useLayoutWidth();
  const columnWidth = width / bars.length;
  const scales = scaleBars(bars.map(({ value }) => value));

  return (
    <View onLayout={onLayout} style={styles.chart}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={height}>
          {bars.map((bar, index) => (
            <Bar
              key={bar.key}
              bar={bar}
              {...scales[index]}
              centerX={(index + 0.5) * columnWidth}
              barWidth={columnWidth * BAR_WIDTH_RATIO}
              chartWidth={width}
              chartHeight={height}
            />
          ))}
        </Svg>
      </View>
      {bars.map(({ key, label, description, isHighlighted, isDisabled, onPress }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={description}
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [
            styles.column,
            { paddingTop: height + SPACING.xs },
            pressed && { backgroundColor: colors.ripple },
          ]}
        >
          <Text
            variant="caption"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            weight={isHighlighted ? '600' : '400'}
            color={isHighlighted ? 'text' : 'secondary'}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  drawing: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  column: { flex: 1, borderRadius: RADII.badge },
});
