import { createHash, randomInt, randomUUID } from 'node:crypto';
import { FAKE_BILL_GATEWAY_KEY } from '../credentials.js';

const REJECTED_ACCOUNT_SUFFIX = '0000';

/** A token's prefix identifies its customer, so that the dev database's accounts still work after a restart. */
function getTokenPrefix(customerId) {
  return createHash('sha256').update(customerId).digest('hex');
}

/**
 * The bill gateway of docs/bill-pay.md. It rejects an account whose number ends in 0000. A customer's scenario decides
 * the outcome of new payments: `paid`, `failed`, `pending`, `lostResponse` (charges, then drops the connection),
 * `noResponse` (charges, then hangs) or `unavailable` (HTTP 503 without a charge).
 */
export default async function registerBillGateway(platform) {
  const customers = new Map();
  const payments = new Map();

  function getTokenCustomer(token) {
    const [prefix] = token.split(':');
    if (!customers.has(prefix)) {
      customers.set(prefix, { scenario: 'paid', charges: [], requestCount: 0, revokedTokens: new Set() });
    }
    return customers.get(prefix);
  }

  function getCustomer(customerId) {
    return getTokenCustomer(getTokenPrefix(customerId));
  }

  function settlePayment(payment, status) {
    if (status === 'failed') {
      payment.result = { status, failureCode: 'INSUFFICIENT_FUNDS' };
      return;
    }
    payment.customer.charges.push(payment.request);
    payment.result = { status: 'paid', receiptNumber: `R${randomInt(1e10, 1e11)}` };
  }

  platform.controls.billGateway = {
    /** Returns the mutable `{ scenario, charges, requestCount, revokedTokens }` of a member. */
    getCustomer,
    /** `status` is `paid` or `failed`. */
    settlePendingPayments(customerId, status) {
      for (const payment of payments.values()) {
        const isPending = payment.result.status === 'pending';
        if (isPending && payment.customer === getCustomer(customerId)) settlePayment(payment, status);
      }
    },
  };

  platform.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${FAKE_BILL_GATEWAY_KEY}`) await reply.code(401).send();
  });

  platform.post('/bill-gateway/accounts', async ({ body }, reply) => {
    const customer = getCustomer(body.customerId);
    if (customer.scenario === 'unavailable') return reply.code(503).send();
    if (body.accountNumber.endsWith(REJECTED_ACCOUNT_SUFFIX)) return { status: 'rejected' };
    return { status: 'active', token: `${getTokenPrefix(body.customerId)}:${randomUUID()}` };
  });

  platform.post('/bill-gateway/revocations', async ({ body }, reply) => {
    const customer = getTokenCustomer(body.token);
    if (customer.scenario === 'unavailable') return reply.code(503).send();
    customer.revokedTokens.add(body.token);
    return { status: 'revoked' };
  });

  platform.put('/bill-gateway/payments/:id', async ({ body, params, socket }, reply) => {
    const customer = getTokenCustomer(body.accountToken);
    const { scenario } = customer;
    customer.requestCount += 1;
    if (scenario === 'unavailable') return reply.code(503).send();

    if (!payments.has(params.id)) {
      const payment = { customer, request: body, result: { status: 'pending' } };
      payments.set(params.id, payment);
      if (scenario !== 'pending') settlePayment(payment, scenario === 'failed' ? 'failed' : 'paid');
    }
    if (scenario === 'lostResponse') socket.destroy();
    if (scenario === 'noResponse') reply.hijack();
    return payments.get(params.id).result;
  });

  platform.get(
    '/bill-gateway/payments/:id',
    async ({ params }) => payments.get(params.id)?.result ?? { status: 'unknown' },
  );
}
