export const DELETE_USERS_JOB = 'delete-requested-users';

/** Foreign keys cascade the deletion to every feature's table. pg-boss's tables have none. */
async function deleteUser(client, userId) {
  await client.query('delete from users where id = $1', [userId]);
  await client.query('delete from pgboss.job where strpos(data::text, $1) > 0', [userId]);
  await client.query('delete from pgboss.archive where strpos(data::text, $1) > 0', [userId]);
}

export default async function registerDeletionJobs(app) {
  app.jobs.define({
    name: DELETE_USERS_JOB,
    // Each request enqueues the job; the schedule completes a deletion whose retries ran out.
    cron: '41 * * * *',
    async handler() {
      const { rows } = await app.db.query('select id from users where deletion_requested_at is not null');
      for (const { id } of rows) await app.db.runTransaction((client) => deleteUser(client, id));
    },
  });
}
