import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Linking } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const backHandlers = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

function pressAndroidBack() {
  return act(async () => [...backHandlers].reverse().some((handler) => handler()));
}

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url }));
}

async function openThemeSheet() {
  const app = await renderApp({ route: '/me' });
  await pressButton(/^Theme/);
  return app;
}

function queryThemeOption() {
  return screen.queryByRole('radio', { name: 'Dark' });
}

describe('a sheet', () => {
  test("closes on Android's back button", async () => {
    await openThemeSheet();

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Me' })).toBeOnTheScreen();
  });

  test('hides the screen below it from screen readers', async () => {
    await openThemeSheet();

    expect(screen.queryByRole('tab', { name: 'Scan' })).toBeNull();
  });

  test('blocks touches only while it opens', async () => {
    await renderApp({ route: '/me' });

    fireEvent.press(await screen.findByRole('button', { name: /^Theme/ }));

    const blocker = screen.getByTestId('double-tap-blocker');
    await waitFor(() => expect(blocker).not.toBeOnTheScreen());
  });
});

describe("a widget's link", () => {
  test('is not covered by a sheet of another screen', async () => {
    await openThemeSheet();

    await openLink('piaoji:///barcode');

    expect(await screen.findByRole('tab', { name: 'Barcode' })).toBeSelected();
    expect(queryThemeOption()).toBeNull();
  });

  test('returns to the tabs without stacking a copy of them', async () => {
    await renderApp({ route: '/disclaimer' });

    await openLink('piaoji:///barcode');

    expect(await screen.findByRole('tab', { name: 'Barcode' })).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  });

  test('asks before it discards typed text', async () => {
    await renderApp({ route: '/manual-entry' });
    await fillField('8 digits', '1234');

    await openLink('piaoji:///barcode');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

test("the theme setting applies to the system's dialogs", async () => {
  const { appearance } = await openThemeSheet();

  await pressByRole('radio', 'Dark');

  expect(appearance.getColorScheme()).toBe('dark');
});

test('a toast appears above the keyboard', async () => {
  const keyboardState = { isVisible: true, height: 300 };
  useKeyboardState.mockImplementation((select) => select(keyboardState));

  await renderApp();

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(keyboardState.height);
});
