import { getMonthKey } from '../../../domain/dates.js';
import { runExtraDraw } from '../../../server/extraDraws/runExtraDraw.js';
import { buildScannedInvoices, DELIVERY, getDateDaysAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

const PATHS = ['/me', '/tasks', '/offers', '/referral', '/coins/ledger', '/shop', '/orders', '/pet', '/extra-wins'];

let server;
let activeMember;
let idleMember;
let orderId;
const initialBodies = {};

beforeAll(async () => {
  server = await startTestServer();
  // Stock is the one thing in /shop that members share.
  await server.db.query('update shop_items set total_supply = null');
  idleMember = await registerRewardsMember(server);
  for (const path of PATHS) initialBodies[path] = await idleMember.readBody(path);

  const invoices = buildScannedInvoices(5, { category: 'drinks' });
  activeMember = await registerRewardsMember(server, { coins: 2000, invoices });
  const friend = await registerRewardsMember(server);
  await friend.postOnce('/referral/redeem', { code: activeMember.user.referralCode });
  await activeMember.claimTask('first-invoice');
  await activeMember.post('/offers/second-latte/use', {});
  await activeMember.buyItem('food-millet');
  await activeMember.buyItem('theme-oolong');
  await activeMember.put('/me/theme', { themeId: 'oolong' });
  await activeMember.put('/me/title', { titleId: 'newcomer' });
  ({ orderId } = (await activeMember.buyItem('goods-mug')).body);
  await runExtraDraw(server.db, getMonthKey(getDateDaysAgo(0)), ['000']);
});
afterAll(() => server.stop());

test.each(PATHS)("GET %s shows nothing of another member's activity", async (path) => {
  expect(await activeMember.readBody(path)).not.toEqual(initialBodies[path]);
  expect(await idleMember.readBody(path)).toEqual(initialBodies[path]);
});

test("refuses to change the delivery details of another member's order", async () => {
  const { status } = await idleMember.put(`/orders/${orderId}/delivery`, DELIVERY);

  expect(status).toBe(404);
  expect((await activeMember.readBody('/orders')).orders).toMatchObject([{ delivery: null }]);
});
