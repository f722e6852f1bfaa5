import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { ThemeProvider, useTheme } from '../../../contexts/ThemeContext.js';

const ROW_OFFSETS = [56, 75];

function MiniatureScreen() {
  const { colors } = useTheme();
  return (
    <View style={[styles.half, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 80 100">
        <Rect x={9} y={10} width={24} height={5} rx={2.5} fill={colors.text} />
        <Rect x={57} y={8.5} width={14} height={8} rx={4} fill={colors.accentTint} />
        <Rect x={8} y={22} width={64} height={30} rx={7} fill={colors.accent} />
        <Path d="M16 31h14" stroke={colors.onAccent} strokeWidth={2.5} strokeLinecap="round" opacity={0.7} />
        <Path d="M17.5 41h26" stroke={colors.onAccent} strokeWidth={6} strokeLinecap="round" />
        {ROW_OFFSETS.map((offset) => (
          <G key={offset} transform={`translate(8 ${offset})`}>
            <Rect width={64} height={16} rx={5} fill={colors.card} stroke={colors.border} strokeWidth={0.7} />
            <Rect x={4} y={3.5} width={9} height={9} rx={3} fill={colors.accentTint} />
            <Rect x={17} y={6.5} width={22} height={3} rx={1.5} fill={colors.outline} />
            <Rect x={50} y={6.5} width={9} height={3} rx={1.5} fill={colors.accentText} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** A miniature of the app in a theme: light on the left, dark on the right. */
export function ThemePreview({ themeId }) {
  return (
    <View aria-hidden style={styles.preview}>
      <ThemeProvider themeId={themeId} isDark={false}>
        <MiniatureScreen />
      </ThemeProvider>
      <ThemeProvider themeId={themeId} isDark>
        <MiniatureScreen />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', width: '100%', aspectRatio: 1.6 },
  half: { flex: 1 },
});
