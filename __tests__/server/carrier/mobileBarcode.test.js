import { FAKE_VERIFY_CODE } from '../../../dev/demo/verifyCode.js';
import { FAKE_APP_ID } from '../../../dev/platform/credentials.js';
import { decryptVerifyCode, encryptVerifyCode } from '../../../server/mobileBarcode/verifyCodeCipher.js';
import { createBarcode, EASY_CARD, registerCarrierMember } from '../../support/carrierFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const logLines = [];
let server;

beforeAll(async () => {
  server = await startTestServer({
    environment: { LOG_LEVEL: 'trace' },
    logStream: { write: (line) => logLines.push(line) },
  });
});
afterEach(() => server.platform.controls.api.resetBehavior());
afterAll(() => server.stop());

test('saves a barcode without a verification code', async () => {
  const member = await server.registerMember();

  const { body } = await member.put('/mobile-barcode', { code: '/ab+1-.z' });

  expect(body.mobileBarcode).toMatchObject({ code: '/AB+1-.Z', verifyCodeStored: false, importStatus: 'off' });
});

test('refuses a malformed barcode', async () => {
  const member = await server.registerMember();

  expect((await member.put('/mobile-barcode', { code: '/ABC12' })).body.code).toBe('MOBILE_BARCODE_INVALID');
});

test.each([
  ['a wrong verification code', 919, 'VERIFY_CODE_WRONG'],
  ['an unknown barcode', 910, 'MOBILE_BARCODE_NOT_FOUND'],
  ['a rate limit', 'http429', 'PLATFORM_UNAVAILABLE'],
])('keeps the stored barcode after %s', async (_description, fault, expectedCode) => {
  const member = await registerCarrierMember(server);
  server.platform.controls.api.injectFault(fault);

  const { body } = await member.put('/mobile-barcode', { code: createBarcode(), verifyCode: 'guess' });

  expect(body.code).toBe(expectedCode);
  expect(await member.getBarcode()).toMatchObject({ code: member.code, verifyCodeStored: true });
});

test('never returns the verification code', async () => {
  const member = await registerCarrierMember(server);

  expect(await member.getBarcode()).toEqual({
    userId: member.user.id,
    code: member.code,
    verifyCodeStored: true,
    importStatus: 'importing',
    lastImportedAt: null,
  });
});

test('stores the verification code encrypted', async () => {
  const member = await registerCarrierMember(server);

  const row = await server.db.queryRow('select encrypted_verify_code from mobile_barcodes where user_id = $1', [
    member.user.id,
  ]);

  expect(row.encryptedVerifyCode.includes(FAKE_VERIFY_CODE)).toBe(false);
});

test("does not decrypt one member's verification code for another", () => {
  const key = server.app.config.encryptionKey;

  expect(decryptVerifyCode(key, 'other', encryptVerifyCode(key, 'owner', 'secret'))).toBeNull();
});

describe('after a change of ENCRYPTION_KEY', () => {
  let member;
  let previousKey;
  beforeEach(async () => {
    member = await registerCarrierMember(server);
    previousKey = server.app.config.encryptionKey;
    server.app.config.encryptionKey = Buffer.alloc(32, 'changed');
    await server.runJobs();
  });
  afterEach(() => {
    server.app.config.encryptionKey = previousKey;
  });

  test('the app is told to ask for the verification code', async () => {
    expect(await member.getBarcode()).toMatchObject({ verifyCodeStored: false, importStatus: 'rejected' });
  });

  test('entering the verification code resumes the imports', async () => {
    await member.put('/mobile-barcode', { code: member.code, verifyCode: FAKE_VERIFY_CODE });
    await server.runJobs();

    expect((await member.getBarcode()).importStatus).toBe('idle');
  });

  test('restoring the previous key resumes the imports', async () => {
    server.app.config.encryptionKey = previousKey;
    await server.runJob('carrier.schedule-imports');

    expect((await member.getBarcode()).importStatus).toBe('idle');
  });
});

test('logs a failed verification without the verification code', async () => {
  const member = await server.registerMember();
  server.platform.controls.api.injectFault(998);

  await member.put('/mobile-barcode', { code: createBarcode(), verifyCode: 'TopSecret99' });

  expect(logLines.join()).toContain('code 998');
  expect(logLines.join()).not.toContain('TopSecret99');
});

test('keeps the verification code when the same barcode is saved without one', async () => {
  const member = await registerCarrierMember(server);

  await member.put('/mobile-barcode', { code: member.code, verifyCode: '' });

  expect((await member.getBarcode()).verifyCodeStored).toBe(true);
});

test('another barcode has neither the verification code nor the carriers of the previous one', async () => {
  const member = await registerCarrierMember(server, { carriers: [EASY_CARD] });

  await member.put('/mobile-barcode', { code: createBarcode() });

  expect((await member.getBarcode()).verifyCodeStored).toBe(false);
  expect(await member.listCarriers()).toEqual([]);
});

test.each(['/mobile-barcode', '/mobile-barcode/verify-code'])('refuses an import after DELETE %s', async (path) => {
  const member = await registerCarrierMember(server);

  await member.delete(path);

  expect((await member.post('/mobile-barcode/import')).body.code).toBe('VERIFY_CODE_REQUIRED');
});

test.each([
  { method: 'put', path: '/mobile-barcode', body: { code: '/OTHER01' } },
  { method: 'delete', path: '/mobile-barcode' },
  { method: 'delete', path: '/mobile-barcode/verify-code' },
  { method: 'post', path: '/mobile-barcode/import' },
])("$method $path leaves another member's barcode unchanged", async ({ method, path, body }) => {
  const owner = await registerCarrierMember(server);
  const otherMember = await registerCarrierMember(server);
  await server.runJobs();
  const expectedBarcode = await owner.getBarcode();

  await otherMember[method](path, body);

  expect(await owner.getBarcode()).toEqual(expectedBarcode);
});

test.each(['register', 'link', 'prizeAccount'])('the %s page gets the AppID and no secret', async (name) => {
  const member = await registerCarrierMember(server);

  expect((await member.get(`/ministry-pages/${name}`)).body.fields).toEqual({
    appID: FAKE_APP_ID,
    uuid: member.user.id,
  });
});

describe('without platform credentials', () => {
  let member;
  let limitedServer;
  beforeAll(async () => {
    limitedServer = await startTestServer({ environment: { PLATFORM_APP_ID: '', PLATFORM_API_KEY: '' } });
    member = await limitedServer.registerMember();
  });
  afterAll(() => limitedServer.stop());

  test('saves a barcode for display', async () => {
    expect((await member.put('/mobile-barcode', { code: '/ABC1234' })).status).toBe(200);
  });

  test('refuses a verification code', async () => {
    expect((await member.put('/mobile-barcode', { code: '/ABC1234', verifyCode: 'x' })).body.code).toBe(
      'CARRIER_UNAVAILABLE',
    );
  });

  test('points to the public portal for registration', async () => {
    expect((await member.get('/ministry-pages/register')).body).toEqual({
      url: 'https://www.einvoice.nat.gov.tw/',
      fields: null,
    });
  });
});
