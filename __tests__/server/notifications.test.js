import { range } from 'es-toolkit';
import { broadcastNotification, createNotifications } from '../../server/notifications/createNotifications.js';
import { startTestServer } from '../support/testServer.js';

const DRAW_UPDATE = { type: 'drawUpdate', dedupeKey: '11509-10', payload: { periodId: '11509-10' } };

let server;
let member;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (member = await server.registerMember()));

async function listNotifications(caller, query = '') {
  return (await caller.get(`/notifications${query}`)).body.notifications;
}

function createImports(count) {
  return createNotifications(
    server.db,
    range(1, count + 1).map((invoiceCount) => ({
      userId: member.user.id,
      type: 'carrierImport',
      dedupeKey: `batch ${invoiceCount}`,
      payload: { invoiceCount },
    })),
  );
}

describe.each([
  ['createNotifications', () => createNotifications(server.db, [{ userId: member.user.id, ...DRAW_UPDATE }])],
  ['broadcastNotification', () => broadcastNotification(server.db, DRAW_UPDATE)],
])('%s', (_name, notifyMember) => {
  test('creates one unread notification per dedupe key', async () => {
    await notifyMember();
    await notifyMember();

    expect(await listNotifications(member)).toMatchObject([
      { type: 'drawUpdate', payload: { periodId: '11509-10' }, read: false },
    ]);
  });

  test('skips a member who has turned push off', async () => {
    await member.patch('/me', { pushEnabled: false });

    await notifyMember();

    expect(await listNotifications(member)).toEqual([]);
  });
});

test('lists the latest 100, newest first', async () => {
  await createImports(101);

  const notifications = await listNotifications(member);

  expect(notifications.map(({ payload }) => payload.invoiceCount)).toEqual(range(2, 102).reverse());
});

test('leaves read notifications out of the unread list', async () => {
  await createImports(2);
  const [newer, older] = await listNotifications(member);

  await member.post('/notifications/read', { ids: [newer.id] });

  expect(await listNotifications(member, '?unreadOnly=true')).toEqual([older]);
});

test("does not list another member's notifications", async () => {
  await createImports(1);

  expect(await listNotifications(await server.registerMember())).toEqual([]);
});

test("does not mark another member's notification as read", async () => {
  await createImports(1);
  const [{ id }] = await listNotifications(member);
  const otherMember = await server.registerMember();

  await otherMember.post('/notifications/read', { ids: [id] });

  expect(await listNotifications(member)).toMatchObject([{ read: false }]);
});
