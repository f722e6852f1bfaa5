import { buildScannedInvoices, getDateDaysAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

const DRINK_INVOICES = [
  ...buildScannedInvoices(1, { category: 'drinks', storeName: '一葉茶屋', date: getDateDaysAgo(9) }),
  ...buildScannedInvoices(1, { category: 'drinks', storeName: '晨光咖啡', prefix: 'CD' }),
];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("lists a category's offer with its newest invoice, and without its code", async () => {
  const member = await registerRewardsMember(server, { invoices: DRINK_INVOICES });

  const { offers } = await member.readBody('/offers');

  expect(offers).toMatchObject([
    {
      id: 'second-latte',
      triggeredByInvoiceId: expect.stringMatching(/CD00000000$/),
      triggerStoreName: '晨光咖啡',
      code: null,
    },
  ]);
});

test("follows the member's own category for a seller", async () => {
  const invoices = buildScannedInvoices(1, { category: 'other', sellerId: '12345675' });
  const member = await registerRewardsMember(server, { invoices });
  const preference = { id: '12345675', storeName: null, category: 'supermarket' };

  await member.post('/sync', {
    sellerPreferences: [{ ...preference, updatedAt: new Date().toISOString(), deletedAt: null }],
  });

  expect((await member.readBody('/offers')).offers).toMatchObject([{ id: 'fresh-food' }]);
});

test('counts an offer for its task once, however often it is used', async () => {
  const member = await registerRewardsMember(server, { invoices: DRINK_INVOICES });

  await member.post('/offers/second-latte/use', {});
  await member.post('/offers/second-latte/use', {});

  expect(await member.findTask('monthly-offer')).toMatchObject({ contribution: 1, state: 'done' });
});

test("refuses an offer that none of the member's invoices prompted", async () => {
  const member = await registerRewardsMember(server);

  expect((await member.post('/offers/second-latte/use', {})).body.code).toBe('OFFER_UNAVAILABLE');
});

test('refuses an expired offer', async () => {
  const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(1, { category: 'restaurant' }) });
  await server.db.query("update offers set expires_at = now() - interval '1 second' where id = 'free-side-dish'");

  expect((await member.post('/offers/free-side-dish/use', {})).body.code).toBe('OFFER_UNAVAILABLE');
});
