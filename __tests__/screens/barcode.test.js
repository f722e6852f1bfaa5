import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { getVerifyCodeKey } from '../../services/secureKeys.js';
import { buildPlatformInvoice, createBarcode, registerCarrierSession } from '../support/carrierFixtures.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

function findBarcode(code) {
  return screen.findByRole('img', { name: `Barcode ${code}` });
}

async function renderSetup() {
  return renderApp({ route: '/barcode', server, session: await server.registerMember() });
}

async function renderBarcode(options) {
  const code = createBarcode();
  const session = await registerCarrierSession(server, { code });
  const app = await renderApp({ route: '/barcode', server, session, ...options });
  await findBarcode(code);
  return { ...app, code, session };
}

function changePlatformAccount({ token }, body) {
  return server.sendRequest('POST', '/dev/platform-account', { token, body });
}

async function pullToImport() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('Updating…');
  await server.runJobs();
}

test('shows a barcode that was saved without a verification code', async () => {
  await renderSetup();

  await fillField('Mobile barcode', '／ab+1-.z');
  await pressButton('Save');

  expect(await findBarcode('/AB+1-.Z')).toBeOnTheScreen();
  expect(screen.getByText('Import off')).toBeOnTheScreen();
});

test('keeps the input when the verification code is wrong', async () => {
  await renderSetup();

  await fillField('Mobile barcode', '/ABC1234');
  await fillField('Verification code (optional)', 'wrong');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /didn’t accept this code/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile barcode')).toHaveDisplayValue('/ABC1234');
});

test('keeps the verification code out of the Redux state', async () => {
  const { store } = await renderSetup();

  await fillField('Mobile barcode', '/ABC1234');
  await fillField('Verification code (optional)', FAKE_VERIFY_CODE);
  await pressButton('Save');
  await screen.findByText('Updating…');

  expect(JSON.stringify(store.getState())).not.toContain(FAKE_VERIFY_CODE);
});

test("opens the Ministry's registration page", async () => {
  const { webPage } = await renderSetup();

  await pressButton(/Apply for a mobile barcode/);

  await waitFor(() => expect(webPage.getOpenPage()?.url).toMatch(/generalCarrierRegBlank$/));
});

test('shows the barcode after a restart offline', async () => {
  const { code, network, restart } = await renderBarcode();

  await network.setIsOnline(false);
  await restart();

  expect(await findBarcode(code)).toBeOnTheScreen();
});

test('copies the code', async () => {
  const { clipboard, code } = await renderBarcode();

  await pressButton(`Copy ${code}`);

  expect(clipboard.copiedTexts).toEqual([code]);
});

test('restores the brightness when another tab opens', async () => {
  const { brightness } = await renderBarcode();
  expect(brightness.getIsAtMaximum()).toBe(true);

  await pressByRole('tab', 'Me');

  expect(brightness.getIsAtMaximum()).toBe(false);
});

test('restores the brightness only while the app is in the background', async () => {
  const { appState, brightness } = await renderBarcode();

  act(() => appState.setIsActive(false));
  expect(brightness.getIsAtMaximum()).toBe(false);

  act(() => appState.setIsActive(true));
  expect(brightness.getIsAtMaximum()).toBe(true);
});

test('offers to choose a love code when none is the default', async () => {
  await renderBarcode();

  await pressByRole('tab', 'Love code');

  expect(screen.getByRole('button', { name: 'Choose a love code' })).toBeOnTheScreen();
});

test('returns from the love code to the mobile barcode in the background', async () => {
  const preferences = [{ id: 'defaultLoveCode', value: { code: '000', orgName: '測試基金會' } }];
  const { appState, code } = await renderBarcode({ records: { preferences } });
  await pressByRole('tab', 'Love code');
  await findBarcode('000');

  act(() => appState.setIsActive(false));

  expect(await findBarcode(code)).toBeOnTheScreen();
});

test('pull to refresh imports new invoices', async () => {
  const { session } = await renderBarcode();
  await changePlatformAccount(session, { invoices: [buildPlatformInvoice()] });

  await pullToImport();

  expect(await screen.findByText('1 this period')).toBeOnTheScreen();
});

test('asks for a changed verification code, and resumes with it', async () => {
  const { session } = await renderBarcode();
  await changePlatformAccount(session, { verifyCode: 'Changed#1' });
  await pullToImport();
  await screen.findByText(/verification code has changed/);

  await pressButton('Enter code');
  await fillField('Verification code', 'Changed#1');
  await pressButton('Verify');

  expect(await screen.findByText('Updating…')).toBeOnTheScreen();
});

test('says that an import failed and will be retried', async () => {
  await renderBarcode();
  await server.sendRequest('POST', '/dev/platform-faults', { body: { fault: 'http502', count: 3 } });

  await expect(pullToImport()).rejects.toThrow('/dev/run-jobs');

  expect(await screen.findByText(/Piaoji will keep trying/)).toBeOnTheScreen();
});

test('asks before it discards a changed barcode', async () => {
  await renderBarcode();
  await pressButton('More');
  await pressButton('Change mobile barcode');
  await fillField('Mobile barcode', '/NEW1234');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test("removing the barcode deletes the device's verification code", async () => {
  const { secureStore, session } = await renderBarcode();
  const key = getVerifyCodeKey(session.user.id);
  await secureStore.setItem(key, FAKE_VERIFY_CODE);

  await pressButton('More');
  await pressButton('Remove mobile barcode');
  await pressButton('Remove');

  expect(await screen.findByText('Add your mobile barcode')).toBeOnTheScreen();
  expect(await secureStore.getItem(key)).toBeNull();
});

describe('on a server without platform credentials', () => {
  const limitedServer = setUpServer({ environment: { PLATFORM_APP_ID: '', PLATFORM_API_KEY: '' } });

  test('shows the barcode and offers the file import', async () => {
    await renderApp({ route: '/barcode', server: limitedServer, session: await limitedServer.registerMember() });

    await fillField('Mobile barcode', '/ABC1234');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Import file' })).toBeOnTheScreen();
  });

  test('says that linking is unavailable in place of the bill scanner', async () => {
    const session = await limitedServer.registerMember();

    await renderApp({ route: '/carriers/link?kind=utility', server: limitedServer, session });

    expect(await screen.findByText('Linking isn’t available')).toBeOnTheScreen();
  });
});
