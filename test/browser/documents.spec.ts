import { expect, test } from '@playwright/test';

import { renderAlertCard } from '../../src/report/renderAlertCard';
import { renderDoseSheet } from '../../src/report/renderDoseSheet';
import { readDoseSheetData } from '../../src/store/doseSheet';
import { confirmDose } from '../../src/store/intake/intakes';
import { createPatient } from '../support/patient';

const MM_PER_PIXEL = 25.4 / 96;

test.describe('the dose sheet', () => {
  test.beforeEach(async ({ page }) => {
    const app = await createPatient();
    await app.savePlan([1.5]);
    await confirmDose(app.store, '2027-03-04');
    const { html } = renderDoseSheet(await readDoseSheetData(app.store), app.state.localization);
    await page.setContent(html);
  });

  test('has a box for each day', async ({ page }) => {
    await expect(page.locator('.box')).toHaveCount(28);
  });

  test('ticks the box of a dose that is already taken', async ({ page }) => {
    await expect(page.locator('.box path')).toHaveCount(1);
  });

  test('draws a whole and a half tablet for 1½', async ({ page }) => {
    await expect(page.locator('.day').first().locator('.tablets svg')).toHaveCount(2);
  });
});

test('the alert card has the size of a bank card once it is cut out and folded', async ({
  page,
}) => {
  const { profile, now, localization } = (await createPatient()).state;
  await page.setContent(renderAlertCard({ profile, lastReadings: [] }, now.day, localization).html);
  const { width, height } = await page.locator('.card').boundingBox();
  expect([width / 2, height].map((pixels) => Math.round(pixels * MM_PER_PIXEL))).toEqual([86, 54]);
});
