/**
 * Captures `${scenePrefix}loading` while the requests for `url` hang, and `${scenePrefix}error` after they fail.
 * `openScreen` causes those requests. Ends with a retry that succeeds.
 */
export async function captureLoadStates({ app, page, url, scenePrefix }, openScreen) {
  const pendingRoutes = [];
  await page.route(url, (route) => pendingRoutes.push(route));
  await Promise.all([page.waitForRequest(url), openScreen()]);
  await app.capture(`${scenePrefix}loading`);

  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await app.waitForText('This didn’t load');
  await app.capture(`${scenePrefix}error`);

  await page.unroute(url);
  await app.pressButton('Try again');
}
