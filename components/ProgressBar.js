import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** `progress` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ progress, label, tone = 'accent' }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
