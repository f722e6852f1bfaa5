import { getTaipeiDate } from '../../domain/dates.js';
import { updateContributions } from './community.js';

export default async function registerTaskJobs(app) {
  app.jobs.define({
    name: 'update-community-contributions',
    events: ['invoices.saved'],
    handler: ({ userId }) =>
      app.db.runTransaction((client) => updateContributions(client, userId, getTaipeiDate(Date.now()))),
  });
}
