import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { RADII } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';

/** `progress` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ progress, label, tone = 'accent' }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        aria-busy={false}
        progress={clamp(progress, 0, 1)}
        color={tones[tone].solid}
        fillStyle={styles.bar}
        style={[styles.bar, { backgroundColor: colors.border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
