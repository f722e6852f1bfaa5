import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_BANK_ACCOUNT } from '../../dev/demo/bills.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const SHUFFLED_BARCODES = ['080829000000789', '1508086CY', '1557352207269145'];

const server = setUpServer();
let session;

beforeEach(async () => {
  session = await server.registerMember();
  await sendRequest('POST', '/bank-accounts', SAMPLE_BANK_ACCOUNT);
});

function sendRequest(method, path, body) {
  return server.sendRequest(method, path, { token: session.token, body });
}

async function listPayments() {
  return (await sendRequest('GET', '/bills')).payments;
}

async function scanBill(camera, barcodes = SHUFFLED_BARCODES) {
  await screen.findByTestId('camera-preview');
  await act(async () => barcodes.forEach((text) => camera.emitBarcode(text, 'code39')));
}

async function renderScannedBill({ billType = 'water', barcodes } = {}) {
  const app = await renderApp({ route: `/bills/pay?billType=${billType}`, server, session });
  await scanBill(app.camera, barcodes);
  return app;
}

async function renderReview(scenario = 'paid') {
  await sendRequest('POST', '/dev/bill-gateway/scenario', { scenario });
  const app = await renderScannedBill();
  await pressButton('Review payment');
  return app;
}

/** The server handles the next payment, but the app receives a network error. */
function dropPaymentResponse(api) {
  const interceptorId = api.interceptors.response.use((response) => {
    if (response.config.method !== 'post' || response.config.url !== '/bills') return response;
    api.interceptors.response.eject(interceptorId);
    throw new Error('Connection reset');
  });
}

test.each([
  ['paid', 'Payment complete'],
  ['failed', 'The account’s balance is too low. Nothing was charged.'],
  ['pending', 'Payment pending'],
  ['lostResponse', 'Payment pending'],
])('shows the result of a scanned bill after the gateway scenario "%s"', async (scenario, expectedText) => {
  await renderReview(scenario);

  await pressButton('Pay NT$789');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('pays a typed bill, and lists it in the history', async () => {
  await renderApp({ route: '/bills', server, session });
  await pressButton('Telecom');
  await pressByRole('tab', 'Enter details');
  await pressButton('Operator');
  await pressByRole('radio', 'Far EasTone');
  await fillField('Phone number', '0900-123-456');
  await fillField('Reference', '1234 5678 90');
  await fillField('Due date', '1160120');
  await fillField('Amount (NT$)', '1,399');

  await pressButton('Review payment');
  await pressButton('Pay NT$1,399');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /NT\$1,399/ })).toHaveTextContent(/Paid/);
});

test('updates a pending payment when it is settled', async () => {
  await renderReview('pending');
  await pressButton('Pay NT$789');
  await screen.findByText('Payment pending');

  await sendRequest('POST', '/dev/bill-gateway/settle', { status: 'paid' });

  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
});

test('pays once after a double tap', async () => {
  await renderReview();
  const button = await screen.findByRole('button', { name: 'Pay NT$789' });

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  await screen.findByText('Payment complete');
  expect(await listPayments()).toHaveLength(1);
});

test('finds the payment when it is retried after a lost response', async () => {
  dropPaymentResponse((await renderReview()).api);
  await pressButton('Pay NT$789');
  await screen.findByText(/may have gone through/);

  await pressButton('Try again');

  await screen.findByText('Payment complete');
  expect(await listPayments()).toHaveLength(1);
});

test('says that the bill is paid when it is entered again after a lost response and a restart', async () => {
  const { api, camera, restart } = await renderReview();
  dropPaymentResponse(api);
  await pressButton('Pay NT$789');
  await screen.findByText(/may have gone through/);

  await restart();
  await scanBill(camera);
  await pressButton('Review payment');
  await pressButton('Pay NT$789');

  expect(await screen.findByText(/You already paid this bill/)).toBeOnTheScreen();
});

test('retries a failed payment with its barcodes and its chosen amount', async () => {
  await sendRequest('POST', '/dev/bill-gateway/scenario', { scenario: 'failed' });
  await renderScannedBill({ billType: 'creditCard' });
  await fillField('Amount (NT$)', '500');
  await pressButton('Review payment');
  await pressButton('Pay NT$500');
  await screen.findByText('Payment failed');
  await sendRequest('POST', '/dev/bill-gateway/scenario', { scenario: 'paid' });

  await pressButton('Try again');
  await pressButton('Review payment');
  await pressButton('Pay NT$500');

  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
});

test('opens the bill scanner of carrier linking from a paid water bill', async () => {
  await sendRequest('PUT', '/mobile-barcode', { code: '/ABC1234' });
  await renderReview();
  await pressButton('Pay NT$789');

  await pressButton('Link its invoice');

  expect(await screen.findByText('Aim at the barcodes marked 載具')).toBeOnTheScreen();
});

test('asks the user to compare barcodes that fail their checksum with the paper', async () => {
  await renderScannedBill({ barcodes: ['080829000000790', ...SHUFFLED_BARCODES.slice(1)] });

  expect(await screen.findByText(/Compare the numbers and the amount/)).toBeOnTheScreen();
});

test('says which barcodes to scan after one that is not for payment', async () => {
  await renderScannedBill({ barcodes: ['EE0001'] });

  expect(await screen.findByText(/barcodes marked 超商/)).toBeOnTheScreen();
});

test('asks before it discards a bill whose review was closed', async () => {
  const { camera } = await renderApp({ route: '/bills', server, session });
  await pressButton('Water');
  await scanBill(camera);
  await pressButton('Review payment');
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('pays from the chosen account', async () => {
  await sendRequest('POST', '/bank-accounts', { ...SAMPLE_BANK_ACCOUNT, accountNumber: '111122223333' });
  await renderScannedBill();

  await pressButton(/3333/);
  await pressByRole('radio', /6789/);
  await pressButton('Review payment');
  await pressButton('Pay NT$789');

  await screen.findByText('Payment complete');
  expect(await listPayments()).toMatchObject([{ accountMasked: '****6789' }]);
});

test('keeps a scanned bill while the first bank account is added', async () => {
  session = await server.registerMember();
  await renderScannedBill();
  await pressButton('Add a bank account');
  await fillField('Bank code', '812');
  await fillField('Account number', '1111-2222-3333');
  await fillField('Account holder’s ID number', 'a123456789');

  await pressButton('Verify and add');

  expect(await screen.findByText('···· 3333')).toBeOnTheScreen();
  expect(screen.getByText('NT$789')).toBeOnTheScreen();
});

test('removes a bank account', async () => {
  await renderApp({ route: '/bills/accounts', server, session });

  await pressButton(/^Remove .*6789/);
  await pressButton('Remove');

  expect(await screen.findByText('No bank account yet')).toBeOnTheScreen();
});

test('is disabled offline, with a banner', async () => {
  await renderApp({ route: '/bills', server, session, isOnline: false });

  expect(await screen.findByText(/Reconnect to pay/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Water' })).toBeDisabled();
});

describe('without a gateway', () => {
  const unconfiguredServer = setUpServer({ environment: { BILL_GATEWAY_URL: '', BILL_GATEWAY_KEY: '' } });

  test('says that bill pay is unavailable', async () => {
    await renderApp({
      route: '/bills',
      server: unconfiguredServer,
      session: await unconfiguredServer.registerMember(),
    });

    expect(await screen.findByText(/Bill pay is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Water' })).toBeDisabled();
  });
});
