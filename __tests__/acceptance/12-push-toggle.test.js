import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPlatformInvoice, registerCarrierSession } from '../support/carrierFixtures.js';
import { pressButton, pressByRole, setSwitch } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

/** Imports one invoice while the app is in the background. */
async function importInvoice({ token }, appState) {
  act(() => appState.setIsActive(false));
  await server.sendRequest('POST', '/dev/platform-account', { token, body: { invoices: [buildPlatformInvoice()] } });
  await server.sendRequest('POST', '/mobile-barcode/import', { token });
  await server.runJobs();
  act(() => appState.setIsActive(true));
}

test('with push off, a carrier import reaches the Passbook without a notification', async () => {
  const session = await registerCarrierSession(server);
  const { appState } = await renderApp({ route: '/me', server, session });
  await setSwitch('Push notifications', false);
  await waitFor(async () => expect((await server.sendRequest('GET', '/me', session)).pushEnabled).toBe(false));

  await importInvoice(session, appState);
  await pressByRole('tab', 'Passbook');

  expect(await screen.findByText(/^晨光咖啡/)).toBeOnTheScreen();
  expect(await server.sendRequest('GET', '/notifications', session)).toEqual({ notifications: [] });
});

test('with push on, the same import is announced', async () => {
  const session = await registerCarrierSession(server);
  const { appState } = await renderApp({ route: '/me', server, session });

  await importInvoice(session, appState);
  await pressButton(/^Notifications/);

  expect(await screen.findByText('1 new cloud invoice')).toBeOnTheScreen();
});
