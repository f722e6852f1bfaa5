import { jest } from '@jest/globals';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { deleteInvoice, editInvoice, saveInvoice } from '../../store/invoices/thunks.js';
import { networkDisconnected, networkReconnected } from '../../store/network.js';
import { selectRecords } from '../../store/records/slice.js';
import { saveRecords } from '../../store/records/thunks.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { syncNow } from '../../store/sync/thunks.js';
import { openSyncDevice } from '../support/syncDevice.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraft, freezeDate, listNumbers } from '../support/testStore.js';

const STEP_MS = 60_000;
const DAY_MS = 24 * 60 * STEP_MS;
const NUMBERS = ['AB00000001', 'AB00000002', 'AB00000003'];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  operation: fc.constantFrom(
    'scan',
    'scan',
    'editNote',
    'claim',
    'delete',
    'nameStore',
    'sync',
    'sync',
    'dropResponse',
    'editDuringRequest',
    'disconnect',
    'reconnect',
    'restart',
  ),
  number: fc.constantFrom(...NUMBERS),
  date: fc.constantFrom(null, '2026-09-30', '2026-10-01'),
});
const skewsArbitrary = fc.array(fc.constantFrom(0, DAY_MS, -DAY_MS, 5 * STEP_MS), { minLength: 3, maxLength: 3 });
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });

let server;
let activeSkewMs = 0;

beforeAll(async () => {
  server = await startTestServer();
  freezeDate('2026-10-05T00:00:00Z');
  // A device reads `Date.now()`; the server reads `new Date()`, which stays unskewed.
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + activeSkewMs);
});

afterAll(() => {
  jest.useRealTimers();
  return server.stop();
});

/** Runs one step on `device`, and records in `expected` what the user did, in real-time order. */
async function runStep(device, { operation, number, date }, expected) {
  const timestamp = new Date().toISOString();
  const findInvoice = async () => (await device.store.readAllInvoices()).find((invoice) => invoice.number === number);

  function recordAction(changes) {
    expected.invoices[number] = {
      number,
      note: '',
      claimedAt: null,
      ...expected.invoices[number],
      isDeleted: false,
      ...changes,
    };
  }

  async function changeInvoice(changes) {
    const invoice = await findInvoice();
    if (!invoice) return;
    await device.dispatch(changes.isDeleted ? deleteInvoice(invoice.id) : editInvoice(invoice.id, changes));
    recordAction(changes);
  }

  const operations = {
    async scan() {
      const { isDuplicate } = await device.dispatch(saveInvoice(buildDraft({ number, date, periodId: '11509-10' })));
      if (!isDuplicate) recordAction({});
    },
    editNote: () => changeInvoice({ note: timestamp }),
    claim: () => changeInvoice({ claimedAt: timestamp }),
    delete: () => changeInvoice({ isDeleted: true, wasEverDeleted: true }),
    async nameStore() {
      await device.dispatch(saveRecords('sellerPreferences', [{ id: '11111111', storeName: timestamp }]));
      expected.sellerPreferences = [{ storeName: timestamp }];
    },
    sync: () => device.dispatch(syncNow()),
    dropResponse() {
      device.dropResponse();
      return operations.sync();
    },
    editDuringRequest() {
      device.interceptResponse(operations.editNote);
      return operations.sync();
    },
    disconnect: () => device.dispatch(networkDisconnected()),
    reconnect: () => device.dispatch(networkReconnected()),
    restart: device.restart,
  };
  await operations[operation]();
}

/** Resolves to what the user did (`expected`) and to each device's records after all have synced (`results`). */
async function runScenario({ skewsMs, steps, hasSyncedBefore }) {
  const session = await server.registerMember();
  const devices = await Promise.all(skewsMs.map(() => openSyncDevice(server, session)));
  const expected = { invoices: {}, sellerPreferences: [] };

  function activateDevice(deviceIndex) {
    jest.setSystemTime(new Date().getTime() + STEP_MS);
    activeSkewMs = skewsMs[deviceIndex];
    return devices[deviceIndex];
  }

  async function syncAllDevices() {
    for (const deviceIndex of devices.keys()) {
      const device = activateDevice(deviceIndex);
      device.dispatch(networkReconnected());
      // A fault that was injected while the device was offline fails one more attempt.
      do await device.dispatch(syncNow());
      while (device.store.select(selectSyncState).status !== 'synced');
    }
  }

  if (hasSyncedBefore) await syncAllDevices();
  for (const step of steps) await runStep(activateDevice(step.deviceIndex), step, expected);
  await syncAllDevices();
  await syncAllDevices();

  const results = [];
  for (const { store } of devices) {
    results.push({
      invoices: await store.readAllInvoices(),
      sellerPreferences: store.select(selectRecords, 'sellerPreferences'),
    });
  }
  return { expected, results };
}

function assertProperty(predicate) {
  return fc.assert(fc.asyncProperty(skewsArbitrary, stepsArbitrary, predicate), {
    seed: 4,
    numRuns: 20,
    endOnFailure: true,
  });
}

test('three devices converge on every undeleted invoice with its latest edits', () =>
  assertProperty(async (skewsMs, steps) => {
    const { expected, results } = await runScenario({ skewsMs, steps, hasSyncedBefore: true });

    const listUserFields = (invoices) =>
      sortBy(invoices, ['number']).map((invoice) => pick(invoice, ['number', 'note', 'claimedAt']));
    const expectedInvoices = Object.values(expected.invoices).filter(({ isDeleted }) => !isDeleted);
    expect(results).toEqual([results[0], results[0], results[0]]);
    expect(listUserFields(results[0].invoices)).toEqual(listUserFields(expectedInvoices));
    expect(results[0].sellerPreferences).toMatchObject(expected.sellerPreferences);
  }));

test("three devices that edit before they know the server's time converge and lose no invoice", () =>
  assertProperty(async (skewsMs, steps) => {
    const { expected, results } = await runScenario({ skewsMs, steps, hasSyncedBefore: false });

    const expectedNumbers = listNumbers(
      Object.values(expected.invoices).filter(({ wasEverDeleted }) => !wasEverDeleted),
    );
    expect(results).toEqual([results[0], results[0], results[0]]);
    expect(listNumbers(results[0].invoices)).toEqual(expect.arrayContaining(expectedNumbers));
  }));
