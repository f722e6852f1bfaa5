import { z } from 'zod';
import { runQueuedJobs } from '../backend/runQueuedJobs.js';

const scenarioSchema = z.object({
  scenario: z.enum(['paid', 'failed', 'pending', 'lostResponse', 'noResponse', 'unavailable']),
});
const settlementSchema = z.object({ status: z.enum(['paid', 'failed']) });

export default async function registerBillRoutes(app) {
  app.post('/dev/bill-gateway/scenario', { schema: { body: scenarioSchema } }, async ({ userId, body }) => {
    app.platform.controls.billGateway.getCustomer(userId).scenario = body.scenario;
    return {};
  });

  // Settles the member's pending payments at the gateway, and runs the job that reads the results.
  app.post('/dev/bill-gateway/settle', { schema: { body: settlementSchema } }, async ({ userId, body }) => {
    app.platform.controls.billGateway.settlePendingPayments(userId, body.status);
    await app.jobs.send('sweep-pending-bill-payments');
    await runQueuedJobs(app);
    return {};
  });
}
