import { confirmDose, undoDose } from '../../src/store/intake/intakes';
import { reviewDoseEdit, saveDose } from '../../src/store/plan/doses';
import { saveMedicineCorrection, saveMedicineSwitch } from '../../src/store/profile';
import { createPatientWithPlan, toStoredAmount } from '../support/patient';

const TODAY = '2027-03-04';

let app;
beforeEach(async () => {
  app = await createPatientWithPlan();
});

const createTablets = (strengthMg) => ({
  drug: 'Warfarin',
  unit: 'tablet',
  strength: toStoredAmount(strengthMg),
});

test("undoing today's dose after a change of plan shows the new plan's amount", async () => {
  await confirmDose(app.store, TODAY);
  await app.savePlan([0.5]);
  await undoDose(app.store, TODAY);
  expect(await app.readAmountText(TODAY)).toBe('½ tablet');
});

test.each([
  [true, 'No dose'],
  [false, '1½ tablets'],
])(
  'stopping a plan with removesManualDoses=%s leaves an edited day as %s',
  async (removesManualDoses, expected) => {
    await app.enterDose('2027-03-08', 1.5);
    await app.stopPlan(TODAY, { removesManualDoses });
    expect(await app.readAmountText('2027-03-08')).toBe(expected);
  },
);

test('correcting a strength leaves an earlier period with that strength unchanged', async () => {
  for (const [day, strengthMg] of [
    ['2027-04-01', 3],
    ['2027-05-01', 5],
  ]) {
    await app.returnAt(`${day}T12:00Z`);
    await saveMedicineSwitch(app.store, createTablets(strengthMg));
    await app.savePlan([1]);
  }
  await saveMedicineCorrection(app.store, createTablets(0.5));
  const doses = [await app.readDose(TODAY), await app.readDose('2027-05-01')];
  expect(doses.map(({ strength }) => strength)).toEqual([toStoredAmount(5), toStoredAmount(0.5)]);
});

const MOVE_EDIT = { from: TODAY, date: '2027-03-05', planned: null, note: null };

test('moving a dose asks before it empties its day', async () => {
  expect((await reviewDoseEdit(app.store, MOVE_EDIT)).questions).toContain('move');
});

test('a dose cannot move to a day after the time at which it was taken', async () => {
  await confirmDose(app.store, TODAY);
  await app.returnAt('2027-03-05T12:00Z');
  await expect(saveDose(app.store, MOVE_EDIT)).rejects.toMatchObject({ reason: 'timeBeforeDose' });
});
