import { createPlatformClient } from '../clients/platform/createPlatformClient.js';
import { fetchMissingItems, listMembersWithMissingItems } from './fetchMissingItems.js';
import { fillSellerFields, fillSellerFieldsOfAllMembers } from './fillSellerFields.js';
import { importSellers } from './importSellers.js';

function defineDirectoryJobs({ config, db, jobs }) {
  jobs.define({
    name: 'import-sellers',
    cron: '0 3 * * 0',
    // "stately" allows one running job, so that instances that start together do not import in parallel.
    queueOptions: { policy: 'stately', expireInSeconds: 2 * 60 * 60, retryDelay: 600 },
    async handler() {
      await importSellers(db, config.taxRegistryUrl);
      await fillSellerFieldsOfAllMembers(db);
    },
  });

  jobs.define({
    name: 'ensure-seller-directory',
    cron: '0 5 * * *',
    runsAtStart: true,
    async handler() {
      const isCurrent = await db.queryRow("select from seller_directory where imported_at > now() - interval '7 days'");
      if (!isCurrent) await jobs.send('import-sellers');
    },
  });

  jobs.define({
    name: 'fill-seller-fields',
    events: ['invoices.saved'],
    handler: ({ userId }) => db.runTransaction((client) => fillSellerFields(client, [userId])),
  });
}

function defineItemJobs({ config, db, jobs, log }) {
  const platform = createPlatformClient({ config, log });

  jobs.define({
    name: 'fetch-missing-items',
    events: ['invoices.saved'],
    async handler({ userId }) {
      const hasMore = await fetchMissingItems(db, platform, userId);
      // The next batch waits behind other members' jobs.
      if (hasMore) await jobs.send('fetch-missing-items', { userId });
    },
  });

  jobs.define({
    name: 'retry-missing-items',
    cron: '30 4 * * *',
    async handler() {
      for (const userId of await listMembersWithMissingItems(db)) await jobs.send('fetch-missing-items', { userId });
    },
  });
}

export default async function registerSellerJobs(app) {
  defineDirectoryJobs(app);
  if (app.config.platformAppId) defineItemJobs(app);
}
