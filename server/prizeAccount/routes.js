import { z } from 'zod';
import { bankAccountSchema, maskAccountNumber } from '../../domain/bankAccounts.js';
import { ApiError } from '../core/errors.js';

const CURRENT_BARCODE = '(select code from mobile_barcodes where user_id = $1)';
// The Ministry keeps one account for each mobile barcode, so a confirmation does not carry over to another barcode.
const COLUMNS = `bank_code, account_masked, updated_at,
  case when barcode <> ${CURRENT_BARCODE} then 'pending' else status end as status`;
const UNSET_ACCOUNT = { bankCode: null, accountMasked: null, status: 'unset', updatedAt: null };

const response = {
  200: z.object({
    bankCode: z.string().nullable(),
    accountMasked: z.string().nullable(),
    status: z.enum(['unset', 'pending', 'active', 'rejected']),
    updatedAt: z.iso.datetime().nullable(),
  }),
};

export default async function registerPrizeAccountRoutes(app) {
  app.get('/prize-account', { schema: { summary: "Get the member's prize account", response } }, async ({ userId }) => {
    const account = await app.db.queryRow(`select ${COLUMNS} from prize_accounts where user_id = $1`, [userId]);
    return account ?? UNSET_ACCOUNT;
  });

  app.put(
    '/prize-account',
    {
      schema: {
        summary: 'Replace the prize account with a pending one; only the masked number is kept',
        body: bankAccountSchema,
        response,
      },
    },
    ({ userId, body }) =>
      app.db.queryRow(
        `insert into prize_accounts (user_id, bank_code, account_masked, status) values ($1, $2, $3, 'pending')
         on conflict (user_id) do update
           set bank_code = $2, account_masked = $3, status = 'pending', updated_at = now()
         returning ${COLUMNS}`,
        [userId, body.bankCode, maskAccountNumber(body.accountNumber)],
      ),
  );

  app.patch(
    '/prize-account',
    {
      schema: {
        summary: "Record the outcome that the member saw on the Ministry's page, which has no status query",
        body: z.object({ status: z.enum(['active', 'rejected']) }),
        response,
      },
    },
    async ({ userId, body }) => {
      const account = await app.db.queryRow(
        `update prize_accounts set status = $2, barcode = ${CURRENT_BARCODE}, updated_at = now()
         where user_id = $1 returning ${COLUMNS}`,
        [userId, body.status],
      );
      if (!account) throw new ApiError(404, 'NOT_FOUND', 'the member has no prize account');
      return account;
    },
  );

  app.delete(
    '/prize-account',
    { schema: { summary: "Delete the prize account here; the Ministry's setting is unchanged", response } },
    async ({ userId }) => {
      await app.db.query('delete from prize_accounts where user_id = $1', [userId]);
      return UNSET_ACCOUNT;
    },
  );
}
