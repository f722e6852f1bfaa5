import { jest } from '@jest/globals';
import { range } from 'es-toolkit';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { startTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'a new password';

let server;
let member;
let email;
beforeAll(async () => (server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })));
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.registerMember();
  email = member.user.email;
});

async function getSignInStatus(password) {
  return (await server.post('/auth/login', { email, password })).status;
}

function findLastMail(address) {
  return server.app.mailer.messages.findLast(({ to }) => to === address);
}

async function requestCode() {
  await server.post('/auth/reset-code', { email });
  return /\d{6}/.exec(findLastMail(email).text)[0];
}

function submitCode(code, fields) {
  return server.post('/auth/reset-password', { email, code, newPassword: NEW_PASSWORD, ...fields });
}

describe('POST /auth/change-password', () => {
  const change = { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD };

  test('replaces the password', async () => {
    await member.post('/auth/change-password', change);

    expect([await getSignInStatus(DEMO_PASSWORD), await getSignInStatus(NEW_PASSWORD)]).toEqual([401, 200]);
  });

  test("signs out only the member's other devices", async () => {
    const otherMember = await server.registerMember();
    const otherDevice = server.createCaller(
      (await server.post('/auth/login', { email, password: DEMO_PASSWORD })).body.token,
    );

    await member.post('/auth/change-password', change);

    const responses = await Promise.all([member, otherDevice, otherMember].map((caller) => caller.get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  test('refuses a wrong current password', async () => {
    const response = await member.post('/auth/change-password', { ...change, currentPassword: 'wrong password' });

    expect(response).toMatchObject({ status: 403, body: { code: 'PASSWORD_INCORRECT' } });
  });
});

describe('POST /auth/reset-code', () => {
  test.each([
    ['zh-TW', /重設密碼/],
    ['en', /password reset/],
  ])('writes the mail in %s', async (language, expectedSubject) => {
    await server.post('/auth/reset-code', { email, language });

    expect(findLastMail(email).subject).toMatch(expectedSubject);
  });

  test('mails nothing to an unknown address', async () => {
    const { status } = await server.post('/auth/reset-code', { email: 'unknown@example.com' });

    expect([status, findLastMail('unknown@example.com')]).toEqual([204, undefined]);
  });

  test('sends at most 5 mails an hour to one address', async () => {
    await Promise.all(range(6).map(() => server.post('/auth/reset-code', { email })));

    expect(server.app.mailer.messages.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('reports a mail that the SMTP server refuses', async () => {
    jest.spyOn(server.app.mailer, 'sendMail').mockRejectedValueOnce(new Error('550 mailbox unavailable'));

    expect((await server.post('/auth/reset-code', { email })).body.code).toBe('MAIL_FAILED');
  });

  test('is unavailable without SMTP_URL', async () => {
    const instance = await startTestServer({
      environment: { DATABASE_URL: server.app.config.databaseUrl, SMTP_URL: '' },
    });

    const { body } = await instance.post('/auth/reset-code', { email }).finally(instance.stop);

    expect(body.code).toBe('PASSWORD_RESET_UNAVAILABLE');
  });
});

describe('POST /auth/reset-password', () => {
  test('replaces the password', async () => {
    await submitCode(await requestCode());

    expect([await getSignInStatus(DEMO_PASSWORD), await getSignInStatus(NEW_PASSWORD)]).toEqual([401, 200]);
  });

  test('replaces every session with a new one', async () => {
    const { body } = await submitCode(await requestCode());

    const responses = [await member.get('/me'), await server.createCaller(body.token).get('/me')];
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });

  test('accepts a code in full-width digits with spaces', async () => {
    const code = (await requestCode()).replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);

    expect((await submitCode(code)).status).toBe(200);
  });

  test('accepts a code once, also in parallel', async () => {
    const code = await requestCode();

    const responses = await Promise.all([submitCode(code), submitCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('refuses an expired code', async () => {
    const code = await requestCode();
    await server.db.query('update password_reset_codes set expires_at = now()');

    expect((await submitCode(code)).body.code).toBe('RESET_CODE_INVALID');
  });

  test("refuses another member's code", async () => {
    const otherMember = await server.registerMember();

    const { body } = await submitCode(await requestCode(), { email: otherMember.user.email });

    expect(body.code).toBe('RESET_CODE_INVALID');
  });

  test('refuses even a new code after 10 wrong ones', async () => {
    await Promise.all(range(10).map(() => submitCode('000000')));

    expect((await submitCode(await requestCode())).body.code).toBe('RATE_LIMITED');
  });
});
