import { createBillGateway } from '../clients/billGateway.js';
import { settlePayment } from './settlement.js';

export default async function registerBillJobs(app) {
  const gateway = createBillGateway(app.config);

  app.jobs.define({
    name: 'settle-bill-payment',
    concurrency: 2,
    // The next sweep is the retry.
    queueOptions: { retryLimit: 0 },
    handler: ({ paymentId }) => settlePayment(app.db, gateway, paymentId),
  });

  app.jobs.define({
    name: 'sweep-pending-bill-payments',
    cron: '* * * * *',
    async handler() {
      if (!app.capabilities.billPay) return;
      const { rows } = await app.db.query(
        "select id from bill_payments where status = 'submitted' order by created_at",
      );
      for (const { id } of rows) await app.jobs.send('settle-bill-payment', { paymentId: id });
    },
  });
}
