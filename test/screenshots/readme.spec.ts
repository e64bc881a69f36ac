import { expect } from '@playwright/test';

import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from '../browser/app';

const saveScreenshot = (page, name) => page.screenshot({ path: `docs/images/${name}.png` });

test.beforeEach(({ app }) => app.install(THURSDAY_NOON, { sample: '5y' }));

test('today.png', async ({ app, page }) => {
  await app.see('Tap to confirm');
  await saveScreenshot(page, 'today');
});

test('today-taken.png', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await tapTodaysDose(app);
  await app.see('Dose confirmed');
  await app.dontSee('Dose confirmed');
  await saveScreenshot(page, 'today-taken');
});

test('welcome.png', async ({ app, page }) => {
  await app.install(THURSDAY_NOON);
  await app.see('Get started');
  await saveScreenshot(page, 'welcome');
});

test('more.png', async ({ app, page }) => {
  await app.tap('More');
  await app.see('Current plan');
  await saveScreenshot(page, 'more');
});

test('calendar.png', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tap('Calendar');
  await app.seeControl(/^Monday 1 March/);
  await saveScreenshot(page, 'calendar');
});

test('chart.png', async ({ app, page }) => {
  await app.tap('Chart');
  await app.tap('1 year');
  await app.see(/each week’s average/);
  await expect(page.locator('[role=img] svg')).toBeVisible();
  await saveScreenshot(page, 'chart');
});

test('report.png', async ({ app, page }) => {
  await app.tap('More');
  await app.tap('Report for the clinic');
  await app.tap('6 months');
  await app.tap('Generate PDF');
  await page.setContent((await app.tapToDownload('Share or print')).text);
  // An A4 page at 96 dpi. The `@page` margin applies only in print.
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.addStyleTag({ content: 'body { margin: 36pt } section + section { display: none }' });
  await expect(page.getByText(/^page 1 of/)).toBeVisible();
  await saveScreenshot(page, 'report');
});
