import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';

const TYPES_BY_FORMAT = { QRCode: 'qr', Code39: 'code39', Code128: 'code128', EAN13: 'ean13' };

// Loaded on first use, because jest cannot load the binary.
const loadReader = once(() => {
  const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');
  const wasmAsset = require('zxing-wasm/reader/zxing_reader.wasm');
  // Without `locateFile`, the library downloads the binary from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(wasmAsset).uri } });
  return readBarcodes;
});

/** Decodes the codes in the image at `uri` to `{ text, type }`. Requires WebAssembly, so it runs in a browser. */
export async function decodePhoto(uri) {
  const readBarcodes = loadReader();
  const response = await fetch(uri);
  const results = await readBarcodes(await response.blob(), {
    formats: Object.keys(TYPES_BY_FORMAT),
    textMode: 'Plain',
  });
  return results.map(({ text, format }) => ({ text, type: TYPES_BY_FORMAT[format] }));
}
