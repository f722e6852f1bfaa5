import { z } from 'zod';
import { carrierRenameSchema } from '../../domain/carrier/carrierSchema.js';
import { lockMembers } from '../users/lockMembers.js';
import { registerLinkRoutes } from './linkRoutes.js';
import { listVisibleCarriers, removeCarrier, renameCarrier, reorderCarriers, restoreCarrier } from './queries.js';
import { carrierListResponse, carrierParams, carrierResponse } from './schemas.js';

const MAX_ORDER_LENGTH = 2_000;

export default async function registerCarrierRoutes(app) {
  app.register(registerLinkRoutes);

  app.get(
    '/carriers',
    { schema: { summary: 'List the carriers of the mobile barcode', response: carrierListResponse } },
    async ({ userId }) => ({ carriers: await listVisibleCarriers(app.db, userId) }),
  );

  app.put(
    '/carriers/order',
    {
      schema: {
        summary: 'Reorder the carriers',
        body: z.object({ ids: z.array(z.uuid()).max(MAX_ORDER_LENGTH) }),
        response: carrierListResponse,
      },
    },
    ({ userId, body }) =>
      app.db.runTransaction(async (client) => {
        await lockMembers(client, [userId]);
        await reorderCarriers(client, userId, body.ids);
        return { carriers: await listVisibleCarriers(client, userId) };
      }),
  );

  app.patch(
    '/carriers/:id',
    {
      schema: {
        summary: 'Rename a carrier',
        params: carrierParams,
        body: carrierRenameSchema,
        response: carrierResponse,
      },
    },
    ({ userId, params, body }) => renameCarrier(app.db, { userId, id: params.id }, body.label),
  );

  app.delete(
    '/carriers/:id',
    {
      schema: {
        summary: "Remove a carrier from the list; its invoices and the Ministry's link stay",
        params: carrierParams,
        response: carrierResponse,
      },
    },
    ({ userId, params }) => removeCarrier(app.db, { userId, id: params.id }),
  );

  app.post(
    '/carriers/:id/restore',
    { schema: { summary: 'Undo the removal of a carrier', params: carrierParams, response: carrierResponse } },
    ({ userId, params }) => restoreCarrier(app.db, { userId, id: params.id }),
  );
}
