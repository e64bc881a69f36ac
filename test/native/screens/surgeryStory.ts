import { setUp, stepUp, tapTodaysDose } from '../../acceptance/steps';
import { app } from '../app';
import { normalizeText } from '../queries';

async function enterDailyAmount(keyLabel) {
  await app.tapRow('Same every day');
  await app.tap(keyLabel);
  await app.tap('Save');
}

/** Starts and ends on the tabs. */
async function expectDiary({ calendarDays, nextReminder, reportParts }) {
  await app.tap('Calendar');
  for (const label of calendarDays) app.seeControl(label);

  const [{ title, body }] = app.listPendingReminders();
  expect(normalizeText(`${title} ${body}`)).toContain(nextReminder);

  await app.tap('More');
  await app.tap('Report for the clinic');
  await app.tap('Generate PDF');
  const reportText = await app.tapToReceive('Share or print');
  for (const part of reportParts) expect(reportText).toMatch(part);
  await app.tap('Done');
  await app.tap('Back');
}

test('the calendar, reminders and report follow a pause, new tablets and a doubled dose', async () => {
  // Warfarin in 5 mg tablets.
  await setUp(app, { strength: '5' });
  await app.tap('Add schedule');
  await enterDailyAmount('1 tablet');
  await tapTodaysDose(app);
  await app.tap('More');
  await app.tap(/^Reminders/);
  await app.tap(/^Show the amount/);
  await app.tap('Back');
  await expectDiary({
    calendarDays: [/^Thursday 4 March, 1 tablet, Taken/],
    nextReminder: 'Friday 5 March: 1 tablet',
    reportParts: [/Current plan: 35 mg a week/],
  });

  // A five-day pause for surgery.
  await app.tap('Pause');
  await app.tap(/^First day/);
  await app.pick('2027-03-05');
  await app.tap(/^Last day/);
  await app.pick('2027-03-09');
  await app.tap('Surgery');
  await app.tap('Save');
  app.see('Pause saved');
  await app.setClock('2027-03-07T12:00Z');
  await expectDiary({
    calendarDays: ['Tuesday 9 March, Skip', 'Wednesday 10 March, 1 tablet, Planned'],
    nextReminder: 'Wednesday 10 March: 1 tablet',
    reportParts: [/1 12:0\d Skip Skip Skip 5 mg/, /5 Mar 2027 – 9 Mar 2027 Pause \(Surgery\)/],
  });

  // A new plan during the pause leaves the pause in place.
  await app.tap('Current plan');
  await app.tap('Change plan');
  await enterDailyAmount('one and a half tablets');
  app.see('The Skip days that you entered stay: 5 Mar 2027 – 9 Mar 2027.');
  await app.tap('Replace unconfirmed');
  app.seeControl('Stop plan');
  await app.tap('Back');
  await expectDiary({
    calendarDays: ['Tuesday 9 March, Skip', 'Wednesday 10 March, one and a half tablets, Planned'],
    nextReminder: 'Wednesday 10 March: 1½ tablets',
    reportParts: [/Current plan: 52\.5 mg a week/, /Skip Skip Skip 5 mg/],
  });

  // After a change to 2 mg tablets, past doses still read 5 mg.
  await app.tap(/^Drug and tablets/);
  await app.type('Tablet strength in mg (optional)', '2');
  await app.tap('Save');
  await app.tap('I have new tablets');
  await app.tap('Remove and continue');
  await enterDailyAmount('2 tablets');
  await app.tap('Save');
  await expectDiary({
    calendarDays: [/^Thursday 4 March, 5 milligrams, Taken/, 'Tuesday 9 March, Skip'],
    nextReminder: 'Wednesday 10 March: 2 tablets',
    reportParts: [/Warfarin, 2 mg tablets/, /5 mg 12:0\d Skip Skip Skip 5 mg/],
  });

  // A doubled dose.
  await app.setClock('2027-03-10T17:00Z');
  await app.tap('Today');
  await tapTodaysDose(app);
  app.see(/^Taken at 17:0/);
  await app.setClock('2027-03-10T21:00Z');
  await tapTodaysDose(app);
  await app.tap('I took a different amount');
  await stepUp(app, 'Total taken that day', 2);
  await app.tap('Save');
  await app.tap('Just now');
  await expectDiary({
    calendarDays: [
      /^Wednesday 10 March, 4 tablets, Taken at 17:0\d and 21:0\d, .*Planned: 2 tablets$/,
    ],
    nextReminder: 'Thursday 11 March: 2 tablets',
    reportParts: [
      /8 Mar 2027 Skip Skip 4 ! \(2\) 17:0\d 21:0\d 8 mg/,
      /Pause \(Surgery\) 5 Mar 2027 – 9 Mar 2027/,
    ],
  });

  // A nosebleed.
  await app.setClock('2027-03-11T08:00Z');
  await app.tap('Calendar');
  await app.tap(/^Thursday 11 March/);
  await app.type('Note (optional)', 'Nosebleed');
  await app.tap('Bleeding or bruising');
  await app.tap('Save');
  await expectDiary({
    calendarDays: ['Thursday 11 March, 2 tablets, Planned, Has a note'],
    nextReminder: 'Thursday 11 March: 2 tablets',
    reportParts: [/Nosebleed; Bleeding or bruising 11 Mar 2027/],
  });

  // INR >8.0.
  await app.tap('Today');
  await app.tap('Add INR');
  await app.type('INR value', '8');
  await app.tap('My meter shows > or <');
  await app.tap('> Above');
  await app.tap('Save');
  await app.tap('The plan has changed');
  await app.tapRow('Start from this plan');
  await app.tap('The first days are different');
  await app.tap('1');
  await app.tap('Skip');
  await app.tap('Save');
  await app.tap('Replace unconfirmed');
  await app.tap('1 week');
  await expectDiary({
    calendarDays: ['Thursday 11 March, Skip, Has a note, INR >8.0'],
    nextReminder: 'Friday 12 March: 2 tablets',
    reportParts: [/Latest INR results .* 11 Mar 2027 >8\.0 High/, /2\.0–3\.0 18 Mar 2027/],
  });
});
