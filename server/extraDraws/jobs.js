import { addMonths, getTaipeiDate } from '../../domain/dates.js';
import { getLastDueMonthKey } from '../../domain/rewards/extraDraws.js';
import { runExtraDraw } from './runExtraDraw.js';

export default async function registerExtraDrawJobs(app) {
  app.jobs.define({
    name: 'run-extra-draws',
    // Daily, so that a draw that an outage prevented is made up.
    cron: '0 0 * * *',
    runsAtStart: true,
    async handler() {
      const lastDueMonthKey = getLastDueMonthKey(getTaipeiDate(Date.now()));
      const { lastMonthKey } = await app.db.queryRow('select max(month_key) as last_month_key from extra_draws');
      const firstMonthKey = lastMonthKey ? addMonths(lastMonthKey, 1) : lastDueMonthKey;
      for (let monthKey = firstMonthKey; monthKey <= lastDueMonthKey; monthKey = addMonths(monthKey, 1)) {
        await runExtraDraw(app.db, monthKey);
      }
    },
  });
}
