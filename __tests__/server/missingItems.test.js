import { range } from 'es-toolkit';
import { startTestServer } from '../support/testServer.js';
import { buildDraft } from '../support/testStore.js';

const ITEMS = [
  { name: '鮮乳', qty: 1, unitPrice: 92, amount: 92 },
  { name: '雞蛋', qty: 2, unitPrice: 79, amount: 158 },
];

let server;
let platform;
let member;
let invoiceCount = 0;

beforeAll(async () => {
  server = await startTestServer();
  platform = server.platform.controls.api;
});
beforeEach(async () => {
  await server.db.query('truncate users, pgboss.job cascade');
  platform.resetBehavior();
  member = await server.registerMember();
});
afterAll(() => server.stop());

function buildPaperInvoice() {
  invoiceCount += 1;
  const number = `AB${10_000_000 + invoiceCount}`;
  return buildDraft({
    number,
    periodId: '11509-10',
    randomCode: '0421',
    sellerId: '12345675',
    amount: 250,
    items: ITEMS,
  });
}

async function uploadWithItems(invoices, items) {
  await member.post('/sync', { invoices: invoices.map((invoice) => ({ ...invoice, items })) });
  await server.runJobs();
}

async function downloadInvoices() {
  return (await member.get('/sync')).body.invoices;
}

async function runDailyRetryAfterTwoDays() {
  await server.db.query("update item_lookups set next_attempt_at = next_attempt_at - interval '2 days'");
  await server.runJob('retry-missing-items');
}

function countRequests() {
  return platform.requestCounts.qryInvDetail ?? 0;
}

test.each([
  ['no items', []],
  ['only its first item', ITEMS.slice(0, 1)],
])('a paper invoice with %s gets all of them and stays a paper invoice', async (_description, scannedItems) => {
  const invoice = buildPaperInvoice();
  platform.addPaperInvoices([invoice]);

  await uploadWithItems([invoice], scannedItems);

  expect(await downloadInvoices()).toMatchObject([{ items: ITEMS, source: 'qr' }]);
});

test('a complete invoice is not sent to the platform', async () => {
  await uploadWithItems([buildPaperInvoice()], ITEMS);

  expect(countRequests()).toBe(0);
});

test('more invoices than one batch all get their items', async () => {
  const invoices = range(30).map(buildPaperInvoice);
  platform.addPaperInvoices(invoices);

  await uploadWithItems(invoices, []);

  expect((await downloadInvoices()).filter(({ items }) => items.length === 2)).toHaveLength(30);
});

test('an invoice that the seller uploads late gets its items on a retry', async () => {
  const invoice = buildPaperInvoice();
  await uploadWithItems([invoice], []);
  platform.addPaperInvoices([invoice]);

  await runDailyRetryAfterTwoDays();

  expect(await downloadInvoices()).toMatchObject([{ items: ITEMS }]);
});

test('an invoice that never appears is requested three times', async () => {
  await uploadWithItems([buildPaperInvoice()], []);

  for (let index = 0; index < 4; index += 1) await runDailyRetryAfterTwoDays();

  expect(countRequests()).toBe(3);
});

test('an exhausted quota is not retried', async () => {
  platform.injectFault(950, { action: 'qryInvDetail', count: 1 });
  await uploadWithItems([buildPaperInvoice()], []);

  await runDailyRetryAfterTwoDays();

  expect(countRequests()).toBe(1);
});

test('a server without an AppID requests nothing', async () => {
  const keylessServer = await startTestServer({ environment: { PLATFORM_APP_ID: '', PLATFORM_API_KEY: '' } });
  try {
    const keylessMember = await keylessServer.registerMember();
    await keylessMember.post('/sync', { invoices: [{ ...buildPaperInvoice(), items: [] }] });
    await keylessServer.runJobs();

    expect(keylessServer.platform.controls.api.requestCounts).toEqual({});
  } finally {
    await keylessServer.stop();
  }
});
