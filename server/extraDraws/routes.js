import { z } from 'zod';

const LISTED_MONTH_COUNT = 12;

const extraDrawSchema = z.object({
  monthKey: z.string(),
  periodId: z.string(),
  numbers: z.array(z.string()),
  prizeCoins: z.int(),
});
const extraWinSchema = z.object({ invoiceId: z.string(), prizeCoins: z.int() });

export default async function registerExtraDrawRoutes(app) {
  app.get(
    '/extra-draws',
    {
      config: { isPublic: true },
      schema: {
        summary: "List the app's own monthly numbers of the last year, newest first",
        response: { 200: z.object({ draws: z.array(extraDrawSchema) }) },
      },
    },
    async () => {
      const { rows } = await app.db.query('select * from extra_draws order by month_key desc limit $1', [
        LISTED_MONTH_COUNT,
      ]);
      return { draws: rows };
    },
  );

  app.get(
    '/extra-wins',
    {
      schema: {
        summary: "List the member's invoices that won coins in a monthly draw",
        response: { 200: z.object({ wins: z.array(extraWinSchema) }) },
      },
    },
    async ({ userId }) => {
      const { rows } = await app.db.query(
        `select reference as invoice_id, amount as prize_coins from coin_ledger
         where user_id = $1 and reason = 'extraPrize' order by id desc`,
        [userId],
      );
      return { wins: rows };
    },
  );
}
