import { randomUUID } from 'node:crypto';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../dev/demo/bills.js';
import { registerBillPayer } from '../support/billPayer.js';
import { startTestServer } from '../support/testServer.js';

let server;
let payer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  payer = await registerBillPayer(server);
});
afterAll(() => server.stop());

async function listAccounts(member = payer) {
  return (await member.get('/bank-accounts')).body.bankAccounts;
}

function addAccount(accountNumber) {
  return payer.post('/bank-accounts', { ...SAMPLE_BANK_ACCOUNT, accountNumber });
}

function removeAccount(member = payer) {
  return member.delete(`/bank-accounts/${payer.account.id}`);
}

test('lists an account without its token', async () => {
  expect(await listAccounts()).toEqual([{ id: payer.account.id, bankCode: '004', accountMasked: '****6789' }]);
});

test.each(['accountNumber', 'nationalId'])('does not store the %s', async (fieldName) => {
  const { rows } = await server.db.query('select * from bank_accounts');

  expect(JSON.stringify(rows)).not.toContain(SAMPLE_BANK_ACCOUNT[fieldName]);
});

test('lists the account that paid last first', async () => {
  await addAccount('111122223333');
  await payer.payBill();

  expect((await listAccounts()).map(({ accountMasked }) => accountMasked)).toEqual(['****6789', '****3333']);
});

test.each([
  ['BANK_ACCOUNT_REJECTED', 'paid', '111122220000'],
  ['BANK_ACCOUNT_EXISTS', 'paid', SAMPLE_BANK_ACCOUNT.accountNumber],
  ['BILL_GATEWAY_UNREACHABLE', 'unavailable', '111122223333'],
])('adds no account after %s', async (expectedCode, scenario, accountNumber) => {
  payer.gateway.scenario = scenario;

  expect((await addAccount(accountNumber)).body.code).toBe(expectedCode);
  expect(await listAccounts()).toHaveLength(1);
});

test('keeps the receipts of a removed account', async () => {
  await payer.payBill();

  await removeAccount();

  expect(await listAccounts()).toEqual([]);
  expect((await payer.get('/bills')).body.payments).toMatchObject([{ accountMasked: '****6789' }]);
});

test('keeps an account that has a pending payment', async () => {
  payer.gateway.scenario = 'pending';
  await payer.payBill();

  expect((await removeAccount()).body.code).toBe('BANK_ACCOUNT_IN_USE');
});

test.each([
  ['a removed account', () => removeAccount()],
  ['a deleted member', () => server.db.query('delete from users where id = $1', [payer.user.id])],
  ['an account that was added twice', () => addAccount(SAMPLE_BANK_ACCOUNT.accountNumber)],
])('revokes the token of %s', async (_description, discardToken) => {
  await payer.payBill();
  await discardToken();

  await server.runJob('revoke-gateway-tokens');

  expect(payer.gateway.revokedTokens.size).toBe(1);
});

test('repeats a revocation that the gateway has not confirmed', async () => {
  await removeAccount();
  server.platform.controls.interceptRequest = (reply) => reply.send({ status: 'maintenance' });
  await expect(server.runJob('revoke-gateway-tokens')).rejects.toThrow();
  server.platform.controls.interceptRequest = null;

  await server.runJob('revoke-gateway-tokens');

  expect(payer.gateway.revokedTokens.size).toBe(1);
});

test('hides an account from another member', async () => {
  expect(await listAccounts(await server.registerMember())).toEqual([]);
});

test('does not let another member remove an account', async () => {
  expect((await removeAccount(await server.registerMember())).status).toBe(404);
  expect(await listAccounts()).toHaveLength(1);
});

describe('without a gateway', () => {
  let unconfiguredServer;

  beforeAll(async () => {
    unconfiguredServer = await startTestServer({ environment: { BILL_GATEWAY_URL: '', BILL_GATEWAY_KEY: '' } });
  });
  afterAll(() => unconfiguredServer.stop());

  test.each([
    ['/bank-accounts', SAMPLE_BANK_ACCOUNT],
    ['/bills', { bankAccountId: randomUUID(), bill: buildTypedBill('water') }],
  ])('POST %s says that bill pay is unavailable', async (path, body) => {
    const member = await unconfiguredServer.registerMember();

    const response = await member.post(path, body, { headers: { 'idempotency-key': 'key' } });

    expect(response).toMatchObject({ status: 503, body: { code: 'BILL_PAY_UNAVAILABLE' } });
  });
});
