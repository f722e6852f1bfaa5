// A barcode is encoded as its rows of modules, "1" for black and "0" for white. A linear barcode has one row.
import bwipjs from '@bwip-js/react-native';
import { chunk, memoize } from 'es-toolkit';

const LINEAR_QUIET_ZONE = '0'.repeat(11);
const QR_QUIET_ZONE = '0'.repeat(4);

function encodeLinear(symbology, text) {
  // `sbs` holds the widths of the bars and spaces, starting with a bar.
  const [{ sbs }] = bwipjs.raw(symbology, text, {});
  const modules = sbs.map((width, index) => (index % 2 === 0 ? '1' : '0').repeat(width)).join('');
  return [LINEAR_QUIET_ZONE + modules + LINEAR_QUIET_ZONE];
}

function encodeQr(text) {
  const [{ pixs, pixx: size }] = bwipjs.raw('qrcode', text, {});
  const rows = chunk(pixs, size).map((modules) => QR_QUIET_ZONE + modules.join('') + QR_QUIET_ZONE);
  const quietRows = Array(QR_QUIET_ZONE.length).fill('0'.repeat(rows[0].length));
  return [...quietRows, ...rows, ...quietRows];
}

// A QR code takes tens of milliseconds without a JIT, and the carousel, the card and the widget draw the same one.
const encodeQrOnce = memoize(encodeQr);

/**
 * Returns the rows of a barcode, quiet zone included. Throws when `symbology` cannot encode `text`.
 *
 * @param {'code128' | 'code39' | 'ean13' | 'qr'} symbology
 */
export function encodeBarcode(symbology, text) {
  return symbology === 'qr' ? encodeQrOnce(text) : encodeLinear(symbology, text);
}
