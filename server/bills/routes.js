import { z } from 'zod';
import { BILL_TYPES, billSchema } from '../../domain/bills/billSchema.js';
import { createBillGateway, FAILURE_CODES } from '../clients/billGateway.js';
import { idempotencyHeadersSchema, runIdempotentTransaction } from '../core/idempotency.js';
import { getPayment, listPayments } from './queries.js';
import { recordPayment } from './recordPayment.js';
import { requireBillPay } from './requireBillPay.js';
import { sendPayment } from './settlement.js';

const paramsSchema = z.object({ id: z.uuid() });

const paymentSchema = z.object({
  id: z.uuid(),
  billType: z.enum(BILL_TYPES),
  reference: z.string(),
  dueDate: z.iso.date().nullable(),
  amount: z.int(),
  details: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
  bankCode: z.string(),
  accountMasked: z.string(),
  status: z.enum(['submitted', 'paid', 'failed']).describe('`submitted` means pending.'),
  failureCode: z.enum(FAILURE_CODES).nullable(),
  receiptNumber: z.string().nullable(),
  invoiceLinked: z.boolean(),
  createdAt: z.iso.datetime(),
  settledAt: z.iso.datetime().nullable(),
});

export default async function registerBillRoutes(app) {
  const gateway = createBillGateway(app.config);

  app.post(
    '/bills',
    {
      preHandler: requireBillPay,
      schema: {
        summary: 'Pay a bill',
        description: 'A repeated Idempotency-Key returns the current state of its payment, and charges nothing.',
        headers: idempotencyHeadersSchema,
        body: z.object({ bankAccountId: z.uuid(), bill: billSchema }),
        response: { 201: paymentSchema },
      },
    },
    async (request, reply) => {
      const { userId, body, log } = request;
      const { id } = await runIdempotentTransaction(request, (client) => recordPayment(client, userId, body));
      await sendPayment(app.db, gateway, id).catch((err) =>
        log.warn({ err, paymentId: id }, 'payment outcome unknown'),
      );
      return reply.code(201).send(await getPayment(app.db, userId, id));
    },
  );

  app.get(
    '/bills',
    {
      schema: {
        summary: 'List payments, newest first',
        querystring: z.object({ cursor: z.uuid().optional().describe('The `nextCursor` of the previous page.') }),
        response: { 200: z.object({ payments: z.array(paymentSchema), nextCursor: z.uuid().nullable() }) },
      },
    },
    (request) => listPayments(app.db, request.userId, request.query.cursor),
  );

  app.get(
    '/bills/:id',
    { schema: { summary: 'Get a payment', params: paramsSchema, response: { 200: paymentSchema } } },
    (request) => getPayment(app.db, request.userId, request.params.id),
  );
}
