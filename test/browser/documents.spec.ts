import { expect } from '@playwright/test';

import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';
import { printedPages } from './print';

test.beforeEach(({ app }) => app.install(THURSDAY_NOON, { sample: 'month' }));

test.describe('the dose sheet', () => {
  async function downloadSheet(app) {
    await app.tap('More');
    await app.tap('Large-print dose sheet');
    await app.tap('Generate PDF');
    return (await app.tapToDownload('Share or print')).text;
  }

  test('prints four weeks, the next check and the print date on one page', async ({
    app,
    context,
  }) => {
    expect(await printedPages(context, await downloadSheet(app))).toEqual([
      expect.stringMatching(
        /Next check: Thu, 18 Mar 2027 Thu 4 Mar 1½ tablets Fri 5 Mar 1 tablet .* Wed 31 Mar 1 tablet Printed on 4 Mar 2027/,
      ),
    ]);
  });

  test('has a box for each day, ticked if the dose is already taken', async ({ app, page }) => {
    await tapTodaysDose(app);
    await page.setContent(await downloadSheet(app));
    await expect(page.locator('.box')).toHaveCount(28);
    await expect(page.locator('.box path')).toHaveCount(1);
  });

  test('draws a whole and a half tablet for 1½', async ({ app, page }) => {
    await page.setContent(await downloadSheet(app));
    await expect(page.locator('.day:first-child .tablets svg')).toHaveCount(2);
  });
});

test.describe('with alert card details saved', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('More');
    await app.tap('Alert card');
    await app.tap('Edit details');
    await app.type('Name', 'Иван Łukasz 王');
    await app.type('Reason for treatment', 'Mechanical <heart> valve');
    await app.type('Clinic’s number', '020 7946 0000');
    await app.tap('Save');
  });

  test('the printed card has the details and the last entries', async ({ app }) => {
    await app.tap('Print at wallet size');
    expect(await app.tapToReceive('Share or print')).toMatch(
      /I take an anticoagulant.*Warfarin.*2\.0–3\.0.*Mechanical <heart> valve.*2\.2 · 25 Feb 2027.*5 mg · 3 Mar 2027.*020 7946 0000/,
    );
  });

  test('each side of the printed card has the size of a bank card', async ({ app, page }) => {
    await app.tap('Print at wallet size');
    await page.setContent((await app.tapToDownload('Share or print')).text);
    const { width, height } = await page.locator('.side').first().boundingBox();
    expect([width, height].map((pixels) => Math.round((pixels * 25.4) / 96))).toEqual([86, 54]);
  });
});
