import { range } from 'es-toolkit';
import { buildMatchingDigits, buildSampleDraws } from '../../../dev/demo/sampleDraws.js';
import { runStartupJobs } from '../../../dev/backend/runQueuedJobs.js';
import { addDays } from '../../../domain/dates.js';
import { summarizeInvoices } from '../../../domain/invoices/totals.js';
import { getPeriodMonthKeys } from '../../../domain/periods.js';
import { queryInvoices } from '../../../server/invoices/queries.js';
import { buildPlatformInvoice, EASY_CARD, registerCarrierMember, TODAY } from '../../support/carrierFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const OLD_DATE = addDays(TODAY, -200);

let server;
let api;

function buildInvoices(count) {
  return range(count).map((index) => buildPlatformInvoice({ number: `AB${10_000_000 + index * 2}` }));
}

function listInvoices({ user }) {
  return queryInvoices(server.db, 'user_id = $1 and deleted_at is null order by number', [user.id]);
}

async function listPayloads(member, type) {
  const { notifications } = (await member.get('/notifications')).body;
  return notifications.filter((notification) => notification.type === type).map(({ payload }) => payload);
}

async function runImport(member) {
  await member.post('/mobile-barcode/import');
  await server.runJobs();
}

async function registerAndImport(platformAccount) {
  const member = await registerCarrierMember(server, platformAccount);
  await server.runJobs();
  return member;
}

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  ({ api } = server.platform.controls);
  await runStartupJobs(server.app);
});
afterEach(async () => {
  api.resetBehavior();
  await server.db.query('delete from mobile_barcodes');
});
afterAll(() => server.stop());

test('imports an invoice with its items, store, district and carrier', async () => {
  const invoice = buildPlatformInvoice({ ...EASY_CARD, sellerAddress: '臺北市大安區永康街1號' });
  const member = await registerAndImport({ carriers: [EASY_CARD], invoices: [invoice] });
  const [carrier] = await member.listCarriers();

  expect(await listInvoices(member)).toMatchObject([
    {
      number: invoice.number,
      date: TODAY,
      amount: 65,
      source: 'carrier',
      storeName: '晨光咖啡',
      districtCode: '63000030',
      carrierId: carrier.id,
      carrierName: 'EasyCard',
      items: invoice.items,
    },
  ]);
});

test('imports every page and fetches the items in several batches', async () => {
  api.behavior.pageSize = 25;
  const member = await registerAndImport({ invoices: buildInvoices(60) });

  expect((await listInvoices(member)).filter(({ items }) => items.length === 1)).toHaveLength(60);
  expect((await member.getBarcode()).importStatus).toBe('idle');
});

test('a rerun changes nothing and fetches no items again', async () => {
  const member = await registerAndImport({ invoices: buildInvoices(3) });
  const expectedInvoices = await listInvoices(member);

  await runImport(member);

  expect(await listInvoices(member)).toEqual(expectedInvoices);
  expect(api.requestCounts.carrierInvDetail).toBe(3);
});

test('a rerun does not restore a deleted invoice', async () => {
  const member = await registerAndImport({ invoices: buildInvoices(1) });
  const [invoice] = await listInvoices(member);
  const deletedAt = new Date().toISOString();
  await member.post('/sync', { invoices: [{ ...invoice, deletedAt, updatedAt: deletedAt, editTimes: { deletedAt } }] });

  await runImport(member);

  expect(await listInvoices(member)).toEqual([]);
});

test('finds an invoice that the seller uploaded late', async () => {
  const member = await registerAndImport();
  member.account.invoices.push(buildPlatformInvoice({ date: addDays(TODAY, -7) }));

  await runImport(member);

  expect(await listInvoices(member)).toHaveLength(1);
});

test('a later import lists at most three months', async () => {
  const member = await registerAndImport({ carriers: [EASY_CARD] });
  api.resetBehavior();

  await runImport(member);

  expect(api.requestCounts.carrierInvChk).toBeLessThanOrEqual(3);
});

test('a newly linked carrier brings its history', async () => {
  const member = await registerAndImport();
  Object.assign(member.account, {
    carriers: [EASY_CARD],
    invoices: [buildPlatformInvoice({ ...EASY_CARD, date: OLD_DATE })],
  });

  await member.post('/carriers/refresh');
  await server.runJobs();

  expect(await listInvoices(member)).toMatchObject([{ date: OLD_DATE }]);
});

test('an invoice that is voided later leaves the total', async () => {
  const member = await registerAndImport({ invoices: buildInvoices(2) });
  member.account.invoices[0].isVoid = true;

  await runImport(member);

  expect(summarizeInvoices(await listInvoices(member))).toMatchObject({ count: 2, total: 65 });
});

test('an invoice that is voided after its draw is marked within a week', async () => {
  const member = await registerAndImport({ invoices: [buildPlatformInvoice({ date: OLD_DATE })] });
  member.account.invoices[0].isVoid = true;
  await server.db.query("update mobile_barcodes set last_fully_imported_at = now() - interval '7 days'");

  await runImport(member);

  expect(await listInvoices(member)).toMatchObject([{ isVoid: true }]);
});

test.each([true, false])('marks an invoice that is donated later, with masksDonatedNumbers %s', async (isMasked) => {
  api.behavior.masksDonatedNumbers = isMasked;
  const member = await registerAndImport({ invoices: buildInvoices(1) });
  member.account.invoices[0].isDonated = true;

  await runImport(member);

  expect(await listInvoices(member)).toMatchObject([{ number: 'AB10000000', isDonated: true }]);
});

test.each([
  [{}, 1],
  [{ isVoid: true }, 0],
  [{ isDonated: true }, 0],
])('a matching invoice with %j gives %i win notifications', async (flags, expectedCount) => {
  api.behavior.masksDonatedNumbers = false;
  const [draw] = buildSampleDraws(TODAY);
  const fields = {
    number: `AB${buildMatchingDigits(draw, 3)}`,
    date: `${getPeriodMonthKeys(draw.id)[1]}-10`,
    ...flags,
  };

  const member = await registerAndImport({ invoices: [buildPlatformInvoice(fields)] });

  expect(await listPayloads(member, 'win')).toHaveLength(expectedCount);
});

test('notifies once for each import that adds invoices', async () => {
  const member = await registerAndImport({ invoices: [...buildInvoices(2), buildPlatformInvoice({ date: OLD_DATE })] });
  await runImport(member);
  member.account.invoices.push(buildPlatformInvoice({ number: 'CD10000000' }));

  await runImport(member);

  expect(await listPayloads(member, 'carrierImport')).toEqual([{ invoiceCount: 1 }, { invoiceCount: 3 }]);
});

describe('an import that is rate limited after its first month', () => {
  let member;
  beforeEach(async () => {
    member = await registerCarrierMember(server, {
      invoices: [...buildInvoices(2), buildPlatformInvoice({ date: OLD_DATE })],
    });
    api.injectFault(429, { action: 'carrierInvChk', skipCount: 1 });
    await expect(server.runJobs()).rejects.toMatchObject({ code: 429 });
  });

  test('is reported as failed', async () => {
    expect((await member.getBarcode()).importStatus).toBe('failed');
  });

  test('is not retried at once', async () => {
    await server.runJobs();

    expect(api.requestCounts.carrierInvChk).toBe(2);
  });

  test('notifies once for all of its invoices after the retry', async () => {
    await server.runJobs({ includeDelayed: true });

    expect(await listPayloads(member, 'carrierImport')).toEqual([{ invoiceCount: 3 }]);
  });
});

test('resumes fetching items where a failure stopped it', async () => {
  const member = await registerCarrierMember(server, { invoices: buildInvoices(5) });
  api.injectFault('http429', { action: 'carrierInvDetail', skipCount: 3 });
  await expect(server.runJobs()).rejects.toMatchObject({ code: 429 });
  api.resetBehavior();

  await server.runJobs({ includeDelayed: true });

  expect(api.requestCounts.carrierInvDetail).toBe(2);
  expect((await listInvoices(member)).flatMap(({ items }) => items)).toHaveLength(5);
});

test('fetches items that the seller uploads later', async () => {
  const member = await registerAndImport({ invoices: [buildPlatformInvoice({ items: [] })] });
  member.account.invoices = [buildPlatformInvoice()];
  await server.db.query('update pending_invoice_details set next_attempt_at = now()');

  await runImport(member);

  expect(await listInvoices(member)).toMatchObject([{ items: [{ name: '拿鐵' }] }]);
});

test('does not ask again for items after the quota code', async () => {
  api.injectFault(950, { action: 'carrierInvDetail' });
  const member = await registerAndImport({ invoices: buildInvoices(1) });

  await runImport(member);

  expect(api.requestCounts.carrierInvDetail).toBe(1);
});

test('the schedule imports only for members whose last import is old', async () => {
  const [dueMember, recentMember] = [await registerAndImport(), await registerAndImport()];
  for (const { account } of [dueMember, recentMember]) account.invoices = buildInvoices(1);
  await server.db.query("update mobile_barcodes set last_imported_at = now() - interval '7 hours' where user_id = $1", [
    dueMember.user.id,
  ]);

  await server.runJob('carrier.schedule-imports');

  expect(await listInvoices(dueMember)).toHaveLength(1);
  expect(await listInvoices(recentMember)).toEqual([]);
});

describe('a changed verification code', () => {
  let member;
  beforeEach(async () => {
    member = await registerCarrierMember(server, { invoices: buildInvoices(1) });
    member.account.verifyCode = 'Changed#1';
    await server.runJobs();
    api.resetBehavior();
  });

  test('is reported to the app', async () => {
    expect(await member.getBarcode()).toMatchObject({ verifyCodeStored: false, importStatus: 'rejected' });
  });

  test('stops the polling', async () => {
    await server.runJob('carrier.schedule-imports');
    await server.runJobs({ includeDelayed: true });

    expect(api.requestCounts.qryCarrierAgg).toBeUndefined();
  });

  test('resumes the import once it is entered', async () => {
    await member.put('/mobile-barcode', { code: member.code, verifyCode: 'Changed#1' });
    await server.runJobs();

    expect(await listInvoices(member)).toHaveLength(1);
  });
});
