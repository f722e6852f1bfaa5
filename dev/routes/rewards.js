import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { getTaipeiDate } from '../../domain/dates.js';
import { MAX_GROWTH } from '../../domain/rewards/pet.js';
import { loadCatalog } from '../../server/catalog/loadCatalog.js';
import { addLedgerEntry, readBalance } from '../../server/coins/ledger.js';
import { ApiError } from '../../server/core/errors.js';
import { queryOrders, shipOrder } from '../../server/orders/queries.js';
import { readPet, savePet } from '../../server/pet/queries.js';
import { lockMembers } from '../../server/users/lockMembers.js';
import { buildDemoCatalog } from '../demo/catalog.js';
import { storeDemoExtraDraws } from '../demo/extraDraws.js';

const coinsSchema = z.object({ amount: z.int().min(-1_000_000).max(1_000_000) });
const petChangesSchema = z
  .object({
    growth: z.int().min(0).max(MAX_GROWTH),
    friendship: z.int32().min(0),
    lastFedAt: z.iso.datetime().nullable(),
    toy: z.string().nullable(),
  })
  .partial();

export default async function registerRewardRoutes(app) {
  await loadCatalog(app.db, await buildDemoCatalog(getTaipeiDate(Date.now())));

  app.jobs.define({
    name: 'store-demo-extra-draws',
    runsAtStart: true,
    handler: () => storeDemoExtraDraws(app.db, getTaipeiDate(Date.now())),
  });

  app.post('/dev/coins', { schema: { body: coinsSchema } }, ({ userId, body: { amount } }) =>
    app.db.runTransaction(async (client) => {
      await lockMembers(client, [userId]);
      const balance = await readBalance(client, userId);
      if (balance + amount < 0) throw new ApiError(409, 'INSUFFICIENT_COINS', `balance ${balance} is below ${-amount}`);
      return { coins: await addLedgerEntry(client, { userId, amount, reason: 'adjustment', reference: randomUUID() }) };
    }),
  );

  app.post('/dev/pet', { schema: { body: petChangesSchema } }, async ({ userId, body }) => {
    await savePet(app.db, userId, { ...(await readPet(app.db, userId)), ...body });
    return {};
  });

  app.post('/dev/ship-orders', async ({ userId }) => {
    const orders = await queryOrders(app.db, "user_id = $1 and order_status = 'processing'", [userId]);
    for (const { id } of orders) await shipOrder(app.db, id, `9052771${id}`);
    return {};
  });
}
