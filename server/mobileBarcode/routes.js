import { z } from 'zod';
import { barcodeSetupSchema } from '../../domain/carrier/mobileBarcode.js';
import { requestImport } from '../carrierImport/requestImport.js';
import { reconcileCarriers } from '../carriers/reconcileCarriers.js';
import { lockMembers } from '../users/lockMembers.js';
import { VerifyCodeRequiredError } from './platformAccount.js';
import { assertCarrierCapability, convertPlatformError, createInteractiveClient } from './platformRequests.js';
import {
  deleteMobileBarcode,
  deleteVerifyCode,
  findMobileBarcode,
  saveMobileBarcode,
  storeVerifyCode,
} from './queries.js';
import { encryptVerifyCode } from './verifyCodeCipher.js';

const mobileBarcodeSchema = z.object({
  userId: z.uuid(),
  code: z.string(),
  verifyCodeStored: z.boolean(),
  importStatus: z.enum(['off', 'rejected', 'importing', 'fetchingItems', 'idle', 'failed']),
  lastImportedAt: z.iso.datetime().nullable(),
});
const response = { 200: z.object({ mobileBarcode: mobileBarcodeSchema.nullable() }) };

export default async function registerMobileBarcodeRoutes(app) {
  const platform = createInteractiveClient(app);
  app.setErrorHandler(convertPlatformError);

  async function buildResponse({ userId }) {
    return { mobileBarcode: await findMobileBarcode(app, userId) };
  }

  function verifyCredentials(credentials) {
    assertCarrierCapability(app);
    return platform.listLinkedCarriers(credentials);
  }

  app.get(
    '/mobile-barcode',
    { schema: { summary: 'Get the mobile barcode and its import status', response } },
    buildResponse,
  );

  app.put(
    '/mobile-barcode',
    {
      // Limits guessing the verification code of another person's barcode.
      config: { rateLimit: { max: 10, timeWindow: '15 minutes' } },
      schema: {
        summary: 'Set the mobile barcode; a verification code is verified and starts an import',
        body: barcodeSetupSchema,
        response,
      },
    },
    async (request) => {
      const { userId } = request;
      const { code: barcode, verifyCode } = request.body;
      const platformCarriers = verifyCode ? await verifyCredentials({ uuid: userId, barcode, verifyCode }) : null;
      await app.db.runTransaction(async (client) => {
        await lockMembers(client, [userId]);
        await saveMobileBarcode(client, userId, barcode);
        if (!verifyCode) return;
        await storeVerifyCode(client, userId, encryptVerifyCode(app.config.encryptionKey, userId, verifyCode));
        await reconcileCarriers(client, { userId, barcode }, platformCarriers);
        await requestImport(app.jobs, client, userId);
      });
      return buildResponse(request);
    },
  );

  app.delete(
    '/mobile-barcode',
    { schema: { summary: 'Remove the mobile barcode; imported invoices stay', response } },
    async (request) => {
      await deleteMobileBarcode(app.db, request.userId);
      return buildResponse(request);
    },
  );

  app.delete(
    '/mobile-barcode/verify-code',
    { schema: { summary: 'Delete the verification code, which stops imports', response } },
    async (request) => {
      await deleteVerifyCode(app.db, request.userId);
      return buildResponse(request);
    },
  );

  app.post(
    '/mobile-barcode/import',
    {
      config: { rateLimit: { max: 10, timeWindow: '10 minutes' } },
      schema: { summary: 'Queue an import of cloud invoices', response },
    },
    async (request) => {
      assertCarrierCapability(app);
      const isQueued = await app.db.runTransaction((client) => requestImport(app.jobs, client, request.userId));
      if (!isQueued) throw new VerifyCodeRequiredError();
      return buildResponse(request);
    },
  );
}
