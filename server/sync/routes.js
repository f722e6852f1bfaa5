import { saveInvoices } from '../invoices/saveInvoices.js';
import { fillSellerFields } from '../sellers/fillSellerFields.js';
import { readChanges } from './readChanges.js';
import { saveRecords } from './saveRecords.js';
import { changesQuerySchema, changesSchema, uploadResultSchema, uploadSchema } from './schemas.js';

const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
const MAX_INLINE_LOOKUP_COUNT = 50;
const RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

export default async function registerSyncRoutes(app) {
  async function saveUploadedRecords(client, userId, kind, records) {
    if (kind !== 'invoices') return saveRecords(client, userId, kind, records);
    const result = await saveInvoices(client, userId, records);
    if (result.changedInvoices.length === 0) return result;
    // Scans get their store names in the download that follows. A larger upload leaves the look-up to the job.
    if (records.length <= MAX_INLINE_LOOKUP_COUNT) await fillSellerFields(client, [userId]);
    await app.jobs.publish('invoices.saved', { userId }, { client });
    return result;
  }

  app.get(
    '/sync',
    {
      config: { rateLimit: RATE_LIMIT },
      schema: {
        summary: "Get one page of the member's changed records, tombstones included",
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
      // The response schema is documentation only: one stored row that failed it would block every download.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ userId, query }) => ({
      ...(await readChanges(app.db, userId, Number(query.since))),
      serverTime: new Date().toISOString(),
    }),
  );

  app.post(
    '/sync',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      config: { rateLimit: RATE_LIMIT },
      schema: {
        summary: "Merge records into the member's data; repeating a request is safe",
        body: uploadSchema,
        response: { 200: uploadResultSchema },
      },
    },
    ({ userId, body }) =>
      app.db.runTransaction(async (client) => {
        const rejected = [];
        for (const [kind, records] of Object.entries(body)) {
          const { rejections } = await saveUploadedRecords(client, userId, kind, records);
          rejected.push(...rejections.map((rejection) => ({ kind, ...rejection })));
        }
        return { rejected };
      }),
  );
}
