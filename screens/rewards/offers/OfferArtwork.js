import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Icon } from '../../../components/Icon.js';
import { CATEGORY_STYLES } from '../../../constants/categories.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

export function OfferArtwork({ category, height, children }) {
  const { icon, tone } = CATEGORY_STYLES[category] ?? CATEGORY_STYLES.other;
  const { text, tint, solid } = useTheme().tones[tone];
  return (
    <View style={[styles.artwork, { height, backgroundColor: tint }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G fill={solid} opacity={0.14}>
          <Circle cx="8%" cy="95%" r={height * 0.5} />
          <Circle cx="94%" cy="8%" r={height * 0.38} />
          <Circle cx="76%" cy="74%" r={height * 0.07} />
          <Circle cx="25%" cy="24%" r={height * 0.05} />
        </G>
      </Svg>
      <Icon name={icon.replace('-outline', '')} size={height * 0.44} color={text} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
