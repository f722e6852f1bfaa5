async function fetchDueJob({ db, jobs }) {
  const { rows } = await db.query(
    `select name from pgboss.job where state < 'active' and start_after < now() and name = any($1)
     group by name order by min(created_on)`,
    [[...jobs.definitions.keys()]],
  );
  for (const { name } of rows) {
    const [job] = await jobs.boss.fetch(name);
    if (job) return job;
  }
  return null;
}

/**
 * Runs due jobs one at a time, oldest first, until none is left, including those that they enqueue.
 * A failed job is scheduled for retry as in production, and the first error is thrown at the end.
 * With `includeDelayed`, jobs that are waiting for a retry or for `startAfter` become due first.
 */
export async function runQueuedJobs(app, { includeDelayed = false } = {}) {
  const { boss, definitions } = app.jobs;
  if (includeDelayed) await app.db.query("update pgboss.job set start_after = now() where state < 'active'");

  const errors = [];
  for (let job = await fetchDueJob(app); job; job = await fetchDueJob(app)) {
    try {
      await definitions.get(job.name).handler(job.data);
      await boss.complete(job.name, job.id);
    } catch (error) {
      errors.push(error);
      await boss.fail(job.name, job.id);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Runs the start-up jobs to completion. A failure is logged, as it is in production. */
export async function runStartupJobs(app) {
  await app.jobs.sendStartupJobs();
  await runQueuedJobs(app).catch((err) => app.log.error({ err }, 'start-up job failed'));
}
