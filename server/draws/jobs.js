import { findDraw } from './queries.js';
import { backfillDraws, getDuePeriodId, refreshDraws } from './refreshDraws.js';

export default async function registerDrawJobs(app) {
  app.jobs.define({
    name: 'refresh-draws',
    runsAtStart: true,
    // Picks up corrections, and a claim window that is announced after the numbers.
    cron: '20 */6 * * *',
    async handler() {
      await refreshDraws(app);
      await app.jobs.send('backfill-draws');
    },
  });

  app.jobs.define({
    name: 'poll-draw',
    // Scheduled on every day, so that polling outlasts a late draw or an outage. It sends no request unless one is due.
    cron: '*/2 * * * *',
    queueOptions: { retryLimit: 0 },
    async handler() {
      const dueDraw = await findDraw(app.db, getDuePeriodId(Date.now()));
      if (!dueDraw) await refreshDraws(app);
    },
  });

  app.jobs.define({ name: 'backfill-draws', handler: () => backfillDraws(app) });
}
