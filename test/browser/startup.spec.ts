import { expect } from '@playwright/test';

import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

/** A string that occurs only in the source of each deferred module. */
const SIGNATURES = {
  echarts: '_echarts_instance_',
  papaparse: 'BAD_DELIMITERS',
  zod: '"$ZodObject"',
  report: 'break-before: page',
  german: 'Zielbereich',
};

/** A module was evaluated if a function that ran, other than its whole script, contains its signature. */
async function listEvaluatedModules(page) {
  const executedSources = (await page.coverage.stopJSCoverage()).flatMap(({ source, functions }) =>
    functions
      .map(({ ranges: [range] }) => range)
      .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
      .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
  );
  return Object.keys(SIGNATURES).filter((name) =>
    executedSources.some((source) => source.includes(SIGNATURES[name])),
  );
}

test.beforeEach(async ({ app, page }) => {
  await page.coverage.startJSCoverage();
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.see('Planned');
});

test('no deferred module is evaluated before Today is drawn', async ({ page }) => {
  expect(await listEvaluatedModules(page)).toEqual([]);
});

test('each deferred module is evaluated when its screen opens', async ({ app, page }) => {
  await app.tap('More');
  for (const label of ['Report for the clinic', 'Import', 'Restore backup']) {
    await app.tap(label);
    await app.tap('Back');
  }
  await app.tapRow('Language');
  await app.tap('Deutsch');
  await app.see('Sprache');
  expect(await listEvaluatedModules(page)).toEqual(Object.keys(SIGNATURES));
});
