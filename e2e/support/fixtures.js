import { test as baseTest, expect } from '@playwright/test';
import { startServerProcess } from '../../__tests__/support/serverProcess.js';
import { createAppDriver } from './appDriver.js';

/** Adds `server` (a `startServerProcess` result, one for each test) and `app` (see appDriver.js). */
export const test = baseTest.extend({
  serverEnvironment: [{}, { option: true }],

  async server({ serverEnvironment }, runTest) {
    const server = await startServerProcess({ environment: serverEnvironment });
    await runTest(server);
    await server.stop();
  },

  async app({ page, server }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await runTest(await createAppDriver(page, server));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
