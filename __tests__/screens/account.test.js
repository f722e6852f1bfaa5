import { screen } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice } from '../support/sampleInvoices.js';
import { setUpServer } from '../support/setUpServer.js';

const NEW_PASSWORD = 'a new password';

const server = setUpServer();
let session;
beforeEach(async () => {
  session = await server.registerMember({ displayName: 'Test member' });
});

async function submitSignIn(password = DEMO_PASSWORD) {
  await pressButton(/^Sign in or register/);
  await fillField('Email', session.user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitRegistration({ email = 'new@example.com', password = NEW_PASSWORD } = {}) {
  await pressButton(/^Sign in or register/);
  await pressButton(/^Create an account/);
  await fillField('Name', 'New member');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('signing in', () => {
  test('keeps the member signed in after a restart while offline', async () => {
    const { network, restart } = await renderApp({ route: '/me', server });
    await submitSignIn();
    await screen.findByText('Test member');

    await network.setIsOnline(false);
    await restart();

    expect(await screen.findByText('0 invoices · Offline')).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    await renderApp({ route: '/me', server });

    await submitSignIn('wrong password');

    expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    await renderApp({ route: '/me' });

    await submitSignIn();

    expect(await screen.findByText(/Can’t reach Piaoji/)).toBeOnTheScreen();
  });

  test("moves the guest's invoices to the account on request", async () => {
    await renderApp({ route: '/me', server, invoices: [buildInvoice()] });
    await submitSignIn();

    await pressButton('Move to my account');

    expect(await screen.findByText('1 invoice · Synced just now')).toBeOnTheScreen();
  });

  test('repeats a declined offer on the account screen', async () => {
    await renderApp({ route: '/me', server, invoices: [buildInvoice()] });
    await submitSignIn();

    await pressButton('Not now');
    await pressButton(/^0 invoices/);

    expect(await screen.findByText(/^1 invoice saved before you signed in/)).toBeOnTheScreen();
  });
});

describe('registering', () => {
  test('signs the new member in', async () => {
    await renderApp({ route: '/me', server });

    await submitRegistration();

    expect(await screen.findByRole('button', { name: /^New member/ })).toBeOnTheScreen();
  });

  test('reports an address that has an account', async () => {
    await renderApp({ route: '/me', server });

    await submitRegistration({ email: session.user.email });

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('carries a taken address over to sign-in', async () => {
    await renderApp({ route: '/me', server });
    await submitRegistration({ email: session.user.email });
    await screen.findByText(/already has an account/);

    await pressButton('I already have an account');
    await screen.findByText('Welcome to Piaoji');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(session.user.email);
  });

  test('reports a short password without the server', async () => {
    await renderApp({ route: '/me' });

    await submitRegistration({ password: 'short' });

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

test('resetting the password with the mailed code signs the member in', async () => {
  await renderApp({ route: '/me', server });
  await pressButton(/^Sign in or register/);
  await fillField('Email', session.user.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Check your inbox');
  const { messages } = await server.sendRequest('GET', '/dev/mail');

  await fillField('6-digit code', /\d{6}/.exec(messages.at(-1).text)[0]);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Reset and sign in');

  expect(await screen.findByText('Test member')).toBeOnTheScreen();
});

test.each([
  [DEMO_PASSWORD, 'Password changed'],
  ['wrong password', 'That isn’t your current password.'],
])('changing the password from %j shows %j', async (currentPassword, expectedText) => {
  await renderApp({ route: '/change-password', server, session });

  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the account screen renames the member', async () => {
  await renderApp({ route: '/account', server, session });

  await pressButton('Change name');
  await fillField('Name', 'Renamed member');
  await pressButton('Save');

  expect(await screen.findByText('Renamed member')).toBeOnTheScreen();
});

test('an expired session asks for sign-in, then sends the queued changes', async () => {
  await server.sendRequest('POST', '/auth/logout', { token: session.token });
  await renderApp({ route: '/me', server, session, invoices: [buildInvoice()] });
  await screen.findByText('1 invoice · Sync paused');

  await pressButton('Sign in');
  await fillField('Password', DEMO_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('1 invoice · Synced just now')).toBeOnTheScreen();
});

describe('signing out', () => {
  test('returns to the guest', async () => {
    await renderApp({ route: '/me', server, session });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByText('Sign in or register')).toBeOnTheScreen();
  });

  test('warns about unsent changes', async () => {
    await renderApp({ route: '/me', session, isOnline: false, invoices: [buildInvoice()] });

    await pressButton('Sign out');

    expect(await screen.findByText('1 change isn’t backed up yet')).toBeOnTheScreen();
  });
});

describe('deleting data', () => {
  test("closes a member's account", async () => {
    await renderApp({ route: '/delete-data', server, session });

    await pressButton('Delete my account and data');
    await pressButton('Delete permanently');
    await screen.findByText('Your account is closed');

    const body = { email: session.user.email, password: DEMO_PASSWORD };
    await expect(server.sendRequest('POST', '/auth/login', { body })).rejects.toThrow('CREDENTIALS_INVALID');
  });

  test('is disabled for a member who is offline', async () => {
    await renderApp({ route: '/delete-data', session, isOnline: false });

    expect(await screen.findByRole('button', { name: 'Delete my account and data' })).toBeDisabled();
  });

  test("empties a guest's Passbook", async () => {
    const { restart } = await renderApp({ route: '/delete-data', isOnline: false, invoices: [buildInvoice()] });

    await pressButton('Erase my invoices');
    await pressButton('Delete permanently');
    await screen.findByText('Data erased');
    await restart('/');

    expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
  });
});
