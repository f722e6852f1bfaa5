import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';

/** An icon on a rounded tint. The tone `prize` is the solid gold tile of a win. */
export function IconTile({ icon, tone = 'accent', size = 38 }) {
  const { colors, tones } = useTheme();
  const { tint, text } = tone === 'prize' ? { tint: colors.gold, text: colors.onGold } : tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
