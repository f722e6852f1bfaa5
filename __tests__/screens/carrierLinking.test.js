import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../dev/demo/bills.js';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { NFC_TIMEOUT_MS } from '../../screens/carriers/useNfcTag.js';
import { holdRequests } from '../support/holdRequests.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderCarriers } from '../support/renderCarriers.js';
import { setUpServer } from '../support/setUpServer.js';

const CARD_NUMBER = '9876543210';

const server = setUpServer();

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

test("links a card through the Ministry's page", async () => {
  const { webPage } = await renderCarriers(server);

  await submitCardForm();
  await completeMinistryPage(webPage);

  expect(await screen.findByRole('button', { name: 'Linked' })).toHaveTextContent(/Commute.*3210/);
});

test('explains a link that was not completed, and links it on a retry', async () => {
  const { webPage } = await renderCarriers(server);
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
  const { api } = await renderCarriers(server);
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
  const { network, webPage } = await renderCarriers(server);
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
  await renderCarriers(server, { deviceVerifyCode: null });
  await submitCardForm();
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('disables the link methods when the connection drops', async () => {
  const { network } = await renderCarriers(server);
  await pressButton('Link carrier');

  await act(() => network.setIsOnline(false));

  expect(screen.getByRole('button', { name: /^Transit card/ })).toBeDisabled();
});

test('marks the paid bill that the link started from', async () => {
  const { session, webPage } = await renderCarriers(server);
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
  const { webPage } = await renderCarriers(server, { deviceVerifyCode });
  await submitCardForm();

  await fillField('Verification code', FAKE_VERIFY_CODE);
  await pressButton('Verify');
  await waitForMinistryPage(webPage);

  expect(webPage.getOpenPage().fields.verifyCode).toBe(FAKE_VERIFY_CODE);
});

test("offers a retry when the Ministry's page does not load", async () => {
  const { webPage } = await renderCarriers(server);
  await submitCardForm();
  await waitForMinistryPage(webPage);

  act(() => webPage.failPage());

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a credit card number can be copied, but is not sent to the server', async () => {
  const { api, clipboard } = await renderCarriers(server);
  const request = jest.spyOn(api, 'request');

  await chooseMethod(/^Credit card/);
  await fillCardForm('4111 1111 1111 1111');
  await pressButton('Copy Card number');

  expect(clipboard.copiedTexts).toEqual(['4111111111111111']);
  expect(JSON.stringify(request.mock.calls)).not.toContain('411111111111');
});

test("fills the form from a bill's barcodes", async () => {
  const { camera } = await renderCarriers(server);
  await chooseMethod(/^Utility bill/);
  await screen.findByTestId('camera-preview');

  act(() => ['A7K3Q9', 'EE0001', '11512BB20481024'].forEach((text) => camera.emitBarcode(text, 'code39')));

  expect(await screen.findByLabelText('Carrier type')).toHaveDisplayValue('EE0001');
  expect(screen.getByLabelText('Carrier number')).toHaveDisplayValue('11512BB20481024A7K3Q9');
});

test('fills the form from an NFC tap and stops reading', async () => {
  const { nfc } = await renderCarriers(server);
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
  const { nfc } = await renderCarriers(server);
  nfc.setStatus(status);

  await chooseMethod(/^Tap a card/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('stops waiting for an NFC card after the timeout', async () => {
  const { appState, nfc } = await renderCarriers(server);
  await chooseMethod(/^Tap a card/);
  await screen.findByText('Hold your card to the phone');
  jest.useFakeTimers();
  // Returning to the foreground restarts the timeout, now on the fake clock.
  await act(async () => appState.setIsActive(true));

  act(() => jest.advanceTimersByTime(NFC_TIMEOUT_MS));

  expect(screen.getByText('No card found')).toBeOnTheScreen();
  expect(nfc.getIsReading()).toBe(false);
});
