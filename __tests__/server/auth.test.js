import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedQuery } from '../support/waitUntil.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

function buildRegistration(fields) {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse', displayName: '會員', ...fields };
}

function setLastUse(member, age) {
  return server.db.query('update sessions set last_used_at = now() - $2::interval where user_id = $1', [
    member.user.id,
    age,
  ]);
}

describe('POST /auth/register', () => {
  test('returns a token for the new user', async () => {
    const { body } = await server.post('/auth/register', buildRegistration());

    expect((await server.createCaller(body.token).get('/me')).body).toEqual(body.user);
  });

  test('starts a member with push on, no coins and no titles, whatever the body asks for', async () => {
    const { body } = await server.post('/auth/register', buildRegistration({ coins: 999, titles: ['owner'] }));

    expect(body.user).toMatchObject({ displayName: '會員', pushEnabled: true, coins: 0, titles: [] });
  });

  test('refuses an address that is registered in another letter case', async () => {
    const { user } = await server.registerMember();

    const response = await server.post('/auth/register', buildRegistration({ email: user.email.toUpperCase() }));

    expect(response).toMatchObject({ status: 409, body: { code: 'EMAIL_TAKEN' } });
  });

  test.each([
    ['EMAIL_INVALID', { email: 'member.example.com' }],
    ['EMAIL_INVALID', { email: `${'a'.repeat(300)}@example.com` }],
    ['PASSWORD_TOO_SHORT', { password: '1234567' }],
    ['PASSWORD_TOO_LONG', { password: 'x'.repeat(129) }],
    ['DISPLAY_NAME_REQUIRED', { displayName: ' 　' }],
    ['DISPLAY_NAME_TOO_LONG', { displayName: '名'.repeat(41) }],
    ['INVALID_REQUEST', { displayName: 'a\u0000b' }],
  ])('answers invalid input with %s (case %#)', async (code, fields) => {
    expect(await server.post('/auth/register', buildRegistration(fields))).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  test('stores neither the password nor the token', async () => {
    const { body } = await server.post('/auth/register', buildRegistration());

    const stored = await server.db.queryRow(
      'select password_hash, token_hash = sha256($2) as is_token_hashed from users join sessions on user_id = id where id = $1',
      [body.user.id, Buffer.from(body.token)],
    );

    expect(stored).toEqual({ passwordHash: expect.stringMatching(/^scrypt\$32768\$8\$3\$/), isTokenHashed: true });
  });
});

describe('POST /auth/login', () => {
  beforeAll(() => server.registerMember({ email: 'typed@example.com' }));

  test.each([
    [' Typed@Example.COM ', DEMO_PASSWORD],
    ['ｔｙｐｅｄ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'ｐｉａｏｊｉ－ｄｅｍｏ'],
  ])('accepts %j with %j', async (email, password) => {
    const { body } = await server.post('/auth/login', { email, password });

    expect(body.user.email).toBe('typed@example.com');
  });

  test.each([
    ['a wrong password', { email: 'typed@example.com', password: 'wrong password' }],
    ['an unknown address', { email: 'unknown@example.com', password: DEMO_PASSWORD }],
  ])('refuses %s', async (_name, credentials) => {
    expect(await server.post('/auth/login', credentials)).toMatchObject({
      status: 401,
      body: { code: 'CREDENTIALS_INVALID' },
    });
  });

  test.each([
    ['a password change', "password_hash = 'changed'"],
    ['a deletion request', 'email = null'],
  ])('refuses a sign-in that is overtaken by %s', async (_name, assignment) => {
    const { id, email } = (await server.registerMember()).user;

    const { request } = await server.db.runTransaction(async (client) => {
      await client.query(`update users set ${assignment} where id = $1`, [id]);
      const pendingRequest = server.post('/auth/login', { email, password: DEMO_PASSWORD });
      await waitForBlockedQuery(server.db);
      return { request: pendingRequest };
    });

    expect((await request).body.code).toBe('CREDENTIALS_INVALID');
  });

  test('refuses the right password on another instance after 10 failures', async () => {
    const { email } = (await server.registerMember()).user;
    await Promise.all(range(10).map(() => server.post('/auth/login', { email, password: 'wrong password' })));
    const otherInstance = await startTestServer({ environment: { DATABASE_URL: server.app.config.databaseUrl } });

    const response = await otherInstance
      .post('/auth/login', { email, password: DEMO_PASSWORD })
      .finally(otherInstance.stop);

    expect(response).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
  });
});

describe('a session', () => {
  test('is revoked by POST /auth/logout', async () => {
    const member = await server.registerMember();

    await member.post('/auth/logout');

    expect(await member.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHORIZED' } });
  });

  test('survives a sign-out on another device', async () => {
    const member = await server.registerMember();
    const { body } = await server.post('/auth/login', { email: member.user.email, password: DEMO_PASSWORD });

    await server.createCaller(body.token).post('/auth/logout');

    expect((await member.get('/me')).status).toBe(200);
  });

  test('expires after 180 days without use', async () => {
    const member = await server.registerMember();

    await setLastUse(member, '181 days');

    expect((await member.get('/me')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const member = await server.registerMember();
    await setLastUse(member, '179 days');

    await member.get('/me');

    const session = await server.db.queryRow(
      "select last_used_at > now() - interval '1 day' as is_extended from sessions where user_id = $1",
      [member.user.id],
    );
    expect(session.isExtended).toBe(true);
  });

  test('is deleted by the clean-up job only when it has expired', async () => {
    const [idleMember, activeMember] = [await server.registerMember(), await server.registerMember()];
    await setLastUse(idleMember, '181 days');

    await server.runJob('delete-expired-rows');

    const { rows } = await server.db.query('select user_id from sessions where user_id in ($1, $2)', [
      idleMember.user.id,
      activeMember.user.id,
    ]);
    expect(rows).toEqual([{ userId: activeMember.user.id }]);
  });
});

describe('PATCH /me', () => {
  test('changes only the given fields that a member may set', async () => {
    const member = await server.registerMember();

    const { body } = await member.patch('/me', { pushEnabled: false, coins: 999, themeId: 'paid' });

    expect(body).toEqual({ ...member.user, pushEnabled: false });
  });

  test('does not change another member', async () => {
    const [member, otherMember] = [await server.registerMember(), await server.registerMember()];

    await member.patch('/me', { id: otherMember.user.id, displayName: 'Renamed' });

    expect((await otherMember.get('/me')).body).toEqual(otherMember.user);
  });
});
