import { z } from 'zod';
import { referralSchema } from '../../domain/rewards/referrals.js';
import { addLedgerEntry } from '../coins/ledger.js';
import { payoutSchema } from '../coins/payoutSchema.js';
import { ApiError } from '../core/errors.js';
import { idempotencyHeadersSchema, runIdempotentTransaction } from '../core/idempotency.js';
import { lockMembers } from '../users/lockMembers.js';

const BONUS_COINS = 30;

async function redeemCode(client, userId, code) {
  const referrer = await client.queryRow(
    'select id from users where referral_code = $1 and deletion_requested_at is null',
    [code],
  );
  if (!referrer) throw new ApiError(404, 'REFERRAL_CODE_UNKNOWN', 'no member has this referral code');
  if (referrer.id === userId) throw new ApiError(409, 'REFERRAL_CODE_OWN', 'code belongs to the caller');

  const memberIds = [userId, referrer.id];
  await lockMembers(client, memberIds);
  const isMutual = await client.queryRow('select from referrals where referrer_id = $1 and user_id = $2', memberIds);
  if (isMutual) throw new ApiError(409, 'REFERRAL_MUTUAL', "the code's owner was referred by the caller");
  const { rowCount } = await client.query(
    'insert into referrals (user_id, referrer_id) values ($1, $2) on conflict do nothing',
    memberIds,
  );
  if (rowCount === 0) throw new ApiError(409, 'REFERRAL_ALREADY_REDEEMED', 'the caller has already redeemed a code');

  const coins = await addLedgerEntry(client, { userId, amount: BONUS_COINS, reason: 'referral', reference: 'bonus' });
  return { coins, rewardCoins: BONUS_COINS };
}

export default async function registerReferralRoutes(app) {
  app.get(
    '/referral',
    {
      schema: {
        summary: "Get how many friends redeemed the member's code, and whether the member has redeemed one",
        response: { 200: z.object({ friendCount: z.int(), hasRedeemed: z.boolean(), bonusCoins: z.int() }) },
      },
    },
    async ({ userId }) => {
      const status = await app.db.queryRow(
        `select count(*) as friend_count, exists (select from referrals where user_id = $1) as has_redeemed
         from referrals where referrer_id = $1`,
        [userId],
      );
      return { ...status, bonusCoins: BONUS_COINS };
    },
  );

  app.post(
    '/referral/redeem',
    {
      config: { rateLimit: { max: 10, timeWindow: '1 hour' } },
      schema: {
        summary: "Redeem another member's referral code, once",
        headers: idempotencyHeadersSchema,
        body: referralSchema,
        response: { 200: payoutSchema },
      },
    },
    (request) => runIdempotentTransaction(request, (client) => redeemCode(client, request.userId, request.body.code)),
  );
}
