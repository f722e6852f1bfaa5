import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('printPdfNumbers.js', import.meta.url));
const MAX_HEAP_MB = 512;
export const EXTRACTION_TIMEOUT_MS = 60 * 60_000;

/**
 * Awaits `onPage({ fileIndex, numbers })` for each page of `filePaths`, with the invoice numbers in its text.
 * Parsing takes minutes of CPU time, so it runs in a child process, whose failure cannot end the server.
 */
export async function readPdfNumbers(filePaths, onPage) {
  const child = spawn(process.execPath, [`--max-old-space-size=${MAX_HEAP_MB}`, SCRIPT_PATH, ...filePaths], {
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: EXTRACTION_TIMEOUT_MS,
  });

  async function readPages() {
    for await (const line of createInterface({ input: child.stdout })) await onPage(JSON.parse(line));
  }

  try {
    const [[exitCode, signal], errorOutput] = await Promise.all([
      once(child, 'close'),
      readText(child.stderr),
      readPages(),
    ]);
    if (exitCode !== 0) throw new Error(`PDF extraction ended with ${signal ?? `code ${exitCode}`}: ${errorOutput}`);
  } finally {
    child.kill();
  }
}
