import { range } from 'es-toolkit';
import { runIdempotentTransaction } from '../../server/core/idempotency.js';
import { startTestServer } from '../support/testServer.js';

let server;
let userId;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (userId = (await server.registerMember()).user.id));

function buildRequest(fields) {
  const headers = { 'idempotency-key': 'key-1' };
  return { server: server.app, userId, method: 'POST', url: '/shop/buy', headers, body: { itemId: 'a' }, ...fields };
}

function addCoin(client) {
  return client.queryRow('update users set coins = coins + 1 where id = $1 returning coins', [userId]);
}

test('20 parallel requests with one key run once and get the same response', async () => {
  const responses = await Promise.all(range(20).map(() => runIdempotentTransaction(buildRequest(), addCoin)));

  expect(responses).toEqual(Array(20).fill({ coins: 1 }));
});

test('a failure rolls back and frees the key', async () => {
  const failure = runIdempotentTransaction(buildRequest(), async (client) => {
    await addCoin(client);
    throw new Error('out of stock');
  });
  await expect(failure).rejects.toThrow('out of stock');

  expect(await runIdempotentTransaction(buildRequest(), addCoin)).toEqual({ coins: 1 });
});

test('a key is refused for a different body', async () => {
  await runIdempotentTransaction(buildRequest(), addCoin);

  const reuse = runIdempotentTransaction(buildRequest({ body: { itemId: 'b' } }), addCoin);

  await expect(reuse).rejects.toMatchObject({ code: 'IDEMPOTENCY_KEY_REUSED' });
});

test("a key never returns another member's response", async () => {
  await runIdempotentTransaction(buildRequest(), addCoin);
  const otherRequest = buildRequest({ userId: (await server.registerMember()).user.id });

  expect(await runIdempotentTransaction(otherRequest, async () => 'own response')).toBe('own response');
});
