import { setNextCheck } from '../../../src/store/inr/readings';
import { confirmDose } from '../../../src/store/intake/intakes';
import { exportBackup, tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { expectWarning } from '../warnings';

const TODAY = '2027-03-04';

let diary;
beforeEach(async () => {
  diary = await createPatientWithPlan();
});

test.each([
  ['pausing', () => diary.addPause(TODAY, '2027-03-08'), /^Thursday 4 March, Skip/],
  ['stopping the plan', () => diary.stopPlan(TODAY), /^Thursday 4 March, No dose/],
])(
  'undoing a dose after %s from today leaves nothing to take',
  async (_name, removeDoses, expectedLabel) => {
    await confirmDose(diary.store, TODAY);
    await removeDoses();
    await diary.returnAt(`${TODAY}T13:00Z`);
    await app.launch(diary);
    await tapTodaysDose(app);
    await app.tap('Undo');
    await app.tap('Undo');
    await app.tap('Calendar');
    app.seeControl(expectedLabel);
    expect(app.listPendingReminders().map(({ id }) => id)).not.toContain(`dose_${TODAY}`);
  },
);

describe('a reading saved on check day', () => {
  beforeEach(async () => {
    await setNextCheck(diary.store, TODAY);
    await diary.addInr(TODAY, 2.5);
    await app.launch(diary);
    app.dontSeeControl(/^Next check: .*4 Mar/);
    await app.tap('INR');
    await app.tap(/^INR 2\.5/);
  });

  test('reopens the appointment when it is deleted', async () => {
    await app.tap('Delete');
    await app.tap('Delete');
    await app.tap('Today');
    app.seeControl(/^Next check: .*4 Mar/);
  });

  test('reopens the appointment when it is back-dated', async () => {
    await app.tapRow('Date');
    await app.pick('2027-02-01');
    await app.tap('Save');
    await app.tap('Today');
    app.seeControl(/^Next check: .*4 Mar/);
  });
});

test('paging the calendar a year ahead and opening the app in 2099 change no record', async () => {
  await app.launch(diary);
  const expected = await app.readDiary();
  await app.tap('Calendar');
  for (let monthCount = 0; monthCount < 12; monthCount++) await app.tap('Next month');
  app.seeControl('Saturday 4 March, 1 tablet, Planned');
  await app.setClock('2099-01-01T12:00Z');
  await app.setClock(`${TODAY}T12:00Z`);
  expect(await app.readDiary()).toEqual(expected);
});

describe('with a disk that is full at midnight', () => {
  beforeEach(async () => {
    await diary.addInr(TODAY, 2.5);
    await app.launch(diary);
    app.device.database.before = (sql) => {
      if (/^\s*(insert|update|delete|create)/i.test(sql))
        throw new Error('database or disk is full');
    };
    await app.setClock('2027-03-05T12:00Z');
  });

  test('the INR list can be read', async () => {
    await app.tap('INR');
    app.seeControl(/^INR 2\.5, In range/);
  });

  test('the chart is drawn', async () => {
    await app.tap('Chart');
    app.seeChart();
  });

  test('the report can be shared', async () => {
    await app.tap('More');
    await app.tap('Report for the clinic');
    await app.tap('Generate PDF');
    expect(await app.tapToReceive('Share or print')).toContain('Current plan: 35 mg a week');
    expectWarning(/disk is full/);
  });

  test('a backup can be saved elsewhere', async () => {
    await app.tap('More');
    expect(JSON.parse(await exportBackup(app)).doses).toHaveLength(2);
    app.see('Backup saved');
    expectWarning(/disk is full/);
  });

  test('the reminders still cover 30 days', () => {
    expect(app.listPendingReminders().map(({ id }) => id)).toContain('dose_2027-04-03');
  });

  test('a failed save names the lack of space', async () => {
    await tapTodaysDose(app);
    app.see(/^The phone has no free space, so nothing was saved/);
    expectWarning(/disk is full/);
  });
});
