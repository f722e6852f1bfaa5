import { readFileSync } from 'node:fs';
import { countBy, range } from 'es-toolkit';
import { parseInvoiceText } from '../../domain/scan/invoiceText.js';
import { recognizeLines } from '../../server/ocr/recognizer.js';
import { startTestServer } from '../support/testServer.js';

const photo = readFileSync(new URL('../fixtures/invoice-photo-damaged.jpg', import.meta.url));
const logLines = [];
let server;
let member;

/** Builds a PNG file that ends after its header. */
function buildPngHeader(width, height) {
  const header = Buffer.from('89504e470d0a1a0a0000000d494844520000000000000000080000000000000000', 'hex');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return header;
}

function postImage(caller, image) {
  return caller.post('/ocr', { image: image.toString('base64') });
}

beforeAll(async () => {
  const logStream = { write: (line) => logLines.push(line) };
  server = await startTestServer({ environment: { LOG_LEVEL: 'trace' }, logStream });
  member = await server.registerMember();
});

afterAll(() => server.stop());

test('recognizes the number and period in a tilted photo', async () => {
  const { body } = await postImage(member, photo);

  expect(parseInvoiceText(body.lines)).toMatchObject({ number: 'KT40827316', periodId: '11509-10' });
});

test('logs neither the image nor its text', async () => {
  await postImage(member, photo);

  const log = logLines.join('');
  expect(log).toContain('/ocr');
  expect(log).not.toContain('KT-40827316');
  expect(log).not.toContain(photo.toString('base64').slice(0, 24));
});

test('refuses a request without a token', async () => {
  expect(await postImage(server, photo)).toMatchObject({ status: 401, body: { code: 'UNAUTHORIZED' } });
});

test.each([
  ['an empty file', 400, 'OCR_IMAGE_INVALID', Buffer.alloc(0)],
  ['a text file', 400, 'OCR_IMAGE_INVALID', Buffer.from('AB-12345678')],
  ['a JPEG file that ends inside its header', 400, 'OCR_IMAGE_INVALID', photo.subarray(0, 23)],
  ['a PNG file without pixels', 400, 'OCR_IMAGE_INVALID', buildPngHeader(100, 100)],
  ['too many pixels', 413, 'OCR_IMAGE_TOO_LARGE', buildPngHeader(30_000, 30_000)],
  ['too many bytes', 413, 'PAYLOAD_TOO_LARGE', Buffer.alloc(7 * 1024 * 1024)],
])('refuses %s with %i %s', async (_description, status, code, image) => {
  expect(await postImage(member, image)).toMatchObject({ status, body: { code } });
});

test('refuses the requests that exceed its queue', async () => {
  const responses = await Promise.all(range(8).map(() => postImage(member, photo)));

  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 6, 503: 2 });
});

test('stops a recognition at its timeout', async () => {
  await expect(recognizeLines(photo, 1)).rejects.toMatchObject({ code: 'OCR_TIMEOUT' });
});
