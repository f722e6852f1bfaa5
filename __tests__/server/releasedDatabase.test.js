// The JSON fixture holds what the first release answered for its database, without the values that depend on the date.
import { readFileSync } from 'node:fs';
import { createCaller } from '../../dev/backend/createCaller.js';
import { createTemporaryDatabase, runStatement } from '../../dev/backend/databases.js';
import { runQueuedJobs } from '../../dev/backend/runQueuedJobs.js';
import { getPlatformEnvironment } from '../../dev/platform/startFakePlatform.js';
import { buildServer } from '../../server/buildServer.js';
import { parseConfig } from '../../server/config.js';
import { migrateDatabase } from '../../server/core/migrateDatabase.js';
import { startTestServer } from '../support/testServer.js';

const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, udt_name, collation_name, is_nullable, column_default) as definition
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
  union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  order by definition`;

function readFixture(extension) {
  return readFileSync(new URL(`../fixtures/database-release-1.${extension}`, import.meta.url), 'utf8');
}

const release = JSON.parse(readFixture('json'));

let freshServer;
let database;
let app;
let member;

beforeAll(async () => {
  freshServer = await startTestServer();
  database = await createTemporaryDatabase();
  await runStatement(database.databaseUrl, readFixture('sql'));
  await migrateDatabase(database.databaseUrl);
  // Not the dev server, which would replace the catalog.
  const config = parseConfig({
    ...getPlatformEnvironment(freshServer.platform),
    DATABASE_URL: database.databaseUrl,
    ENCRYPTION_KEY: release.encryptionKey,
    LOG_LEVEL: 'error',
  });
  app = await buildServer({ config, mailer: null });
  await app.listen({ host: '127.0.0.1', port: 0 });
  member = createCaller(app, release.token);
});
afterAll(async () => {
  await app.close();
  await freshServer.stop();
  await database.dropDatabase();
});

test('migrates to the schema of a new database', async () => {
  const { rows: expectedRows } = await freshServer.db.query(SCHEMA_QUERY);

  expect((await app.db.query(SCHEMA_QUERY)).rows).toEqual(expectedRows);
});

test.each(Object.entries(release.responses))('GET %s answers as it did', async (path, expectedBody) => {
  expect((await member.get(path)).body).toMatchObject(expectedBody);
});

test('serves a stored file', async () => {
  expect((await member.get(release.media.url)).body.toString('hex')).toBe(release.media.hex);
});

test('accepts a stored password', async () => {
  expect((await member.post('/auth/login', release.credentials)).status).toBe(200);
});

test('answers a replayed purchase with its stored response', async () => {
  const { idempotencyKey, body, response } = release.purchase;

  const replay = await member.post('/shop/buy', body, { headers: { 'idempotency-key': idempotencyKey } });

  expect(replay.body).toMatchObject(response);
});

// These change rows that the tests above read.
describe('after the upgrade', () => {
  test('a stored verification code is accepted by the platform', async () => {
    const { code } = release.responses['/mobile-barcode'].mobileBarcode;
    freshServer.platform.controls.api.getAccount(code).verifyCode = release.verifyCode;

    expect((await member.post('/carriers/refresh')).status).toBe(200);
  });

  test('a waiting job runs', async () => {
    await runQueuedJobs(app);

    expect((await member.get(`/bills/${release.pendingPaymentId}`)).body.status).toBe('paid');
  });
});
