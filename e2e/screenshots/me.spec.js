import { test } from '../support/fixtures.js';

test('Me as a guest', async ({ app }) => {
  await app.open('/me');
  await app.capture('me/guest');
  await app.pressButton(/^Theme/);
  await app.capture('me/theme-sheet');
  await app.pressButton('Close');
  await app.pressButton('Disclaimer');
  await app.capture('me/disclaimer');
  await app.navigate('/unknown');
  await app.capture('shell/not-found');
});

test('Me as a member', async ({ app, server }) => {
  await app.open('/me', { session: await server.createDemoMember() });
  await app.capture('me/member');
});
