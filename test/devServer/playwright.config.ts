import { defineConfig } from '@playwright/test';

import exportConfig from '../../playwright.config';

const port = exportConfig.webServer.port + 1;

export default defineConfig({
  ...exportConfig,
  testDir: '.',
  outputDir: '../../build/dev-server-results',
  use: { ...exportConfig.use, baseURL: `http://localhost:${port}` },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: '../..',
    env: { BROWSER: 'none' },
    port,
    timeout: 300_000,
  },
});
