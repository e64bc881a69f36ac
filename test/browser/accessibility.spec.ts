import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';
import { findSmallTargets } from './layoutProblems';
import { runTour, TOURS } from './tour';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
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
        await runTour(tour, { app, t: en, onScreen: checkScreen });
      });
    }
  });
}

test.describe('with a month of history', () => {
  test.beforeEach(({ app }) => app.install(THURSDAY_NOON, { sample: 'month' }));

  test('a dialog takes the focus and returns it', async ({ app, page }) => {
    await app.tap('More');
    await app.control('Erase all data').press('Enter');
    await expect(page.locator('[role=dialog]:focus-within')).toHaveCount(1);
    await app.tap('Cancel');
    await expect(app.control('Erase all data')).toBeFocused();
  });

  test('a confirmation is announced', async ({ app, page }) => {
    await tapTodaysDose(app);
    await expect(page.getByRole('status').filter({ hasText: 'Dose confirmed' })).toHaveCount(1);
  });

  test('a reading can be deleted without a swipe', async ({ app }) => {
    await app.tap('INR');
    await app.tap(/^INR 2\.2/);
    await app.tap('Delete');
    await app.see('Delete this result?');
    await app.tap('Delete');
    await app.tap('Today');
    await app.see('Last INR: 3.0');
  });
});
