// The child process of readPdfNumbers.js. For each page of the PDF files in its arguments, it prints one line of
// JSON: `{ fileIndex, numbers }`.
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const INVOICE_NUMBER_PATTERN = /[A-Z]{2}\d{8}/g;
const TRAILER_BYTE_COUNT = 1024;
const PAGES_PER_CLEANUP = 100;
const CMAP_DIRECTORY = fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')));

async function openPdf(filePath) {
  const bytes = await readFile(filePath);
  // PDF.js recovers what it can from a truncated file without reporting it.
  if (!bytes.subarray(-TRAILER_BYTE_COUNT).includes('%%EOF')) throw new Error(`${filePath} has no PDF trailer`);
  return getDocument({
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    cMapUrl: CMAP_DIRECTORY,
    stopAtErrors: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

async function readPageNumbers(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  // A number can be split over text items, or have a space or a dash after its letters.
  const text = items.map(({ str }) => str).join('');
  return text.replace(/[\s-]/g, '').match(INVOICE_NUMBER_PATTERN) ?? [];
}

async function* generateLines(filePaths) {
  for (const [fileIndex, filePath] of filePaths.entries()) {
    const pdf = await openPdf(filePath);
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      yield `${JSON.stringify({ fileIndex, numbers: await readPageNumbers(pdf, pageNumber) })}\n`;
      // PDF.js caches data for every page that it has read.
      if (pageNumber % PAGES_PER_CLEANUP === 0) await pdf.cleanup();
    }
    await pdf.destroy();
  }
}

await pipeline(generateLines(process.argv.slice(2)), process.stdout);
