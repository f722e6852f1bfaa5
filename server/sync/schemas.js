import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { invoiceSchema } from '../../domain/invoices/schema.js';
import { RECORD_KINDS, RECORD_SCHEMAS } from '../../domain/sync/records.js';

const MAX_UPLOAD_COUNT = 5_000;

// The handler validates each record separately, so that an invalid one does not block the others.
const uploadedRecordsSchema = z
  .array(z.unknown())
  .max(MAX_UPLOAD_COUNT, 'PAYLOAD_TOO_LARGE')
  .optional()
  .describe('Records as GET /sync returns them. The ID of an invoice is derived, so it can be omitted.');

export const uploadSchema = z.strictObject({
  invoices: uploadedRecordsSchema,
  ...mapValues(RECORD_SCHEMAS, () => uploadedRecordsSchema),
});

export const uploadResultSchema = z.object({
  rejected: z.array(z.object({ kind: z.enum(['invoices', ...RECORD_KINDS]), index: z.int(), message: z.string() })),
});

export const changesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/)
    .default('')
    .describe('The `cursor` of the previous response; empty at first.'),
});

export const changesSchema = z.object({
  invoices: z.array(invoiceSchema.safeExtend({ id: z.string() })),
  ...mapValues(RECORD_SCHEMAS, (recordSchema) => z.array(recordSchema)),
  cursor: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.int(),
  serverTime: z.iso.datetime(),
});
