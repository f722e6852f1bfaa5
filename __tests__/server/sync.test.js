import { range } from 'es-toolkit';
import { saveInvoices } from '../../server/invoices/saveInvoices.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraft, listNumbers } from '../support/testStore.js';
import { waitForBlockedQuery } from '../support/waitUntil.js';

const [DAY_1, DAY_2, DAY_3] = [1, 2, 3].map((day) => `2026-01-0${day}T00:00:00.000Z`);
const CARD = {
  id: 'card-1',
  storeName: '書店',
  cardNumber: '123',
  symbology: 'code128',
  sortOrder: 0,
  updatedAt: DAY_1,
};

let server;
let member;

function uploadInvoices(...drafts) {
  return member.post('/sync', { invoices: drafts.map(buildDraft) });
}

async function getPage(since = '') {
  return (await member.get(`/sync?since=${since}`)).body;
}

function buildNumberedDrafts(count) {
  return range(count).map((index) => ({ number: `AB${String(index).padStart(8, '0')}` }));
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.registerMember();
});

describe('access', () => {
  test.each(['get', 'post'])('%s /sync refuses a request without a token', async (method) => {
    expect((await server[method]('/sync')).status).toBe(401);
  });

  test("returns none of another member's records", async () => {
    const otherMember = await server.registerMember();
    await otherMember.post('/sync', { invoices: [buildDraft()], memberCards: [CARD] });

    expect(await getPage()).toMatchObject({ invoices: [], memberCards: [] });
  });

  test("changes none of another member's records", async () => {
    await member.post('/sync', { invoices: [buildDraft({ note: 'mine', updatedAt: DAY_1 })], memberCards: [CARD] });
    const otherMember = await server.registerMember();
    const deletion = { userId: member.user.id, updatedAt: DAY_2, deletedAt: DAY_2 };

    await otherMember.post('/sync', { invoices: [buildDraft(deletion)], memberCards: [{ ...CARD, ...deletion }] });

    expect(await getPage()).toMatchObject({ invoices: [{ deletedAt: null }], memberCards: [{ deletedAt: null }] });
  });
});

describe('upload', () => {
  test('derives the ID and supplies the omitted fields', async () => {
    await uploadInvoices({ id: 'client-id', amount: 45.5, updatedAt: '2026-01-01T08:00:00+08:00' });

    expect((await getPage()).invoices).toMatchObject([
      { id: '11509-10_AB12345678', periodId: '11509-10', amount: 45.5, items: [], note: '', updatedAt: DAY_1 },
    ]);
  });

  test('keeps the copy with the latest updatedAt', async () => {
    await uploadInvoices({ note: 'first', amount: 1, updatedAt: DAY_1 });
    await uploadInvoices({ note: 'latest', amount: 3, updatedAt: DAY_3 });
    await uploadInvoices({ note: 'stale', amount: 2, updatedAt: DAY_2 });

    expect((await getPage()).invoices).toMatchObject([{ note: 'latest', amount: 3, updatedAt: DAY_3 }]);
  });

  test.each([
    ['invoices', buildDraft()],
    ['memberCards', CARD],
  ])('clamps a future updatedAt of %s', async (kind, record) => {
    await member.post('/sync', { [kind]: [{ ...record, updatedAt: '2099-01-01T00:00:00Z' }] });

    const page = await getPage();
    expect(Date.parse(page[kind][0].updatedAt)).toBeLessThanOrEqual(Date.parse(page.serverTime));
  });

  test('is not a change when it is repeated', async () => {
    const body = {
      invoices: [buildDraft({ items: [{ name: '咖啡', qty: 1 }], updatedAt: DAY_1 })],
      memberCards: [CARD],
    };
    await member.post('/sync', body);
    const { cursor } = await getPage();

    await member.post('/sync', body);

    expect(await getPage(cursor)).toMatchObject({ invoices: [], memberCards: [], cursor });
  });

  test.each([
    ['number', { number: 'AB123' }],
    ['date', { date: '2026-02-30' }],
    ['note', { note: 'x'.repeat(501) }],
    ['amount', { amount: 1e300 }],
    ['updatedAt', { updatedAt: '0000-01-01T00:00:00Z' }],
  ])('rejects a record with an invalid %s and stores the others', async (field, fields) => {
    const { body } = await uploadInvoices({ number: 'CD00000000' }, fields);

    expect(body.rejected).toEqual([{ kind: 'invoices', index: 1, message: expect.stringContaining(field) }]);
    expect(listNumbers((await getPage()).invoices)).toEqual(['CD00000000']);
  });

  test('replaces characters that PostgreSQL cannot store', async () => {
    await uploadInvoices({ items: [{ name: 'a\0b\ud800𠮷' }] });

    expect((await getPage()).invoices[0].items[0].name).toBe('a\ufffdb\ufffd𠮷');
  });

  test.each([
    ['5,001 invoices', 400, buildNumberedDrafts(5001)],
    ['a body above 8 MiB', 413, [{ note: 'x'.repeat(8 * 1024 * 1024) }]],
  ])('refuses %s', async (_description, status, drafts) => {
    expect(await uploadInvoices(...drafts)).toMatchObject({ status, body: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  test('refuses an unknown kind of record instead of acknowledging it', async () => {
    expect((await member.post('/sync', { coupons: [{ id: '1' }] })).status).toBe(400);
  });

  test('keeps the first-seen time when an invoice is deleted and added again', async () => {
    const readFirstSeenAt = () =>
      server.db.queryRow('select first_seen_at from invoices where user_id = $1', [member.user.id]);
    await uploadInvoices({ updatedAt: DAY_1 });
    const expectedRow = await readFirstSeenAt();

    await uploadInvoices({ updatedAt: DAY_2, deletedAt: DAY_2 });
    await uploadInvoices({ updatedAt: DAY_3 });

    expect(await readFirstSeenAt()).toEqual(expectedRow);
  });
});

describe('cursor', () => {
  test('pages through all kinds of record', async () => {
    await member.post('/sync', { invoices: buildNumberedDrafts(501).map(buildDraft), memberCards: [CARD] });

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.cursor);

    expect(firstPage).toMatchObject({ memberCards: [], hasMore: true, remainingCount: 2 });
    expect(secondPage).toMatchObject({ invoices: [{ number: 'AB00000500' }], memberCards: [CARD], hasMore: false });
  });

  test('ends a page with the invoice whose items bring it to 1 MiB', async () => {
    const items = Array(999).fill({ name: 'x'.repeat(500) });
    await uploadInvoices(...buildNumberedDrafts(5).map((draft) => ({ ...draft, items })));

    const { invoices, remainingCount } = await getPage();

    expect([invoices.length, remainingCount]).toEqual([2, 3]);
  });

  test('does not skip a transaction that commits after a later upload began', async () => {
    const { upload, earlyPage } = await server.db.runTransaction(async (client) => {
      await saveInvoices(client, member.user.id, [buildDraft()]);
      const laterUpload = uploadInvoices({ number: 'CD00000000' });
      await Promise.race([laterUpload, waitForBlockedQuery(server.db)]);
      return { upload: laterUpload, earlyPage: await getPage() };
    });
    await upload;

    const latePage = await getPage(earlyPage.cursor);

    expect(listNumbers([...earlyPage.invoices, ...latePage.invoices])).toEqual(['AB12345678', 'CD00000000']);
  });

  test('delivers a row that a job updates in SQL', async () => {
    await uploadInvoices({});
    const { cursor } = await getPage();

    await server.db.query('update invoices set is_cloud_checked = true where user_id = $1', [member.user.id]);

    expect((await getPage(cursor)).invoices).toMatchObject([{ isCloudChecked: true }]);
  });

  test('refuses a time as the cursor', async () => {
    expect((await member.get(`/sync?since=${DAY_1}`)).status).toBe(400);
  });
});
