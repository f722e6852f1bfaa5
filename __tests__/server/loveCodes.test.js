import { SAMPLE_LOVE_CODES } from '../../dev/demo/loveCodes.js';
import { startTestServer } from '../support/testServer.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
});
afterEach(() => server.db.query('delete from love_codes'));
afterAll(() => server.stop());

function refreshLoveCodes(published) {
  server.platform.controls.loveCodes.published = published;
  return server.runJob('refresh-love-codes');
}

async function getLoveCodes() {
  return (await server.get('/love-codes')).body.loveCodes;
}

test('serves every page of the public list, with leading zeros', async () => {
  await refreshLoveCodes(SAMPLE_LOVE_CODES);

  expect(await getLoveCodes()).toEqual(SAMPLE_LOVE_CODES);
});

test('drops an organization that has left the list', async () => {
  await refreshLoveCodes(SAMPLE_LOVE_CODES);

  await refreshLoveCodes(SAMPLE_LOVE_CODES.slice(1));

  expect(await getLoveCodes()).toEqual(SAMPLE_LOVE_CODES.slice(1));
});

test('ignores malformed and repeated rows', async () => {
  await refreshLoveCodes([...SAMPLE_LOVE_CODES, SAMPLE_LOVE_CODES[0], { code: '12', orgName: '短碼' }]);

  expect(await getLoveCodes()).toEqual(SAMPLE_LOVE_CODES);
});

test.each([0, 5])('keeps the stored list when a download has %i rows', async (rowCount) => {
  await refreshLoveCodes(SAMPLE_LOVE_CODES);

  await expect(refreshLoveCodes(SAMPLE_LOVE_CODES.slice(0, rowCount))).rejects.toThrow('incomplete');

  expect(await getLoveCodes()).toEqual(SAMPLE_LOVE_CODES);
});

test('reports the list as unavailable before its first download', async () => {
  expect(await server.get('/love-codes')).toMatchObject({ status: 503, body: { code: 'LOVE_CODES_UNAVAILABLE' } });
});
