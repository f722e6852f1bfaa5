import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII } from '../../constants/layout.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { CardBarcode } from './CardFace.js';

/** A whole screen with a linear barcode along its height, which gives a long number wider bars. */
export function EnlargedBarcode({ card, onClose }) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  useBackHandler(onClose);

  return (
    <Screen
      title={card.storeName}
      onBack={onClose}
      footer={<Button variant="secondary" label={t('done')} onPress={onClose} />}
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.panel}>
        <View style={[styles.rotated, { width: height }]}>
          <CardBarcode symbology={card.symbology} text={card.cardNumber} isLarge />
        </View>
      </View>
    </Screen>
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
