import { FAKE_VERIFY_CODE } from '../../../dev/demo/verifyCode.js';
import { registerBillPayer } from '../../support/billPayer.js';
import { createBarcode, PHONE_ACCOUNT } from '../../support/carrierFixtures.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let payer;
let platformAccount;

async function startLink(billId) {
  const details = { kind: 'telecom', label: 'Phone', externalId: PHONE_ACCOUNT.hiddenId };
  return (await payer.post('/carriers', { ...details, billId })).body;
}

async function readInvoiceLinked(billId) {
  return (await payer.get(`/bills/${billId}`)).body.invoiceLinked;
}

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  const code = createBarcode();
  payer = await registerBillPayer(server);
  platformAccount = server.platform.controls.api.getAccount(code);
  await payer.put('/mobile-barcode', { code, verifyCode: FAKE_VERIFY_CODE });
});

describe('a bill whose carrier fails to link', () => {
  let billId;
  let carrier;
  beforeEach(async () => {
    billId = (await payer.payBill()).body.id;
    carrier = await startLink(billId);
    await payer.post(`/carriers/${carrier.id}/confirm`);
  });

  test('is not marked as linked', async () => {
    expect(await readInvoiceLinked(billId)).toBe(false);
  });

  test('is marked as linked when a retry succeeds', async () => {
    await payer.post(`/carriers/${carrier.id}/retry`, {});
    platformAccount.carriers.push(PHONE_ACCOUNT);

    await payer.post(`/carriers/${carrier.id}/confirm`);

    expect(await readInvoiceLinked(billId)).toBe(true);
  });
});

test('refuses a bill that is not paid', async () => {
  payer.gateway.scenario = 'failed';
  const { body: payment } = await payer.payBill();

  expect((await startLink(payment.id)).code).toBe('BILL_NOT_PAID');
});

test("refuses another member's bill", async () => {
  const { body: payment } = await (await registerBillPayer(server)).payBill();

  expect((await startLink(payment.id)).code).toBe('NOT_FOUND');
});
