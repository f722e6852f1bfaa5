import { EventEmitter, once } from 'node:events';
import { runQueuedJobs } from '../../dev/backend/runQueuedJobs.js';
import { createJobQueue } from '../../server/core/jobQueue.js';
import { startTestServer } from '../support/testServer.js';

let server;
let jobs;
let handledData;
const emitter = new EventEmitter();

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  handledData = [];
  jobs = createJobQueue(server.app);
  jobs.define({
    name: 'record-data',
    events: ['test.published'],
    cron: '0 13 29 2 *',
    async handler(data) {
      handledData.push(data);
      emitter.emit('handled', data);
    },
  });
  await jobs.createQueues();
});
afterEach(() => jobs.stopWorkers());

async function listHandledData() {
  await runQueuedJobs({ db: server.db, jobs });
  return handledData;
}

test('an event enqueues only the jobs that subscribe to it', async () => {
  await jobs.publish('test.published', { index: 1 });
  await jobs.publish('test.other', { index: 2 });

  expect(await listHandledData()).toEqual([{ index: 1 }]);
});

test('a job is dropped when one with equal data is waiting', async () => {
  for (const index of [1, 1, 2]) await jobs.send('record-data', { index });

  expect(await listHandledData()).toEqual([{ index: 1 }, { index: 2 }]);
});

test('a delayed job does not suppress an immediate one', async () => {
  await jobs.send('record-data', { index: 1 }, { startAfter: 3600 });
  await jobs.send('record-data', { index: 1 });

  expect(await listHandledData()).toEqual([{ index: 1 }]);
});

test('a job rolls back with its transaction', async () => {
  const transaction = server.db.runTransaction(async (client) => {
    await jobs.publish('test.published', { index: 1 }, { client });
    throw new Error('rolled back');
  });
  await expect(transaction).rejects.toThrow('rolled back');

  expect(await listHandledData()).toEqual([]);
});

test('a waiting job does not start before a transaction that sends it again has committed', async () => {
  await jobs.send('record-data', { index: 1 });

  const handledCountBeforeCommit = await server.db.runTransaction(async (client) => {
    await jobs.send('record-data', { index: 1 }, { client });
    return (await listHandledData()).length;
  });

  expect([handledCountBeforeCommit, await listHandledData()]).toEqual([0, [{ index: 1 }]]);
});

test('a worker runs a waiting job', async () => {
  await jobs.send('record-data', { index: 1 });
  const handledEvent = once(emitter, 'handled');

  await jobs.startWorkers();

  expect((await handledEvent)[0]).toEqual({ index: 1 });
});

test('a schedule is in Taipei time', async () => {
  await jobs.startWorkers();

  expect(await jobs.boss.getSchedules()).toMatchObject([{ name: 'record-data', timezone: 'Asia/Taipei' }]);
});
