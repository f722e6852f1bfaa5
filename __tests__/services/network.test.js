import { waitFor } from '@testing-library/react-native';
import * as Network from 'expo-network';
import { createFakeAppState } from '../../dev/fakes/appState.js';
import { createNetwork } from '../../services/device/network.js';

jest.mock('expo-network', () => ({
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ type: 'WIFI', isConnected: true }, true],
  [{ type: 'NONE', isConnected: false }, false],
  [{ type: 'UNKNOWN', isConnected: false }, true],
])('maps the state %j to isOnline %s', async (state, isOnline) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);

  expect(await createNetwork({ appState: createFakeAppState() }).getIsOnline()).toBe(isOnline);
});

test('reports the connection again when the app returns to the foreground', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
  const appState = createFakeAppState();
  const listener = jest.fn();
  createNetwork({ appState }).subscribe(listener);

  appState.setIsActive(true);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
});
