import { defineConfig } from '@playwright/test';

import exportConfig from '../playwright.config';
import devServerConfig from './devServer/playwright.config';

/** Both suites in one run, so that the other workers have tests to run while the dev server bundles. */
export default defineConfig({
  ...exportConfig,
  testDir: '.',
  outputDir: '../build/test-results',
  projects: [
    { name: 'dev server', testDir: 'devServer', workers: 1, use: devServerConfig.use },
    { name: 'export', testDir: 'browser' },
  ],
  webServer: [devServerConfig, exportConfig].map(({ webServer }) => ({ ...webServer, cwd: '..' })),
});
