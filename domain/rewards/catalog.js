import { z } from 'zod';
import { addDays, getTaipeiTimestamp, parseDate } from '../dates.js';
import { categorySchema } from '../invoices/schema.js';

export const TASK_KINDS = ['invoice', 'referral', 'offer', 'community'];
export const RECURRENCES = ['once', 'weekly', 'monthly'];
export const ITEM_KINDS = ['theme', 'exportService', 'goods', 'petFood', 'petToy'];
// The app holds the colours of each theme and the drawing of each artwork.
export const SHOP_THEME_IDS = ['oolong', 'sakura', 'lagoon', 'milkTea', 'nightMarket', 'ink'];
const ARTWORKS = ['millet', 'pineappleCake', 'bubbleTea', 'ball', 'spinningTop', 'lantern', 'tote', 'mug', 'gift'];

const MAX_INTEGER = 1_000_000;

const idSchema = z.string().regex(/^[a-z0-9-]{1,64}$/, 'must be 1 to 64 lower-case letters, digits or dashes');
const countSchema = z.int().min(1).max(MAX_INTEGER);
const textSchema = z.string().trim().min(1).max(500);
export const localizedTextSchema = z.strictObject({ 'zh-TW': textSchema, en: textSchema });

const dateSchema = z.string().transform(parseDate).pipe(z.string('must be a year-first date such as 2027-01-31'));
/** A date becomes its last millisecond in Taipei. */
const deadlineSchema = dateSchema.transform((date) => new Date(getTaipeiTimestamp(addDays(date, 1)) - 1).toISOString());

const titleSchema = z.strictObject({ id: idSchema, name: localizedTextSchema });

const taskSchema = z
  .strictObject({
    id: idSchema,
    kind: z.enum(TASK_KINDS),
    title: localizedTextSchema,
    target: countSchema,
    rewardCoins: countSchema,
    rewardTitle: idSchema.optional(),
    recurrence: z.enum(RECURRENCES).default('once'),
    category: categorySchema.optional(),
    source: z.enum(['qr', 'ocr', 'carrier']).optional(),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .refine(({ kind, category, source }) => ['invoice', 'community'].includes(kind) || !(category || source), {
    error: 'category and source apply only to invoice and community tasks',
  })
  .refine(({ startDate, endDate }) => !(startDate > endDate), { path: ['endDate'], error: 'is before startDate' });

const offerSchema = z
  .strictObject({
    id: idSchema,
    title: localizedTextSchema,
    description: localizedTextSchema,
    merchantName: localizedTextSchema,
    merchantCategory: categorySchema,
    expiresAt: deadlineSchema,
    code: z
      .string()
      .regex(/^[A-Za-z0-9-]{1,20}$/, 'must be 1 to 20 letters, digits or dashes')
      .optional(),
    url: z.url({ protocol: /^https$/, error: 'must be an https URL' }).optional(),
  })
  .refine(({ code, url }) => Boolean(code || url), { error: 'an offer needs a code, a url or both' });

const baseItemSchema = z.strictObject({
  id: idSchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  priceCoins: countSchema,
  totalSupply: z.int().min(0).max(MAX_INTEGER).optional(),
  endsAt: deadlineSchema.optional(),
});

const shopItemSchema = z.discriminatedUnion('kind', [
  baseItemSchema.extend({ kind: z.literal('theme'), themeId: z.enum(SHOP_THEME_IDS) }),
  baseItemSchema.extend({ kind: z.literal('exportService') }),
  baseItemSchema.extend({ kind: z.literal('goods'), artwork: z.enum(ARTWORKS) }).required({ totalSupply: true }),
  baseItemSchema.extend({ kind: z.enum(['petFood', 'petToy']), artwork: z.enum(ARTWORKS), growth: countSchema }),
]);

function checkReferences(catalog, context) {
  for (const [section, entries] of Object.entries(catalog)) {
    const ids = entries.map(({ id }) => id);
    ids.forEach((id, index) => {
      if (ids.indexOf(id) === index) return;
      context.addIssue({ code: 'custom', path: [section, index, 'id'], message: `duplicate id "${id}"` });
    });
  }
  catalog.tasks.forEach(({ rewardTitle }, index) => {
    if (!rewardTitle || catalog.titles.some(({ id }) => id === rewardTitle)) return;
    const message = `no title has id "${rewardTitle}"`;
    context.addIssue({ code: 'custom', path: ['tasks', index, 'rewardTitle'], message });
  });
}

export const catalogSchema = z
  .strictObject({
    titles: z.array(titleSchema),
    tasks: z.array(taskSchema),
    offers: z.array(offerSchema),
    shopItems: z.array(shopItemSchema),
  })
  .superRefine(checkReferences);
