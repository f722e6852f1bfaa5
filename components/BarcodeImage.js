import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../constants/colors.js';
import { buildBarcodePath } from '../domain/barcodePath.js';
import { encodeBarcode } from '../services/encodeBarcode.js';

// Wider modules make a short barcode too large for a handheld scanner's beam.
const MAX_MODULE_WIDTH = 3;

/**
 * A black-on-white barcode with its quiet zone. A linear one fills the available width; a QR code is a centred square.
 * `text` must be valid for `symbology`, which is `code128`, `code39`, `ean13` or `qr`.
 */
export function BarcodeImage({ symbology, text, height }) {
  const { t } = useTranslation('cards');
  const rows = useMemo(() => encodeBarcode(symbology, text), [symbology, text]);
  const columnCount = rows[0].length;
  const maxWidth = symbology === 'qr' ? height : columnCount * MAX_MODULE_WIDTH;

  return (
    <View accessible role="img" aria-label={t('barcodeLabel', { text })} style={[styles.image, { height, maxWidth }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columnCount} ${rows.length}`}
        preserveAspectRatio={symbology === 'qr' ? 'xMidYMid meet' : 'none'}
      >
        <Path d={buildBarcodePath(rows)} fill={FIXED_COLORS.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: 'center', width: '100%', backgroundColor: FIXED_COLORS.white },
});
