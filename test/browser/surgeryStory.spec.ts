import { expect } from '@playwright/test';

import { setUp, stepUp, tapTodaysDose } from '../acceptance/steps';
import { test } from './app';

// The dev panel, which lists pending reminders, is visible only in a wide window.
test.use({ viewport: { width: 1200, height: 900 } });

async function enterDailyAmount(app, dayLabel, tabletCount) {
  for (let length = 7; length > 1; length--) await app.tap('Decrease: Repeats every');
  await stepUp(app, dayLabel, tabletCount);
  await app.tap('Save');
}

/** Starts and ends on the tabs. */
async function expectDiary(app, { calendarDays, nextReminders, reportParts }) {
  await app.tap('Calendar');
  for (const label of calendarDays) await app.seeControl(label);

  for (const [index, text] of nextReminders.entries()) {
    await expect(app.page.getByTestId('pending-reminder').nth(index)).toContainText(text);
  }

  await app.tap('More');
  await app.tap('Report for the clinic');
  await app.tap('Generate PDF');
  const reportText = await app.tapToReceive('Share or print');
  for (const part of reportParts) expect(reportText).toMatch(part);
  await app.tap('Done');
  await app.tap('Back');
}

test('the calendar, reminders and report follow a pause, new tablets and a doubled dose', async ({
  app,
}) => {
  await test.step('warfarin in 5 mg tablets', async () => {
    await setUp(app, { strength: '5' });
    await app.tap('Add schedule');
    await enterDailyAmount(app, 'Thu 4 Mar', 1);
    await tapTodaysDose(app);
    await app.tap('More');
    await app.tap(/^Reminders/);
    await app.tap(/^Show the amount/);
    await app.tap('Back');
    await expectDiary(app, {
      calendarDays: [/^Thursday 4 March, 1 tablet, Taken/],
      nextReminders: ['Friday 5 March: 1 tablet'],
      reportParts: [/Current plan: 35 mg a week/],
    });
  });

  await test.step('a five-day pause for surgery', async () => {
    await app.tap('Pause');
    await app.tap(/^First day/);
    await app.pick('2027-03-05');
    await app.tap(/^Last day/);
    await app.pick('2027-03-09');
    await app.tap('Surgery');
    await app.tap('Save');
    await app.see('Pause saved');
    await app.setClock('2027-03-07T12:00Z');
    await expectDiary(app, {
      calendarDays: ['Tuesday 9 March, Skip, Has a note', 'Wednesday 10 March, 1 tablet, Planned'],
      nextReminders: ['Wednesday 10 March: 1 tablet'],
      reportParts: [/1 12:0\d Skip Skip Skip 5 mg/, /5 Mar 2027 Surgery/],
    });
  });

  await test.step('a new plan during the pause leaves the pause in place', async () => {
    await app.tap('Current plan');
    await app.tap('Change plan');
    await stepUp(app, 'Sun 7 Mar', 0.5);
    await app.tap('Save');
    await app.see('The Skip days that you entered stay: 7 Mar 2027 – 9 Mar 2027.');
    await app.tap('Replace unconfirmed');
    await app.seeControl('Stop plan');
    await app.tap('Back');
    await expectDiary(app, {
      calendarDays: [
        'Tuesday 9 March, Skip, Has a note',
        'Wednesday 10 March, one and a half tablets, Planned',
      ],
      nextReminders: ['Wednesday 10 March: 1½ tablets'],
      reportParts: [/Current plan: 52\.5 mg a week/, /Skip Skip Skip 5 mg/],
    });
  });

  await test.step('after a change to 2 mg tablets, past doses still read 5 mg', async () => {
    await app.tap(/^Drug and tablets/);
    await app.type('Tablet strength in mg (optional)', '2');
    await app.tap('Save');
    await app.tap('I have new tablets');
    await app.tap('Remove and continue');
    await enterDailyAmount(app, 'Sun 7 Mar', 2);
    await app.tap('Replace unconfirmed');
    await expectDiary(app, {
      calendarDays: [/^Thursday 4 March, 5 milligrams, Taken/, 'Tuesday 9 March, Skip, Has a note'],
      nextReminders: ['Wednesday 10 March: 2 tablets'],
      reportParts: [/Warfarin, 2 mg tablets/, /5 mg 12:0\d Skip Skip Skip 5 mg/],
    });
  });

  await test.step('a doubled dose', async () => {
    await app.setClock('2027-03-10T17:00Z');
    await app.tap('Today');
    await tapTodaysDose(app);
    await app.see(/^Taken at 17:0/);
    await app.setClock('2027-03-10T21:00Z');
    await tapTodaysDose(app);
    await app.tap('I took a different amount');
    await stepUp(app, 'Total taken that day', 2);
    await app.tap('Save');
    await app.tap('Just now');
    await expectDiary(app, {
      calendarDays: [/^Wednesday 10 March, 4 tablets, Taken at 21:0\d, .*Planned: 2 tablets$/],
      nextReminders: ['Thursday 11 March: 2 tablets'],
      reportParts: [/8 Mar 2027 Skip Skip 4 ! \(2\) 21:0\d 8 mg/],
    });
  });

  await test.step('a nosebleed', async () => {
    await app.setClock('2027-03-11T08:00Z');
    await app.tap('Calendar');
    await app.tap(/^Thursday 11 March/);
    await app.type('Note (optional)', 'Nosebleed');
    await app.tap('Bleeding or bruising');
    await app.tap('Save');
    await expectDiary(app, {
      calendarDays: ['Thursday 11 March, 2 tablets, Planned, Has a note'],
      nextReminders: ['Thursday 11 March: 2 tablets'],
      reportParts: [/11 Mar 2027 Nosebleed; Bleeding or bruising/],
    });
  });

  await test.step('INR >8.0', async () => {
    await app.tap('Today');
    await app.tap('Add INR');
    await app.type('INR value', '8');
    await app.tap('> Above');
    await app.tap('Save');
    await app.tap('The plan has changed');
    await app.tap('None today, then this plan');
    await app.tap('Save');
    await app.tap('Replace unconfirmed');
    await app.tap('1 week');
    await app.tap('Save');
    await expectDiary(app, {
      calendarDays: ['Thursday 11 March, Skip, Has a note'],
      nextReminders: ['Friday 12 March: 2 tablets'],
      reportParts: [/Latest INR results .* 11 Mar 2027 >8\.0 High/, /2\.0–3\.0 18 Mar 2027/],
    });
  });
});
