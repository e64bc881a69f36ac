import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { TOURS } from '../tour';
import { test } from './app';
import { findSmallTargets } from './layoutProblems';
import { runBrowserTour } from './runBrowserTour';

/**
 * These controls show symbols, such as "1½" and state marks, which their labels spell out. WCAG's
 * Label in Name criterion exempts symbolic text, but axe cannot recognise it.
 */
const SYMBOLIC_CONTROLS = ['today-dose', 'week-day', 'calendar-day', 'amount-value']
  .map((testId) => `[data-testid=${testId}]`)
  .join();

const isExempt = async (page, ruleId, selector) =>
  ruleId === 'label-content-name-mismatch' &&
  (await page.locator(selector).and(page.locator(SYMBOLIC_CONTROLS)).count()) > 0;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    })
    .analyze();
  const messages = [];
  for (const { id, nodes } of violations) {
    for (const { target, html } of nodes) {
      if (!(await isExempt(page, id, target[0]))) messages.push(`${id}: ${html.slice(0, 200)}`);
    }
  }
  return messages;
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    // Axe checks the contrast only of text that is not scrolled out of view.
    test.use({ colorScheme, viewport: { width: 390, height: 1800 } });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName}: no axe violation and no target under 48 dp`, async ({ app, page }) => {
        test.slow();
        async function checkScreen(screenName) {
          expect.soft(await findAxeViolations(page), screenName).toEqual([]);
          expect.soft(await page.evaluate(findSmallTargets, 48), screenName).toEqual([]);
        }
        await runBrowserTour(tour, { app, t: en, onScreen: checkScreen });
      });
    }
  });
}
