import {
  changeSettings,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../src/store/profile';
import { readPillBox } from '../../src/store/supply/pillBox';
import { readSupplyAlerts } from '../../src/store/supply/summary';
import { confirmWithAnswers } from '../support/intakeQuestions';
import { createPatient, createPatientWithPlan, toStoredAmount } from '../support/patient';
import {
  addStrength,
  createPatientWithCombinations,
  enterCombination,
  fillPillBox,
} from '../support/supply';
import { createBackupText, restoreText } from '../support/transfer';

const TODAY = '2027-03-04';
const WHOLE_WEEK = [4, 5, 6, 7, 8, 9, 10];

/** As days of the month. */
async function listMismatchedDays(app) {
  const { mismatches } = await readSupplyAlerts(app.store);
  return mismatches.map(({ planned }) => Number(planned.date.slice(8)));
}

const correctStrength = (app, strengthMg) =>
  saveMedicineCorrection(app.store, { ...app.state.profile, strength: toStoredAmount(strengthMg) });

async function switchToHalfStrength(app) {
  await saveMedicineSwitch(app.store, { ...app.state.profile, strength: toStoredAmount(2.5) });
  await app.savePlan([2]);
}

test.each([
  ['a new plan', (app) => app.savePlan([1, 0.5], { from: '2027-03-07' }), [8, 10]],
  ['a pause', (app) => app.addPause('2027-03-09', '2027-03-12'), [9, 10]],
  ['stopping the plan', (app) => app.stopPlan('2027-03-10'), [10]],
  ['the same mg in other tablets', switchToHalfStrength, WHOLE_WEEK],
  ['a change after its last day', (app) => app.enterDose('2027-03-11', 2), []],
  ['the same plan entered again', (app) => app.savePlan([1]), []],
  ['a change of unit', (app) => changeSettings(app.store, { unit: 'mg' }), []],
  ['a second strength', (app) => addStrength(app, 1), []],
  ['a corrected strength', (app) => correctStrength(app, 3), []],
])(
  'a box of one tablet a day is compared with the plan after %s',
  async (_change, changeDiary, expected) => {
    const app = await createPatientWithPlan();
    await fillPillBox(app);
    await changeDiary(app);
    expect(await listMismatchedDays(app)).toEqual(expected);
  },
);

test('an edited combination no longer matches on its days', async () => {
  const app = await createPatientWithCombinations();
  await fillPillBox(app);
  await enterCombination(app, 4, { 1: 4 });
  expect(await listMismatchedDays(app)).toEqual([4, 6, 9]);
});

test('tablets for a dose in mg no longer match once their strength is corrected', async () => {
  const app = await createPatient({ unit: 'mg' });
  await app.savePlan([5]);
  await enterCombination(app, 5, { 5: 1 });
  await fillPillBox(app);
  await correctStrength(app, 3);
  expect(await listMismatchedDays(app)).toEqual(WHOLE_WEEK);
});

test('a day left empty for a pause no longer matches once the pause is removed', async () => {
  const app = await createPatientWithPlan();
  await app.addPause('2027-03-06', '2027-03-06');
  await fillPillBox(app);
  await app.removePause('2027-03-06');
  expect(await listMismatchedDays(app)).toEqual([6]);
});

test('a dose that is already taken gets no tablets', async () => {
  const app = await createPatientWithPlan();
  await confirmWithAnswers(app, TODAY);
  const { days } = await readPillBox(app.store, { firstDay: TODAY, dayCount: 7 });
  expect(days[0].contents).toBeNull();
});

test('the next filling starts after the last filled day', async () => {
  const app = await createPatientWithPlan();
  await fillPillBox(app, 14);
  const { span } = await readPillBox(app.store, { firstDay: null, dayCount: 7 });
  expect(span).toEqual({ from: '2027-03-18', to: '2027-03-24' });
});

test('a box filled after a backup is compared with the restored plan', async () => {
  const app = await createPatientWithPlan();
  const backupText = await createBackupText(app);
  await app.savePlan([0.5], { from: '2027-03-09' });
  await fillPillBox(app);
  await restoreText(app, backupText);
  expect(await listMismatchedDays(app)).toEqual([9, 10]);
});
