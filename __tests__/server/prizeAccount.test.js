import { startTestServer } from '../support/testServer.js';

const PATH = '/prize-account';
const ACCOUNT = { bankCode: '700', accountNumber: '00212345676789' };

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.registerMember();
});
afterAll(() => server.stop());

test('is unset for a new member', async () => {
  expect((await member.get(PATH)).body).toMatchObject({ status: 'unset', accountMasked: null });
});

test('is pending after it is entered, with any bank code, full-width digits and dashes', async () => {
  const { body } = await member.put(PATH, { bankCode: '９９９', accountNumber: '0021-234 567-６７８９' });

  expect(body).toMatchObject({ status: 'pending', bankCode: '999', accountMasked: '****6789' });
});

test('stores only the masked number', async () => {
  await member.put(PATH, ACCOUNT);

  const row = await server.db.queryRow('select * from prize_accounts where user_id = $1', [member.user.id]);

  expect(JSON.stringify(row)).not.toContain(ACCOUNT.accountNumber.slice(0, -4));
});

test.each([{ bankCode: '70' }, { accountNumber: '1234' }, { accountNumber: '12345678x' }])(
  'refuses %j',
  async (fields) => {
    expect((await member.put(PATH, { ...ACCOUNT, ...fields })).status).toBe(400);
  },
);

test.each(['active', 'rejected'])('records the outcome %s', async (status) => {
  await member.put(PATH, ACCOUNT);

  await member.patch(PATH, { status });

  expect((await member.get(PATH)).body.status).toBe(status);
});

test('refuses an outcome without an account', async () => {
  expect((await member.patch(PATH, { status: 'active' })).status).toBe(404);
});

test('is pending again after an active account is replaced', async () => {
  await member.put(PATH, ACCOUNT);
  await member.patch(PATH, { status: 'active' });

  expect((await member.put(PATH, { ...ACCOUNT, status: 'active' })).body.status).toBe('pending');
});

test('is pending again after the member changes to another mobile barcode', async () => {
  await member.put('/mobile-barcode', { code: '/FIRST01' });
  await member.put(PATH, ACCOUNT);
  await member.patch(PATH, { status: 'active' });

  await member.put('/mobile-barcode', { code: '/OTHER02' });

  expect((await member.get(PATH)).body.status).toBe('pending');
});

test("does not return another member's account", async () => {
  await member.put(PATH, ACCOUNT);
  const otherMember = await server.registerMember();

  expect((await otherMember.get(PATH)).body.status).toBe('unset');
});

describe.each([
  ['get', undefined],
  ['put', { bankCode: '004', accountNumber: '11112222' }],
  ['patch', { status: 'active' }],
  ['delete', undefined],
])('%s', (method, body) => {
  test('refuses a request without a token', async () => {
    expect((await server[method](PATH, body)).status).toBe(401);
  });

  test("does not change another member's account", async () => {
    const { body: storedAccount } = await member.put(PATH, ACCOUNT);
    const otherMember = await server.registerMember();

    await otherMember[method](PATH, body);

    expect((await member.get(PATH)).body).toEqual(storedAccount);
  });
});
