import PgBoss from 'pg-boss';

const SCHEDULE_TIME_ZONE = 'Asia/Taipei';
const SHUTDOWN_TIMEOUT_MS = 20_000;
const DEFAULT_QUEUE_OPTIONS = { retryLimit: 5, retryDelay: 30, retryBackoff: true };

/**
 * @typedef {object} JobDefinition
 * @property {string} name Queue name.
 * @property {(data: object) => Promise<void>} handler Must be idempotent: a job that throws or times out is retried.
 * @property {string} [cron] Schedule, in Asia/Taipei.
 * @property {boolean} [runsAtStart] Whether each server start enqueues the job.
 * @property {string[]} [events] Published events that enqueue the job with their data.
 * @property {number} [concurrency] Workers per instance.
 * @property {object} [queueOptions] pg-boss queue options, such as `retryLimit` or `expireInSeconds`.
 */

/** Workers skip a locked job. Returns whether a job with `singletonKey` is still waiting. */
async function lockWaitingJob(client, name, singletonKey) {
  const { rowCount } = await client.query(
    `select from pgboss.job
     where name = $1 and coalesce(singleton_key, '') = $2 and state = 'created' and policy = 'short' for share`,
    [name, singletonKey],
  );
  return rowCount > 0;
}

/** Creates the job queue on pg-boss. A job is dropped when one with equal data is already waiting in its queue. */
export function createJobQueue({ db, log }) {
  const boss = new PgBoss({ db: { executeSql: (text, values) => db.pool.query(text, values) } });
  boss.on('error', (err) => log.warn({ err }, 'job queue error'));
  const definitions = new Map();

  /** @param {JobDefinition} definition */
  function defineJob(definition) {
    definitions.set(definition.name, { events: [], concurrency: 1, ...definition });
  }

  /** Enqueues a job. With `client`, the job commits with that transaction. Other options are those of pg-boss. */
  async function sendJob(name, data = {}, { client = db, ...options } = {}) {
    if (!definitions.has(name)) throw new Error(`no job is defined with name "${name}"`);
    // `startAfter` is part of the key so that a delayed job does not suppress an immediate one.
    const singletonKey = JSON.stringify([data, Boolean(options.startAfter)]);
    const insertJob = () => boss.send(name, data, { singletonKey, ...options, db: { executeSql: client.query } });
    const isDropped = !(await insertJob());
    // The waiting job replaces this one, so it must not start before the transaction's changes are visible.
    if (isDropped && client !== db && !(await lockWaitingJob(client, name, singletonKey))) await insertJob();
  }

  /** Enqueues each job that subscribes to `event`. pg-boss's own `publish` is avoided because it ignores errors. */
  async function publishEvent(event, data, options) {
    for (const { name, events } of definitions.values()) {
      if (events.includes(event)) await sendJob(name, data, options);
    }
  }

  async function createQueues() {
    await db.runTransaction(async (client) => {
      // Instances that create queues at the same time deadlock. This transaction only holds the lock.
      await client.query("select pg_advisory_xact_lock(hashtext('create-queues'))");
      await boss.start();
      for (const { name, queueOptions } of definitions.values()) {
        const options = { policy: 'short', ...DEFAULT_QUEUE_OPTIONS, ...queueOptions };
        await boss.createQueue(name, options);
        // createQueue keeps the options of an existing queue.
        await boss.updateQueue(name, options);
      }
    });
  }

  async function sendStartupJobs() {
    for (const { name, runsAtStart } of definitions.values()) {
      if (runsAtStart) await sendJob(name);
    }
  }

  async function startWorker({ name, handler }) {
    const workerId = await boss.work(name, async ([job]) => {
      // Skips the polling delay after this job, so that a backlog is processed at full speed.
      boss.notifyWorker(workerId);
      try {
        await handler(job.data);
      } catch (error) {
        log.error({ err: error, job: name }, 'job failed');
        // pg-boss stores every property of a thrown error, and those can hold a member's data.
        throw new Error(`job ${job.id} failed, see the server log`);
      }
    });
  }

  async function startWorkers() {
    for (const definition of definitions.values()) {
      const { name, cron, concurrency } = definition;
      if (cron) await boss.schedule(name, cron, {}, { tz: SCHEDULE_TIME_ZONE });
      else await boss.unschedule(name);
      for (let index = 0; index < concurrency; index += 1) await startWorker(definition);
    }
  }

  function stopWorkers() {
    return boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
  }

  return {
    define: defineJob,
    send: sendJob,
    publish: publishEvent,
    createQueues,
    sendStartupJobs,
    startWorkers,
    stopWorkers,
    boss,
    definitions,
  };
}
