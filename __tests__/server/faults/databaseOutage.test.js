import { PassThrough } from 'node:stream';
import { REGISTRY_HEADER } from '../../../dev/demo/taxRegistry.js';
import { COMMIT_STAGES, interruptWrite } from '../../support/faults/interruptWrite.js';
import { MEMBER_WRITES, prepareWrite } from '../../support/faults/memberWrites.js';
import { setUpDeployment } from '../../support/faults/setUpDeployment.js';
import { waitUntil } from '../../support/waitUntil.js';

const deployment = setUpDeployment();

function waitForHealth(expectedStatus) {
  return Promise.all(
    deployment.instances.map((instance) =>
      waitUntil(async () => (await instance.get('/health')).status === expectedStatus),
    ),
  );
}

/** Resolves when both instances have noticed the outage. */
async function beginOutage() {
  deployment.proxy.beginOutage();
  await waitForHealth(503);
}

async function endOutage() {
  deployment.proxy.endOutage();
  await waitForHealth(200);
}

async function restartDuringWrite({ table, userId, send }, stage) {
  const options = { table, userId, stage, startWrite: () => send(0), causeFault: beginOutage };
  const response = await interruptWrite(deployment.db, options);
  await endOutage();
  return response;
}

afterEach(endOutage);

describe.each(MEMBER_WRITES)('$name', (write) => {
  let request;
  beforeEach(async () => (request = await prepareWrite(deployment, write)));

  test('is not acknowledged while the database is down', async () => {
    await beginOutage();

    expect(await request.send(0)).toMatchObject({ status: 500, body: { code: 'INTERNAL_ERROR' } });
  });

  test.each(COMMIT_STAGES)('is not acknowledged when the connection is cut %s its commit', async (stage) => {
    expect(await restartDuringWrite(request, stage)).toMatchObject({ status: 500, body: { code: 'INTERNAL_ERROR' } });
  });

  test('leaves no partial change when the connection is cut before its commit', async () => {
    await restartDuringWrite(request, 'before');

    expect(await request.readState(0)).toEqual(write.initialState);
  });

  test.each(COMMIT_STAGES)('is applied once when it is repeated after a cut %s its commit', async (stage) => {
    await restartDuringWrite(request, stage);

    const { status } = await request.send(0);

    expect(status).toBeLessThan(300);
    expect(await request.readState(1)).toEqual(write.appliedState);
  });
});

test('a seller import that loses its connection during COPY completes on its retry', async () => {
  const { db, platform, instances } = deployment;
  const registry = platform.controls.taxRegistry;
  const { createBody } = registry;
  const body = new PassThrough();
  body.write(REGISTRY_HEADER);
  registry.createBody = () => body;
  await db.query('delete from seller_directory');
  await deployment.sendJob('import-sellers');
  await waitUntil(() => db.queryRow('select from pg_stat_progress_copy where datname = current_database()'));

  await beginOutage();
  body.end();
  await waitUntil(() => instances.some(({ logLines }) => logLines.some((line) => line.includes('"import-sellers"'))));
  await deployment.expireActiveJobs();
  registry.createBody = createBody;
  await endOutage();
  await deployment.retryJobs();

  expect((await instances[0].get('/chain-stores')).status).toBe(200);
});
