import { z } from 'zod';
import { ITEM_KINDS, localizedTextSchema } from '../../domain/rewards/catalog.js';
import { DEFAULT_THEME_ID } from '../../domain/rewards/shop.js';
import { ApiError } from '../core/errors.js';
import { idempotencyHeadersSchema, runIdempotentTransaction } from '../core/idempotency.js';
import { petSchema } from '../pet/petSchema.js';
import { buyItem } from './buyItem.js';
import { listShopItems } from './queries.js';

const itemSchema = z.object({
  id: z.string(),
  kind: z.enum(ITEM_KINDS),
  name: localizedTextSchema,
  description: localizedTextSchema,
  priceCoins: z.int(),
  stock: z.int().nullable().describe('Null when unlimited'),
  endsAt: z.iso.datetime().nullable(),
  hasEnded: z.boolean(),
  isOwned: z.boolean(),
  themeId: z.string().nullable(),
  artwork: z.string().nullable(),
  growth: z.int().nullable(),
});
const themeSelectionSchema = z.object({ themeId: z.string().max(64) });

export default async function registerShopRoutes(app) {
  app.get(
    '/shop',
    { schema: { summary: "List the shop's items", response: { 200: z.object({ items: z.array(itemSchema) }) } } },
    async ({ userId }) => ({ items: await listShopItems(app.db, userId) }),
  );

  app.post(
    '/shop/buy',
    {
      schema: {
        summary: 'Buy an item with coins, atomically',
        headers: idempotencyHeadersSchema,
        body: z.object({ itemId: z.string().max(64), expectedPriceCoins: z.int().optional() }),
        response: { 200: z.object({ coins: z.int(), pet: petSchema.nullable(), orderId: z.int().nullable() }) },
      },
    },
    (request) => runIdempotentTransaction(request, (client) => buyItem(client, request.userId, request.body)),
  );

  app.put(
    '/me/theme',
    {
      schema: {
        summary: 'Select the default theme or an owned one',
        body: themeSelectionSchema,
        response: { 200: themeSelectionSchema },
      },
    },
    async ({ userId, body: { themeId } }) => {
      const items = await listShopItems(app.db, userId);
      const isOwned = themeId === DEFAULT_THEME_ID || items.some((item) => item.themeId === themeId && item.isOwned);
      if (!isOwned) throw new ApiError(403, 'THEME_NOT_OWNED', `theme "${themeId}" is not owned`);
      await app.db.query('update users set theme_id = $2 where id = $1', [userId, themeId]);
      return { themeId };
    },
  );
}
