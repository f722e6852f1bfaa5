import { buildScannedInvoices, createPoster } from '../../__tests__/support/rewards.js';
import { expect, test } from '../support/fixtures.js';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a member earns coins with an invoice and hatches the egg with them', async ({ app, page, server }) => {
  const session = await server.registerMember();
  await createPoster(server, session)('/dev/pet', { growth: 90 });
  await app.open('/rewards', { session, invoices: buildScannedInvoices(1) });

  await app.pressButton('Claim 30');
  await app.pressButton('Feed');
  await app.pressButton(/^Pineapple cake/);

  await expect(page.getByRole('img', { name: 'Jiji: Hatchling, Happy' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Balance: 10 coins' })).toBeVisible();
});
