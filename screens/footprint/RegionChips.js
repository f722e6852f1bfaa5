import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../components/Chip.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { COUNTIES } from '../../domain/districts/districts.js';
import { useRegionNames } from './useRegionNames.js';

// Part of the previous chip stays visible, to show that the row scrolls back.
const SCROLL_INSET = 72;

/** `countyCode` is null for the whole nation. */
export function RegionChips({ countyCode, onChange }) {
  const { t } = useTranslation('footprint');
  const { getName } = useRegionNames();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [offsetsByCode, setOffsetsByCode] = useState({});
  const selectedOffset = offsetsByCode[countyCode] ?? 0;
  const regions = [
    { code: null, label: t('nation') },
    ...COUNTIES.map((county) => ({ code: county.code, label: getName(county) })),
  ];

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(selectedOffset - SCROLL_INSET, 0), animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function saveOffset(code, { x }) {
    setOffsetsByCode((offsets) => ({ ...offsets, [code]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {regions.map(({ code, label }) => (
        <View key={String(code)} onLayout={({ nativeEvent }) => saveOffset(code, nativeEvent.layout)}>
          <Chip label={label} isSelected={code === countyCode} onPress={() => onChange(code)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
