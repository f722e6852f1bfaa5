import { buildScannedInvoices, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

const TASK_ID = 'community-invoices';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.db.query('update tasks set target = 10 where id = $1', [TASK_ID]);
  await server.db.query('truncate community_totals, community_contributions');
});

async function registerContributor(invoiceCount) {
  const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(invoiceCount) });
  await server.runJobs();
  return member;
}

test('adds up the invoices of all members', async () => {
  await registerContributor(4);

  const member = await registerContributor(3);

  expect(await member.findTask(TASK_ID)).toMatchObject({ progress: 7, contribution: 3, state: 'open' });
});

test('counts a contribution once when its job runs again', async () => {
  const contributor = await registerContributor(4);

  await server.runJob('update-community-contributions', { userId: contributor.user.id });

  expect(await (await registerRewardsMember(server)).findTask(TASK_ID)).toMatchObject({ progress: 4 });
});

test('pays a contributor after others complete the goal', async () => {
  const member = await registerContributor(1);
  await registerContributor(9);

  expect((await member.claimTask(TASK_ID)).body).toMatchObject({ coins: 30 });
});

test('refuses a member who contributed nothing to a completed goal', async () => {
  await registerContributor(10);
  const member = await registerRewardsMember(server);

  expect((await member.claimTask(TASK_ID)).body.code).toBe('TASK_NOT_DONE');
});
