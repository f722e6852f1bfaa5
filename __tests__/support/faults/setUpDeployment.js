import PgBoss from 'pg-boss';
import { createTemporaryDatabase } from '../../../dev/backend/databases.js';
import { startFakePlatform } from '../../../dev/platform/startFakePlatform.js';
import { createDatabase } from '../../../server/core/database.js';
import { waitUntil } from '../waitUntil.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startProductionInstance } from './productionInstance.js';

const INSTANCE_COUNT = 2;
const STARTUP_TIMEOUT_MS = 180_000;

function createJobControls(db) {
  const boss = new PgBoss({ db: { executeSql: (text, values) => db.pool.query(text, values) } });

  function waitForJobs() {
    const statement = `select from pgboss.job
      where state <= 'active' and start_after <= now() and not starts_with(name, '__pgboss') limit 1`;
    return waitUntil(async () => !(await db.queryRow(statement)));
  }

  return {
    /** Waits until no job is due or running. */
    waitForJobs,
    sendJob: (name, data = {}) => boss.send(name, data),
    /** Enqueues a job as its schedule does, and waits for the instances to run it. */
    async runJob(name, data = {}) {
      await boss.send(name, data);
      await waitForJobs();
    },
    /** Skips the time after which pg-boss gives up on the running jobs. Their workers must be gone. */
    async expireActiveJobs() {
      await db.query("update pgboss.job set started_on = started_on - expire_in where state = 'active'");
      await boss.expire();
    },
    /** Skips the delay of every job that is waiting for a retry, and waits for the instances to run it. */
    async retryJobs() {
      await db.query("update pgboss.job set start_after = now() where state = 'retry'");
      await waitForJobs();
    },
  };
}

/**
 * Runs two production instances on one temporary database for the tests of one file, with their start-up jobs done.
 * The instances connect through `proxy`; `db` connects directly.
 */
export function setUpDeployment() {
  const deployment = { instances: [] };
  let database;

  async function startInstance(index) {
    const { platform, proxy } = deployment;
    deployment.instances[index] ??= await startProductionInstance({ platform, databaseUrl: proxy.databaseUrl });
  }

  deployment.startMissingInstances = () =>
    Promise.all(Array.from({ length: INSTANCE_COUNT }, (_, index) => startInstance(index)));
  deployment.killInstance = async (index) => {
    await deployment.instances[index]?.stop('SIGKILL');
    deployment.instances[index] = null;
  };
  deployment.killAllInstances = () =>
    Promise.all(deployment.instances.map((_, index) => deployment.killInstance(index)));

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    deployment.platform = await startFakePlatform();
    deployment.proxy = await startDatabaseProxy(database.databaseUrl);
    deployment.db = createDatabase({ databaseUrl: database.databaseUrl, log: { warn() {} } });
    Object.assign(deployment, createJobControls(deployment.db));
    await deployment.startMissingInstances();
    await deployment.waitForJobs();
  }, STARTUP_TIMEOUT_MS);
  beforeEach(() => deployment.startMissingInstances(), STARTUP_TIMEOUT_MS);
  afterAll(async () => {
    await deployment.killAllInstances();
    await Promise.all([deployment.platform.close(), deployment.proxy.stop(), deployment.db.pool.end()]);
    await database.dropDatabase();
  });
  return deployment;
}
