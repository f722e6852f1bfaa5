import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { EASY_CARD, PHONE_ACCOUNT, registerCarrierSession } from '../support/carrierFixtures.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('a carrier that is dragged above another is first after a restart', async () => {
  const carriers = [
    { ...EASY_CARD, name: 'Carrier A' },
    { ...PHONE_ACCOUNT, name: 'Carrier B' },
  ];
  const session = await registerCarrierSession(server, { carriers });
  const { restart } = await renderApp({ route: '/carriers', server, session });
  await screen.findByText('Carrier B');

  await fireEventAsync(screen.getByTestId('sortable-list'), 'reorder', { from: 1, to: 0 });
  await waitFor(async () =>
    expect((await server.sendRequest('GET', '/carriers', session)).carriers[0].label).toBe('Carrier B'),
  );
  await restart();

  await waitFor(() => expect(screen.getAllByText(/^Carrier [AB]$/)[0]).toHaveTextContent('Carrier B'));
});
