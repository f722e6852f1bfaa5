import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test("shows a member's new invoice after signing in on a second device", async () => {
  const { token, user } = await server.registerMember();
  await renderApp({ route: '/manual-entry', server, session: { token, user } });
  await fillField('2 letters', 'AB');
  await fillField('8 digits', '12345670');
  await fillField('Date', getTaipeiDate(Date.now()));
  await fillField(/^Store/, 'Corner Mart');
  await pressButton('Save and check');
  await waitFor(async () => expect((await server.sendRequest('GET', '/sync', { token })).invoices).toHaveLength(1));
  screen.unmount();

  await renderApp({ route: '/sign-in', server });
  await fillField('Email', user.email);
  await fillField('Password', DEMO_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Corner Mart')).toBeOnTheScreen();
});
