// The client of the bill gateway. docs/bill-pay.md has the contract.
import { z } from 'zod';
import { fetchSuccessfulResponse } from './http.js';

// Shorter than the app's timeout, so that the app receives a pending payment instead of no response.
const TIMEOUT_MS = 10_000;

export const FAILURE_CODES = [
  'INSUFFICIENT_FUNDS',
  'ACCOUNT_UNAVAILABLE',
  'LIMIT_EXCEEDED',
  'BILL_NOT_FOUND',
  'BILL_EXPIRED',
  'ALREADY_PAID',
  'DECLINED',
];

const accountResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('active'), token: z.string().min(1) }),
  z.object({ status: z.literal('rejected') }),
]);

const revocationResultSchema = z.object({ status: z.literal('revoked') });

const paymentResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('paid'), receiptNumber: z.string() }),
  z.object({ status: z.literal('failed'), failureCode: z.enum(FAILURE_CODES).catch('DECLINED') }),
]);

/** Each method rejects when the outcome is unknown: on a timeout, or a status or body outside the contract. */
export function createBillGateway({ billGatewayUrl, billGatewayKey }) {
  async function sendRequest(method, path, body) {
    const response = await fetchSuccessfulResponse(`${billGatewayUrl}${path}`, {
      method,
      headers: { authorization: `Bearer ${billGatewayKey}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      redirect: 'error',
      timeoutMs: TIMEOUT_MS,
    });
    return response.json();
  }

  return {
    async registerAccount(account) {
      return accountResultSchema.parse(await sendRequest('POST', '/accounts', account));
    },

    async revokeAccount(token) {
      revocationResultSchema.parse(await sendRequest('POST', '/revocations', { token }));
    },

    async createPayment(paymentId, payment) {
      return paymentResultSchema.parse(await sendRequest('PUT', `/payments/${paymentId}`, payment));
    },

    /** Resolves to null when the gateway has never received `paymentId`. */
    async findPayment(paymentId) {
      const result = await sendRequest('GET', `/payments/${paymentId}`);
      return result.status === 'unknown' ? null : paymentResultSchema.parse(result);
    },
  };
}
