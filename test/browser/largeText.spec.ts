import { expect } from '@playwright/test';

import { de } from '../../src/i18n/de';
import { es } from '../../src/i18n/es';
import { THURSDAY_NOON } from '../acceptance/steps';
import { TOURS } from '../tour';
import { test } from './app';
import { findTextProblems } from './layoutProblems';
import { runBrowserTour } from './runBrowserTour';

test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

for (const [locale, t] of Object.entries({ 'de-DE': de, 'es-ES': es })) {
  test.describe(`in ${locale} at 200% on 320 dp`, () => {
    test.use({ locale });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName}: no text is clipped, overlapped or split in a word`, async ({
        app,
        page,
      }) => {
        async function checkScreen(screenName) {
          expect.soft(await page.evaluate(findTextProblems), screenName).toEqual([]);
        }
        await runBrowserTour(tour, { app, t, textScale: 2, onScreen: checkScreen });
      });
    }
  });
}

test('the schedule editor keeps the selected day in view above its keys at 200%', async ({
  app,
  page,
}) => {
  await app.install(THURSDAY_NOON, { sample: 'month', textScale: 2 });
  await app.tap(de.tabs.Calendar);
  await app.tap(de.calendar.addSchedule);
  await app.tapRow(de.scheduleEntry.kinds.dated);
  for (let dayIndex = 0; dayIndex < 6; dayIndex++) {
    await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: de.states.skip, exact: true })).toBeInViewport({
      ratio: 1,
    });
    await app.tap(de.states.skip);
  }
});

for (const [problem, css] of [
  ['clipped', '[data-testid=today-dose] { height: 80px }'],
  ['word is split', '[data-testid=today-dose] { width: 120px }'],
  ['overlap', '[data-testid=today-dose] [dir] { margin-bottom: -40px }'],
]) {
  test(`findTextProblems reports a planted "${problem}" fault`, async ({ app, page }) => {
    await app.install(THURSDAY_NOON, { sample: 'month', textScale: 2 });
    await app.see(de.today.tapToConfirm);
    await page.addStyleTag({ content: css });
    expect(await page.evaluate(findTextProblems)).toContainEqual(
      expect.stringContaining(`${problem}: `),
    );
  });
}
