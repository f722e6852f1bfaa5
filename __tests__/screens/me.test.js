import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../constants/colors.js';
import { pressButton, pressByRole, setSwitch } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

test('switches the language to Traditional Chinese', async () => {
  await renderApp({ route: '/me' });

  await pressButton(/^Language/);
  await pressByRole('radio', '繁體中文');

  expect(await screen.findByText('偏好設定')).toBeOnTheScreen();
});

test('applies the dark theme', async () => {
  await renderApp({ route: '/me' });

  await pressButton(/^Theme/);
  await pressByRole('radio', 'Dark');

  expect(await screen.findByRole('heading', { name: 'Me' })).toHaveStyle({ color: DARK_COLORS.text });
});

test('keeps the sound setting after a restart', async () => {
  const { restart } = await renderApp({ route: '/me' });

  await setSwitch('Scan sound', false);
  await restart();

  expect(await screen.findByRole('switch', { name: 'Scan sound' })).not.toBeChecked();
});

test('states in the disclaimer that there is no warranty', async () => {
  await renderApp({ route: '/me' });

  await pressButton('Disclaimer');

  expect(await screen.findByText('No warranty of accuracy')).toBeOnTheScreen();
});
