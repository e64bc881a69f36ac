import { confirmDose, saveDoseOutcomes, undoDose } from '../../src/store/intake/intakes';
import { saveMedicineSwitch } from '../../src/store/profile';
import { handleReminderResponse } from '../../src/store/reminders/actions';
import { createPatient, createPatientWithPlan, toStoredAmount } from '../support/patient';
import { createBackupText, CSV_HEADER, importCsv, restoreText } from '../support/transfer';

test('stopping a plan saved with "keep existing" leaves the older plan untouched', async () => {
  const app = await createPatient();
  await app.savePlan([1], { from: '2027-03-12' });
  const { schedules } = await app.savePlan([2], { to: '2027-03-20', existing: 'keep' });
  await app.stopPlan('2027-03-08', { scheduleId: schedules[0].id });
  expect(await app.readAmountTexts('2027-03-11', 2)).toEqual(['No dose', '1 tablet']);
});

test('"keep existing" applies a plan whose first free day is more than 90 days ahead', async () => {
  const app = await createPatient();
  await app.addPause('2027-03-04', '2027-06-30');
  await app.savePlan([2], { existing: 'keep' });
  expect(await app.readAmountTexts('2027-06-30', 2)).toEqual(['Skip', '2 tablets']);
});

test('during a pause of more than 90 days, the app still asks to be opened', async () => {
  const app = await createPatientWithPlan();
  await app.addPause('2027-03-04', '2027-06-30');
  expect(await app.listPending('window')).toHaveLength(2);
});

test('tablets of unknown strength imported over a Skip get no strength', async () => {
  const app = await createPatient();
  await app.enterDose('2027-03-01', 0);
  await importCsv(app, `${CSV_HEADER}\n2027-03-01,4,tablet,,`, {
    overwriteDuplicates: true,
    answers: { strength: null },
  });
  expect(await app.readDose('2027-03-01')).toMatchObject({
    amount: toStoredAmount(4),
    strength: null,
  });
});

test('a later day taken with no time does not hide a dose taken within twelve hours', async () => {
  const app = await createPatient({ now: '2027-03-04T22:00Z', zone: 'Australia/Sydney' });
  await app.savePlan([1], { from: '2027-03-03' });
  await saveDoseOutcomes(app.store, ['2027-03-05'], 'taken');
  await app.returnAt('2027-03-04T23:00Z', 'America/Los_Angeles');
  await confirmDose(app.store, '2027-03-03');
  const [reminder] = await app.listPending('dose_2027-03-04');
  expect(reminder.body).toContain('You recorded a dose at 15:00');
});

test.each([
  ['2027-03-06T11:59Z', 'Taken at 12:00'],
  ['2027-03-06T12:01Z', 'Missed'],
])('a restore at %s leaves a dose taken at noon on 4 March as %s', async (now, expected) => {
  const app = await createPatientWithPlan();
  const backupText = await createBackupText(app);
  await confirmDose(app.store, '2027-03-04');
  await app.returnAt(now);
  await restoreText(app, backupText);
  expect(await app.readStateText('2027-03-04')).toBe(expected);
});

test('a repeated Taken response does not reverse an undo after the clock is set back', async () => {
  const app = await createPatientWithPlan({ settings: { reminderShowsAmount: true } });
  await app.advanceClockTo('2027-03-04T18:01Z');
  const response = { ...app.device.reminders.arrived[0], action: 'taken' };
  await handleReminderResponse(app.store, response);
  await app.returnAt('2027-03-04T17:30Z');
  await undoDose(app.store, '2027-03-04');
  await app.restart();
  await handleReminderResponse(app.store, response);
  expect(await app.readStateText('2027-03-04')).toBe('Planned');
});

test("a new drug dismisses yesterday's notification that shows the former drug's mg", async () => {
  const app = await createPatientWithPlan({ unit: 'mg', settings: { reminderShowsAmount: true } });
  await app.returnAt('2027-03-05T09:00Z');
  await saveMedicineSwitch(app.store, { drug: 'Sintrom', unit: 'mg', strength: null });
  await app.store.reminders.waitUntilIdle();
  expect(app.device.reminders.arrived).toMatchObject([{ id: 'dose_2027-03-04' }]);
  expect(app.device.reminders.tray.has('dose_2027-03-04')).toBe(false);
});
