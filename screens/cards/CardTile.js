import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { getCardColor } from '../../constants/cardColors.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII } from '../../constants/layout.js';

/** A thumbnail of a card, for the start of a list row. */
export function CardTile({ card }) {
  return (
    <View style={[styles.tile, { backgroundColor: getCardColor(card.color) }]}>
      <Icon name={card.symbology === 'qr' ? 'qr-code-outline' : 'barcode-outline'} color={FIXED_COLORS.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', width: 52, height: 36, borderRadius: RADII.badge },
});
