import { buildDemoInvoices } from '../../dev/demo/invoices.js';
import { addMonths, getMonthKey, getTaipeiDate } from '../../domain/dates.js';
import { test } from '../support/fixtures.js';

const TODAY = getTaipeiDate(Date.now());
const OUTLIER = {
  number: 'ZZ20000002',
  date: TODAY,
  amount: 9_999_999,
  source: 'manual',
  storeName: '遠航國際進口汽車暨遊艇展示中心 臺北內湖旗艦店',
  category: 'vehicle',
};

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

test('Analysis of a year of invoices', async ({ app, page, server }) => {
  await app.open('/analysis', { session: await server.registerMember(), invoices: buildDemoInvoices(TODAY) });
  await app.pressButton('Previous month');
  await app.waitForText('Top stores');
  await app.capture('analysis/month');
  await scrollToHeading(page, /^You spend most/);
  await app.capture('analysis/stores');
  await app.pressButton('Full year');
  await app.waitForText('Top stores');
  await app.capture('analysis/year');
  await app.pressButton(/^Supermarket/);
  await app.capture('analysis/invoices');
  await app.pressButton('Back');
  await app.pressButton('All categories');
  await app.capture('analysis/categories');
  await app.pressButton('Back');
  await app.pressButton('All items');
  await app.capture('analysis/items');
  await app.pressButton(/鮮乳/);
  await app.waitForText('Unit price over time');
  await app.capture('analysis/item');

  await app.dispatch('seedDevice', { invoices: [OUTLIER] });
  await app.navigate('/analysis');
  await app.waitForText('Vehicle');
  await app.capture('analysis/outlier');
  await scrollToHeading(page, /^You spend most/);
  await app.capture('analysis/outlier-stores');
  await app.pressButton(/^遠航/);
  await app.capture('analysis/outlier-invoices');
});

test('Analysis and the map when storage fails or is slow', async ({ app, page, server }) => {
  await app.open('/', { session: await server.registerMember(), invoices: buildDemoInvoices(TODAY) });
  await app.launch('/disclaimer');
  await page.evaluate(() => {
    window.piaoji.services.storage.getItem = () => Promise.reject(new Error('read failed'));
  });
  await app.navigate(`/analysis?range=${addMonths(getMonthKey(TODAY), -6)}`);
  await app.waitForText('Try again');
  await app.capture('analysis/error');
  await app.pressButton('Footprint Map');
  await app.waitForText('Try again');
  await app.capture('footprint/error');

  await page.evaluate(() => {
    window.piaoji.services.storage.getItem = () => new Promise(() => {});
  });
  await app.pressButton('Back');
  await app.pressButton('Try again');
  await app.capture('analysis/loading');
  await app.pressButton('Footprint Map');
  await app.capture('footprint/loading');
});

test('Analysis with little or no data', async ({ app, server }) => {
  await app.open('/analysis');
  await app.capture('analysis/guest');
  await app.open('/analysis', { session: await server.registerMember() });
  await app.capture('analysis/empty');
  await app.dispatch('seedDevice', { invoices: buildDemoInvoices(TODAY).slice(0, 1) });
  await app.waitForText('Top stores');
  await app.capture('analysis/one-invoice');
  await app.navigate('/analysis?range=2020-01');
  await app.waitForText('No invoices in this period');
  await app.capture('analysis/empty-month');
});
