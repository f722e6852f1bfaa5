import { z } from 'zod';
import { localizedTextSchema } from '../../domain/rewards/catalog.js';
import { buildPage } from '../core/pagination.js';

const PAGE_SIZE = 50;

const entrySchema = z.object({
  id: z.int(),
  amount: z.int(),
  reason: z.enum(['task', 'referral', 'extraPrize', 'petGift', 'purchase', 'refund', 'adjustment']),
  label: localizedTextSchema.nullable(),
  invoiceId: z.string().nullable().describe('The invoice that won an extra prize'),
  createdAt: z.iso.datetime(),
});

export default async function registerCoinRoutes(app) {
  app.get(
    '/coins/ledger',
    {
      schema: {
        summary: "Get one page of the member's coin ledger, newest first",
        querystring: z.object({ before: z.coerce.number().int().positive().optional() }),
        response: { 200: z.object({ entries: z.array(entrySchema), nextCursor: z.int().nullable() }) },
      },
    },
    async ({ userId, query }) => {
      const { rows } = await app.db.query(
        `select id, amount, reason, label, created_at, case when reason = 'extraPrize' then reference end as invoice_id
         from coin_ledger where user_id = $1 and id < $2 order by id desc limit $3`,
        [userId, query.before ?? Number.MAX_SAFE_INTEGER, PAGE_SIZE + 1],
      );
      const { pageRows, nextCursor } = buildPage(rows, PAGE_SIZE);
      return { entries: pageRows, nextCursor };
    },
  );
}
