import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const SEARCH_LABEL = 'Search by code or name';

const server = setUpServer();

async function renderLoveCodes(options) {
  return renderApp({ route: '/love-codes', server, session: await server.registerMember(), ...options });
}

test('lists only the organizations that match a search', async () => {
  await renderLoveCodes();

  await fillField(SEARCH_LABEL, '流浪動物');

  expect(await screen.findByRole('radio')).toHaveTextContent(/暖窩.*1314/);
});

test('makes 0000 the default, not 000, and keeps it after a restart', async () => {
  const { restart } = await renderLoveCodes();

  await pressByRole('radio', /青禾/);
  await screen.findByText('0000 is now your default');
  await restart();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/青禾.*0000/);
});

test('restores a cleared default with Undo', async () => {
  await renderLoveCodes({
    records: { preferences: [{ id: 'defaultLoveCode', value: { code: '000', orgName: null } }] },
  });

  await pressButton('Clear default');
  await pressButton('Undo');

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/晨曦/);
});

test('accepts a code that is not listed, with a caution', async () => {
  await renderLoveCodes();

  await fillField(SEARCH_LABEL, '４２４２');
  await pressButton('Use it anyway');

  expect(await screen.findByText(/Not in the Ministry’s list/)).toBeOnTheScreen();
});

test('does not offer a code of 8 digits', async () => {
  await renderLoveCodes();

  await fillField(SEARCH_LABEL, '42424242');

  expect(await screen.findByText('No organisation found')).toBeOnTheScreen();
});

test('searches the cached list offline', async () => {
  const { network, restart } = await renderLoveCodes();
  await screen.findAllByRole('radio');
  await act(() => network.setIsOnline(false));
  await restart();

  await fillField(SEARCH_LABEL, '0051');

  expect(await screen.findByRole('radio')).toHaveTextContent(/山徑守護/);
});

test('offers a retry when the list has never loaded', async () => {
  await renderLoveCodes({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
