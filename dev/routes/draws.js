import { getTaipeiDate } from '../../domain/dates.js';
import { addPeriods, getLastDrawnPeriodId, getPeriodId } from '../../domain/periods.js';
import { clearDrawCache } from '../../server/draws/drawCache.js';
import { listDraws } from '../../server/draws/queries.js';
import { refreshDraws } from '../../server/draws/refreshDraws.js';
import { runQueuedJobs } from '../backend/runQueuedJobs.js';
import { buildSampleDraw } from '../demo/sampleDraws.js';

export default async function registerDrawRoutes(app) {
  // Publishes the draw after the newest stored one, up to that of the current period.
  app.post('/dev/draws', { config: { isPublic: true } }, async () => {
    await refreshDraws(app);
    const [newestDraw] = await listDraws(app.db);
    if (newestDraw.id < getPeriodId(getTaipeiDate(Date.now()))) {
      app.platform.controls.draws.publishDraw(buildSampleDraw(addPeriods(newestDraw.id, 1)));
      await refreshDraws(app);
      await runQueuedJobs(app);
    }
    return { periods: await listDraws(app.db) };
  });

  // Withdraws the draws that were published ahead of their date.
  app.delete('/dev/draws', { config: { isPublic: true } }, async () => {
    const lastDrawnPeriodId = getLastDrawnPeriodId(getTaipeiDate(Date.now()));
    app.platform.controls.draws.reset();
    await app.db.query('delete from draws where id > $1', [lastDrawnPeriodId]);
    await app.db.query("delete from notifications where payload ->> 'periodId' > $1", [lastDrawnPeriodId]);
    clearDrawCache(app.db);
    return { periods: await listDraws(app.db) };
  });
}
