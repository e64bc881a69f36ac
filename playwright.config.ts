import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';

const port = Number(process.env.TEST_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // The timeouts only end a test that hangs: a busy machine may be ten times slower than an idle one.
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    // A new context opens a window and compiles the bundle again. `app.install` resets the storage.
    reuseContext: true,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 60_000,
    launchOptions: getChromiumOptions(),
  },
  webServer: { command: `sirv dev/dist --port ${port} --quiet`, port },
});
