import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const ACCOUNT = { bankCode: '700', accountNumber: '00212345676789' };

const server = setUpServer();

async function renderPrizeAccount({ account } = {}) {
  const session = await server.registerMember();
  if (account) await server.sendRequest('PUT', '/prize-account', { body: account, token: session.token });
  return renderApp({ route: '/prize-account', server, session });
}

async function submitAccount() {
  await pressButton('Choose a bank');
  await pressByRole('radio', /Chunghwa Post/);
  await fillField('Account number', '0021234-5676789');
  await pressButton('Save and continue');
}

test('shows an error beside a short account number', async () => {
  await renderPrizeAccount();

  await fillField('Account number', '1234');
  await pressButton('Save and continue');

  expect(await screen.findByText('Enter the account number: 8 to 16 digits.')).toBeOnTheScreen();
});

test("opens the Ministry's page with the account number ready to copy", async () => {
  const { clipboard } = await renderPrizeAccount();
  await submitAccount();

  await pressButton(/Copy.*Account number/i);

  expect(clipboard.copiedTexts).toEqual([ACCOUNT.accountNumber]);
});

test("stays pending after the Ministry's page is closed", async () => {
  await renderPrizeAccount();
  await submitAccount();

  await pressButton('Done');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test.each([
  ['Yes, it’s set up', /^Confirmed by you on/],
  ['No, it was rejected', 'Rejected'],
])('records the answer "%s"', async (answer, expectedText) => {
  await renderPrizeAccount({ account: ACCOUNT });

  await pressButton(answer);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps the account when a change is cancelled', async () => {
  await renderPrizeAccount({ account: ACCOUNT });
  await pressButton('Change account');

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Account ending in 6789')).toBeOnTheScreen();
});

test('returns to the form after the account is removed', async () => {
  await renderPrizeAccount({ account: ACCOUNT });

  await pressButton('Remove from Piaoji');
  await pressButton('Remove');

  expect(await screen.findByLabelText('Account number')).toBeOnTheScreen();
});

test('shows the account offline, and disables changes', async () => {
  const { network, restart } = await renderPrizeAccount({ account: { ...ACCOUNT, bankCode: '999' } });
  await screen.findByText('Bank 999');

  await act(() => network.setIsOnline(false));
  await restart();

  expect(await screen.findByRole('button', { name: 'Change account' })).toBeDisabled();
});
