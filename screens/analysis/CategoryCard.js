import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ColorSwatch } from '../../components/ColorSwatch.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { CATEGORY_STYLES } from '../../constants/categories.js';
import { HEIGHTS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { buildCategorySlices } from '../../domain/analysis/chartScales.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { DonutChart } from './DonutChart.js';
import { openInvoices } from './navigation.js';

const FALLBACK_TONES = ['teal', 'pink', 'purple', 'blue', 'green'];
const MIN_DONUT_SIZE = 120;
const MAX_DONUT_SIZE = 160;
// A legend that would be narrower moves below the chart.
const MIN_LEGEND_WIDTH = 150;

/** Gives each slice its category's tone, or a fallback when a larger slice already uses it. */
function assignTones(slices) {
  const tones = slices.map(({ category }) => CATEGORY_STYLES[category].tone);
  for (const [index, tone] of tones.entries()) {
    if (tones.indexOf(tone) < index) tones[index] = FALLBACK_TONES.find((fallback) => !tones.includes(fallback));
  }
  return tones;
}

function formatPercent(percent, sliceCount) {
  if (percent === 0) return '<1%';
  return percent === 100 && sliceCount > 1 ? '>99%' : `${percent}%`;
}

function LegendRow({ slice }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Touchable onPress={slice.onPress} style={styles.legendRow}>
      <ColorSwatch color={slice.color} />
      <View style={styles.fill}>
        <Text variant="footnote" weight="500">
          {t(`categories.${slice.category}`)}
        </Text>
        <Text variant="caption" color="secondary" isNumeric>
          {formatMoney(slice.total)}
        </Text>
      </View>
      <Text variant="section" isNumeric>
        {slice.percentText}
      </Text>
    </Touchable>
  );
}

export function CategoryCard({ range, categories, invoiceCount }) {
  const { t } = useTranslation('analysis');
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatters();
  const [cardWidth, onLayout] = useLayoutWidth();
  const categorySlices = buildCategorySlices(categories);
  const sliceTones = assignTones(categorySlices);
  const slices = categorySlices.map((slice, index) => ({
    ...slice,
    key: slice.category,
    percentText: formatPercent(slice.percent, categorySlices.length),
    color: slice.category === 'other' ? colors.outline : tones[sliceTones[index]].solid,
    onPress: () => openInvoices({ range, dimension: 'category', groupKey: slice.keys.join() }),
  }));

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <DonutChart slices={slices} size={clamp(Math.round(cardWidth * 0.36), MIN_DONUT_SIZE, MAX_DONUT_SIZE)}>
        <Text variant="title" weight="700" maxFontSizeMultiplier={1.1}>
          {formatNumber(invoiceCount)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
          {t('invoiceUnit', { count: invoiceCount })}
        </Text>
      </DonutChart>
      <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * PixelRatio.getFontScale() }]}>
        {slices.map((slice) => (
          <LegendRow key={slice.key} slice={slice} />
        ))}
        {slices.length === 0 && (
          <Text variant="footnote" color="secondary">
            {t('noAmounts')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.xl,
    padding: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: HEIGHTS.touchTarget },
  fill: { flex: 1 },
});
