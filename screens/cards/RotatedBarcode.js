import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII } from '../../constants/layout.js';
import { CardBarcode } from './CardFace.js';

/** A linear barcode along the height of the screen, which gives a long number wider bars. */
export function RotatedBarcode({ card }) {
  const [height, setHeight] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.panel}>
      <View style={[styles.rotated, { width: height }]}>
        <CardBarcode symbology={card.symbology} text={card.cardNumber} isLarge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.white,
  },
  rotated: { transform: [{ rotate: '90deg' }] },
});
