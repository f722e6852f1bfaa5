import { z } from 'zod';
import { carrierSchema } from '../../domain/carrier/carrierSchema.js';
import { verifyCodeSchema } from '../../domain/carrier/mobileBarcode.js';
import { assignBillCarrier } from '../bills/queries.js';
import { requestImport } from '../carrierImport/requestImport.js';
import {
  runAccountTransaction,
  runWithPlatformAccount,
  VerifyCodeRequiredError,
} from '../mobileBarcode/platformAccount.js';
import {
  assertCarrierCapability,
  convertPlatformError,
  createInteractiveClient,
} from '../mobileBarcode/platformRequests.js';
import { failUnconfirmedLink, listVisibleCarriers, markLinking } from './queries.js';
import { reconcileCarriers } from './reconcileCarriers.js';
import { carrierListResponse, carrierParams, carrierResponse } from './schemas.js';
import { startLink } from './startLink.js';

const config = { rateLimit: { max: 30, timeWindow: '10 minutes' } };
const deviceCodeSchema = z.object({
  verifyCode: verifyCodeSchema.optional().describe("The device's copy, which is refused when it is out of date."),
});
const linkOptionsSchema = deviceCodeSchema.extend({
  billId: z.uuid().optional().describe('A paid bill, which gets `invoiceLinked` when the carrier becomes linked.'),
});

/** The routes that consult the platform. */
export async function registerLinkRoutes(app) {
  const platform = createInteractiveClient(app);
  app.setErrorHandler(convertPlatformError);

  /** Updates the carriers from the platform, then runs `callback(client, account)` in the same transaction. */
  function runAfterRefresh({ userId, body }, callback) {
    assertCarrierCapability(app);
    return runWithPlatformAccount(app, userId, async (account) => {
      if (body?.verifyCode && body.verifyCode !== account.credentials.verifyCode) throw new VerifyCodeRequiredError();
      const platformCarriers = await platform.listLinkedCarriers(account.credentials);
      return runAccountTransaction(app.db, account, async (client) => {
        const hasNewLink = await reconcileCarriers(client, account, platformCarriers);
        if (hasNewLink) await requestImport(app.jobs, client, userId);
        return callback(client, account);
      });
    });
  }

  app.post(
    '/carriers/refresh',
    { config, schema: { summary: 'Update the carriers from the platform', response: carrierListResponse } },
    (request) =>
      runAfterRefresh(request, async (client) => ({ carriers: await listVisibleCarriers(client, request.userId) })),
  );

  // The refresh keeps a carrier that was linked elsewhere from being mistaken for this one later.
  app.post(
    '/carriers',
    {
      config,
      schema: {
        summary: 'Start linking a carrier',
        body: carrierSchema.and(linkOptionsSchema),
        response: carrierResponse,
      },
    },
    (request) =>
      runAfterRefresh(request, async (client, account) => {
        const { userId, body } = request;
        const carrier = await startLink(client, account, body);
        if (body.billId) await assignBillCarrier(client, userId, body.billId, carrier.id);
        return carrier;
      }),
  );

  app.post(
    '/carriers/:id/retry',
    {
      config,
      schema: {
        summary: 'Start linking a failed carrier again',
        params: carrierParams,
        body: deviceCodeSchema,
        response: carrierResponse,
      },
    },
    (request) =>
      runAfterRefresh(request, (client, { userId }) => markLinking(client, { userId, id: request.params.id })),
  );

  app.post(
    '/carriers/:id/confirm',
    {
      config,
      schema: { summary: 'Settle a link as linked or failed', params: carrierParams, response: carrierResponse },
    },
    (request) =>
      runAfterRefresh(request, (client, { userId }) => failUnconfirmedLink(client, { userId, id: request.params.id })),
  );
}
