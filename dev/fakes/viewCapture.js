import { Buffer } from 'buffer';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

export function createFakeViewCapture(files) {
  return {
    capturePng: () => files.writeCacheFile('capture.png', new Uint8Array(Buffer.from(ONE_PIXEL_PNG, 'base64'))),
  };
}
