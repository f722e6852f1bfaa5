import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '../../contexts/AppProviders.js';
import { buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { seedDevice } from '../../dev/seedDevice.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { createAppStore } from '../../store/createAppStore.js';
import { selectStartupStatus, startApp } from '../../store/startup.js';
import { routeContext } from './routeContext.js';

async function launchApp(services, route) {
  const store = createAppStore(services);
  let hasStarted = false;
  store.subscribe(() => {
    hasStarted ||= selectStartupStatus(store.getState()) !== 'loading';
  });
  render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} location={route} />
    </AppProviders>,
  );
  await waitFor(() => expect(hasStarted).toBe(true), { interval: 5 });

  /** Launches the app again on the same device storage. */
  function restart(nextRoute = route) {
    screen.unmount();
    return launchApp(services, nextRoute);
  }

  return { ...services, store, restart };
}

/**
 * Stores the given data on a fake device, then launches the whole app at `route`, in English.
 * Resolves to the fake services, the `store` and `restart(route)`.
 *
 * @param server A `setUpServer()` result. Without it, every request fails as if the server were down.
 * @param session `{ token, user }` of the signed-in member.
 * @param prepare Receives the fake services just before the launch.
 * @param seed `draws` (by default the sample draws), `invoices`, `records` (by kind) and `settings`.
 */
export async function renderApp({ route = '/', server, isOnline = true, prepare, ...seed } = {}) {
  const services = createFakeServices({ apiUrl: server?.url });
  await services.network.setIsOnline(false);
  const { dispatch } = createAppStore(services);
  const stopApp = await dispatch(startApp());
  await dispatch(seedDevice({ draws: buildSampleDraws(getTaipeiDate(Date.now())), ...seed }));
  stopApp();

  await services.network.setIsOnline(isOnline);
  await prepare?.(services);
  return launchApp(services, route);
}
