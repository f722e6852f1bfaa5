import { AppState } from 'react-native';

export function createAppState() {
  return {
    /** Calls `listener(isActive)` on each change. Returns a function that unsubscribes. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
