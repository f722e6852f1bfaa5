// index.js runs here with the real adapters and the libraries' own JavaScript, against a real server.
import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';
import appConfig from '../../app.config.js';
import { buildLeftQr } from '../../dev/demo/invoiceCodes.js';
import { buildMatchingDigits, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { pressByRole } from '../support/interactions.js';
import { expoModules, playSound, storedValues } from '../support/nativeModules.js';
import { setUpServer } from '../support/setUpServer.js';

jest.mock('../../routeContext.js', () => require('../support/routeContext.js'));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

const server = setUpServer();
let App;

beforeAll(() => {
  expoModules.ExponentConstants.manifest = { ...appConfig, extra: { apiUrl: server.url } };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getComponent] = registerComponent.mock.lastCall;
  App = getComponent();
});

beforeEach(() => {
  storedValues.clear();
  playSound.mockClear();
});

async function scanQr(text) {
  await pressByRole('tab', 'Scan');
  const cameraView = await waitFor(() => screen.UNSAFE_getByType('ViewManagerAdapter_ExpoCamera'));
  await fireEventAsync(cameraView, 'barcodeScanned', { nativeEvent: { type: 'qr', data: text } });
  await screen.findByText(/^1 scanned/);
}

test('defines the background task before any component mounts', () => {
  expect(require('expo-task-manager').isTaskDefined('poll-notifications')).toBe(true);
});

test('starts on the empty Passbook', async () => {
  render(<App />);

  expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
});

test('checks a scanned invoice against the draws of the configured server', async () => {
  const [draw] = buildSampleDraws(getTaipeiDate(Date.now()));
  const [monthKey] = getPeriodMonthKeys(draw.id);
  render(<App />);
  await waitFor(() => expect([...storedValues.values()].join()).toContain(draw.special));

  await scanQr(buildLeftQr({ number: `AB${buildMatchingDigits(draw, 3)}`, date: `${monthKey}-15` }));

  expect(await screen.findByText(/Sixth prize NT\$200/i)).toBeOnTheScreen();
});

test('beeps on a scan', async () => {
  render(<App />);

  await scanQr(buildLeftQr());

  await waitFor(() => expect(playSound).toHaveBeenCalledTimes(1));
});

test('keeps a scanned invoice after a restart', async () => {
  render(<App />);
  await scanQr(buildLeftQr());

  screen.unmount();
  render(<App />);

  expect(await screen.findByText(/^1 invoice\b/)).toBeOnTheScreen();
});

test('opens the screen of the notification that launched the app', async () => {
  const content = { data: { url: '/winning-numbers' } };
  expoModules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });

  render(<App />);

  expect(await screen.findByRole('heading', { name: /^Winning numbers$/i })).toBeOnTheScreen();
});

test('opens the link of the widget that launched the app', async () => {
  const getLaunchUrl = Platform.OS === 'ios' ? require('expo-linking').getLinkingURL : Linking.getInitialURL;
  getLaunchUrl.mockReturnValueOnce('piaoji:///barcode');

  render(<App />);

  expect(await screen.findByRole('tab', { name: 'Barcode' })).toBeSelected();
});
