import { screen, waitFor } from '@testing-library/react-native';
import { holdRequests } from '../support/holdRequests.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test.each([
  ['/barcode', 'Your barcode, even offline'],
  ['/carriers', 'Transit and credit cards'],
  ['/love-codes', 'Find a charity by name'],
  ['/prize-account', 'No stamp tax'],
  ['/cards', 'Add a card with one scan'],
  ['/widgets', 'A member card you choose'],
  ['/bills', 'Scan a bill to fill it in'],
])('%s shows a guest its benefits and a sign-in button', async (route, expectedBenefit) => {
  await renderApp({ route });

  expect(await screen.findByText(expectedBenefit)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe.each([
  ['/barcode', /^\/mobile-barcode$/, 'Show at checkout'],
  ['/carriers', /^\/carriers$/, 'No carriers linked yet'],
  ['/love-codes', /^\/love-codes$/, 'Organisations'],
  ['/prize-account', /^\/prize-account$/, 'Not set'],
  ['/widgets', /^\/mobile-barcode$/, '/ABC1234'],
  ['/bills', /^\/bills$/, 'No payments yet'],
  ['/bills/accounts', /^\/bank-accounts$/, 'No bank account yet'],
])('%s', (route, pathPattern, expectedText) => {
  let requests;

  beforeEach(async () => {
    const session = await server.registerMember();
    await server.sendRequest('PUT', '/mobile-barcode', { token: session.token, body: { code: '/ABC1234' } });
    const prepare = ({ api }) => {
      requests = holdRequests(api, pathPattern);
    };
    await renderApp({ route, server, session, prepare });
    await waitFor(() => expect(requests.getRequestCount()).toBeGreaterThan(0));
  });

  test('shows a skeleton while it loads', async () => {
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('loads on a retry after a failure', async () => {
    requests.failRequests();

    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
