import { expect } from '@playwright/test';

import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';
import { printedPages } from './print';

test.beforeEach(({ app }) => app.install(THURSDAY_NOON, { sample: 'month' }));

async function saveInr(app, value) {
  await app.tap('Add INR');
  await app.type('INR value', value);
  await app.tap('Save');
}

async function saveCheckInFourWeeks(app) {
  await app.tap('4 weeks');
  await app.tap('Save');
  await app.see('Thu 1 Apr · In 28 days');
}

test('a visit with an unchanged plan takes at most 6 taps', async ({ app }) => {
  await saveInr(app, '2.4');
  await app.tap('Same as before');
  await saveCheckInFourWeeks(app);
  expect(app.taps).toBeLessThanOrEqual(6);
});

test('a visit that changes three weekdays takes at most 12 taps', async ({ app }) => {
  await saveInr(app, '3.6');
  await app.tap('The plan has changed');
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday']) await app.tap(`Decrease: ${weekday}`);
  await app.see('38.75 mg a week');
  await app.see('Before: 42.5 mg');
  await app.tap('Save');
  await app.tap('Replace unconfirmed');
  await saveCheckInFourWeeks(app);
  await expect(app.page.getByTestId('today-dose')).toContainText('1¼ tablets');
  expect(app.taps).toBeLessThanOrEqual(12);
});

test('a visit preselects no next check', async ({ app, page }) => {
  await saveInr(app, '2.4');
  await app.tap('Same as before');
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(8);
});

test('a visit can skip today and then continue the plan', async ({ app }) => {
  await saveInr(app, '5.1');
  await app.tap('The plan has changed');
  await app.tap('None today, then this plan');
  await app.tap('Save');
  await app.see('1½ tablets → Skip');
  await app.tap('Replace unconfirmed');
  await saveCheckInFourWeeks(app);
  await app.see('No dose today');
});

test('continuing a plan that has run out asks before it becomes open-ended', async ({ app }) => {
  await app.tap('More');
  await app.tap('Current plan');
  await app.tap('Stop plan');
  await app.pick('2027-03-05');
  await app.tap('Stop plan');
  await app.tap('Back');
  await app.tap('Today');
  await saveInr(app, '2.4');
  await app.tap('Same as before');
  await app.tap('Save');
  await app.see('Save this plan with no end date?');
});

test('a pause can be removed again', async ({ app }) => {
  await app.tap('More');
  await app.tap('Pause');
  await app.tapRow('First day');
  await app.tap('OK');
  await app.see('1½ tablets → Skip');
  await app.tap('Save');
  await app.tap('Pause');
  await app.tap('4 Mar 2027: Remove this pause');
  await app.tap('Remove this pause');
  await app.see('Pause removed');
  await expect(app.control('Save')).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Today');
  await app.see('Planned');
});

test('a different amount can be recorded on an empty day', async ({ app }) => {
  await app.tap('Calendar');
  await app.tap('Previous month');
  await app.tap('Monday 1 February, No dose');
  await app.tap('I took a different amount');
  await app.tap('Increase: Total taken that day');
  await app.tap('Save');
  await app.see(/^Different amount taken\.\sPlanned: No dose$/);
});

test("a suggested note shows in the chart's card", async ({ app }) => {
  await app.tap('Calendar');
  await app.tap('Previous month');
  await app.tap(/^Thursday 25 February/);
  await app.tap('Medicine started');
  await app.tap('Save');
  await app.tap('Chart');
  await app.see('Medicine started');
});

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

  test('only an out-of-range reading offers to call the clinic', async ({ app }) => {
    await app.seeControl('Edit details');
    await app.tap('Back');
    await app.tap('INR');
    await app.seeControl(/^INR 2\.2, In range/);
    await app.dontSee('Call the clinic');
    await app.tap('Today');
    await saveInr(app, '4.8');
    await app.tap('Call the clinic');
    await app.see('Calling 020 7946 0000');
  });
});
