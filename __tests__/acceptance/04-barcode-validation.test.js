import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('saving "/ABC12" as the mobile barcode shows a validation error', async () => {
  await renderApp({ route: '/barcode', server, session: await server.registerMember() });

  await fillField('Mobile barcode', '/ABC12');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /exactly 7 characters/ })).toBeOnTheScreen();
});
