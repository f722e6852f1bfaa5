// The limits in docs/deployment.md that no feature's own tests cover.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { registerCarrierMember } from '../support/carrierFixtures.js';
import { startTestServer } from '../support/testServer.js';

const CLIENT_ADDRESS = '192.0.2.1';

let server;
let member;

/** Sends no body, so that the request is counted and then refused without any work. */
function sendRequest(route, { caller = member, clientAddress = CLIENT_ADDRESS } = {}) {
  const [method, path] = route.split(' ');
  const options = { headers: { 'x-forwarded-for': clientAddress } };
  return method === 'GET' ? caller.get(path, options) : caller[method.toLowerCase()](path, undefined, options);
}

async function setRequestCount(route, requestCount) {
  await sendRequest(route);
  await server.db.query('update rate_limits set request_count = $1', [requestCount]);
}

beforeAll(async () => (server = await startTestServer({ environment: { TRUST_PROXY: '127.0.0.1' } })));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.db.query('delete from rate_limits');
  member = await server.registerMember();
});

describe('rate', () => {
  test.each([
    ['GET /me', 1_200, 1],
    ['GET /extra-draws', 1_200, 1],
    ['GET /sync', 600, 1],
    ['POST /sync', 600, 1],
    ['GET /love-codes', 120, 1],
    ['GET /chain-stores', 120, 1],
    ['POST /auth/register', 60, 15],
    ['POST /auth/login', 60, 15],
    ['POST /auth/reset-code', 60, 15],
    ['POST /auth/reset-password', 60, 15],
    ['POST /auth/change-password', 10, 15],
    ['PUT /mobile-barcode', 10, 15],
    ['POST /mobile-barcode/import', 10, 10],
    ['POST /carriers', 30, 10],
    ['POST /carriers/refresh', 30, 10],
    ['POST /carriers/1/retry', 30, 10],
    ['POST /carriers/1/confirm', 30, 10],
    ['POST /bank-accounts', 10, 60],
    ['POST /referral/redeem', 10, 60],
    ['POST /media', 30, 1],
    ['POST /ocr', 60, 60],
  ])('%s accepts %i requests in %i minutes', async (route, maxCount, windowMinutes) => {
    await setRequestCount(route, maxCount - 1);

    const [lastAccepted, firstRefused] = [await sendRequest(route), await sendRequest(route)];

    expect(lastAccepted.status).not.toBe(429);
    expect(firstRefused).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
    expect(Math.ceil(firstRefused.headers['retry-after'] / 60)).toBe(windowMinutes);
  });

  test('counts each of many parallel requests', async () => {
    const responses = await Promise.all(range(61).map(() => sendRequest('POST /auth/login')));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.each([
    ['address', 'POST /auth/login', '192.0.2.2'],
    ['route', 'POST /auth/register', CLIENT_ADDRESS],
  ])('counts another %s separately', async (_name, route, clientAddress) => {
    await setRequestCount('POST /auth/login', 60);

    expect((await sendRequest(route, { clientAddress })).status).toBe(400);
  });

  test('counts another member at the same address separately', async () => {
    await setRequestCount('GET /me', 1_200);

    expect((await sendRequest('GET /me', { caller: await server.registerMember() })).status).toBe(200);
  });

  test.each(['GET /sync', 'GET /periods/latest', 'GET /health'])('%s is outside the shared limit', async (route) => {
    await sendRequest('GET /extra-draws');
    await setRequestCount('GET /me', 1_200);

    expect((await sendRequest(route)).status).toBe(200);
  });

  test('accepts requests again after the window', async () => {
    await setRequestCount('GET /me', 1_200);

    await server.db.query('update rate_limits set expires_at = now()');

    expect((await sendRequest('GET /me')).status).toBe(200);
  });
});

describe('size', () => {
  test.each([
    ['a body above 1 MiB', 413, 'patch', '/me', { displayName: 'x'.repeat(1024 * 1024) }],
    ['101 notification IDs', 400, 'post', '/notifications/read', { ids: range(101) }],
    ['an order of 2,001 carriers', 400, 'put', '/carriers/order', { ids: range(2_001).map(() => randomUUID()) }],
  ])('refuses %s with status %i', async (_description, expectedStatus, method, path, body) => {
    expect((await member[method](path, body)).status).toBe(expectedStatus);
  });

  test('refuses a link when 50 carriers are unconfirmed', async () => {
    const owner = await registerCarrierMember(server);
    await server.db.query(
      `insert into carriers (user_id, barcode, kind, label, external_id, sort_order, status)
       select $1, $2, 'ecommerce', 'Shop', index, index, 'failed' from generate_series(1, 50) as index`,
      [owner.user.id, owner.code],
    );

    const { body } = await owner.post('/carriers', { kind: 'ecommerce', label: 'Shop', externalId: 'another' });

    expect(body.code).toBe('CARRIER_LIMIT_REACHED');
  });
});
