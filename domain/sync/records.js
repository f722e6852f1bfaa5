// Synced records other than invoices. They are small, so the latest version of a whole record wins.
import { z } from 'zod';
import { categorySchema, storeNameSchema } from '../invoices/schema.js';
import { createTextSchema, timestampSchema } from './fields.js';

const recordSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
});

export const RECORD_SCHEMAS = {
  sellerPreferences: recordSchema.extend({
    storeName: storeNameSchema.nullable().default(null),
    category: categorySchema.nullable().default(null),
  }),
  preferences: z.discriminatedUnion('id', [
    recordSchema.extend({
      id: z.literal('defaultLoveCode'),
      value: z.object({ code: createTextSchema(7), orgName: createTextSchema(200).nullable() }).nullable(),
    }),
    recordSchema.extend({ id: z.literal('widgetCardId'), value: recordSchema.shape.id.nullable() }),
  ]),
  memberCards: recordSchema.extend({
    storeName: storeNameSchema,
    cardNumber: createTextSchema(1000),
    symbology: z.enum(['code128', 'code39', 'ean13', 'qr']),
    color: createTextSchema(32).nullable().default(null),
    sortOrder: z.int(),
  }),
};

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS);

function serializeSorted(value) {
  return JSON.stringify(value, (_key, member) =>
    member && typeof member === 'object'
      ? Object.fromEntries(Object.entries(member).sort(([first], [second]) => (first < second ? -1 : 1)))
      : member,
  );
}

/** Returns the later of two versions of a record. A tie is broken by content, so argument order does not matter. */
export function mergeRecords(first, second) {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? first : second;
  return serializeSorted(first) >= serializeSorted(second) ? first : second;
}
