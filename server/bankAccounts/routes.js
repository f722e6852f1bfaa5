import { z } from 'zod';
import { maskAccountNumber } from '../../domain/bankAccounts.js';
import { debitAccountSchema } from '../../domain/bills/debitAccount.js';
import { requireBillPay } from '../bills/requireBillPay.js';
import { createBillGateway } from '../clients/billGateway.js';
import { ApiError } from '../core/errors.js';
import { deleteBankAccount, insertBankAccount, listBankAccounts, queueRevocation } from './queries.js';

const savedAccountSchema = z.object({ id: z.uuid(), bankCode: z.string(), accountMasked: z.string() });

export default async function registerBankAccountRoutes(app) {
  const gateway = createBillGateway(app.config);

  async function requestGatewayToken({ userId, body, log }) {
    const result = await gateway.registerAccount({ customerId: userId, ...body }).catch((err) => {
      log.warn({ err }, 'bank account registration failed');
      throw new ApiError(502, 'BILL_GATEWAY_UNREACHABLE', 'the bill gateway gave no valid response');
    });
    if (result.status === 'rejected') throw new ApiError(422, 'BANK_ACCOUNT_REJECTED', 'the bank rejected the account');
    return result.token;
  }

  app.get(
    '/bank-accounts',
    {
      schema: {
        summary: 'List the accounts that pay bills, most recently used first',
        response: { 200: z.object({ bankAccounts: z.array(savedAccountSchema) }) },
      },
    },
    async (request) => ({ bankAccounts: await listBankAccounts(app.db, request.userId) }),
  );

  app.post(
    '/bank-accounts',
    {
      preHandler: requireBillPay,
      config: { rateLimit: { max: 10, timeWindow: '1 hour' } },
      schema: {
        summary: 'Add a demand-deposit account',
        description: 'Only the gateway’s token and the last digits of the account number are stored.',
        body: debitAccountSchema,
        response: { 201: savedAccountSchema },
      },
    },
    async (request, reply) => {
      const { bankCode, accountNumber } = request.body;
      const gatewayToken = await requestGatewayToken(request);
      const accountMasked = maskAccountNumber(accountNumber);
      const account = await insertBankAccount(app.db, request.userId, { bankCode, accountMasked, gatewayToken });
      if (account) return reply.code(201).send(account);
      await queueRevocation(app.db, gatewayToken);
      throw new ApiError(
        409,
        'BANK_ACCOUNT_EXISTS',
        'the member already has an account with this bank and last digits',
      );
    },
  );

  app.delete(
    '/bank-accounts/:id',
    {
      schema: {
        summary: 'Remove an account and revoke its token',
        params: z.object({ id: z.uuid() }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteBankAccount(app.db, request.userId, request.params.id);
      return reply.code(204).send();
    },
  );
}
