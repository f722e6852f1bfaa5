import { queryInvoices } from '../../../server/invoices/queries.js';
import {
  buildPlatformInvoice,
  EASY_CARD,
  PHONE_ACCOUNT,
  registerCarrierMember,
} from '../../support/carrierFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const TRANSIT_CARD = { kind: 'transitCard', label: 'Commute', cardType: '1K0001', externalId: '9876543210' };
const CARD_NUMBER = '4111111111111111';

let server;

async function startLink(member, details = TRANSIT_CARD) {
  return (await member.post('/carriers', details)).body;
}

async function confirmLink(member, { id }) {
  return (await member.post(`/carriers/${id}/confirm`)).body;
}

async function refreshCarriers(member) {
  return (await member.post('/carriers/refresh')).body.carriers;
}

async function registerLinkedMember(platformAccount) {
  const member = await registerCarrierMember(server, { carriers: [EASY_CARD], ...platformAccount });
  const [carrier] = await member.listCarriers();
  return { member, carrier };
}

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

describe('linking', () => {
  let member;
  beforeEach(async () => {
    member = await registerCarrierMember(server);
  });

  test('starts at linking', async () => {
    expect(await startLink(member)).toMatchObject({ ...TRANSIT_CARD, status: 'linking' });
  });

  test('stores one carrier when the request is repeated', async () => {
    await Promise.all([startLink(member), startLink(member)]);

    expect(await member.listCarriers()).toHaveLength(1);
  });

  test('is confirmed when the platform lists the carrier', async () => {
    const carrier = await startLink(member);
    member.account.carriers.push(EASY_CARD);

    await confirmLink(member, carrier);

    expect(await member.listCarriers()).toMatchObject([{ id: carrier.id, label: 'Commute', status: 'linked' }]);
  });

  test('fails with a reason when the platform does not list the carrier', async () => {
    expect(await confirmLink(member, await startLink(member))).toMatchObject({
      status: 'failed',
      failureReason: 'notListed',
    });
  });

  test('is not confirmed by a card that was linked elsewhere before it started', async () => {
    member.account.carriers.push(EASY_CARD);

    expect((await confirmLink(member, await startLink(member))).status).toBe('failed');
  });

  test('can be retried after a failure', async () => {
    const carrier = await confirmLink(member, await startLink(member));

    await member.post(`/carriers/${carrier.id}/retry`, {});
    member.account.carriers.push(EASY_CARD);

    expect(await confirmLink(member, carrier)).toMatchObject({ status: 'linked', failureReason: null });
  });

  test('stays linking while the platform is unavailable', async () => {
    const carrier = await startLink(member);
    server.platform.controls.api.injectFault(429);

    expect((await confirmLink(member, carrier)).code).toBe('PLATFORM_UNAVAILABLE');
    expect(await member.listCarriers()).toMatchObject([{ status: 'linking' }]);
  });

  test('fails when the verification code changes before the confirmation', async () => {
    const carrier = await startLink(member);
    member.account.verifyCode = 'Changed#1';

    await confirmLink(member, carrier);

    expect(await member.listCarriers()).toMatchObject([{ status: 'failed', failureReason: 'verifyCodeRejected' }]);
  });

  test('fails on a refresh long after it was abandoned', async () => {
    const { id } = await startLink(member);
    await server.db.query("update carriers set link_started_at = now() - interval '1 hour' where id = $1", [id]);

    expect(await refreshCarriers(member)).toMatchObject([{ status: 'failed', failureReason: 'notListed' }]);
  });

  test("is refused when the device's verification code is out of date", async () => {
    expect((await startLink(member, { ...TRANSIT_CARD, verifyCode: 'Old#2020' })).code).toBe('VERIFY_CODE_REQUIRED');
  });

  test('is refused for a carrier that is already linked', async () => {
    member.account.carriers.push(PHONE_ACCOUNT);

    const { code } = await startLink(member, { kind: 'telecom', label: 'Mine', externalId: '0912-345-678' });

    expect(code).toBe('CARRIER_ALREADY_LINKED');
  });

  test('stores no full credit card number, from the app or from the platform', async () => {
    const carrier = await startLink(member, { kind: 'creditCard', label: 'Visa', externalId: CARD_NUMBER });
    member.account.carriers.push({ cardType: 'EK0002', hiddenId: CARD_NUMBER, name: 'Card' });

    expect(await confirmLink(member, carrier)).toMatchObject({ externalId: '1111', status: 'linked' });
    expect(JSON.stringify((await server.db.query('select * from carriers')).rows)).not.toContain(CARD_NUMBER);
  });
});

test('lists a carrier that was linked elsewhere', async () => {
  const member = await registerCarrierMember(server);
  member.account.carriers.push(PHONE_ACCOUNT);

  expect(await refreshCarriers(member)).toMatchObject([{ kind: 'telecom', label: 'Phone', status: 'linked' }]);
});

test('marks a carrier that was unlinked at the Ministry', async () => {
  const { member } = await registerLinkedMember();
  member.account.carriers = [];

  expect(await refreshCarriers(member)).toMatchObject([{ status: 'failed', failureReason: 'unlinked' }]);
});

test("a refresh keeps the member's label", async () => {
  const { member, carrier } = await registerLinkedMember();

  await member.patch(`/carriers/${carrier.id}`, { label: ' Commute ' });

  expect(await refreshCarriers(member)).toMatchObject([{ label: 'Commute' }]);
});

test("a refresh keeps the member's order", async () => {
  const { member } = await registerLinkedMember({ carriers: [EASY_CARD, PHONE_ACCOUNT] });
  const ids = (await member.listCarriers()).map(({ id }) => id).reverse();

  await member.put('/carriers/order', { ids });

  expect(await refreshCarriers(member)).toMatchObject([{ label: 'Phone' }, { label: 'EasyCard' }]);
});

describe('a deleted carrier', () => {
  let member;
  let carrier;
  beforeEach(async () => {
    ({ member, carrier } = await registerLinkedMember({ invoices: [buildPlatformInvoice(EASY_CARD)] }));
    await server.runJobs();
    ({ body: carrier } = await member.delete(`/carriers/${carrier.id}`));
  });

  test('is removed, and stays so after a refresh', async () => {
    expect(carrier.status).toBe('removed');
    expect(await refreshCarriers(member)).toEqual([]);
  });

  test('keeps its invoices', async () => {
    const invoices = await queryInvoices(server.db, 'user_id = $1 and deleted_at is null', [member.user.id]);

    expect(invoices).toMatchObject([{ carrierId: carrier.id }]);
  });

  test('can be restored', async () => {
    await member.post(`/carriers/${carrier.id}/restore`);

    expect(await member.listCarriers()).toMatchObject([{ id: carrier.id, status: 'linked' }]);
  });

  test('can be linked again', async () => {
    await confirmLink(member, await startLink(member, { ...TRANSIT_CARD, nfcTagId: '2A83155E' }));

    expect(await member.listCarriers()).toMatchObject([{ label: 'Commute', status: 'linked' }]);
  });
});

describe('another member', () => {
  let owner;
  let otherMember;
  let expectedCarriers;
  beforeAll(async () => {
    owner = await registerCarrierMember(server, { carriers: [EASY_CARD, PHONE_ACCOUNT] });
    otherMember = await registerCarrierMember(server);
    expectedCarriers = await owner.listCarriers();
  });

  test.each([
    { method: 'patch', suffix: '', body: { label: 'Mine' } },
    { method: 'delete', suffix: '' },
    { method: 'post', suffix: '/restore' },
    { method: 'post', suffix: '/retry', body: {} },
    { method: 'post', suffix: '/confirm' },
  ])('gets 404 from $method /carriers/:id$suffix', async ({ method, suffix, body }) => {
    const { status } = await otherMember[method](`/carriers/${expectedCarriers[0].id}${suffix}`, body);

    expect(status).toBe(404);
    expect(await owner.listCarriers()).toEqual(expectedCarriers);
  });

  test("cannot reorder the owner's carriers", async () => {
    await otherMember.put('/carriers/order', { ids: expectedCarriers.map(({ id }) => id).reverse() });

    expect(await owner.listCarriers()).toEqual(expectedCarriers);
  });

  test("does not see the owner's carriers by saving the same barcode", async () => {
    const member = await server.registerMember();

    await member.put('/mobile-barcode', { code: owner.code });

    expect((await member.get('/carriers')).body.carriers).toEqual([]);
  });
});
