import { PAYMENT, prepareWrite } from '../../support/faults/memberWrites.js';
import { setUpDeployment } from '../../support/faults/setUpDeployment.js';
import { waitForBlockedQuery, waitUntil } from '../../support/waitUntil.js';

const deployment = setUpDeployment();

test('two instances start together on an empty database', async () => {
  const responses = await Promise.all(deployment.instances.map((instance) => instance.get('/health')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test.each(['/love-codes', '/chain-stores'])('the start-up jobs load the data of %s', async (path) => {
  expect((await deployment.instances[0].get(path)).status).toBe(200);
});

test('has no /dev routes', async () => {
  expect((await deployment.instances[0].post('/dev/demo-member')).status).toBe(404);
});

describe('on SIGTERM', () => {
  afterEach(() => deployment.killInstance(0));

  test('exits with code 0', async () => {
    expect(await deployment.instances[0].stop('SIGTERM')).toBe(0);
  });

  test('finishes a request in progress', async () => {
    const [instance] = deployment.instances;
    const payment = await prepareWrite(deployment, PAYMENT);

    const pendingResults = await deployment.db.runTransaction(async (client) => {
      await client.query('select from users where id = $1 for update', [payment.userId]);
      const request = payment.send(0);
      await waitForBlockedQuery(deployment.db);
      const exit = instance.stop('SIGTERM');
      await waitUntil(() => instance.logLines.some((line) => line.includes('server stopping')));
      return [request, exit];
    });

    expect(await Promise.all(pendingResults)).toMatchObject([{ body: { status: 'paid' } }, 0]);
  });
});
