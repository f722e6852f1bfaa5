import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../dev/demo/bills.js';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { NFC_TIMEOUT_MS } from '../../screens/carriers/useNfcTag.js';
import { getVerifyCodeKey } from '../../services/secureKeys.js';
import { EASY_CARD, PHONE_ACCOUNT, registerCarrierSession } from '../support/carrierFixtures.js';
import { holdRequests } from '../support/holdRequests.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice } from '../support/sampleInvoices.js';
import { setUpServer } from '../support/setUpServer.js';

const CARD_NUMBER = '9876543210';

const server = setUpServer();

/** @param deviceVerifyCode The secure store's copy of the verification code, or null for none. */
async function renderCarriers({ carriers = [], deviceVerifyCode = FAKE_VERIFY_CODE } = {}) {
  const session = await registerCarrierSession(server, { carriers });
  const app = await renderApp({ route: '/carriers', server, session });
  if (deviceVerifyCode) await app.secureStore.setItem(getVerifyCodeKey(session.user.id), deviceVerifyCode);
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  return { ...app, session };
}

async function chooseMethod(name) {
  await pressButton('Link carrier');
  await pressButton(name);
}

async function fillCardForm(cardNumber) {
  await fillField('Card number', cardNumber);
  await fillField('Name', 'Commute');
  await pressButton('Continue');
}

async function submitCardForm() {
  await chooseMethod(/^Transit card/);
  await fillCardForm(CARD_NUMBER);
}

function waitForMinistryPage(webPage) {
  return waitFor(() => expect(webPage.getOpenPage()).not.toBeNull());
}

async function completeMinistryPage(webPage) {
  await waitForMinistryPage(webPage);
  await webPage.submitPage({ carrierType: '1K0001', carrierNumber: CARD_NUMBER, carrierName: '悠遊卡' });
  await pressButton('Done');
}

afterEach(() => jest.useRealTimers());

test('asks for the mobile barcode first', async () => {
  await renderApp({ route: '/carriers', server, session: await server.registerMember() });

  expect(await screen.findByRole('button', { name: 'Add mobile barcode' })).toBeOnTheScreen();
});

test('lists a carrier with its type and status', async () => {
  await renderCarriers({ carriers: [EASY_CARD] });

  expect(await screen.findByRole('button', { name: 'EasyCard' })).toHaveTextContent(/Transit card ···· 8138.*Linked/);
});

test('offline, keeps the list and disables linking', async () => {
  const { network, restart } = await renderCarriers({ carriers: [EASY_CARD] });
  await screen.findByText('EasyCard');

  await network.setIsOnline(false);
  await restart();

  expect(await screen.findByText('EasyCard')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Reconnect to link a carrier.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link carrier' })).toBeDisabled();
});

test('moves a carrier with an accessibility action', async () => {
  await renderCarriers({ carriers: [EASY_CARD, PHONE_ACCOUNT] });
  const row = await screen.findByRole('button', { name: /^Phone/ });

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  await waitFor(() => expect(screen.getAllByText(/^(EasyCard|Phone)$/)[0]).toHaveTextContent('Phone'));
});

test('renames a carrier', async () => {
  await renderCarriers({ carriers: [EASY_CARD] });

  await pressButton(/^EasyCard/);
  await pressButton('Rename');
  await fillField('Name', 'Commute');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Commute/ })).toBeOnTheScreen();
});

test('shows a carrier’s current label on its earlier invoices', async () => {
  const session = await registerCarrierSession(server, { carriers: [EASY_CARD] });
  const { carriers } = await server.sendRequest('GET', '/carriers', session);
  const { id: carrierId } = carriers.at(-1);
  await server.sendRequest('PATCH', `/carriers/${carrierId}`, { token: session.token, body: { label: 'Commute' } });

  await renderApp({
    server,
    session,
    invoices: [buildInvoice({ source: 'carrier', carrierId, carrierName: 'EasyCard' })],
  });

  expect(await screen.findByText('Commute')).toBeOnTheScreen();
});

describe('deleting a carrier', () => {
  beforeEach(async () => {
    await renderCarriers({ carriers: [EASY_CARD] });
    await pressButton(/^EasyCard/);
    await pressButton(/^Delete/);
    await screen.findByText('No carriers linked yet');
  });

  test('says that the link at the Ministry remains', () => {
    expect(screen.getByText(/still linked at the Ministry/)).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressButton('Undo');

    expect(await screen.findByText('EasyCard')).toBeOnTheScreen();
  });
});

test("links a card through the Ministry's page", async () => {
  const { webPage } = await renderCarriers();

  await submitCardForm();
  await completeMinistryPage(webPage);

  expect(await screen.findByRole('button', { name: 'Linked' })).toHaveTextContent(/Commute.*3210/);
});

test('explains a link that was not completed, and links it on a retry', async () => {
  const { webPage } = await renderCarriers();
  await submitCardForm();
  await pressButton('Done');
  await screen.findByText(/doesn’t list this carrier/);
  await pressButton('Back');

  await pressButton(/Tap to retry/);
  await pressButton('Try again');
  await completeMinistryPage(webPage);

  expect(await screen.findByRole('button', { name: 'Linked' })).toHaveTextContent(/Commute/);
});

test('shows progress in the row of a carrier whose status is being checked', async () => {
  const { api } = await renderCarriers();
  await submitCardForm();
  await pressButton('Done');
  await screen.findByText(/doesn’t list this carrier/);
  await pressButton('Back');
  holdRequests(api, /confirm$/);

  await pressButton(/Tap to retry/);
  await pressButton('Check status');

  expect(await screen.findByText('Checking…')).toBeOnTheScreen();
});

test('stays on Carriers when a link is confirmed after its form was left', async () => {
  const { network, webPage } = await renderCarriers();
  await submitCardForm();
  await waitForMinistryPage(webPage);
  await act(() => network.setIsOnline(false));
  await completeMinistryPage(webPage);
  await screen.findByRole('button', { name: 'Try again' });
  await act(() => network.setIsOnline(true));
  await pressButton('Back');

  await pressButton('Try again');
  await screen.findByText('Commute is linked');

  expect(screen.getByRole('heading', { name: 'Carriers' })).toBeOnTheScreen();
});

test('asks before it discards a form whose verification code was not entered', async () => {
  await renderCarriers({ deviceVerifyCode: null });
  await submitCardForm();
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('disables the link methods when the connection drops', async () => {
  const { network } = await renderCarriers();
  await pressButton('Link carrier');

  await act(() => network.setIsOnline(false));

  expect(screen.getByRole('button', { name: /^Transit card/ })).toBeDisabled();
});

test('marks the paid bill that the link started from', async () => {
  const { session, webPage } = await renderCarriers();
  const account = await server.sendRequest('POST', '/bank-accounts', { ...session, body: SAMPLE_BANK_ACCOUNT });
  const body = { bankAccountId: account.id, bill: buildTypedBill('parking') };
  const { id } = await server.sendRequest('POST', '/bills', {
    ...session,
    body,
    headers: { 'idempotency-key': 'key' },
  });
  act(() => router.navigate(`/bills/${id}`));

  await pressButton('Link its invoice');
  await pressButton(/^Transit card/);
  await fillCardForm(CARD_NUMBER);
  await completeMinistryPage(webPage);

  expect(await screen.findByText(/Its invoice is linked/)).toBeOnTheScreen();
});

test.each([null, 'Outdated#1'])('asks for the verification code when the device has %s', async (deviceVerifyCode) => {
  const { webPage } = await renderCarriers({ deviceVerifyCode });
  await submitCardForm();

  await fillField('Verification code', FAKE_VERIFY_CODE);
  await pressButton('Verify');
  await waitForMinistryPage(webPage);

  expect(webPage.getOpenPage().fields.verifyCode).toBe(FAKE_VERIFY_CODE);
});

test("offers a retry when the Ministry's page does not load", async () => {
  const { webPage } = await renderCarriers();
  await submitCardForm();
  await waitForMinistryPage(webPage);

  act(() => webPage.failPage());

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a credit card number can be copied, but is not sent to the server', async () => {
  const { api, clipboard } = await renderCarriers();
  const request = jest.spyOn(api, 'request');

  await chooseMethod(/^Credit card/);
  await fillCardForm('4111 1111 1111 1111');
  await pressButton('Copy Card number');

  expect(clipboard.copiedTexts).toEqual(['4111111111111111']);
  expect(JSON.stringify(request.mock.calls)).not.toContain('411111111111');
});

test("fills the form from a bill's barcodes", async () => {
  const { camera } = await renderCarriers();
  await chooseMethod(/^Utility bill/);
  await screen.findByTestId('camera-preview');

  act(() => ['A7K3Q9', 'EE0001', '11512BB20481024'].forEach((text) => camera.emitBarcode(text, 'code39')));

  expect(await screen.findByLabelText('Carrier type')).toHaveDisplayValue('EE0001');
  expect(screen.getByLabelText('Carrier number')).toHaveDisplayValue('11512BB20481024A7K3Q9');
});

test('fills the form from an NFC tap and stops reading', async () => {
  const { nfc } = await renderCarriers();
  await chooseMethod(/^Tap a card/);
  await waitFor(() => expect(nfc.getIsReading()).toBe(true));

  act(() => nfc.emitTag('2A83155E'));

  expect(await screen.findByLabelText('Card number')).toHaveDisplayValue('1578468138');
  expect(nfc.getIsReading()).toBe(false);
});

test.each([
  ['off', 'NFC is off'],
  ['unsupported', 'This phone has no NFC'],
])('explains the NFC status %s', async (status, expectedTitle) => {
  const { nfc } = await renderCarriers();
  nfc.setStatus(status);

  await chooseMethod(/^Tap a card/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('stops waiting for an NFC card after the timeout', async () => {
  const { appState, nfc } = await renderCarriers();
  await chooseMethod(/^Tap a card/);
  await screen.findByText('Hold your card to the phone');
  jest.useFakeTimers();
  // Returning to the foreground restarts the timeout, now on the fake clock.
  await act(async () => appState.setIsActive(true));

  act(() => jest.advanceTimersByTime(NFC_TIMEOUT_MS));

  expect(screen.getByText('No card found')).toBeOnTheScreen();
  expect(nfc.getIsReading()).toBe(false);
});
