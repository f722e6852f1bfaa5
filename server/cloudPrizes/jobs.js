import { chunk, isEqual } from 'es-toolkit';
import { fetchCloudPrizeUrls } from '../clients/cloudPrizeFiles.js';
import { listUnexpiredDraws } from '../draws/queries.js';
import { announceCloudInvoiceWins } from '../wins/announceWins.js';
import { loadCloudPrizes } from './loadCloudPrizes.js';
import { matchCloudInvoices } from './matchCloudInvoices.js';

const MEMBER_BATCH_SIZE = 500;
const LOAD_THROTTLE_SECONDS = 60 * 60;
const IS_CLOUD_INVOICE = "period_id = $1 and source = 'carrier' and deleted_at is null";

export default async function registerCloudPrizeJobs(app) {
  const { db, jobs } = app;

  function findLoadedList(periodId) {
    return db.queryRow('select urls_by_tier from cloud_prize_lists where period_id = $1', [periodId]);
  }

  function checkMembers(draw, userIds, { isRecheck }) {
    return db.runTransaction(async (client) => {
      await matchCloudInvoices(client, { periodId: draw.id, userIds, isRecheck });
      await announceCloudInvoiceWins(client, draw, userIds);
    });
  }

  jobs.define({
    name: 'refresh-cloud-prizes',
    runsAtStart: true,
    cron: '10 * * * *',
    async handler() {
      const periodIds = (await listUnexpiredDraws(db)).map(({ id }) => id);
      await db.query('delete from cloud_prize_lists where period_id <> all($1)', [periodIds]);
      for (const periodId of periodIds) await jobs.send('load-cloud-prizes', { periodId });
    },
  });

  jobs.define({
    name: 'load-cloud-prizes',
    events: ['draw.stored'],
    // The hourly refresh is the retry: one attempt downloads over 100 MB.
    queueOptions: { retryLimit: 0, expireInSeconds: 2 * 60 * 60 },
    async handler({ periodId }) {
      if (!(await listUnexpiredDraws(db)).some(({ id }) => id === periodId)) return;
      if (!(await db.queryRow(`select from invoices where ${IS_CLOUD_INVOICE} limit 1`, [periodId]))) return;
      const urlsByTier = await fetchCloudPrizeUrls(app.config, periodId);
      const loadedList = await findLoadedList(periodId);
      // A file name has the time of publication, so a corrected list has a new URL.
      if (urlsByTier && !isEqual(urlsByTier, loadedList?.urlsByTier)) await loadCloudPrizes(app, periodId, urlsByTier);
    },
  });

  jobs.define({
    name: 'match-cloud-prizes',
    queueOptions: { expireInSeconds: 60 * 60 },
    async handler({ periodId }) {
      const draw = (await listUnexpiredDraws(db)).find(({ id }) => id === periodId);
      if (!draw) return;
      const { rows } = await db.query(`select distinct user_id from invoices where ${IS_CLOUD_INVOICE}`, [periodId]);
      const userIds = rows.map(({ userId }) => userId);
      for (const batch of chunk(userIds, MEMBER_BATCH_SIZE)) await checkMembers(draw, batch, { isRecheck: true });
    },
  });

  // Covers the cloud invoices that arrive after their draw.
  jobs.define({
    name: 'check-cloud-invoices',
    events: ['invoices.saved'],
    async handler({ userId }) {
      for (const draw of await listUnexpiredDraws(db)) {
        const condition = `${IS_CLOUD_INVOICE} and user_id = $2 and starts_with(id, $1) and not is_cloud_checked`;
        if (!(await db.queryRow(`select from invoices where ${condition} limit 1`, [draw.id, userId]))) continue;
        await checkMembers(draw, [userId], { isRecheck: false });
        if (await findLoadedList(draw.id)) continue;
        await jobs.send('load-cloud-prizes', { periodId: draw.id }, { singletonSeconds: LOAD_THROTTLE_SECONDS });
      }
    },
  });
}
