// A barcode is encoded as its rows of modules, "1" for black and "0" for white. A linear barcode has one row.
import { chunk, memoize, noop, range } from 'es-toolkit';
import { code128, code39, ean13, qrcode } from './barcodeEncoders.generated.js';

const LINEAR_ENCODERS = { code128, code39, ean13 };
const LINEAR_QUIET_ZONE = '0'.repeat(11);
const QR_QUIET_ZONE = '0'.repeat(4);
// At scale 1, bwip-js draws a linear module 1 unit wide and a QR module 2 units wide.
const QR_MODULE_SIZE = 2;

/** Runs a bwip-js `encoder` on a drawing context that records its shapes. */
function recordShapes(encoder, text) {
  const shapes = { width: 0, bars: [], polygons: [] };
  const drawingContext = {
    scale: noop,
    init: (width) => Object.assign(shapes, { width }),
    line: (centerX, _top, _endX, _bottom, width) => shapes.bars.push({ start: centerX - Math.ceil(width / 2), width }),
    polygon: (points) => shapes.polygons.push(points),
    fill: noop,
    end: () => shapes,
  };
  return encoder({ text, scale: 1, inkspread: 0 }, drawingContext);
}

function encodeLinear(symbology, text) {
  let modules = '';
  for (const { start, width } of recordShapes(LINEAR_ENCODERS[symbology], text).bars) {
    modules = modules.padEnd(start, '0') + '1'.repeat(width);
  }
  return [LINEAR_QUIET_ZONE + modules + LINEAR_QUIET_ZONE];
}

/** Rasterizes one row by the even-odd rule: the colour changes at each polygon edge that crosses the row. */
function rasterizeRow(polygons, rowIndex, size) {
  const centerY = (rowIndex + 0.5) * QR_MODULE_SIZE;
  const crossingPoints = polygons.flatMap((points) =>
    points.filter(([, y], index) => y < centerY !== points.at(index - 1)[1] < centerY),
  );
  const edgeColumns = crossingPoints.map(([x]) => x / QR_MODULE_SIZE).sort((first, second) => first - second);
  let modules = '';
  for (const [start, end] of chunk(edgeColumns, 2)) modules = modules.padEnd(start, '0').padEnd(end, '1');
  return modules.padEnd(size, '0');
}

function encodeQr(text) {
  const { width, polygons } = recordShapes(qrcode, text);
  const size = width / QR_MODULE_SIZE;
  const rows = range(size).map((rowIndex) => QR_QUIET_ZONE + rasterizeRow(polygons, rowIndex, size) + QR_QUIET_ZONE);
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
