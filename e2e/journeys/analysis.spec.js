import { DEMO_SELLERS } from '../../dev/demo/sellers.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { expect, test } from '../support/fixtures.js';

test('an invoice with only a seller ID reaches the analysis and the map', async ({ app, page, server }) => {
  const [{ sellerId, name, districtCode }] = DEMO_SELLERS;
  const invoices = [{ number: 'AB12345678', date: getTaipeiDate(Date.now()), amount: 245, sellerId, source: 'qr' }];
  await app.open('/', { session: await server.registerMember(), invoices });

  await app.pressButton('Analysis');
  await expect(page.getByRole('button', { name: 'Drinks NT$245 100%' })).toBeVisible();
  await app.pressButton('Footprint Map');
  await app.pressButton('Taipei City');
  await page.getByTestId(`district-${districtCode}`).click({ force: true });
  await app.pressButton(/Taipei · 1 invoice NT\$245/);

  await expect(page.getByRole('button', { name })).toBeVisible();
});
