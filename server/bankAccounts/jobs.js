import { createBillGateway } from '../clients/billGateway.js';

export default async function registerBankAccountJobs(app) {
  const gateway = createBillGateway(app.config);

  async function revokeToken(gatewayToken) {
    await gateway.revokeAccount(gatewayToken);
    await app.db.query('delete from gateway_revocations where gateway_token = $1', [gatewayToken]);
  }

  app.jobs.define({
    name: 'revoke-gateway-tokens',
    cron: '*/10 * * * *',
    async handler() {
      if (!app.capabilities.billPay) return;
      // In random order, so that a token whose revocation keeps failing does not block the others.
      const { rows } = await app.db.query('select gateway_token from gateway_revocations order by random()');
      for (const { gatewayToken } of rows) await revokeToken(gatewayToken);
    },
  });
}
