import { getTaipeiDate } from '../../../domain/dates.js';
import { saveInvoices } from '../../../server/invoices/saveInvoices.js';
import { buildDemoInvoices } from '../invoices.js';

export default async function seedInvoices({ app, user }) {
  const drafts = buildDemoInvoices(getTaipeiDate(Date.now()));
  await app.db.runTransaction(async (client) => {
    await saveInvoices(client, user.id, drafts);
    await app.jobs.publish('invoices.saved', { userId: user.id }, { client });
  });
}
