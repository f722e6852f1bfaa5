import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { noop, TimeoutError, withTimeout } from 'es-toolkit';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { ApiError } from '../core/errors.js';

// The first language is the primary one, and the invoice number is Latin.
const LANGUAGES = ['eng', 'chi_tra'];
// Page segmentation separates the text from the barcodes. `debug_file` keeps diagnostics out of the server's log.
const RECOGNITION_OPTIONS = { tessedit_pageseg_mode: PSM.AUTO, rotateAuto: true, debug_file: '/dev/null' };
// Tesseract inserts spaces between Chinese characters.
const CHINESE_SPACE_PATTERN = /(?<=\p{Script=Han}) +(?=\p{Script=Han})/gu;

const require = createRequire(import.meta.url);

async function startWorker() {
  // Tesseract reads all languages from one directory, but each is a package of its own.
  const langPath = await mkdtemp(path.join(tmpdir(), 'piaoji-tessdata-'));
  try {
    for (const language of LANGUAGES) {
      const fileName = `${language}.traineddata.gz`;
      const filePath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
      await copyFile(filePath, path.join(langPath, fileName));
    }
    // A failed job already rejects its promise; without `errorHandler` it also throws outside of it.
    return await createWorker(LANGUAGES, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none', errorHandler: noop });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Resolves to the lines of text in `image`. Each image has its own worker, so none of it stays in memory. */
export async function recognizeLines(image, timeoutMs) {
  const worker = await startWorker();
  try {
    const { data } = await withTimeout(() => worker.recognize(image, RECOGNITION_OPTIONS), timeoutMs);
    return data.text
      .replace(CHINESE_SPACE_PATTERN, '')
      .split('\n')
      .filter((line) => line.trim() !== '');
  } catch (error) {
    if (error instanceof TimeoutError) {
      throw new ApiError(422, 'OCR_TIMEOUT', `recognition exceeded ${timeoutMs} ms`);
    }
    throw new ApiError(400, 'OCR_IMAGE_INVALID', `image could not be decoded: ${error}`);
  } finally {
    await worker.terminate();
  }
}
