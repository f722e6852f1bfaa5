import { range } from 'es-toolkit';
import { getTaipeiDate } from '../../domain/dates.js';
import { test } from '../support/fixtures.js';

const STORE_NAMES = ['好鄰超市 信義店', '晨光咖啡', '山海便當'];

function buildInvoices(count) {
  return range(count).map((index) => ({
    number: `KT${28_410_000 + index * 2}`,
    date: getTaipeiDate(Date.now()),
    amount: 65 + (index % 7) * 20,
    storeName: STORE_NAMES[index % STORE_NAMES.length],
    source: 'qr',
  }));
}

test('sync states', async ({ app, page, server }) => {
  const session = await server.registerMember();
  const syncUrl = `${server.url}/sync`;
  await app.open('/account', { session });
  await app.waitForText('Synced just now');
  await app.capture('sync/synced');

  await app.setIsOnline(false);
  await app.dispatch('importInvoices', buildInvoices(3));
  await app.capture('sync/offline');

  await page.route(syncUrl, (route) => route.abort());
  await app.setIsOnline(true);
  await app.waitForText(/Can’t reach Piaoji/);
  await app.capture('sync/failed');

  const rejected = [0, 1].map((index) => ({ kind: 'invoices', index, message: 'note: invalid' }));
  await page.route(syncUrl, async (route) => route.fulfill({ response: await route.fetch(), json: { rejected } }));
  await app.dispatch('syncNow');
  await app.launch();
  await app.waitForText(/aren’t backed up/);
  await app.capture('sync/rejected');
  await app.pressButton('View');
  await app.waitForText('Not backed up');
  await app.capture('sync/rejected-sheet');

  await page.unroute(syncUrl);
  await server.sendRequest('POST', '/auth/logout', { token: session.token, body: {} });
  await app.pressButton('Send again');
  await app.waitForText(/resume backup/);
  await app.capture('sync/expired');
});

test('first restore', async ({ app, page, server }) => {
  const session = await server.registerMember();
  await server.sendRequest('POST', '/sync', { token: session.token, body: { invoices: buildInvoices(1204) } });
  await app.open('/');
  await app.setIsOnline(false);
  await app.dispatch('startSession', session);
  await app.capture('sync/restore-offline');

  // The request for the second page gets no response.
  await page.route(/\/sync\?since=/, () => {});
  await app.setIsOnline(true);
  await app.waitForText('500 of 1,204 records');
  await app.capture('sync/restore');
});

test('storage problems', async ({ app, page }) => {
  await app.open('/', { invoices: buildInvoices(3) });
  await page.evaluate(async () => {
    const { storage } = window.piaoji.services;
    await storage.setItem(
      (await storage.getAllKeys()).find((key) => key.includes('/invoices-')),
      '{',
    );
    storage.setItem = () => Promise.reject(new Error('disk is full'));
  });
  await app.dispatch('updateSettings', { isSoundEnabled: false });
  await app.waitForText(/out of space/);
  await app.capture('storage/full');

  await app.launch();
  await app.waitForText(/damaged/);
  await app.capture('storage/unreadable');
});
