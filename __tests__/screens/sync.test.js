import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getTaipeiDate } from '../../domain/dates.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const INVOICE = { number: 'AB12345670', date: getTaipeiDate(Date.now()), source: 'qr', storeName: 'Corner Mart' };

const server = setUpServer();

/** Returns a `prepare` function that passes each /sync response of `method` through `handleResponse`. */
function interceptSync(method, handleResponse) {
  return ({ api }) =>
    api.interceptors.response.use((response) =>
      response.config.url === '/sync' && response.config.method === method ? handleResponse(response) : response,
    );
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

async function corruptMonth({ storage }) {
  const key = (await storage.getAllKeys()).find((storedKey) => storedKey.includes('/invoices-'));
  await storage.setItem(key, '{"records":[');
}

describe('storage', () => {
  test('a save on full storage shows the reason and keeps the typed number', async () => {
    const { storage } = await renderApp({ route: '/manual-entry' });
    await fillField('2 letters', 'AB');
    await fillField('8 digits', '12345670');
    await fillField('Date', INVOICE.date);
    storage.setIsFull(true);

    await pressButton('Save and check');

    expect(await screen.findByText(/Free up space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('12345670')).toBeOnTheScreen();
  });

  test('an unreadable month is reported until the user dismisses it', async () => {
    await renderApp({ invoices: [INVOICE], prepare: corruptMonth });
    expect(await screen.findByText(/damaged and has been set aside/)).toBeOnTheScreen();

    await pressButton('Got it');

    await waitForRemoval(/damaged/);
  });
});

describe('a member', () => {
  let session;

  function uploadInvoices(invoices) {
    return server.sendRequest('POST', '/sync', { token: session.token, body: { invoices } });
  }

  beforeEach(async () => {
    session = await server.registerMember();
  });

  test('sees on Me that an offline change is synced after reconnecting', async () => {
    const { network } = await renderApp({ route: '/me', server, session, invoices: [INVOICE], isOnline: false });
    expect(await screen.findByText('1 invoice · 1 change not synced')).toBeOnTheScreen();

    await act(() => network.setIsOnline(true));

    expect(await screen.findByText('1 invoice · Synced just now')).toBeOnTheScreen();
  });

  test('sees the progress of a first restore', async () => {
    await uploadInvoices(range(600).map((index) => ({ ...INVOICE, number: `AB${10_000_000 + index * 2}` })));
    const holdLastPage = (response) => (response.data.hasMore ? response : new Promise(() => {}));

    await renderApp({ server, session, prepare: interceptSync('get', holdLastPage) });

    expect(await screen.findByText('500 of 600 records')).toBeOnTheScreen();
  });

  test('can repeat a failed first restore', async () => {
    await uploadInvoices([INVOICE]);
    const failOnce = jest.fn((response) => response).mockRejectedValueOnce(new Error('Connection reset'));
    await renderApp({ server, session, prepare: interceptSync('get', failOnce) });

    await pressButton('Sync now');

    expect(await screen.findByText('Corner Mart')).toBeOnTheScreen();
  });

  test('is asked to sign in when the token has expired', async () => {
    await renderApp({ server, session: { ...session, token: 'expired' }, invoices: [INVOICE] });

    expect(await screen.findByText(/Sign in again to resume backup/)).toBeOnTheScreen();
  });

  test('sees the reason when the server refuses a sync', async () => {
    const refusal = { response: { status: 429, data: { code: 'RATE_LIMITED', message: 'rate limit exceeded' } } };

    await renderApp({ server, session, prepare: interceptSync('get', () => Promise.reject(refusal)) });

    expect(await screen.findByText(/too many/i)).toBeOnTheScreen();
  });

  describe('whose invoice the server rejects', () => {
    beforeEach(async () => {
      const rejection = { data: { rejected: [{ kind: 'invoices', index: 0, message: 'note: invalid' }] } };
      const rejectOnce = jest.fn((response) => response).mockReturnValueOnce(rejection);
      await renderApp({ server, session, invoices: [INVOICE], prepare: interceptSync('post', rejectOnce) });
      await pressButton('View');
    });

    test('sees its number in the sheet', async () => {
      await screen.findByText('Not backed up');

      expect(screen.getByText('AB-12345670')).toBeOnTheScreen();
    });

    test('can send it again', async () => {
      await pressButton('Send again');

      await waitForRemoval(/isn’t backed up/);
    });
  });
});
