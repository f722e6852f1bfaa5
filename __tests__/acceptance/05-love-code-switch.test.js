import { screen } from '@testing-library/react-native';
import { registerCarrierSession } from '../support/carrierFixtures.js';
import { pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('the toggle shows the default love code in place of the mobile barcode', async () => {
  const session = await registerCarrierSession(server, { code: '/ABC1234' });
  const preferences = [{ id: 'defaultLoveCode', value: { code: '0051', orgName: '測試基金會' } }];
  await renderApp({ route: '/barcode', server, session, records: { preferences } });
  await screen.findByRole('img', { name: 'Barcode /ABC1234' });

  await pressByRole('tab', 'Love code');

  expect(screen.getByRole('img', { name: 'Barcode 0051' })).toBeOnTheScreen();
  expect(screen.getByText('Donating this invoice')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Barcode /ABC1234' })).not.toBeOnTheScreen();
});
