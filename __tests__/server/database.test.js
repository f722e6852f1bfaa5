import { startTestServer } from '../support/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("a transaction that stops sending statements releases its member's lock", async () => {
  const member = await server.registerMember();

  const transaction = server.db.runTransaction(
    async (client) => {
      await client.query("update users set display_name = 'Uncommitted', coins = 1 where id = $1", [member.user.id]);
      await member.patch('/me', { displayName: 'Committed' });
    },
    { idleTimeoutMs: 200 },
  );

  await expect(transaction).rejects.toThrow();
  expect((await member.get('/me')).body).toMatchObject({ displayName: 'Committed', coins: 0 });
});
