import * as Network from 'expo-network';

// An unknown state counts as online: a failed request is harmless, a wrongly disabled feature is not.
// Android reports a transport that it cannot name, and a failed look-up, as UNKNOWN and disconnected.
function isOnlineState({ type, isConnected }) {
  return isConnected !== false || type === Network.NetworkStateType.UNKNOWN;
}

function getIsOnline() {
  return Network.getNetworkStateAsync().then(isOnlineState, () => true);
}

export function createNetwork({ appState }) {
  return {
    getIsOnline,
    subscribe(listener) {
      const subscription = Network.addNetworkStateListener((state) => listener(isOnlineState(state)));
      // Android hides the network from an app in the background, and sends no event when the app returns.
      const unsubscribeFromAppState = appState.subscribe((isActive) => isActive && getIsOnline().then(listener));
      return () => {
        subscription.remove();
        unsubscribeFromAppState();
      };
    },
  };
}
