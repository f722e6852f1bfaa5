import { Readable } from 'node:stream';
import { jest } from '@jest/globals';
import { range } from 'es-toolkit';
import { formatRegistryRow, REGISTRY_HEADER } from '../../dev/demo/taxRegistry.js';
import { createInvoice } from '../../domain/invoices/invoice.js';
import { createApiClient } from '../../services/api/client.js';
import { saveRecords } from '../../store/records/thunks.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';
import { refreshChainStores } from '../../store/sellers/thunks.js';
import { startTestServer } from '../support/testServer.js';
import { buildDraft, openTestStore } from '../support/testStore.js';

const BRANCH = {
  sellerId: '00000716',
  headquartersId: '16740494',
  legalName: '全聯實業股份有限公司關西測試分公司',
  address: '新竹縣關西鎮測試路26號',
  industryCode: '471912',
};
const BRANCH_FIELDS = { storeName: '全聯 關西測試店', category: 'supermarket', districtCode: '10004040' };
const SHOP = {
  sellerId: '38000001',
  legalName: '原味小吃店',
  address: '台北市大安區測試路1號',
  industryCode: '561113',
};

let server;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.db.query('truncate sellers, seller_directory, pgboss.job'));
afterAll(() => server.stop());

function formatRegistry(businesses) {
  return REGISTRY_HEADER + businesses.map(formatRegistryRow).join('');
}

function importBody(createBody, statusCode = 200) {
  Object.assign(server.platform.controls.taxRegistry, { createBody, statusCode });
  return server.runJob('import-sellers');
}

function importRegistry(businesses) {
  return importBody(() => formatRegistry(businesses));
}

/** Uploads an invoice for a new member, and resolves to a function that downloads it. */
async function uploadInvoice(fields) {
  const member = await server.registerMember();
  await member.post('/sync', { invoices: [buildDraft({ sellerId: BRANCH.sellerId, ...fields })] });
  await server.runJobs();
  return async () => (await member.get('/sync')).body.invoices[0];
}

async function listBrands() {
  const { rows } = await server.db.query('select brand from sellers order by seller_id');
  return rows.map(({ brand }) => brand);
}

describe("a member's invoice", () => {
  test('gets its brand name, category and district', async () => {
    await importRegistry([BRANCH]);

    const downloadInvoice = await uploadInvoice();

    expect(await downloadInvoice()).toMatchObject(BRANCH_FIELDS);
  });

  test('gets them from a later import, without counting as an edit', async () => {
    const downloadInvoice = await uploadInvoice();
    const { updatedAt } = await downloadInvoice();

    await importRegistry([BRANCH]);

    expect(await downloadInvoice()).toMatchObject({ ...BRANCH_FIELDS, updatedAt });
  });

  test("keeps the member's own name and category", async () => {
    await importRegistry([BRANCH]);

    const downloadInvoice = await uploadInvoice({ storeName: '樓下超市', category: 'pets' });

    expect(await downloadInvoice()).toMatchObject({ ...BRANCH_FIELDS, storeName: '樓下超市', category: 'pets' });
  });
});

describe('an import', () => {
  async function* generateInterruptedBody() {
    yield formatRegistry(range(5_000).map((index) => ({ ...SHOP, sellerId: String(40_000_000 + index) })));
    throw new Error('connection lost');
  }

  test.each([
    ['an HTTP error', () => 'Unavailable', 503],
    ['an HTML page', () => '<html><body>系統維護中</body></html>', 200],
    ['a file without businesses', () => REGISTRY_HEADER, 200],
    ['an interrupted download', () => Readable.from(generateInterruptedBody()), 200],
  ])('keeps the previous data after %s', async (_description, createBody, statusCode) => {
    await importRegistry([BRANCH]);

    await expect(importBody(createBody, statusCode)).rejects.toBeDefined();

    expect(await listBrands()).toEqual(['全聯']);
  });

  test('updates a renamed business and keeps one that has closed', async () => {
    await importRegistry([BRANCH, SHOP]);

    await importRegistry([{ ...SHOP, legalName: '新味小吃店' }]);

    expect(await listBrands()).toEqual(['全聯', '新味小吃店']);
  });

  test('accepts a repeated seller ID', async () => {
    await importRegistry([SHOP, { ...SHOP, address: '台北市中山區測試路2號' }]);

    expect(await listBrands()).toEqual(['原味小吃店']);
  });

  test('stores quotes, commas and backslashes in a name as text', async () => {
    await importRegistry([{ ...SHOP, legalName: '阿""明"", \\N 小吃' }]);

    expect(await listBrands()).toEqual(['阿"明", \\N 小吃']);
  });

  test('is not repeated by a server start within a week', async () => {
    await importRegistry([BRANCH]);
    server.platform.controls.taxRegistry.createBody = () => formatRegistry([BRANCH, SHOP]);

    await server.runJob('ensure-seller-directory');

    expect(await listBrands()).toEqual(['全聯']);
  });
});

describe("a guest's device", () => {
  async function openGuestDevice() {
    await importRegistry([BRANCH, SHOP]);
    const api = createApiClient({ baseUrl: server.url });
    const requestSpy = jest.spyOn(api, 'request');
    const device = await openTestStore({ api });
    await device.dispatch(refreshChainStores());
    return { device, requestSpy };
  }

  function resolveSeller(device, { sellerId }) {
    return device.select(selectSellerResolver)(createInvoice(buildDraft({ sellerId })));
  }

  test('names a branch of a chain', async () => {
    const { device } = await openGuestDevice();

    expect(resolveSeller(device, BRANCH)).toEqual(BRANCH_FIELDS);
  });

  test('does not receive independent stores', async () => {
    const { device } = await openGuestDevice();

    expect(resolveSeller(device, SHOP)).toEqual({ storeName: null, category: null, districtCode: null });
  });

  test('uses the stored file after a restart, having sent one request without parameters', async () => {
    const { device, requestSpy } = await openGuestDevice();
    const restartedDevice = await device.restart();

    await restartedDevice.dispatch(refreshChainStores());

    expect(resolveSeller(restartedDevice, BRANCH)).toEqual(BRANCH_FIELDS);
    expect(requestSpy.mock.calls.filter(([{ url }]) => url === '/chain-stores')).toEqual([
      [{ url: '/chain-stores', headers: {} }],
    ]);
  });

  test("prefers the user's own name and category", async () => {
    const { device } = await openGuestDevice();
    const preference = { storeName: '樓下超市', category: 'pets' };

    await device.dispatch(saveRecords('sellerPreferences', [{ id: BRANCH.sellerId, ...preference }]));

    expect(resolveSeller(device, BRANCH)).toEqual({ ...BRANCH_FIELDS, ...preference });
  });
});
