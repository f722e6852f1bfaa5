import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { AppProviders } from './contexts/AppProviders.js';
import { routeContext } from './routeContext.js';
import { createAppStore } from './store/createAppStore.js';

// The root layout hides the splash screen once the stored data has loaded.
SplashScreen.preventAutoHideAsync();

/** `wrapper` is an optional component around the navigator, with access to the store and the services. */
export function AppRoot({ services, wrapper }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} wrapper={wrapper} />
    </AppProviders>
  );
}
