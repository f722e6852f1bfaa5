import { buildPlatformInvoice, registerCarrierMember } from '../../support/carrierFixtures.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })));
afterAll(() => server.stop());

async function importRows(...rows) {
  const member = await registerCarrierMember(server, { invoices: rows.map(buildPlatformInvoice) });
  await server.runJobs();
  return (await member.get('/sync')).body.invoices;
}

test('a row without a valid number does not block the others', async () => {
  expect(await importRows({ number: 'broken' }, { number: 'AB12345678' })).toMatchObject([{ number: 'AB12345678' }]);
});

test('an invoice with a malformed seller ID is imported without it', async () => {
  expect(await importRows({ sellerId: 'N/A' })).toMatchObject([{ number: 'AB12345678', amount: 65, sellerId: null }]);
});

test('an item name above the limit is shortened', async () => {
  const item = { name: '長'.repeat(501), qty: 1, unitPrice: 65, amount: 65 };

  expect(await importRows({ items: [item] })).toMatchObject([{ items: [{ name: '長'.repeat(500) }] }]);
});
