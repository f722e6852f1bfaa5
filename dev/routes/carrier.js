// Changes what the fake platform holds for the signed-in member's barcode.
import { randomInt, range } from 'es-toolkit';
import { z } from 'zod';
import { getTaipeiDate } from '../../domain/dates.js';
import { ApiError } from '../../server/core/errors.js';
import { findMobileBarcode } from '../../server/mobileBarcode/queries.js';
import { buildCloudInvoice } from '../demo/cloudInvoices.js';

const MAX_INVOICE_SERIAL = 10_000_000;

const changesSchema = z.object({
  verifyCode: z.string().optional(),
  carriers: z.array(z.object({ cardType: z.string(), hiddenId: z.string(), name: z.string() })).default([]),
  invoices: z.array(z.looseObject({ number: z.string(), date: z.iso.date() })).default([]),
  sampleInvoiceCount: z.int().min(0).max(1_000).default(0),
});
const faultSchema = z.object({ fault: z.union([z.string(), z.int()]), count: z.int() });

export default async function registerCarrierDevRoutes(app) {
  const { api } = app.platform.controls;

  // The fake platform is in memory and the database is not: without this, a restart would unlink every carrier.
  app.addHook('onReady', async () => {
    const { rows } = await app.db.query(
      `select distinct on (barcode, platform_key) barcode, card_type, platform_key, label from carriers
       where platform_key is not null and failure_reason is null`,
    );
    for (const { barcode, cardType, platformKey, label } of rows) {
      api
        .getAccount(barcode)
        .carriers.push({ cardType, hiddenId: platformKey.slice(cardType.length + 1), name: label });
    }
  });

  // Replaces the verification code, and appends carriers and invoices.
  app.post('/dev/platform-account', { schema: { body: changesSchema } }, async ({ userId, body }) => {
    const mobileBarcode = await findMobileBarcode(app, userId);
    if (!mobileBarcode) throw new ApiError(404, 'NOT_FOUND', 'the member has no mobile barcode');
    const account = api.getAccount(mobileBarcode.code);
    const today = getTaipeiDate(Date.now());
    const sampleInvoices = range(body.sampleInvoiceCount).map(() =>
      buildCloudInvoice(randomInt(MAX_INVOICE_SERIAL), today),
    );
    account.verifyCode = body.verifyCode ?? account.verifyCode;
    account.carriers.push(...body.carriers);
    account.invoices.push(...body.invoices, ...sampleInvoices);
    return {};
  });

  app.post('/dev/platform-faults', { config: { isPublic: true }, schema: { body: faultSchema } }, async ({ body }) => {
    api.resetBehavior();
    api.injectFault(body.fault, { count: body.count });
    return {};
  });
}
