import { screen } from '@testing-library/react-native';
import { SETTINGS_URL } from '../../dev/fakes/linking.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

async function openScanWithCameraDenied() {
  const app = await renderApp({ route: '/me', prepare: ({ camera }) => camera.setPermission('denied') });
  await pressByRole('tab', 'Scan');
  return app;
}

test('explains that camera access is off', async () => {
  await openScanWithCameraDenied();

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

test('offers Settings', async () => {
  const { linking } = await openScanWithCameraDenied();

  await pressButton('Settings');

  expect(linking.openedUrls).toEqual([SETTINGS_URL]);
});

test('offers Manual Entry', async () => {
  await openScanWithCameraDenied();

  await pressButton('Manual Entry');

  expect(await screen.findByRole('heading', { name: 'Manual Entry' })).toBeOnTheScreen();
});
