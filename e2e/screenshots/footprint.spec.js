import { kebabCase } from 'es-toolkit';
import { buildDemoInvoices } from '../../dev/demo/invoices.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { COUNTIES } from '../../domain/districts/districts.js';
import { test } from '../support/fixtures.js';

const TODAY = getTaipeiDate(Date.now());
const invoices = buildDemoInvoices(TODAY);

test('Footprint Map states', async ({ app, page, server }) => {
  await app.open('/footprint');
  await app.capture('footprint/guest');
  await app.open('/footprint', { session: await server.registerMember() });
  await app.waitForText('Townships');
  await app.capture('footprint/empty');
  await app.dispatch('seedDevice', { invoices });
  await app.waitForText('Not on the map');
  await app.capture('footprint/nation');
  await page.getByTestId('district-10008020').click({ force: true });
  await app.capture('footprint/selected');
  await page.getByText(/^Boundaries/).scrollIntoViewIfNeeded();
  await app.capture('footprint/notes');
  await app.pressButton(/^Puli/);
  await app.waitForText('埔里店');
  await app.capture('footprint/district');

  const outlier = { number: 'ZZ20000002', date: TODAY, amount: 9_999_999, source: 'qr', districtCode: '63000050' };
  await app.dispatch('seedDevice', { invoices: [outlier] });
  await app.pressButton('Back');
  await app.pressButton('Taipei City');
  await page.getByTestId(`district-${outlier.districtCode}`).click({ force: true });
  await app.waitForText(/NT\$10,0\d\d,/);
  await app.capture('footprint/outlier');
});

test('Footprint Map of each county', async ({ app, server }) => {
  test.slow();
  await app.open('/footprint', { session: await server.registerMember(), invoices });
  for (const { nameEn } of COUNTIES) {
    await app.pressButton(nameEn);
    await app.capture(`footprint/counties/${kebabCase(nameEn)}`);
  }
});
