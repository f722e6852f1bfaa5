import { createMember } from '../../../dev/backend/members.js';
import { COMMIT_STAGES, interruptWrite } from '../../support/faults/interruptWrite.js';
import { MEMBER_WRITES, PAYMENT, prepareWrite } from '../../support/faults/memberWrites.js';
import { setUpDeployment } from '../../support/faults/setUpDeployment.js';
import { waitUntil } from '../../support/waitUntil.js';

const [KILLED_INDEX, OTHER_INDEX] = [0, 1];

const deployment = setUpDeployment();

function killDuringWrite({ table, userId, send }, stage) {
  return interruptWrite(deployment.db, {
    table,
    userId,
    stage,
    startWrite: () => send(KILLED_INDEX),
    causeFault: () => deployment.killInstance(KILLED_INDEX),
  });
}

describe.each(MEMBER_WRITES)('$name', (write) => {
  test('is kept when its instance is killed after the response', async () => {
    const request = await prepareWrite(deployment, write);
    await request.send(KILLED_INDEX);

    await deployment.killInstance(KILLED_INDEX);

    expect(await request.readState(OTHER_INDEX)).toEqual(write.appliedState);
  });

  test.each(COMMIT_STAGES)('is applied once when it is repeated after a kill %s its commit', async (stage) => {
    const request = await prepareWrite(deployment, write);
    await killDuringWrite(request, stage);

    const { status } = await request.send(OTHER_INDEX);

    expect(status).toBeLessThan(300);
    expect(await request.readState(OTHER_INDEX)).toEqual(write.appliedState);
  });
});

describe('a payment that the app does not repeat', () => {
  test('is sent by the other instance when it was recorded before the kill', async () => {
    const payment = await prepareWrite(deployment, PAYMENT);
    await killDuringWrite(payment, 'during');

    await deployment.sendJob('sweep-pending-bill-payments');

    await waitUntil(async () => !(await payment.readState(OTHER_INDEX)).statuses.includes('submitted'));
    expect(await payment.readState(OTHER_INDEX)).toEqual(PAYMENT.appliedState);
  });

  test('is settled without a second charge when the gateway charged it before the kill', async () => {
    const payment = await prepareWrite(deployment, PAYMENT);
    const gateway = deployment.platform.controls.billGateway.getCustomer(payment.userId);
    gateway.scenario = 'noResponse';
    payment.send(KILLED_INDEX).catch(() => {});
    await waitUntil(() => gateway.charges.length > 0);
    await deployment.killInstance(KILLED_INDEX);

    await deployment.sendJob('sweep-pending-bill-payments');

    await waitUntil(async () => !(await payment.readState(OTHER_INDEX)).statuses.includes('submitted'));
    expect(await payment.readState(OTHER_INDEX)).toEqual(PAYMENT.appliedState);
  });
});

test.each(COMMIT_STAGES)('a win is announced once when its job is killed %s its commit', async (stage) => {
  const { db, platform, instances } = deployment;
  const [draw] = platform.controls.draws.published;
  const { token, user } = await createMember(deployment);
  const invoice = { number: `AB${draw.special}`, periodId: draw.id, source: 'qr' };
  await instances[0].createCaller(token).post('/sync', { invoices: [invoice] });
  await interruptWrite(db, {
    table: 'notifications',
    userId: user.id,
    stage,
    startWrite: () => deployment.sendJob('announce-draw', { periodId: draw.id }),
    causeFault: deployment.killAllInstances,
  });

  await deployment.expireActiveJobs();
  await deployment.startMissingInstances();
  await deployment.retryJobs();

  const { notifications } = (await instances[0].createCaller(token).get('/notifications')).body;
  expect(notifications.map(({ type }) => type).sort()).toEqual(['drawUpdate', 'win']);
});
