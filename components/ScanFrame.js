import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../constants/colors.js';
import { RADII } from '../constants/layout.js';

const LINE_WIDTH = 4;
const CORNER_STYLES = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
};

/** The corners that show where to aim, positioned absolutely by `style`. Codes are read anywhere in the preview. */
export function ScanFrame({ style }) {
  return (
    <View style={[styles.frame, style]}>
      {Object.entries(CORNER_STYLES).map(([name, cornerStyle]) => (
        <View key={name} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: RADII.button,
    borderColor: FIXED_COLORS.white,
  },
});
