import { expect } from '@playwright/test';

import { addSchedule, setUp, stepUp, tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

test('a week on Sintrom is entered by taps alone, and is all there after a reload', async ({
  app,
}) => {
  await setUp(app, { drug: 'Sintrom', strength: '4' });
  await app.tap('Add schedule');
  const sheet = {
    Monday: 0.5,
    Tuesday: 0.25,
    Wednesday: 0.5,
    Thursday: 0.5,
    Friday: 0.25,
    Saturday: 0.5,
    Sunday: 0.5,
  };
  for (const [weekday, tablets] of Object.entries(sheet)) await stepUp(app, weekday, tablets);
  await app.see('12 mg a week');
  await app.tap('Save');
  await tapTodaysDose(app);
  await app.tap('Add INR');
  await app.type('INR value', '3,4');
  await app.tap('Illness');
  await app.tap('3 weeks');
  await app.tap('Save');
  await app.see('Result saved');

  await app.restart();
  await expect(app.page.getByTestId('today-dose')).toContainText(/½ tablet.*2\smg.*Taken at 12:0/);
  await app.see('Thu 25 Mar · In 21 days');
  await app.tap('Calendar');
  await app.seeControl('Friday 5 March, a quarter of a tablet, Planned');
  await app.tap('INR');
  await app.seeControl(/^INR 3\.4, Out of range: High, .*Illness$/);
});

test('the picker turns a direct anticoagulant away, and takes an unlisted name', async ({
  app,
}) => {
  await app.install(THURSDAY_NOON);
  await app.tap('Get started');
  await app.type('Search by the name on the box', 'xarelto');
  await app.see(/^Xarelto is not a vitamin K antagonist/);
  await app.type('Search by the name on the box', 'Kumadin');
  await app.tap(/^Other/);
  await app.tap('Continue');
  await app.tap('Finish setup');
  await app.tap('More');
  await app.seeControl('Drug and tablets: Kumadin');
});

test.describe('with a plan', () => {
  test.beforeEach(async ({ app }) => {
    await setUp(app, { strength: '5' });
    await addSchedule(app);
  });

  test('a double tap opens no menu, and undo asks first', async ({ app }) => {
    await app.page.getByTestId('today-dose').dblclick({ delay: 50 });
    await app.see(/^Taken at 12:0/);
    await app.dontSee('Undo');
    await app.setClock('2027-03-04T12:30Z');
    await tapTodaysDose(app);
    await app.tap('Edit time');
    await app.pick('08:15');
    await app.see('Taken at 08:15');
    await tapTodaysDose(app);
    await app.tap('Undo');
    await app.see('Undo this entry?');
    await app.tap('Undo');
    await app.see('Planned');
  });

  test('after midnight a tap asks which day, and a second dose asks again', async ({ app }) => {
    await app.setClock('2027-03-05T00:10Z');
    await app.see('Friday 5 March');
    await tapTodaysDose(app);
    await app.tap('Yesterday, Thursday 4 March');
    await app.see('Last dose taken: today at 00:10');
    await tapTodaysDose(app);
    await app.see('You recorded a dose at 00:10');
    await app.tap('Cancel');
    await app.see('Planned');
  });

  test('days away are marked together', async ({ app }) => {
    await app.setClock('2027-03-09T12:00Z');
    await app.tap('Review unconfirmed days');
    await app.tap('Select all');
    await app.tap('Mark as taken');
    await app.see('No past day is waiting for an answer');
  });

  test('a typed amount is saved exactly, and leaving with changes asks first', async ({ app }) => {
    await app.tap('Calendar');
    await app.tap(/^Monday 1 March/);
    await app.tap('Other amount');
    await app.type('Number of tablets', '6');
    await app.tap('OK');
    await app.see(/^This is over your highest daily dose/);
    await app.type('Number of tablets', '0,125');
    await app.tap('OK');
    await app.tap('Back');
    await app.tap('Keep editing');
    await app.tap('Save');
    await app.tap('Yes, taken');
    await app.seeControl('Monday 1 March, 0.125 tablet, Taken');
    await app.see('⅛');
  });

  test('a changed plan is reviewed, and can then be stopped', async ({ app }) => {
    await app.tap('More');
    await app.tap('Current plan');
    await app.tap('Change plan');
    await app.tap('Increase: Sat 6 Mar');
    await app.tap('Save');
    await app.see('½ tablet → ¾ tablet');
    await app.tap('Keep existing');
    await app.see(/^The new plan was not applied/);
    await app.tap('OK');
    await app.tap('Replace unconfirmed');
    await app.see('¾ tablet');
    await app.tap('Stop plan');
    await app.pick('2027-03-06');
    await app.see('Stop this plan from Saturday 6 March?');
    await app.tap('Stop plan');
    await app.tap('Back');
    await app.tap('Today');
    await app.see('Your plan ends on Friday 5 March.');
  });
});

test('a change of unit with no strength warns, and a first strength asks about history', async ({
  app,
}) => {
  await setUp(app);
  await addSchedule(app);
  await app.tap('More');
  await app.tap(/^Drug and tablets/);
  await app.tap('Milligrams');
  await app.tap('Save');
  await app.see(/keep their original unit/);
  await app.tap('Change unit');
  await app.tap(/^Drug and tablets/);
  await app.type('Tablet strength in mg (optional)', '2,5');
  await app.tap('Save');
  await app.tap('Yes, the same tablets');
  await app.tap('Today');
  await app.see('2.5 mg');
});
