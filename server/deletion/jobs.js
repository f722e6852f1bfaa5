export const DELETE_USERS_JOB = 'delete-requested-users';

const MAX_SETTLEMENT_WAIT = '7 days';

/** A pending payment delays the deletion, because only its row makes the settlement job send it to the gateway. */
async function listDeletableUserIds(db) {
  const { rows } = await db.query(
    `select id from users where deletion_requested_at is not null and (
       deletion_requested_at < now() - $1::interval
       or not exists (select from bill_payments where user_id = users.id and status = 'submitted'))`,
    [MAX_SETTLEMENT_WAIT],
  );
  return rows.map(({ id }) => id);
}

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
      for (const userId of await listDeletableUserIds(app.db)) {
        await app.db.runTransaction((client) => deleteUser(client, userId));
      }
    },
  });
}
