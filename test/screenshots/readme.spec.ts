import { expect } from '@playwright/test';

import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from '../browser/app';

const saveScreenshot = (page, name) => page.screenshot({ path: `docs/images/${name}.png` });

test.beforeEach(({ app }) => app.install(THURSDAY_NOON, { sample: '5y' }));

test('today.png', async ({ app, page }) => {
  await app.see('Tap to confirm');
  await saveScreenshot(page, 'today');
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
