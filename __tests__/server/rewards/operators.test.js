import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildDemoCatalog } from '../../../dev/demo/catalog.js';
import { loadCatalog } from '../../../server/catalog/loadCatalog.js';
import { DELIVERY, getDateDaysAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

const DEMO_CATALOG = await buildDemoCatalog(getDateDaysAgo(0));

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(() => loadCatalog(server.db, DEMO_CATALOG));

function runCommand(name, ...commandArguments) {
  const env = { DATABASE_URL: server.app.config.databaseUrl };
  return promisify(execFile)(process.execPath, [`server/commands/${name}.js`, ...commandArguments], { env });
}

async function createOrder(delivery) {
  const member = await registerRewardsMember(server, { coins: 600 });
  const { orderId } = (await member.buyItem('goods-mug')).body;
  if (delivery) await member.put(`/orders/${orderId}/delivery`, delivery);
  return { member, orderId };
}

describe('catalog', () => {
  test('the command replaces the listed entries with those of the file', async () => {
    const member = await registerRewardsMember(server);

    await runCommand('catalog', 'server/catalog/catalog.json');

    expect(await member.findItem('theme-oolong')).toBeDefined();
    expect(await member.findItem('goods-mug')).toBeUndefined();
  });

  test('the command refuses an invalid file and changes nothing', async () => {
    const member = await registerRewardsMember(server);

    await expect(runCommand('catalog', 'server/package.json')).rejects.toThrow('Invalid catalog');

    expect(await member.findItem('goods-mug')).toBeDefined();
  });

  test('loading it again restocks nothing', async () => {
    const member = await registerRewardsMember(server, { coins: 900 });
    await member.buyItem('goods-tote');

    await loadCatalog(server.db, DEMO_CATALOG);

    expect(await member.findItem('goods-tote')).toMatchObject({ stock: 49 });
  });

  test('an owner keeps a service that has left it', async () => {
    const member = await registerRewardsMember(server, { coins: 200 });
    await member.buyItem('export-service');

    await loadCatalog(server.db, { ...DEMO_CATALOG, shopItems: [] });

    expect((await member.readBody('/shop')).items).toMatchObject([{ id: 'export-service', isOwned: true }]);
  });

  test('an offer task is hidden while it has no offers', async () => {
    await loadCatalog(server.db, { ...DEMO_CATALOG, offers: [] });

    expect(await (await registerRewardsMember(server)).findTask('monthly-offer')).toBeUndefined();
  });

  test('a restart keeps the loaded one', async () => {
    await server.runJob('load-initial-catalog');

    expect(await (await registerRewardsMember(server)).findItem('goods-mug')).toBeDefined();
  });

  test('the first start loads the bundled one', async () => {
    await server.db.query('truncate tasks, shop_items cascade');

    await server.runJob('load-initial-catalog');

    expect(await (await registerRewardsMember(server)).findItem('export-service')).toBeDefined();
  });
});

describe('orders', () => {
  test('list prints an open order with its address', async () => {
    const { orderId } = await createOrder(DELIVERY);

    const { stdout } = await runCommand('orders', 'list');

    expect(stdout).toMatch(new RegExp(`${orderId}.*processing.*${DELIVERY.address}`));
  });

  test('ship shows the member the tracking number', async () => {
    const { member, orderId } = await createOrder(DELIVERY);

    await runCommand('orders', 'ship', orderId, '0012345');

    expect((await member.readBody('/orders')).orders).toMatchObject([{ status: 'shipped', trackingNumber: '0012345' }]);
  });

  test('ship refuses an order without an address', async () => {
    const { orderId } = await createOrder();

    await expect(runCommand('orders', 'ship', orderId, '0012345')).rejects.toThrow('is awaitingAddress');
  });

  test('a shipped order keeps its address', async () => {
    const { member, orderId } = await createOrder(DELIVERY);
    await runCommand('orders', 'ship', orderId, '0012345');

    const { body } = await member.put(`/orders/${orderId}/delivery`, { ...DELIVERY, postalCode: '100' });

    expect(body.code).toBe('ORDER_CLOSED');
  });

  test('cancel refunds and restocks once', async () => {
    const { member, orderId } = await createOrder();
    const { stock } = await member.findItem('goods-mug');

    await runCommand('orders', 'cancel', orderId);
    await expect(runCommand('orders', 'cancel', orderId)).rejects.toThrow('is cancelled');

    expect(await member.readBalance()).toBe(600);
    expect(await member.findItem('goods-mug')).toMatchObject({ stock: stock + 1, isOwned: false });
  });
});
