import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { createCaller } from '../../dev/backend/createCaller.js';
import { createTemporaryDatabase } from '../../dev/backend/databases.js';
import { getPlatformEnvironment, startFakePlatform } from '../../dev/platform/startFakePlatform.js';

let platform;
let database;
let instances;
const children = [];

/** Starts server/index.js with every outside URL on the fake platform, and resolves when it listens. */
async function startInstance() {
  const env = {
    ...getPlatformEnvironment(platform),
    DATABASE_URL: database.databaseUrl,
    ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
    PORT: '0',
  };
  const child = spawn(process.execPath, ['server/index.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  children.push(child);
  const exitEvent = once(child, 'exit');
  const listeningOrigin = await new Promise((resolve, reject) => {
    exitEvent.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  async function stopInstance(signal) {
    child.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }
  return { ...createCaller({ listeningOrigin }, null), stopInstance };
}

beforeAll(async () => {
  platform = await startFakePlatform();
  database = await createTemporaryDatabase();
  instances = await Promise.all([startInstance(), startInstance()]);
});
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await platform.close();
  await database.dropDatabase();
});

test('two instances start together on an empty database', async () => {
  const responses = await Promise.all(instances.map((instance) => instance.get('/health')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test('has no /dev routes', async () => {
  expect((await instances[0].post('/dev/demo-member')).status).toBe(404);
});

test('serves requests after PostgreSQL has closed every connection', async () => {
  const client = new pg.Client(database.databaseUrl);
  await client.connect();

  await client.query(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await client.end();

  expect((await instances[0].get('/health')).status).toBe(200);
});

test('exits with code 0 on SIGTERM', async () => {
  const { stopInstance } = await startInstance();

  expect(await stopInstance('SIGTERM')).toBe(0);
});
