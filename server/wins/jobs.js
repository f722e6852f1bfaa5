import { listUnexpiredDraws } from '../draws/queries.js';
import { broadcastNotification } from '../notifications/createNotifications.js';
import { announceWins } from './announceWins.js';

export default async function registerWinJobs(app) {
  app.jobs.define({
    name: 'announce-draw',
    events: ['draw.stored'],
    async handler({ periodId }) {
      const draws = await listUnexpiredDraws(app.db);
      const draw = draws.find(({ id }) => id === periodId);
      if (!draw) return;
      if (draw === draws[0]) {
        await broadcastNotification(app.db, { type: 'drawUpdate', dedupeKey: periodId, payload: { periodId } });
      }
      await announceWins(app.db, draw);
    },
  });
}
