import { z } from 'zod';
import { getPeriodId, PERIOD_ID_PATTERN } from '../periods.js';
import { PRIZE_TIERS } from '../prizes.js';
import { createTextSchema, timestampSchema } from '../sync/fields.js';
import { CATEGORIES } from './categories.js';
import {
  MAX_CARRIER_NAME_LENGTH,
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STORE_NAME_LENGTH,
  MAX_STORED_AMOUNT,
} from './limits.js';

/** The last 3 digits may be masked. */
export const INVOICE_NUMBER_PATTERN = /^[A-Z]{2}\d{5}(\d{3}|\*{3})$/;

/** Fields that the user can change after an invoice is created. */
export const EDITABLE_FIELDS = [
  'date',
  'amount',
  'sellerId',
  'storeName',
  'category',
  'note',
  'claimedAt',
  'deletedAt',
];

/** Flags that a masked listing can set on the wrong invoice, and a later listing can clear. */
export const MASK_FLAGS = ['isVoid', 'isDonated'];

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, 'NOTE_TOO_LONG');
export const storeNameSchema = createTextSchema(MAX_STORE_NAME_LENGTH, 'STORE_NAME_TOO_LONG');
export const categorySchema = z.enum(CATEGORIES);

const businessIdSchema = z.string().regex(/^[0-9A-Za-z]{0,20}$/);
const prizeTierSchema = z.enum(Object.keys(PRIZE_TIERS));

const itemSchema = z.object({
  name: createTextSchema(MAX_ITEM_NAME_LENGTH),
  qty: z.number().nullish(),
  unitPrice: z.number().nullish(),
  amount: z.number().nullish(),
});

/** A draft or a complete invoice. `createInvoice` supplies the omitted fields. */
export const invoiceSchema = z
  .object({
    number: z.string().regex(INVOICE_NUMBER_PATTERN),
    source: z.enum(['qr', 'ocr', 'manual', 'carrier']),
    periodId: z.string().regex(PERIOD_ID_PATTERN).nullish(),
    date: z.iso.date().startsWith('20').nullish(),
    amount: z.number().min(-MAX_STORED_AMOUNT).max(MAX_STORED_AMOUNT).nullish(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullish(),
    sellerId: businessIdSchema.nullish(),
    buyerId: businessIdSchema.nullish(),
    randomCode: createTextSchema(4).nullish(),
    storeName: storeNameSchema.nullish(),
    category: categorySchema.nullish(),
    districtCode: createTextSchema(20).nullish(),
    carrierId: createTextSchema(100).nullish(),
    carrierName: createTextSchema(MAX_CARRIER_NAME_LENGTH).nullish(),
    items: z.array(itemSchema).max(MAX_ITEM_COUNT).nullish(),
    note: noteSchema.nullish(),
    claimedAt: timestampSchema.nullish(),
    isVoid: z.boolean().optional(),
    isDonated: z.boolean().optional(),
    isCloudChecked: z.boolean().optional(),
    cloudPrizeTier: prizeTierSchema.nullish(),
    prizeStatus: z.enum(['pending', 'unchecked', 'noWin', 'win']).optional(),
    prizeTier: prizeTierSchema.nullish(),
    prizeAmount: z.int().min(0).max(PRIZE_TIERS.special.amount).nullish(),
    createdAt: timestampSchema.optional(),
    updatedAt: timestampSchema.optional(),
    deletedAt: timestampSchema.nullish(),
    editTimes: z.partialRecord(z.enum([...EDITABLE_FIELDS, ...MASK_FLAGS]), timestampSchema).optional(),
  })
  .refine(({ periodId, date }) => Boolean(periodId || date), { path: ['periodId'], error: 'PERIOD_REQUIRED' })
  .refine(({ periodId, date }) => !periodId || !date || getPeriodId(date) === periodId, {
    path: ['date'],
    error: 'DATE_OUTSIDE_PERIOD',
  });
