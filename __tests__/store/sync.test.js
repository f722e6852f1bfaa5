import { range } from 'es-toolkit';
import { openAccount } from '../../store/account/thunks.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { correctInvoice, editInvoice, importInvoices, saveInvoice } from '../../store/invoices/thunks.js';
import { selectRecords } from '../../store/records/slice.js';
import { deleteRecord, saveRecords } from '../../store/records/thunks.js';
import { sessionStarted } from '../../store/session/slice.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { readRejectedRecords, retryRejectedRecords, syncNow } from '../../store/sync/thunks.js';
import { openSyncDevice } from '../support/syncDevice.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraft, listNumbers, TEST_DRAW } from '../support/testStore.js';

let server;
let member;
let device;
let invoice;

function getSyncState() {
  return device.store.select(selectSyncState);
}

async function openSyncedDevice() {
  const otherDevice = await openSyncDevice(server, member);
  await otherDevice.dispatch(syncNow());
  return otherDevice;
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.registerMember();
  device = await openSyncDevice(server, member);
  ({ invoice } = await device.dispatch(saveInvoice(buildDraft({ items: [{ name: '咖啡', qty: 1.5, amount: 45 }] }))));
});

test('a change that was queued before a restart reaches another device unchanged', async () => {
  await device.restart();
  await device.dispatch(syncNow());

  expect(await (await openSyncedDevice()).store.readAllInvoices()).toEqual([invoice]);
});

test('a lost response keeps the queue and the session', async () => {
  device.dropResponse();

  await device.dispatch(syncNow());

  expect(getSyncState()).toMatchObject({ status: 'error', pendingCount: 1 });
});

test('an expired token keeps the queue', async () => {
  await server.db.query('delete from sessions where user_id = $1', [member.user.id]);

  await device.dispatch(syncNow());

  expect(getSyncState()).toMatchObject({ status: 'expired', pendingCount: 1 });
});

test("a captive portal's page acknowledges nothing", async () => {
  device.interceptResponse((response) => Object.assign(response, { data: '<html>Sign in to Wi-Fi</html>' }));

  await device.dispatch(syncNow());

  expect(getSyncState()).toMatchObject({ status: 'error', pendingCount: 1 });
});

test('an edit during the upload is uploaded too', async () => {
  device.interceptResponse(() => device.dispatch(editInvoice(invoice.id, { note: 'lunch' })));

  await device.dispatch(syncNow());

  expect((await member.get('/sync')).body.invoices).toMatchObject([{ note: 'lunch' }]);
});

test('a response for the previous account does not reach the next one', async () => {
  await device.dispatch(syncNow());
  const nextMember = await server.registerMember();
  device = await openSyncDevice(server, member);
  device.interceptResponse(() => {
    device.dispatch(sessionStarted({ user: nextMember.user, token: nextMember.token }));
    return device.dispatch(openAccount(nextMember.user.id));
  });

  await device.dispatch(syncNow());

  expect(await device.store.readAllInvoices()).toEqual([]);
});

test('a recheck queues no upload', async () => {
  await device.dispatch(syncNow());

  await device.dispatch(storeDraws([TEST_DRAW]));

  expect(getSyncState()).toMatchObject({ status: 'synced', pendingCount: 0 });
});

test('a corrected number replaces the old one on another device', async () => {
  await device.dispatch(syncNow());
  const otherDevice = await openSyncedDevice();

  await device.dispatch(correctInvoice(invoice.id, buildDraft({ number: 'AB12345670' })));
  await device.dispatch(syncNow());
  await otherDevice.dispatch(syncNow());

  expect(listNumbers(await otherDevice.store.readAllInvoices())).toEqual(['AB12345670']);
});

test('an uploaded void invoice does not void its replacement on the server', async () => {
  const replacement = buildDraft({ number: 'CD12345002', sellerId: '22555003', source: 'carrier' });
  await device.dispatch(importInvoices([replacement]));
  await device.dispatch(syncNow());

  await device.dispatch(importInvoices([{ ...replacement, number: 'CD12345***', isVoid: true }, replacement]));
  await device.dispatch(syncNow());

  expect(listNumbers((await device.store.readAllInvoices()).filter(({ isVoid }) => isVoid))).toEqual(['CD12345***']);
});

// The acknowledgement and the downloaded page are one transaction each.
test.each(range(5))('a sync that is killed after %i writes is completed on the next launch', async (writeCount) => {
  await member.post('/sync', { invoices: [buildDraft({ number: 'CD00000000', date: '2026-08-05' })] });
  device.store.storage.failWritesAfter(writeCount);
  await device.dispatch(syncNow());

  await device.restart();
  await device.dispatch(syncNow());

  expect(listNumbers(await device.store.readAllInvoices())).toEqual(['AB12345678', 'CD00000000']);
  expect(getSyncState()).toMatchObject({ status: 'synced', pendingCount: 0 });
});

describe.each([
  ['sellerPreferences', { id: '11111111', storeName: '巷口', category: 'drinks' }],
  ['preferences', { id: 'defaultLoveCode', value: { code: '000', orgName: '基金會' } }],
  ['memberCards', { id: 'card-1', storeName: '書店', cardNumber: '123', symbology: 'code128', sortOrder: 0 }],
])('a record of %s', (kind, record) => {
  let otherDevice;

  beforeEach(async () => {
    await device.dispatch(saveRecords(kind, [record]));
    await device.dispatch(syncNow());
    otherDevice = await openSyncedDevice();
  });

  test('reaches another device', () => {
    expect(otherDevice.store.select(selectRecords, kind)).toMatchObject([record]);
  });

  test('is deleted on another device', async () => {
    await device.dispatch(deleteRecord(kind, record.id));
    await device.dispatch(syncNow());
    await otherDevice.dispatch(syncNow());

    expect(otherDevice.store.select(selectRecords, kind)).toEqual([]);
  });
});

describe('a record that the server rejects', () => {
  beforeEach(async () => {
    await device.dispatch(saveInvoice(buildDraft({ number: 'CD00000000', date: '2026-10-01' })));
    device.interceptResponse(({ data }) =>
      data.rejected.push({ kind: 'invoices', index: 0, message: 'note: invalid' }),
    );
    await device.dispatch(syncNow());
  });

  test('stays on the device and is reported', async () => {
    expect(await device.dispatch(readRejectedRecords())).toMatchObject([
      { kind: 'invoices', record: { id: invoice.id } },
    ]);
  });

  test('is the only unsent change', () => {
    expect(getSyncState()).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
  });

  test('can be sent again', async () => {
    await device.dispatch(retryRejectedRecords());

    expect(getSyncState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });
});

test('an unreadable month is restored from the server', async () => {
  await device.dispatch(syncNow());
  await device.store.corruptShard('invoices-2026-10');
  await device.restart();
  expect(await device.store.readAllInvoices()).toEqual([]);

  await device.dispatch(syncNow());

  expect(listNumbers(await device.store.readAllInvoices())).toEqual([invoice.number]);
});

describe('a first restore', () => {
  beforeEach(async () => {
    await device.dispatch(importInvoices(range(599).map((index) => buildDraft({ number: `CD${10_000_000 + index}` }))));
    await device.dispatch(syncNow());
    device = await openSyncDevice(server, member);
  });

  test('reports its progress after each page', async () => {
    const progressValues = [];
    range(2).forEach(() => device.interceptResponse(() => progressValues.push(getSyncState().restoreProgress)));

    await device.dispatch(syncNow());

    expect([...progressValues, getSyncState().restoreProgress]).toEqual([
      null,
      { receivedCount: 500, totalCount: 600 },
      null,
    ]);
  });

  test('skips no page that full storage refused', async () => {
    device.store.storage.setIsFull(true);
    await device.dispatch(syncNow());
    device.store.storage.setIsFull(false);

    await device.dispatch(syncNow());

    expect(await device.store.readAllInvoices()).toHaveLength(600);
  });
});
