import { MAX_MEDIA_BYTES, PNG_MIME_TYPE, XLSX_MIME_TYPE } from '../../domain/media.js';
import { startTestServer } from '../support/testServer.js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.registerMember();
});
afterAll(() => server.stop());

function buildPng({ byteCount = 100, fillByte = 0 } = {}) {
  return Buffer.concat([PNG_SIGNATURE, Buffer.alloc(byteCount - PNG_SIGNATURE.length, fillByte)]);
}

function uploadFile(content = buildPng(), mimeType = PNG_MIME_TYPE) {
  return member.post('/media', content, { headers: { 'content-type': mimeType } });
}

function expireFiles() {
  return server.db.query('update media_files set expires_at = now() where user_id = $1', [member.user.id]);
}

async function countFiles() {
  return (await server.db.query('select id from media_files where user_id = $1', [member.user.id])).rowCount;
}

test.each([
  [PNG_MIME_TYPE, buildPng()],
  [XLSX_MIME_TYPE, Buffer.from('PK\x03\x04workbook')],
])('returns an uploaded %s file to its owner', async (mimeType, content) => {
  const { body } = await uploadFile(content, mimeType);

  const download = await member.get(body.url);

  expect(download.headers['content-type']).toBe(mimeType);
  expect(download.body.equals(content)).toBe(true);
});

test('refuses a download without a token', async () => {
  const { body } = await uploadFile();

  expect((await server.get(body.url)).status).toBe(401);
});

test('hides a file from another member', async () => {
  const { body } = await uploadFile();
  const otherMember = await server.registerMember();

  expect((await otherMember.get(body.url)).status).toBe(404);
});

test.each([
  ['another type', 'text/html', '<p>text</p>'],
  ['JSON', 'application/json', '{}'],
  ['content that is not of its declared type', PNG_MIME_TYPE, '<p>text</p>'],
  ['an empty file', PNG_MIME_TYPE, ''],
])('refuses %s', async (_description, mimeType, text) => {
  const response = await uploadFile(Buffer.from(text), mimeType);

  expect(response).toMatchObject({ status: 415, body: { code: 'UNSUPPORTED_MEDIA_TYPE' } });
});

test('refuses a request without a body', async () => {
  expect((await member.post('/media')).status).toBe(400);
});

test('refuses a file over the size limit', async () => {
  const response = await uploadFile(buildPng({ byteCount: MAX_MEDIA_BYTES + 1 }));

  expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
});

test('holds the quota under parallel uploads', async () => {
  const files = [1, 2, 3, 4, 5, 6].map((fillByte) => buildPng({ byteCount: MAX_MEDIA_BYTES, fillByte }));

  const responses = await Promise.all(files.map((file) => uploadFile(file)));

  expect(responses.filter(({ body }) => body.code === 'MEDIA_QUOTA_EXCEEDED')).toHaveLength(1);
  expect(await countFiles()).toBe(5);
});

test('refuses the 101st file', async () => {
  await server.db.query(
    `insert into media_files (user_id, mime_type, content, content_hash, expires_at)
     select $1, 'image/png', '', int4send(index), now() + interval '1 day' from generate_series(1, 100) as index`,
    [member.user.id],
  );

  expect((await uploadFile()).body.code).toBe('MEDIA_QUOTA_EXCEEDED');
});

test('stores equal content once', async () => {
  const first = await uploadFile();
  const second = await uploadFile();

  expect(second.body.url).toBe(first.body.url);
});

test('does not serve an expired file', async () => {
  const { body } = await uploadFile();
  await expireFiles();

  expect((await member.get(body.url)).status).toBe(404);
});

test('deletes only expired files', async () => {
  await uploadFile();
  await expireFiles();
  await uploadFile(buildPng({ fillByte: 1 }));

  await server.runJob('delete-expired-media');

  expect(await countFiles()).toBe(1);
});
