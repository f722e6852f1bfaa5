import { buildInvoice } from '../../__tests__/support/sampleInvoices.js';
import { expect, test } from '../support/fixtures.js';

async function fillCredentials(app) {
  await app.fillField('Email', 'member@example.com');
  await app.fillField('Password', 'correct horse');
}

test("a guest's invoice is backed up on registering and restored on signing in", async ({ app, page }) => {
  const signInCard = page.getByRole('button', { name: 'Sign in or register' });
  await app.open('/me', { invoices: [buildInvoice()] });
  await signInCard.click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await app.fillField('Name', 'Test member');
  await fillCredentials(app);
  await app.pressButton('Create account');
  await app.pressButton('Move to my account');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');

  await signInCard.click();
  await fillCredentials(app);
  await app.pressButton('Sign in');

  await expect(page.getByText('1 invoice · Synced just now')).toBeVisible();
});
