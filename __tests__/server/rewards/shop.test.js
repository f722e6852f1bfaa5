import { countBy, range } from 'es-toolkit';
import { buildScannedInvoices, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function countOutcomes(responses) {
  return countBy(responses, ({ body }) => body.code ?? 'OK');
}

test('charges the price and marks the item as owned', async () => {
  const member = await registerRewardsMember(server, { coins: 100 });

  const { body } = await member.buyItem('theme-oolong');

  expect(body.coins).toBe(20);
  expect(await member.findItem('theme-oolong')).toMatchObject({ isOwned: true });
});

test.each([
  { code: 'INSUFFICIENT_COINS', itemId: 'theme-oolong', coins: 79 },
  { code: 'SALE_ENDED', itemId: 'goods-night-light', coins: 5000 },
  { code: 'ITEM_NOT_FOUND', itemId: 'unknown', coins: 5000 },
  { code: 'PRICE_CHANGED', itemId: 'theme-oolong', coins: 5000, expectedPriceCoins: 60 },
])('refuses with $code and keeps the balance', async ({ code, coins, ...purchase }) => {
  const member = await registerRewardsMember(server, { coins });

  const { body } = await member.postOnce('/shop/buy', purchase);

  expect(body.code).toBe(code);
  expect(await member.readBalance()).toBe(coins);
});

test.each(['theme-oolong', 'export-service', 'goods-mug'])('sells %s once to parallel requests', async (itemId) => {
  const member = await registerRewardsMember(server, { coins: 5000 });

  const responses = await Promise.all(range(5).map(() => member.buyItem(itemId)));

  expect(countOutcomes(responses)).toEqual({ OK: 1, ALREADY_OWNED: 4 });
});

test('sells the last item to one of 50 parallel buyers', async () => {
  const buyers = await Promise.all(range(50).map(() => registerRewardsMember(server, { coins: 1500 })));

  const responses = await Promise.all(buyers.map((buyer) => buyer.buyItem('goods-gift-box')));

  const balances = await Promise.all(buyers.map((buyer) => buyer.readBalance()));
  expect(countOutcomes(responses)).toEqual({ OK: 1, OUT_OF_STOCK: 49 });
  expect(countBy(balances, String)).toEqual({ 0: 1, 1500: 49 });
});

test('charges a replayed purchase once', async () => {
  const member = await registerRewardsMember(server, { coins: 100 });

  const responses = await Promise.all(range(5).map(() => member.buyItem('food-millet', 'same-key')));

  expect(countOutcomes(responses)).toEqual({ OK: 5 });
  expect(await member.readBalance()).toBe(90);
});

test('does not overdraw a balance under parallel purchases', async () => {
  const member = await registerRewardsMember(server, { coins: 35 });

  const responses = await Promise.all(range(10).map(() => member.buyItem('food-millet')));

  expect(countOutcomes(responses)).toEqual({ OK: 3, INSUFFICIENT_COINS: 7 });
});

test("keeps every balance equal to its ledger's sum under mixed parallel requests", async () => {
  const options = { coins: 150, invoices: buildScannedInvoices(10) };
  const members = await Promise.all(range(4).map(() => registerRewardsMember(server, options)));

  const responses = await Promise.all(
    members.flatMap((member, index) => [
      ...range(6).map(() => member.buyItem('food-bubble-tea')),
      member.claimTask('monthly-invoices'),
      member.postOnce('/pet/gift'),
      member.postOnce('/referral/redeem', { code: members.at(index - 1).user.referralCode }),
    ]),
  );

  const { rows } = await server.db.query(
    'select id from users where coins <> (select coalesce(sum(amount), 0) from coin_ledger where user_id = users.id)',
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(rows).toEqual([]);
});

test('pages the ledger newest first', async () => {
  const member = await registerRewardsMember(server);
  for (const amount of range(1, 53)) await member.post('/dev/coins', { amount });

  const firstPage = await member.readBody('/coins/ledger');
  const lastPage = await member.readBody(`/coins/ledger?before=${firstPage.nextCursor}`);

  expect([...firstPage.entries, ...lastPage.entries].map(({ amount }) => amount)).toEqual(range(52, 0, -1));
  expect(lastPage.nextCursor).toBeNull();
});

test('ignores coins, a theme and titles in PATCH /me', async () => {
  const member = await registerRewardsMember(server);

  await member.patch('/me', { coins: 999, themeId: 'sakura', titles: ['legend'], selectedTitle: 'legend' });

  expect(await member.readBody('/me')).toMatchObject({ coins: 0, themeId: 'default', titles: [], selectedTitle: null });
});

test.each(['oolong', 'default'])('selects the owned theme %s', async (themeId) => {
  const member = await registerRewardsMember(server, { coins: 80 });
  await member.buyItem('theme-oolong');

  const { status } = await member.put('/me/theme', { themeId });

  expect(status).toBe(200);
  expect(await member.readBody('/me')).toMatchObject({ themeId });
});

test('refuses a theme that only another member owns', async () => {
  await (await registerRewardsMember(server, { coins: 80 })).buyItem('theme-oolong');
  const member = await registerRewardsMember(server);

  const { body } = await member.put('/me/theme', { themeId: 'oolong' });

  expect(body.code).toBe('THEME_NOT_OWNED');
});
