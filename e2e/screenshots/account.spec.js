import { buildInvoice } from '../../__tests__/support/sampleInvoices.js';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { test } from '../support/fixtures.js';

const INVOICES = [buildInvoice(), buildInvoice({ number: 'CD12345670' })];

test('Account screens as a guest', async ({ app, page }) => {
  await app.open('/me');
  await app.pressButton('Erase data on this phone');
  await app.capture('account/erase-device');
  await app.navigate('/notifications');
  await app.capture('notifications/signed-out');
  await app.navigate('/account');
  await app.capture('account/signed-out');
  await app.pressButton('Sign in');
  await app.capture('account/sign-in');
  await app.fillField('Email', 'member@example.com');
  await app.pressButton('Forgot password?');
  await app.capture('account/reset-email');
  await app.pressButton('Send code');
  await app.waitForText('Check your inbox');
  await app.capture('account/reset-code');
  await app.navigate('/register');
  await app.pressButton('Create account');
  await page.getByRole('alert').first().waitFor();
  await app.capture('account/register-errors');
  await app.setIsOnline(false);
  await app.navigate('/sign-in');
  await app.capture('account/sign-in-offline');
});

test('Account screens as a member', async ({ app, server }) => {
  const { user } = await server.registerMember();
  await app.open('/me', { invoices: INVOICES });
  await app.navigate('/sign-in');
  await app.fillField('Email', user.email);
  await app.fillField('Password', DEMO_PASSWORD);
  await app.pressButton('Sign in');
  await app.waitForText('Move 2 invoices to your account?');
  await app.capture('account/guest-invoices');
  await app.navigate('/account');
  await app.waitForText('saved before you signed in');
  await app.capture('account/account');
  await app.pressButton('Change name');
  await app.capture('account/rename');
  await app.pressButton('Close');
  await app.pressButton('Change password');
  await app.capture('account/change-password');
  await app.navigate('/delete-data');
  await app.capture('account/delete');
  await app.pressButton('Delete my account and data');
  await app.capture('account/delete-dialog');
  await app.pressButton('Delete permanently');
  await app.waitForText('Your account is closed');
  await app.capture('account/deleted');
});

test('Account with an expired session and unsent changes', async ({ app, server }) => {
  const { user } = await server.registerMember();
  await app.open('/me', { session: { user, token: 'expired' }, invoices: INVOICES });
  await app.waitForText('Your session has expired');
  await app.capture('account/me-expired');
  await app.pressButton('Sign out');
  await app.capture('account/sign-out-unsent');
});

test('Notifications', async ({ app, server }) => {
  await app.open('/notifications', { session: await server.registerMember() });
  await app.waitForText('No notifications yet');
  await app.capture('notifications/empty');
  await app.pressButton('Back');
  await app.navigate('/me');
  await app.pressButton('Allow');
  for (const action of ['Push a carrier import', 'Push a draw update', 'Push a win']) await app.runPanelAction(action);
  await app.pressButton('Notifications, 3 unread');
  await app.waitForText('You won');
  await app.capture('notifications/list');
  await app.setIsOnline(false);
  await app.capture('notifications/offline');
  await app.pressButton('Back');
  await app.capture('notifications/me-unread');
});

test.describe('without SMTP', () => {
  test.use({ serverEnvironment: { SMTP_URL: '' } });

  test('Password reset', async ({ app }) => {
    await app.open('/reset-password');
    await app.waitForText('Password reset is unavailable');
    await app.capture('account/reset-unavailable');
  });
});
