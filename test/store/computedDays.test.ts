import { deleteReading, saveReading, setNextCheck } from '../../src/store/inr/readings';
import { confirmDose, undoDose } from '../../src/store/intake/intakes';
import { deleteDose, readMonth } from '../../src/store/plan/doses';
import { saveMedicineCorrection, saveMedicineSwitch } from '../../src/store/profile';
import { readTrends } from '../../src/store/trends';
import { createPatient, createPatientWithPlan, toStoredAmount } from '../support/patient';
import { createBackupText } from '../support/transfer';

const TODAY = '2027-03-04';

const createTablets = (mg) => ({ drug: 'Warfarin', unit: 'tablet', strength: toStoredAmount(mg) });

test('undoing a dose inside a pause gives a Skip with no reminder', async () => {
  const app = await createPatientWithPlan();
  await confirmDose(app.store, TODAY);
  await app.addPause(TODAY, '2027-03-08');
  await undoDose(app.store, TODAY);
  expect(await app.readAmountText(TODAY)).toBe('Skip');
  expect(await app.listPending(`dose_${TODAY}`)).toEqual([]);
});

test('undoing a dose after the plan was stopped leaves no dose', async () => {
  const app = await createPatientWithPlan();
  await confirmDose(app.store, TODAY);
  await app.stopPlan(TODAY);
  await undoDose(app.store, TODAY);
  expect(await app.readAmountText(TODAY)).toBe('No dose');
});

test('removing a pause leaves the Skip on the day before it', async () => {
  const app = await createPatientWithPlan();
  await app.enterDose('2027-03-09', 0);
  await app.addPause('2027-03-10', '2027-03-12');
  await app.removePause('2027-03-10');
  expect(await app.readAmountTexts('2027-03-09', 2)).toEqual(['Skip', '1 tablet']);
});

test('removing a pause restores deleted and edited days exactly', async () => {
  const app = await createPatientWithPlan();
  await deleteDose(app.store, '2027-03-10');
  await app.enterDose('2027-03-11', 0.5);
  const expected = await app.readDiary();
  await app.addPause('2027-03-10', '2027-03-11', 'Surgery');
  await app.removePause('2027-03-10');
  expect(await app.readAmountTexts('2027-03-10', 2)).toEqual(['No dose', '½ tablet']);
  expect(await app.readDiary()).toEqual(expected);
});

test('a new pause that overlaps another is refused instead of merged', async () => {
  const app = await createPatientWithPlan();
  await app.addPause('2027-03-10', '2027-03-14');
  await expect(app.addPause('2027-03-10', '2027-03-12')).rejects.toMatchObject({
    reason: 'pauseOverlaps',
  });
});

test('a plan that ends on the eve of a pause is announced as ending', async () => {
  const app = await createPatient();
  await app.savePlan([1], { to: '2027-03-09' });
  await app.addPause('2027-03-10', '2027-03-12');
  expect(await app.listPending('planEnded')).not.toEqual([]);
});

test('a changed plan does not refill a deleted day without an answer', async () => {
  const app = await createPatientWithPlan();
  await deleteDose(app.store, '2027-03-10');
  await expect(app.savePlan([2])).rejects.toMatchObject({ reason: 'editedDaysUnanswered' });
});

test('"keep existing" stores the new plan from its first free day', async () => {
  const app = await createPatient();
  await app.savePlan([1], { to: '2027-03-20' });
  await app.savePlan([2], { from: '2027-03-11', existing: 'keep' });
  expect(app.state.overview.schedules.map(({ startDate }) => startDate)).toEqual([
    TODAY,
    '2027-03-21',
  ]);
});

test('correcting the strength changes only the latest period of tablets', async () => {
  const app = await createPatient();
  await app.enterDose(TODAY, 1);
  for (const [day, mg] of [
    ['2027-03-05', 3],
    ['2027-03-06', 5],
  ]) {
    await app.returnAt(`${day}T12:00Z`);
    await saveMedicineSwitch(app.store, createTablets(mg));
    await app.enterDose(day, 1);
  }
  await saveMedicineCorrection(app.store, createTablets(2));
  const doses = await Promise.all([TODAY, '2027-03-05', '2027-03-06'].map(app.readDose));
  expect(doses.map(({ strength }) => strength)).toEqual([5, 3, 2].map(toStoredAmount));
});

test.each([
  ['deleting', (app, reading) => deleteReading(app.store, reading.id)],
  [
    'back-dating',
    (app, reading) =>
      saveReading(app.store, { ...reading, date: '2027-02-01', time: null, nextCheck: null }),
  ],
])('%s the reading of a check reopens the appointment', async (_name, changeReading) => {
  const app = await createPatient();
  await setNextCheck(app.store, TODAY);
  await app.addInr(TODAY, 2.5);
  await changeReading(app, app.state.overview.lastReadings.at(-1));
  expect(app.state.overview.appointment?.date).toBe(TODAY);
});

test.each([
  ['paging the calendar a year ahead', (app) => readMonth(app.store, '2028-03-04')],
  ['opening the app in 2099', (app) => app.returnAt('2099-01-01T12:00Z')],
])('%s changes no record', async (_name, viewFuture) => {
  const app = await createPatientWithPlan();
  const expected = await createBackupText(app);
  await viewFuture(app);
  await app.returnAt(`${TODAY}T12:00Z`);
  expect((await createBackupText(app)) === expected).toBe(true);
});

describe('with a database that cannot be written at midnight', () => {
  async function openReadOnly() {
    const app = await createPatientWithPlan();
    await app.store.reminders.waitUntilIdle();
    await app.device.database.execute('pragma query_only = on', []);
    await app.returnAt('2027-03-05T00:00Z');
    return app;
  }

  test('the chart can be read', async () => {
    const app = await openReadOnly();
    expect((await readTrends(app.store, 1)).bars).toHaveLength(2);
  });

  test('a backup can be made', async () => {
    const app = await openReadOnly();
    expect(JSON.parse(await createBackupText(app)).doses).toHaveLength(2);
  });

  test('the reminders still cover 30 days', async () => {
    const app = await openReadOnly();
    expect(await app.listPending('dose')).toHaveLength(30);
  });
});
