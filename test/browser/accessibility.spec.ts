import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { PALETTES } from '../../src/ui/theme';
import { THURSDAY_NOON } from '../acceptance/steps';
import { TOURS } from '../tour';
import { test } from './app';
import { findSmallTargets } from './layoutProblems';
import { runBrowserTour } from './runBrowserTour';

/** The axe rules that read colours, which are all that a theme changes. */
const COLOUR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

/** WCAG's AAA ratios. Axe's own rule for them ignores what fails AA, so it would take two passes. */
const CONTRAST_OPTIONS = { contrastRatio: { normal: { expected: 7 }, large: { expected: 4.5 } } };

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

/** Runs the rules whose ids are in `runOnly`, or else all rules. */
async function findAxeViolations(page, runOnly) {
  // AxeBuilder evaluates `axeSource` for each analysis, which takes longer than the analysis.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({
      runOnly,
      resultTypes: ['violations'],
      checks: { 'color-contrast': { options: CONTRAST_OPTIONS } },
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

/** Resolves once the app has rendered in `colorScheme`. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const groundChannels = Buffer.from(PALETTES[colorScheme].ground.slice(1), 'hex').join(', ');
  await expect(page.locator('#root [style*=background-color]').first()).toHaveCSS(
    'background-color',
    `rgb(${groundChannels})`,
  );
}

// Axe checks the contrast only of text that is not scrolled out of view.
test.use({ viewport: { width: 390, height: 1800 } });

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`${tourName}: no axe violation in either theme and no target under 48 dp`, async ({
    app,
    page,
  }) => {
    const colorSchemes = ['light', 'dark'];

    async function checkScreen(screenName) {
      const [currentScheme, otherScheme] = colorSchemes;
      expect.soft(await page.evaluate(findSmallTargets, 48), screenName).toEqual([]);
      expect.soft(await findAxeViolations(page), `${screenName}, ${currentScheme}`).toEqual([]);
      await setColorScheme(page, otherScheme);
      const colourViolations = await findAxeViolations(page, COLOUR_RULE_IDS);
      expect.soft(colourViolations, `${screenName}, ${otherScheme}`).toEqual([]);
      // The next screen starts in the current theme, which saves one render of the whole app.
      colorSchemes.reverse();
    }

    await runBrowserTour(tour, { app, t: en, onScreen: checkScreen });
  });
}

test('findAxeViolations reports text with a contrast of 6:1', async ({ app, page }) => {
  await app.install(THURSDAY_NOON);
  await page.getByText(en.setup.tagline).evaluate((element) => {
    element.style.cssText = 'color: #636363; background: #fff; font: 17px sans-serif';
  });
  expect(await findAxeViolations(page, COLOUR_RULE_IDS)).toEqual([
    expect.stringContaining('color-contrast: '),
  ]);
});
