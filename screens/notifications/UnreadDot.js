import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function UnreadDot({ style }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.accent }, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADII.pill, pointerEvents: 'none' },
});
