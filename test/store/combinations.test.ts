import { getLimits } from '../../src/diary/amounts/limits';
import { findShownCombination } from '../../src/diary/supply/dayTablets';
import {
  changeSettings,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../src/store/profile';
import { handleReminderResponse } from '../../src/store/reminders/actions';
import { deleteStrength } from '../../src/store/supply/strengths';
import { confirmWithAnswers } from '../support/intakeQuestions';
import {
  createExpectedError,
  createPatient,
  createPatientWithPlan,
  openApp,
  toStoredAmount,
} from '../support/patient';
import {
  addStrength,
  countStock,
  createPatientWithCombinations,
  createPatientWithStrengths,
  enterCombination,
} from '../support/supply';
import { createBackupText, restoreText } from '../support/transfer';

const TODAY = '2027-03-04';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

function getTodaysTablets({ state: { overview, profile, now, localization } }) {
  const dose = overview.doses.find(({ date }) => date === now.day);
  const parts = findShownCombination(dose, { ...overview, profile, today: now.day });
  return parts && normalizeSpaces(localization.f.formatTablets(parts));
}

test.each([
  [{ 1: 1, 3: 1 }, '1 × 3 mg + 1 × 1 mg'],
  [{ 5: 0.5, 3: 0.5 }, '½ × 5 mg + ½ × 3 mg'],
  [{ 1: 4, 3: 0 }, '4 × 1 mg'],
])('the tablets %j are accepted for 4 mg and read "%s"', async (counts, expected) => {
  const app = await createPatientWithStrengths();
  await enterCombination(app, 4, counts);
  expect(getTodaysTablets(app)).toBe(expected);
});

test.each([
  [{}, 'combinationMismatch'],
  [{ 3: 1, 0.5: 1 }, 'combinationMismatch'],
  [{ 5: 1 }, 'combinationMismatch'],
  [{ 5: 0.8 }, 'combinationMismatch'],
  [{ 5: 1, 1: -1 }, 'combinationMismatch'],
  [{ 2: 2 }, 'medicineChanged'],
])('the tablets %j are refused for 4 mg with %s', async (counts, reason) => {
  const app = await createPatientWithStrengths();
  await expect(enterCombination(app, 4, counts)).rejects.toMatchObject(createExpectedError(reason));
});

test('no combination is proposed, even for an amount that equals a strength', async () => {
  const app = await createPatientWithStrengths();
  await app.savePlan([5]);
  expect(getTodaysTablets(app)).toBeNull();
});

test('a taken dose keeps its tablets when the combination is edited that day', async () => {
  const app = await createPatientWithCombinations();
  await confirmWithAnswers(app, TODAY);
  await enterCombination(app, 4, { 1: 4 });
  expect(getTodaysTablets(app)).toBe('1 × 3 mg + 1 × 1 mg');
});

test('a combination edited under a wrong clock holds once the clock is right', async () => {
  const app = await createPatientWithCombinations();
  await app.returnAt('2037-03-04T12:00Z');
  await enterCombination(app, 4, { 1: 4 });
  await app.returnAt(`${TODAY}T13:00Z`);
  expect(getTodaysTablets(app)).toBe('4 × 1 mg');
});

describe('a second strength, for a plan of 1½ and ¾ of a 5 mg tablet,', () => {
  let app;
  beforeEach(async () => {
    app = await createPatient({ settings: { highestTablets: toStoredAmount(2) } });
    await app.savePlan([1.5, 0.75]);
    await addStrength(app, 1);
  });

  test('shows the same amounts in mg', async () => {
    expect(await app.readAmountTexts(TODAY, 2)).toEqual(['7.5 mg', '3.75 mg']);
  });

  test('records the next dose in mg, not as tablets of the first strength', async () => {
    await confirmWithAnswers(app, TODAY);
    expect(await app.readDose(TODAY)).toMatchObject({ amount: toStoredAmount(7.5), unit: 'mg' });
  });

  test('rules out counting in tablets', async () => {
    await expect(changeSettings(app.store, { unit: 'tablet' })).rejects.toMatchObject(
      createExpectedError('severalStrengthsNeedMg'),
    );
  });

  test('keeps the plan when the first strength is removed', async () => {
    await deleteStrength(app.store, toStoredAmount(5));
    expect(await app.readAmountTexts(TODAY, 2)).toEqual(['7.5 mg', '3.75 mg']);
  });

  test('keeps the highest daily dose when the first strength is removed', async () => {
    await deleteStrength(app.store, toStoredAmount(5));
    const { profile } = app.state;
    expect(getLimits(profile, profile).highest).toBe(toStoredAmount(10));
  });
});

test('the move to mg rounds no amount', async () => {
  const app = await createPatient({ strength: 2.5 });
  await app.savePlan([0.3333]);
  await app.enterDose('2027-03-05', 0.125);
  await addStrength(app, 1);
  expect(await app.readAmountTexts(TODAY, 2)).toEqual(['0.83325 mg', '0.3125 mg']);
});

test('a second strength removes a delivered reminder that says "1 tablet"', async () => {
  const app = await createPatientWithPlan({ settings: { reminderShowsAmount: true } });
  await app.returnAt(`${TODAY}T18:05Z`);
  await addStrength(app, 1);
  await app.store.reminders.waitUntilIdle();
  expect(app.device.reminders.tray.size).toBe(0);
});

test('a strength cannot be listed twice', async () => {
  await expect(addStrength(await createPatient(), 5)).rejects.toMatchObject(
    createExpectedError('strengthListInvalid'),
  );
});

test('a strength cannot be listed beside a plan in tablets of unknown strength', async () => {
  const app = await createPatientWithPlan({ strength: null });
  await expect(addStrength(app, 1)).rejects.toMatchObject(
    createExpectedError('currentStrengthMissing'),
  );
});

test('removing a strength removes only the combinations that use it', async () => {
  const app = await createPatientWithCombinations();
  await deleteStrength(app.store, toStoredAmount(1));
  expect(app.state.overview.combinations).toMatchObject([{ amount: toStoredAmount(3.5) }]);
});

test('a new drug removes the strengths, the combinations and the stock', async () => {
  const app = await createPatientWithCombinations();
  await countStock(app, 1, 28);
  await saveMedicineSwitch(app.store, { drug: 'Sintrom', unit: 'mg', strength: toStoredAmount(1) });
  expect(await app.readDiary()).toMatchObject({
    profile: { strengths: [] },
    combinations: [],
    stockEntries: [],
  });
});

test('correcting the name of the drug keeps the plan and its combinations', async () => {
  const app = await createPatientWithCombinations({ drug: 'Warfrin by mistake' });
  await saveMedicineCorrection(app.store, { ...app.state.profile, drug: 'Warfarin' });
  expect(getTodaysTablets(app)).toBe('1 × 3 mg + 1 × 1 mg');
});

test('correcting a strength removes a combination that no longer adds up', async () => {
  const app = await createPatient({ unit: 'mg' });
  await app.savePlan([7.5]);
  await enterCombination(app, 7.5, { 5: 1.5 });
  await saveMedicineCorrection(app.store, { ...app.state.profile, strength: toStoredAmount(3) });
  expect(getTodaysTablets(app)).toBeNull();
});

test('a reminder names no tablets unless it shows amounts', async () => {
  const [{ title, body }] = await (await createPatientWithCombinations()).listPending('dose');
  expect(title + body).not.toMatch(/mg/);
});

describe('a delivered reminder that shows amounts', () => {
  let app, notification;
  beforeEach(async () => {
    app = await createPatientWithCombinations({ settings: { reminderShowsAmount: true } });
    await app.returnAt(`${TODAY}T18:05Z`);
    notification = app.device.reminders.arrived.at(-1);
  });

  async function countDelivered() {
    await app.store.reminders.waitUntilIdle();
    return app.device.reminders.tray.size;
  }

  test('names the tablets', () => {
    expect(normalizeSpaces(notification.body)).toMatch(/^1 × 3 mg \+ 1 × 1 mg/);
  });

  test('is removed when its combination is edited', async () => {
    await enterCombination(app, 4, { 1: 4 });
    expect(await countDelivered()).toBe(0);
  });

  test('is removed with one of its strengths', async () => {
    await deleteStrength(app.store, toStoredAmount(1));
    expect(await countDelivered()).toBe(0);
  });

  test('is removed with one of its strengths on the next day too', async () => {
    await app.returnAt('2027-03-05T00:30Z');
    await deleteStrength(app.store, toStoredAmount(1));
    expect(await countDelivered()).toBe(0);
  });

  test("stays when another amount's combination is edited", async () => {
    await enterCombination(app, 3.5, { 1: 3.5 });
    expect(await countDelivered()).toBe(1);
  });

  test('confirms nothing once its combination was edited', async () => {
    await enterCombination(app, 4, { 1: 4 });
    await handleReminderResponse(app.store, { ...notification, action: 'taken' });
    expect(await app.readStateText(TODAY)).toBe('Planned');
  });
});

test.each([
  ['tablets that do not add up', ({ combinations }) => (combinations[0].tablets[0].count = 2)],
  [
    'two combinations for one amount',
    ({ combinations }) => combinations.push({ ...combinations[0], id: 'copy' }),
  ],
  ['a combination of an unlisted strength', ({ profile }) => profile.strengths.splice(1, 1)],
  ['several strengths counted in tablets', ({ profile }) => (profile.unit = 'tablet')],
  [
    'two counts of one strength',
    ({ stockEntries }) => stockEntries.push({ ...stockEntries[0], id: 'copy' }),
  ],
])('a backup with %s is refused', async (_fault, damageBackup) => {
  const app = await createPatientWithCombinations();
  await countStock(app, 3, 28);
  const backup = JSON.parse(await createBackupText(app));
  damageBackup(backup);
  await expect(restoreText(await openApp(), JSON.stringify(backup))).rejects.toMatchObject(
    createExpectedError('invalidField'),
  );
});
