import { deleteExpiredSessions } from '../auth/sessions.js';

export default async function registerSystemJobs(app) {
  app.jobs.define({
    name: 'delete-expired-rows',
    cron: '17 * * * *',
    async handler() {
      await deleteExpiredSessions(app.db);
      await app.db.query('delete from rate_limits where expires_at < now()');
      await app.db.query('delete from password_reset_codes where expires_at < now()');
      await app.db.query("delete from idempotency_keys where created_at < now() - interval '30 days'");
      // A notification outlives its claim window, so that its dedupe key holds for as long as a win is announced.
      await app.db.query("delete from notifications where created_at < now() - interval '1 year'");
    },
  });
}
