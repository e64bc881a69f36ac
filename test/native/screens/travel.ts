import { confirmDose } from '../../../src/store/intake/intakes';
import { tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

const LOS_ANGELES = 'America/Los_Angeles';

describe('in Los Angeles, after an unconfirmed 23:30 dose in Sydney', () => {
  beforeEach(async () => {
    const settings = { reminderTime: '23:30' };
    await app.launch(await createPatientWithPlan({ zone: 'Australia/Sydney', settings }));
    await app.setClock('2027-03-04T07:30-08:00', LOS_ANGELES);
  });

  test('Today says that the dose was already due, and how long ago', () => {
    app.see('This dose was already due 3 hours ago.');
  });

  test('Today says how far the clock moved, the old time here and the day that comes twice', () => {
    app.see(/moved 19 hours back.*23:30, is 04:30 here.*Thursday 4 March comes twice/);
  });

  test('the notice leads to the reminder time', async () => {
    await app.tap('Reminder time');
    app.seeControl('Reminder time: 23:30');
  });

  test('the notice does not come back once it is dismissed', async () => {
    await app.tap('OK');
    await app.restart();
    app.dontSee(/New time zone/);
  });

  test('the time when it was due can be recorded', async () => {
    await tapTodaysDose(app);
    await app.tap('When it was due, 3 hours ago');
    app.see('Taken at 23:30');
    app.see('3 hours ago');
  });

  test("another time on Sydney's clock can be recorded", async () => {
    await tapTodaysDose(app);
    await app.tap('At another time');
    await app.pick('23:45');
    await app.tap('Thursday 4 March, 23:45 (2 hours ago, previous time zone)');
    app.see('Taken at 23:45');
  });
});

describe("in Sydney, after Thursday's dose in London", () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan({
      now: '2027-03-04T18:05Z',
      settings: { reminderTime: '21:00' },
    });
    await confirmDose(diary.store, '2027-03-04');
    await app.launch(diary);
  });

  test('Today says how long ago "yesterday" was', async () => {
    await app.setClock('2027-03-05T21:05+11:00', 'Australia/Sydney');
    app.see('Last dose taken: yesterday at 18:05 (16 hours ago)');
  });

  test('after two days, Today no longer counts the hours', async () => {
    await app.setClock('2027-03-07T21:05+11:00', 'Australia/Sydney');
    app.dontSee(/hours ago/);
  });

  test('Today names the day that was passed over', async () => {
    await app.setClock('2027-03-06T07:00+11:00', 'Australia/Sydney');
    app.see(/moved 11 hours forward.*21:00, is 08:00 here.*Friday 5 March was passed over/);
  });

  test('the next tap asks which day is meant', async () => {
    await app.setClock('2027-03-06T07:00+11:00', 'Australia/Sydney');
    await tapTodaysDose(app);
    await app.tap('Yesterday, Friday 5 March: 1 tablet');
    app.see('Tap to confirm');
  });
});

describe("when Berlin's 08:00 reminder fires at 23:00 the day before in Los Angeles", () => {
  beforeEach(async () => {
    const settings = { reminderTime: '08:00', reminderShowsAmount: true };
    const diary = await createPatientWithPlan({ zone: 'Europe/Berlin', settings });
    await confirmDose(diary.store, '2027-03-04');
    await diary.advanceClockTo('2027-03-04T23:01-08:00', LOS_ANGELES);
    await app.launch(diary);
  });

  test("Taken records the reminder's day after a question, and that day is not reminded again", async () => {
    await app.respondToNotification('taken');
    app.see('Did you take the dose for Friday 5 March?');
    await app.tap('Yes, taken');
    app.see('Taken on Thu 4 Mar, 23:01');
    expect(app.listPendingReminders()[0].id).toBe('dose_2027-03-06');
  });

  test('opening it offers to confirm that day', async () => {
    await app.respondToNotification('open');
    await app.tap('Mark as taken');
    await app.tap('Yes, taken');
    app.see('Taken on Thu 4 Mar, 23:01');
  });
});

describe('after a dose was confirmed with the clock a day ahead', () => {
  beforeEach(async () => {
    await app.launch(await createPatientWithPlan());
    await app.setClock('2027-03-05T17:00Z');
    await tapTodaysDose(app);
    await app.setClock('2027-03-04T17:10Z');
  });

  test('Today points it out and moves it to the right day', async () => {
    app.see(/^A dose is recorded for a time still to come: Fri, 5 Mar 2027, 17:00/);
    await app.tap('Move to Thursday 4 March');
    await app.tap('I took 1 tablet');
    app.see('Taken at 17:00');
    app.dontSee(/still to come/);
  });

  test('a tap asks first', async () => {
    await tapTodaysDose(app);
    app.seeControl('Yes, I took this one too');
  });

  describe('and ignored until that time has passed', () => {
    const QUESTION = /clock was set differently\. Did you take the dose for Friday 5 March\?/;
    beforeEach(() => app.setClock('2027-03-05T21:00Z'));

    test('Today asks about it until the patient answers', async () => {
      app.see(QUESTION);
      await app.tap('Yes, taken');
      await app.restart();
      app.dontSee(QUESTION);
    });

    test("moving it to yesterday leaves today's dose to confirm with one tap", async () => {
      await app.tap('This was yesterday’s dose');
      await app.tap('I took 1 tablet');
      await app.tap(/^Warfarin, /);
      app.see('Taken at 21:00');
      app.dontSee(QUESTION);
    });
  });

  test('the next morning it can still be moved', async () => {
    await app.setClock('2027-03-05T09:00Z');
    await app.tap('This was yesterday’s dose');
    await app.tap('I took 1 tablet');
    app.see('Last dose taken: yesterday at 17:00 (16 hours ago)');
  });
});

describe('an INR entered under a wrong future year', () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan();
    await diary.returnAt('2028-03-04T12:00Z');
    await diary.addInr('2028-03-04', 2.5);
    await diary.returnAt('2027-03-04T12:10Z');
    await app.launch(diary);
  });

  test('is flagged on Today until its date is corrected', async () => {
    app.see(/^An INR is dated 4 Mar 2028/);
    await app.tap('Correct the date');
    await app.tapRow('Date');
    await app.pick('2027-03-04');
    await app.tap('Save');
    app.dontSee(/still to come/);
    app.seeLabel(/^Last INR: 2\.5,/);
  });

  test('is flagged in the list', async () => {
    await app.tap('INR');
    app.see('Date still to come');
  });
});
