import { buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { captureVariants } from './captureVariants.js';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** Drives the browser preview through `window.piaoji`: `{ actions, router, services, store }`. */
export async function createAppDriver(page, server) {
  await page.addInitScript((apiUrl) => Object.assign(window, { piaojiApiUrl: apiUrl }), server.url);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  async function launch(route = '/') {
    await page.goto(route);
    await page.waitForFunction(() => window.piaoji);
  }

  /** Dispatches the action creator `actionName`, and waits for a thunk to finish. */
  function dispatch(actionName, ...actionArguments) {
    return page.evaluate(
      async ([name, values]) => {
        await window.piaoji.store.dispatch(window.piaoji.actions[name](...values));
      },
      [actionName, actionArguments],
    );
  }

  function navigate(route) {
    return page.evaluate((href) => window.piaoji.router.navigate(href), route);
  }

  return {
    launch,
    dispatch,
    navigate,
    /** Launches the app, stores `seed` (`session`, `draws`, `invoices`, `records`, `settings`) and opens `route`. */
    async open(route, seed) {
      await launch();
      await dispatch('seedDevice', { draws: buildSampleDraws(getTaipeiDate(Date.now())), ...seed });
      await dispatch('syncNow');
      await navigate(route);
    },
    setIsOnline: (isOnline) => page.evaluate((value) => window.piaoji.services.network.setIsOnline(value), isOnline),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
    fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async runPanelAction(name) {
      await page.getByRole('button', { name: 'Dev panel' }).click();
      await page.getByRole('button', { name, exact: true }).last().click();
    },
    /** Saves the current screen as `screenshots/SCENE/VARIANT.png` for each theme, language and width. */
    capture: (sceneName) => captureVariants(page, sceneName, (settings) => dispatch('updateSettings', settings)),
  };
}
