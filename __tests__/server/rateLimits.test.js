import { range } from 'es-toolkit';
import { startTestServer } from '../support/testServer.js';

const LIMITED_ADDRESS = '192.0.2.1';

let server;

// The body is invalid, so the request is counted without hashing a password.
function postThroughProxy(path, clientAddress) {
  return server.post(path, {}, { headers: { 'x-forwarded-for': clientAddress } });
}

beforeAll(async () => (server = await startTestServer({ environment: { TRUST_PROXY: '127.0.0.1' } })));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.db.query('delete from rate_limits');
  await Promise.all(range(60).map(() => postThroughProxy('/auth/login', LIMITED_ADDRESS)));
});

test('refuses the request after the limit, with Retry-After', async () => {
  expect(await postThroughProxy('/auth/login', LIMITED_ADDRESS)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'RATE_LIMITED' },
  });
});

test.each([
  ['address', '/auth/login', '192.0.2.2'],
  ['route', '/auth/register', LIMITED_ADDRESS],
])('counts another %s separately', async (_name, path, clientAddress) => {
  expect((await postThroughProxy(path, clientAddress)).status).toBe(400);
});

test('accepts requests again after the window', async () => {
  await server.db.query('update rate_limits set expires_at = now()');

  expect((await postThroughProxy('/auth/login', LIMITED_ADDRESS)).status).toBe(400);
});
