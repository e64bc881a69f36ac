import { readPlanOutlook } from '../../src/store/plan/outlook';
import { saveSchedule } from '../../src/store/plan/schedules';
import { changeSettings, saveMedicineSwitch } from '../../src/store/profile';
import { createPatient, toStoredAmount } from '../support/patient';

async function createPatientWithMgPlan(cycle, firstAmounts = []) {
  const app = await createPatient({ unit: 'mg' });
  const draft = { ...app.createDraft(cycle), firstAmounts: firstAmounts.map(toStoredAmount) };
  await saveSchedule(app.store, draft, { existing: 'replace', pastTaken: false });
  return app;
}

async function describePlans(app) {
  const { localization, profile } = app.state;
  const { plans } = await readPlanOutlook(app.store);
  return plans.map((plan) =>
    localization.f.describePlan(plan, profile).join(' / ').replaceAll('\u00a0', ' '),
  );
}

// The plans start on a Thursday.
const WEEKLY_CYCLE = [3.5, 4, 3.5, 3.5, 4, 3.5, 4];

test.each([
  ['7.5 mg every day', [7.5], []],
  ['5 mg every day', [5, 5, 5, 5, 5, 5, 5], []],
  ['4 mg on Monday, Wednesday and Friday, 3.5 mg on other days', WEEKLY_CYCLE, []],
  ['No dose on Sunday, 2 mg on other days', [2, 2, 2, 0, 2, 2, 2], []],
  ['5 mg and 2.5 mg on alternate days', [5, 2.5], []],
  ['5 mg a day for 2 days, then 2.5 mg for 1 day, repeating', [5, 5, 2.5], []],
  ['2.5 mg on Thu 4 Mar / Then 5 mg every day', [5], [2.5]],
  ['No dose from Thu 4 Mar to Fri 5 Mar / Then 3 mg every day', [3], [0, 0]],
  ['10 mg a day from Thu 4 Mar to Fri 5 Mar / Then 5 mg on Sat 6 Mar', [], [10, 10, 5]],
  ['Day by day until Wed 14 Apr', [], Array.from({ length: 42 }, (_, index) => 1 + (index % 5))],
])('a plan reads "%s"', async (expected, cycle, firstAmounts) => {
  expect(await describePlans(await createPatientWithMgPlan(cycle, firstAmounts))).toEqual([
    expected,
  ]);
});

test('a first day that was changed by hand is named with its real amount', async () => {
  const app = await createPatientWithMgPlan([5], [2.5]);
  await app.enterDose('2027-03-04', 1);
  expect(await describePlans(app)).toEqual(['1 mg on Thu 4 Mar / Then 5 mg every day']);
});

test('a first day that has passed is not named', async () => {
  const app = await createPatientWithMgPlan([5], [10, 7.5]);
  await app.returnAt('2027-03-05T12:00:00Z');
  expect(await describePlans(app)).toEqual(['7.5 mg on Fri 5 Mar / Then 5 mg every day']);
});

test('a plan in mg reads the same after a change of strength', async () => {
  const app = await createPatientWithMgPlan(WEEKLY_CYCLE);
  const expected = await describePlans(app);
  await app.returnAt('2027-03-06T12:00:00Z');
  await saveMedicineSwitch(app.store, {
    drug: 'Warfarin',
    unit: 'mg',
    strength: toStoredAmount(1),
  });
  expect(await describePlans(app)).toEqual(expected);
});

test.each([
  ['es', '4 mg cada lunes, miércoles y viernes, 3,5 mg los demás días'],
  ['it', '4 mg ogni lunedì, mercoledì e venerdì, 3,5 mg gli altri giorni'],
  ['de', '4 mg am Montag, Mittwoch und Freitag, 3,5 mg an den übrigen Tagen'],
  ['fr', '4 mg chaque lundi, mercredi et vendredi, 3,5 mg les autres jours'],
  ['pt', '4 mg a cada segunda-feira, quarta-feira e sexta-feira, 3,5 mg nos outros dias'],
  ['nl', '4 mg op maandag, woensdag en vrijdag, 3,5 mg op de andere dagen'],
])('a weekly plan in %s reads "%s"', async (language, expected) => {
  const app = await createPatientWithMgPlan(WEEKLY_CYCLE);
  await changeSettings(app.store, { language });
  expect(await describePlans(app)).toEqual([expected]);
});
