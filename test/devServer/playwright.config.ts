import { defineConfig } from '@playwright/test';

import exportConfig from '../../playwright.config';

const { port } = exportConfig.webServer;

export default defineConfig({
  ...exportConfig,
  testDir: '.',
  outputDir: '../../build/dev-server-results',
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: '../..',
    env: { BROWSER: 'none' },
    port,
  },
});
