import { z } from 'zod';
import { sendCacheableJson, serializeJson } from '../core/cacheableJson.js';
import { ApiError } from '../core/errors.js';

const MAX_AGE_SECONDS = 60 * 60;

const loveCodeSchema = z.object({
  code: z.string(),
  orgName: z.string(),
  shortName: z.string().nullable(),
  city: z.string().nullable(),
});

export default async function registerLoveCodeRoutes(app) {
  app.get(
    '/love-codes',
    {
      config: { isPublic: true, rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: {
        summary: "Get the Ministry's list of donation codes",
        response: { 200: z.object({ loveCodes: z.array(loveCodeSchema) }) },
      },
    },
    async (_request, reply) => {
      const { rows } = await app.db.query('select code, org_name, short_name, city from love_codes order by code');
      // An empty list would replace the copy that a device has cached.
      if (rows.length === 0) throw new ApiError(503, 'LOVE_CODES_UNAVAILABLE', 'the list has not been downloaded yet');
      return sendCacheableJson(reply, serializeJson({ loveCodes: rows }), MAX_AGE_SECONDS);
    },
  );
}
