import { jest } from '@jest/globals';
import { range, uniq } from 'es-toolkit';
import { buildBillBarcodes, buildTypedBill } from '../../dev/demo/bills.js';
import { BILL_TYPES, billSchema } from '../../domain/bills/billSchema.js';
import { recordPayment } from '../../server/bills/recordPayment.js';
import { registerBillPayer } from '../support/billPayer.js';
import { startTestServer } from '../support/testServer.js';

let server;
let payer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  // The sweep reads every member's pending payments.
  await server.db.query('delete from bill_payments');
  payer = await registerBillPayer(server);
});
afterAll(() => server.stop());

async function sweepAndRead({ id }) {
  await server.runJob('sweep-pending-bill-payments');
  return (await payer.get(`/bills/${id}`)).body;
}

async function payWithScenario(scenario, options) {
  payer.gateway.scenario = scenario;
  const { body } = await payer.payBill(options);
  payer.gateway.scenario = 'paid';
  return body;
}

describe('outcomes', () => {
  test.each(BILL_TYPES)('pays a %s bill', async (billType) => {
    const bill = buildTypedBill(billType);

    const { body } = await payer.payBill({ bill });

    expect(body).toMatchObject({ status: 'paid', receiptNumber: expect.any(String), accountMasked: '****6789' });
    expect(payer.gateway.charges).toMatchObject([{ billType, amount: bill.amount }]);
  });

  test('reports a declined payment with its reason', async () => {
    expect(await payWithScenario('failed')).toMatchObject({ status: 'failed', failureCode: 'INSUFFICIENT_FUNDS' });
  });

  test.each(['pending', 'lostResponse', 'unavailable'])('leaves a payment pending after "%s"', async (scenario) => {
    expect((await payWithScenario(scenario)).status).toBe('submitted');
  });

  test('leaves a payment pending after a timeout', async () => {
    const createTimeoutSignal = AbortSignal.timeout;
    jest.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => createTimeoutSignal(100));

    expect((await payWithScenario('noResponse')).status).toBe('submitted');
  });
});

describe('the settlement job', () => {
  test.each(['paid', 'failed'])('stores the gateway’s later result "%s"', async (status) => {
    const payment = await payWithScenario('pending');
    server.platform.controls.billGateway.settlePendingPayments(payer.user.id, status);

    expect((await sweepAndRead(payment)).status).toBe(status);
  });

  test('keeps a payment pending while the gateway does', async () => {
    expect((await sweepAndRead(await payWithScenario('pending'))).status).toBe('submitted');
  });

  test('settles a lost response without sending the payment again', async () => {
    expect((await sweepAndRead(await payWithScenario('lostResponse'))).status).toBe('paid');
    expect(payer.gateway.requestCount).toBe(1);
  });

  test('sends a payment that the gateway never accepted', async () => {
    expect((await sweepAndRead(await payWithScenario('unavailable'))).status).toBe('paid');
    expect(payer.gateway.charges).toHaveLength(1);
  });

  test('sends a payment that was recorded just before a crash', async () => {
    const body = { bankAccountId: payer.account.id, bill: billSchema.parse(buildTypedBill('water')) };
    const payment = await server.db.runTransaction((client) => recordPayment(client, payer.user.id, body));

    expect((await sweepAndRead(payment)).status).toBe('paid');
  });
});

describe('paying twice', () => {
  test('charges once for 20 parallel requests with one key', async () => {
    const responses = await Promise.all(range(20).map(() => payer.payBill({ key: 'shared' })));

    expect(uniq(responses.map(({ body }) => body.id))).toEqual([expect.any(String)]);
    expect(payer.gateway).toMatchObject({ requestCount: 1, charges: [{ amount: 386 }] });
  });

  test('charges once for 20 parallel requests with different keys', async () => {
    const responses = await Promise.all(range(20).map(() => payer.payBill()));

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(19);
    expect(payer.gateway.charges).toHaveLength(1);
  });

  test('answers a retry with the payment’s current state', async () => {
    const payment = await sweepAndRead(await payWithScenario('lostResponse', { key: 'retried' }));

    expect((await payer.payBill({ key: 'retried' })).body).toEqual(payment);
  });

  test.each([
    ['paid', 'BILL_ALREADY_PAID'],
    ['pending', 'BILL_ALREADY_PENDING'],
  ])('refuses a bill that is already %s', async (scenario, code) => {
    await payWithScenario(scenario);

    expect(await payer.payBill()).toMatchObject({ status: 409, body: { code } });
  });

  test('recognizes a typed bill in its barcodes, which have a later due date', async () => {
    await payer.payBill({ bill: buildTypedBill('water', { reference: '12345678', dueDate: '2027-01-20' }) });
    const barcodes = buildBillBarcodes({ reference: '12345678', dueDate: '2027-01-27', amount: 386 });

    const { body } = await payer.payBill({ bill: { source: 'scan', billType: 'telecom', barcodes, amount: 386 } });

    expect(body.code).toBe('BILL_ALREADY_PAID');
  });

  test.each([
    ['fix the amount', 386, { code: 'BILL_ALREADY_PAID' }],
    ['let the payer choose the amount', 0, { status: 'paid' }],
  ])(
    'answers undated barcodes that %s (%i), a month after their payment, with %j',
    async (_description, amount, expected) => {
      // ROC year 199 is printed as the placeholder 991231.
      const barcodes = buildBillBarcodes({ reference: '12345678', dueDate: '2110-12-31', amount });
      const bill = { source: 'scan', billType: 'water', barcodes, amount: 386 };
      await payer.payBill({ bill });
      await server.db.query("update bill_payments set settled_at = now() - interval '1 month'");

      expect((await payer.payBill({ bill })).body).toMatchObject(expected);
    },
  );

  test('pays next month’s bill with the same reference', async () => {
    await payer.payBill({ bill: buildTypedBill('creditCard', { dueDate: '2027-01-20' }) });

    const { body } = await payer.payBill({ bill: buildTypedBill('creditCard', { dueDate: '2027-02-20' }) });

    expect(body.status).toBe('paid');
  });

  test('pays a bill whose earlier payment failed', async () => {
    await payWithScenario('failed');

    expect((await payer.payBill()).body.status).toBe('paid');
  });

  test.each([
    [9, { code: 'TOP_UP_TOO_SOON' }],
    [11, { status: 'paid' }],
  ])('answers a second top-up after %i minutes with %j', async (minuteCount, expected) => {
    const bill = buildTypedBill('tollTag');
    await payer.payBill({ bill });
    await server.db.query('update bill_payments set settled_at = now() - make_interval(mins => $1)', [minuteCount]);

    expect((await payer.payBill({ bill })).body).toMatchObject(expected);
  });
});

test('lists every payment once across pages, newest first', async () => {
  const amounts = range(1, 33);
  for (const amount of amounts) {
    await payer.payBill({ bill: buildTypedBill('water', { reference: `10000000${amount}`, amount }) });
  }

  const { body: firstPage } = await payer.get('/bills');
  const { body: lastPage } = await payer.get(`/bills?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.payments, ...lastPage.payments].map(({ amount }) => amount)).toEqual(amounts.reverse());
  expect(lastPage.nextCursor).toBeNull();
});

describe('another member', () => {
  let otherPayer;
  let payment;

  beforeEach(async () => {
    otherPayer = await registerBillPayer(server);
    payment = await payWithScenario('paid');
  });

  test('cannot list a payment', async () => {
    expect((await otherPayer.get('/bills')).body.payments).toEqual([]);
  });

  test('cannot read a payment', async () => {
    expect((await otherPayer.get(`/bills/${payment.id}`)).status).toBe(404);
  });

  test('cannot pay from the account', async () => {
    expect((await otherPayer.payBill({ bankAccountId: payer.account.id })).body.code).toBe('BANK_ACCOUNT_NOT_FOUND');
  });
});
