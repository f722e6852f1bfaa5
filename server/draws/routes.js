import { z } from 'zod';
import { drawPeriodSchema } from '../../domain/drawPeriod.js';
import { sendCacheableJson, serializeJson } from '../core/cacheableJson.js';
import { MAX_AGE_SECONDS, readCachedDraws } from './drawCache.js';

const response = { 200: z.object({ periods: z.array(drawPeriodSchema) }) };

export default async function registerDrawRoutes(app) {
  app.get(
    '/periods/latest',
    {
      config: { isPublic: true, rateLimit: false },
      // Every device calls this on each launch and foreground; logging a request costs more than answering it.
      logLevel: 'error',
      schema: { summary: 'Get the latest two draws, newest first', response },
    },
    async (_request, reply) => {
      const { latestResponse } = await readCachedDraws(app.db);
      return sendCacheableJson(reply, latestResponse, MAX_AGE_SECONDS);
    },
  );

  app.get(
    '/periods',
    {
      config: { isPublic: true, rateLimit: false },
      schema: {
        summary: 'Get the draws from the period `since` (inclusive; all by default), newest first',
        querystring: z.object({ since: drawPeriodSchema.shape.id.or(z.literal('')).optional() }),
        response,
      },
    },
    async ({ query: { since = '' } }, reply) => {
      const { draws } = await readCachedDraws(app.db);
      const periods = draws.filter(({ id }) => id >= since);
      return sendCacheableJson(reply, serializeJson({ periods }), MAX_AGE_SECONDS);
    },
  );
}
