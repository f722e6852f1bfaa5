import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { EASY_CARD, PHONE_ACCOUNT, registerCarrierSession } from '../support/carrierFixtures.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { renderCarriers } from '../support/renderCarriers.js';
import { buildInvoice } from '../support/sampleInvoices.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('asks for the mobile barcode first', async () => {
  await renderApp({ route: '/carriers', server, session: await server.registerMember() });

  expect(await screen.findByRole('button', { name: 'Add mobile barcode' })).toBeOnTheScreen();
});

test('lists a carrier with its type and status', async () => {
  await renderCarriers(server, { carriers: [EASY_CARD] });

  expect(await screen.findByRole('button', { name: 'EasyCard' })).toHaveTextContent(/Transit card ···· 8138.*Linked/);
});

test('offline, keeps the list and disables linking', async () => {
  const { network, restart } = await renderCarriers(server, { carriers: [EASY_CARD] });
  await screen.findByText('EasyCard');

  await network.setIsOnline(false);
  await restart();

  expect(await screen.findByText('EasyCard')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Reconnect to link a carrier.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link carrier' })).toBeDisabled();
});

test('moves a carrier with an accessibility action', async () => {
  await renderCarriers(server, { carriers: [EASY_CARD, PHONE_ACCOUNT] });
  const row = await screen.findByRole('button', { name: /^Phone/ });

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  await waitFor(() => expect(screen.getAllByText(/^(EasyCard|Phone)$/)[0]).toHaveTextContent('Phone'));
});

test('renames a carrier', async () => {
  await renderCarriers(server, { carriers: [EASY_CARD] });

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
    await renderCarriers(server, { carriers: [EASY_CARD] });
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
