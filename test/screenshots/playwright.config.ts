import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../build/test-results',
  use: { ...baseConfig.use, viewport: { width: 390, height: 720 }, deviceScaleFactor: 1.5 },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
