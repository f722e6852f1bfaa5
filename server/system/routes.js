import { z } from 'zod';
import { ApiError } from '../core/errors.js';

const healthSchema = z.object({ status: z.literal('ok') });
const capabilitiesSchema = z.object({ carrier: z.boolean(), billPay: z.boolean(), passwordReset: z.boolean() });

export default async function registerSystemRoutes(app) {
  app.get(
    '/health',
    {
      config: { isPublic: true, rateLimit: false },
      schema: { summary: 'Check that the server reaches its database', response: { 200: healthSchema } },
    },
    async () => {
      await app.db.query('select 1').catch(() => {
        throw new ApiError(503, 'DATABASE_UNAVAILABLE', 'database is unreachable');
      });
      return { status: 'ok' };
    },
  );

  app.get(
    '/capabilities',
    {
      config: { isPublic: true, rateLimit: false },
      schema: { summary: 'List the optional features that are configured', response: { 200: capabilitiesSchema } },
    },
    async () => app.capabilities,
  );
}
