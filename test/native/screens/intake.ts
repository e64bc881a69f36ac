import { confirmDose, saveTakenAmount } from '../../../src/store/intake/intakes';
import { stepUp, tapTodaysDose } from '../../acceptance/steps';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

describe("at 00:20, with yesterday's 1 tablet unconfirmed and 2 planned for today", () => {
  beforeEach(async () => {
    const diary = await createPatient();
    await diary.savePlan([1, 2]);
    await diary.enterDose('2027-03-03', 1);
    await confirmDose(diary.store, '2027-03-03', { day: '2027-03-03', time: '18:00' });
    await diary.advanceClockTo('2027-03-05T00:20Z');
    await app.launch(diary);
  });

  test('Today shows both amounts before any tap', () => {
    app.see('Yesterday, Thursday 4 March: 1 tablet');
    app.see('Today, Friday 5 March: 2 tablets');
  });

  test("from 06:00 Today no longer shows yesterday's amount", async () => {
    await app.setClock('2027-03-05T06:00Z');
    app.dontSee('Yesterday, Thursday 4 March: 1 tablet');
  });

  test('after yesterday is marked Not taken, a tap on today asks', async () => {
    await app.tapRow('Yesterday');
    await app.tap('Not taken');
    await tapTodaysDose(app);
    app.see('Did you take the dose for Friday 5 March?');
  });

  test('another time for yesterday offers the latest such time, and saves it with no warning', async () => {
    await app.tapRow('Yesterday');
    await app.tap('At another time');
    await app.pick('00:10');
    await app.tap('Friday 5 March, 00:10 (10 minutes ago)');
    app.see('Last dose taken: today at 00:10 (10 minutes ago)');
  });

  test('today, chosen by mistake, moves to yesterday and is Planned again', async () => {
    await tapTodaysDose(app);
    await app.tap('Today, Friday 5 March: 2 tablets');
    await app.setClock('2027-03-05T00:25Z');
    await tapTodaysDose(app);
    await app.tap('This was yesterday’s dose');
    await app.tap('I took 1 tablet');
    app.seeControl('Warfarin, 2 tablets, 10 mg, Planned, Warning below');
    app.seeLabel('Thursday 4 March, 1 tablet, Taken on Fri 5 Mar, 00:20, Confirmed late');
  });
});

describe('the editor of a taken day', () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan();
    await confirmDose(diary.store, '2027-03-04');
    await diary.advanceClockTo('2027-03-04T20:00Z');
    await app.launch(diary);
    await app.tap('Calendar');
    await app.tap(/^Thursday 4 March/);
  });

  test('asks whether a raised amount is the plan or the intake', async () => {
    await stepUp(app, 'Amount', 1);
    await app.tap('Save');
    app.seeControl('The plan was 2 tablets');
    await app.tap('I took 2 tablets');
    await app.tap('Just now');
    app.seeControl(/^Thursday 4 March, 2 tablets, Taken at 12:00 and 20:00, .*Planned: 1 tablet/);
  });

  describe('after a note is typed and a different amount is saved', () => {
    beforeEach(async () => {
      await app.type('Note (optional)', 'Took it twice');
      await app.tap('I took a different amount');
      await stepUp(app, 'Total taken that day', 1);
      await app.tap('Save');
      await app.tap('Earlier');
    });

    test('shows both amounts', () => {
      app.see('Total taken that day: 2 tablets');
      app.see(/Planned: 1 tablet/);
    });

    test('has saved the note too', async () => {
      await app.tap('Back');
      app.dontSee('Leave without saving?');
      expect((await app.readDiary()).notes).toMatchObject([{ text: 'Took it twice' }]);
    });
  });

  test('unticks a ticked suggestion', async () => {
    await app.type('Note (optional)', 'Dentist');
    await app.tap('Illness');
    await app.tap('Procedure');
    await app.tap('Illness');
    expect(app.getFieldValue('Note (optional)')).toBe('Dentist; Procedure');
  });
});

test('a second time that was recorded by mistake can be deleted', async () => {
  const diary = await createPatientWithPlan();
  await confirmDose(diary.store, '2027-03-04');
  await diary.advanceClockTo('2027-03-04T20:00Z');
  await saveTakenAmount(diary.store, '2027-03-04', diary.createQuantity(2), { isJustTaken: true });
  await diary.advanceClockTo('2027-03-04T20:05Z');
  await app.launch(diary);
  await tapTodaysDose(app);
  await app.tap('Edit time');
  await app.tap('Delete: 20:00');
  app.see('Taken at 12:00');
});

describe('with 288 unconfirmed days', () => {
  async function selectAllDays(options) {
    const diary = await createPatientWithPlan();
    await diary.advanceClockTo('2027-12-17T12:00Z');
    await app.launch(diary, options);
    await app.tap('Review unconfirmed days');
    await app.tap('Select all');
  }

  test('marking all gives the count, asks first and can be undone', async () => {
    await selectAllDays();
    await app.tap('Mark as not taken');
    app.see('120 days');
    await app.tap('Mark as not taken');
    await app.tap('Undo');
    expect((await app.readDiary()).intakes).toEqual([]);
  });

  test('older days are announced until the last of them are listed', async () => {
    const hint = 'Older days follow once you have marked these.';
    await selectAllDays();
    for (let pageIndex = 0; pageIndex < 2; pageIndex++) {
      app.see(hint);
      await app.tap('Mark as not taken');
      await app.tap('Mark as not taken');
      await app.tap('Select all');
    }
    app.dontSee(hint);
    app.seeControl(/^Thu,? 4 Mar 2027/);
  });

  test('in large text, one button leads to both answers', async () => {
    await selectAllDays({ textScale: 2, width: 320 });
    await app.tap('Mark: 120 days');
    app.seeControl('Mark as taken');
    app.seeControl('Mark as not taken');
  });
});

describe('setup asks about a likely typing slip', () => {
  beforeEach(async () => {
    await app.install();
    await app.tap('Get started');
    await app.tap(/^Warfarin: /);
  });

  test('in a strength of 300 mg, and keeps the form', async () => {
    await app.type('Tablet strength in mg (optional)', '300');
    await app.tap('Finish setup');
    app.see(/^300 mg in one tablet is unusual/);
    await app.tap('Keep editing');
    app.seeControl('Finish setup');
  });

  test('in a range of 0.5–10, and saves it if it is right', async () => {
    await app.type('Lower limit', '0.5');
    await app.type('Upper limit', '10');
    await app.tap('Finish setup');
    await app.tap('It is right');
    expect((await app.readDiary()).profile).toMatchObject({ targetLow: 50, targetHigh: 1000 });
  });
});
