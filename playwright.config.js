import { defineConfig } from '@playwright/test';
import { getPreviewCommand } from './dev/previewServer.js';
import { CHROMIUM_OPTIONS } from './e2e/support/chromium.js';

const appPort = Number(process.env.APP_PORT ?? 8082);
const preview = getPreviewCommand(appPort);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'bench/screens', timeout: 300_000 },
  ],
  use: {
    baseURL: `http://localhost:${appPort}`,
    launchOptions: CHROMIUM_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
  },
  // CI=1 turns off Metro's file watcher.
  webServer: { command: preview.command, env: { ...preview.env, CI: '1' }, port: appPort, timeout: 180_000 },
});
