import { expect } from '@playwright/test';

import { setUp, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

test('an empty diary shows the empty state', async ({ app }) => {
  await setUp(app);
  await app.tap('Chart');
  await app.see('Add doses or INR results to see trends');
});

test.describe('with a month of history', () => {
  test.beforeEach(async ({ app }) => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    await app.tap('Chart');
  });

  test("a tap on the chart shows the nearest day's reading and comment", async ({ app, page }) => {
    await app.tap('All time');
    await page
      .getByRole('img', { name: /^Chart, 2 Feb 2027/ })
      .click({ position: { x: 30, y: 100 } });
    await app.see('Tue, 2 Feb 2027');
    await app.see('INR 3.2');
    await app.see('New medication');
  });

  test('the next button moves the card by a day', async ({ app }) => {
    await app.see('Thu, 25 Feb 2027');
    await app.tap('Next day');
    await app.see('Fri, 26 Feb 2027');
  });

  test('a long range says that it groups doses', async ({ app }) => {
    await app.tap('1 year');
    await app.see(/each week’s average daily dose in mg/);
  });

  test('the chart has a spoken summary', async ({ page }) => {
    await expect(page.getByRole('img')).toHaveAccessibleName(
      /INR results: 4\. Lowest 2\.2, highest 3\.2, latest 2\.2\./,
    );
  });

  test('an empty report period is refused', async ({ app }) => {
    await app.tap('Report for the clinic');
    await app.tap('Choose dates');
    await app.tap(/^Last day/);
    await app.pick('2026-12-31');
    await app.tap('Generate PDF');
    await app.see('Nothing to report for this period');
  });

  test("the report's file name contains its period", async ({ app }) => {
    await app.tap('Report for the clinic');
    await app.tap('1 month');
    await app.tap('Generate PDF');
    expect((await app.tapToDownload('Share or print')).name).toBe(
      'anticoagulation-report_2027-02-03_2027-03-04.html',
    );
  });
});
