import * as Network from 'expo-network';

// An unknown state counts as online: a failed request is harmless, a wrongly disabled feature is not.
function isOnlineState({ isConnected }) {
  return isConnected !== false;
}

export function createNetwork() {
  return {
    getIsOnline: () => Network.getNetworkStateAsync().then(isOnlineState, () => true),
    subscribe(listener) {
      const subscription = Network.addNetworkStateListener((state) => listener(isOnlineState(state)));
      return () => subscription.remove();
    },
  };
}
