import { defineConfig } from '@playwright/test';

import chromiumConfig from '../../playwright.config';

// Workers inherit this, and test/browser/print.ts selects its `printPdf` fixture by it.
process.env.PRINT_ENGINE = 'webkit';

export default defineConfig({
  ...chromiumConfig,
  testDir: '../browser',
  testMatch: '*Pages.spec.ts',
  outputDir: '../../build/webkit-results',
  webServer: undefined,
});
