import { z } from 'zod';
import { localizedTextSchema } from '../../domain/rewards/catalog.js';
import { ApiError } from '../core/errors.js';
import { listMemberOffers } from './queries.js';

const offerSchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  description: localizedTextSchema,
  merchantName: localizedTextSchema,
  merchantCategory: z.string(),
  expiresAt: z.iso.datetime(),
  triggeredByInvoiceId: z.string().nullable(),
  triggerStoreName: z.string().nullable(),
  triggerDate: z.iso.date().nullable(),
  usedAt: z.iso.datetime().nullable(),
  code: z.string().nullable(),
  url: z.string().nullable(),
});

export default async function registerOfferRoutes(app) {
  async function requireOffer(userId, offerId) {
    const offer = (await listMemberOffers(app.db, userId)).find(({ id }) => id === offerId);
    if (!offer) throw new ApiError(404, 'OFFER_UNAVAILABLE', `offer "${offerId}" is expired or not for this member`);
    return offer;
  }

  app.get(
    '/offers',
    {
      schema: {
        summary: "List the offers that match the member's recent invoices",
        response: { 200: z.object({ offers: z.array(offerSchema) }) },
      },
    },
    async ({ userId }) => ({ offers: await listMemberOffers(app.db, userId) }),
  );

  app.post(
    '/offers/:offerId/use',
    {
      schema: {
        summary: "Reveal an offer's code and link; only the first request counts for tasks",
        params: z.object({ offerId: z.string() }),
        response: { 200: offerSchema },
      },
    },
    async ({ userId, params: { offerId } }) => {
      await requireOffer(userId, offerId);
      await app.db.query('insert into offer_uses (user_id, offer_id) values ($1, $2) on conflict do nothing', [
        userId,
        offerId,
      ]);
      return requireOffer(userId, offerId);
    },
  );
}
