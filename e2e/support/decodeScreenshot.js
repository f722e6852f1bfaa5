import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without its own binary, zxing-wasm downloads one.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

/** Resolves to the text of each barcode that ZXing finds in a screenshot of `page`, in one of `formats`. */
export async function decodeScreenshot(page, formats) {
  const barcodes = await readBarcodes(await page.screenshot(), { formats });
  return barcodes.map(({ text }) => text);
}
