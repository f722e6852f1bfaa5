import { getTaipeiDate } from '../../domain/dates.js';
import { addLedgerEntry } from '../coins/ledger.js';
import { payoutSchema } from '../coins/payoutSchema.js';
import { ApiError } from '../core/errors.js';
import { idempotencyHeadersSchema, runIdempotentTransaction } from '../core/idempotency.js';
import { lockMembers } from '../users/lockMembers.js';
import { petSchema } from './petSchema.js';
import { readPet } from './queries.js';

async function collectGift(client, userId) {
  await lockMembers(client, [userId]);
  const nowMs = Date.now();
  const { giftCoins, isGiftCollected } = await readPet(client, userId, nowMs);
  if (isGiftCollected) throw new ApiError(409, 'GIFT_ALREADY_COLLECTED', "today's gift is already collected");
  if (giftCoins === 0) throw new ApiError(409, 'GIFT_UNAVAILABLE', 'the pet is not hatched or not fed');

  const entry = { userId, amount: giftCoins, reason: 'petGift', reference: getTaipeiDate(nowMs) };
  return { coins: await addLedgerEntry(client, entry), rewardCoins: giftCoins };
}

export default async function registerPetRoutes(app) {
  app.get('/pet', { schema: { summary: "Get the member's pet", response: { 200: petSchema } } }, ({ userId }) =>
    readPet(app.db, userId),
  );

  app.post(
    '/pet/gift',
    {
      schema: {
        summary: "Collect the hatched pet's daily coins",
        headers: idempotencyHeadersSchema,
        response: { 200: payoutSchema },
      },
    },
    (request) => runIdempotentTransaction(request, (client) => collectGift(client, request.userId)),
  );
}
