import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { saveInvoices } from '../../server/invoices/saveInvoices.js';
import { createNotifications } from '../../server/notifications/createNotifications.js';
import { buildSampleEvents } from '../demo/notifications.js';

const bodySchema = z.object({ type: z.enum(['win', 'drawUpdate', 'carrierImport']) });

export default async function registerNotificationRoutes(app) {
  // Creates a sample notification for the caller. `notification` is null when the caller has push turned off.
  app.post('/dev/notifications', { schema: { body: bodySchema } }, ({ userId, body: { type } }) =>
    app.db.runTransaction(async (client) => {
      const { invoice, payloads } = buildSampleEvents(new Date());
      if (type === 'win') await saveInvoices(client, userId, [invoice]);
      const notification = { userId, type, payload: payloads[type], dedupeKey: randomUUID() };
      const createdCount = await createNotifications(client, [notification]);
      return { notification: createdCount > 0 ? notification : null };
    }),
  );
}
