import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../constants/colors.js';

const CORNER_SIZE = 40;
const CORNER_PATH = 'M4 36V18A14 14 0 0 1 18 4h18';
const CORNER_STYLES = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
};

/** The corners that show where to aim, positioned absolutely by `style`. Codes are read anywhere in the preview. */
export function ScanFrame({ style }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {Object.entries(CORNER_STYLES).map(([name, cornerStyle]) => (
        <View key={name} style={[styles.corner, cornerStyle]}>
          <Svg width={CORNER_SIZE} height={CORNER_SIZE} fill="none" strokeLinecap="round">
            {/* The outline keeps the corner visible over white paper. */}
            <Path d={CORNER_PATH} stroke={FIXED_COLORS.black} strokeOpacity={0.35} strokeWidth={7} />
            <Path d={CORNER_PATH} stroke={FIXED_COLORS.white} strokeWidth={4} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  corner: { position: 'absolute' },
});
