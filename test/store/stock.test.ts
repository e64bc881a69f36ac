import { saveDoseOutcomes, saveTakenAmount, undoDose } from '../../src/store/intake/intakes';
import {
  changeSettings,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../src/store/profile';
import { deleteStrength } from '../../src/store/supply/strengths';
import { answerQuestions, confirmWithAnswers } from '../support/intakeQuestions';
import {
  createExpectedError,
  createPatient,
  createPatientWithPlan,
  toStoredAmount,
} from '../support/patient';
import {
  addStrength,
  countStock,
  createPatientWithCombinations,
  describeStock,
  enterCombination,
  readStock,
  refillStock,
} from '../support/supply';
import { createBackupText, restoreText } from '../support/transfer';

const TODAY = '2027-03-04';

const readBalance = async (app, strengthMg = 5) =>
  (await readStock(app, strengthMg)).balance / toStoredAmount(1);

const recordAmount = (app, day, amount, time = {}) =>
  answerQuestions((answers) =>
    saveTakenAmount(app.store, day, app.createQuantity(amount), { ...time, ...answers }),
  );

/** Takes one 5 mg tablet a day, and counted `tabletCount` before today's. */
async function createPatientWithStock(tabletCount = 28, options) {
  const app = await createPatientWithPlan(options);
  await countStock(app, 5, tabletCount);
  return app;
}

describe("a count of 28 just after midnight, with yesterday's dose unconfirmed,", () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan();
    await app.returnAt('2027-03-05T00:10Z');
    await countStock(app, 5, 28);
    await app.returnAt('2027-03-05T00:30Z');
  });

  test('leaves 27 once that dose is taken', async () => {
    await confirmWithAnswers(app, TODAY);
    expect(await readBalance(app)).toBe(27);
  });

  test('stays at 28 if that dose was taken before the count', async () => {
    await confirmWithAnswers(app, TODAY, { day: TODAY, time: '18:00' });
    expect(await readBalance(app)).toBe(28);
  });

  test('stays at 28 if that dose is marked as taken with no time', async () => {
    await answerQuestions((answers) => saveDoseOutcomes(app.store, [TODAY], 'taken', answers));
    expect(await readBalance(app)).toBe(28);
  });
});

describe('a count of 28 on 4 March, at one tablet a day,', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan();
  });

  async function confirmThenCount() {
    await confirmWithAnswers(app, TODAY);
    await app.returnAt(`${TODAY}T13:00Z`);
    await countStock(app, 5, 28, {});
    await app.returnAt(`${TODAY}T14:00Z`);
  }

  test('must say whether it was made before an unconfirmed dose', async () => {
    await expect(countStock(app, 5, 28, {})).rejects.toMatchObject(
      createExpectedError('doseTimingUnanswered'),
    );
  });

  test('includes that dose if it was made before it', async () => {
    await countStock(app, 5, 28, { isAfterDose: false });
    await confirmWithAnswers(app, TODAY);
    expect(await describeStock(app, 5)).toBe('27 tablets left. Lasts until 31 March');
  });

  test('leaves that dose out if it was made after it, although it is confirmed later', async () => {
    await countStock(app, 5, 28, { isAfterDose: true });
    await app.returnAt(`${TODAY}T13:00Z`);
    await confirmWithAnswers(app, TODAY);
    expect(await describeStock(app, 5)).toBe('28 tablets left. Lasts until 1 April');
  });

  test('leaves out a dose that was confirmed before it', async () => {
    await confirmThenCount();
    expect(await describeStock(app, 5)).toBe('28 tablets left. Lasts until 1 April');
  });

  test('includes that dose once its confirmation is undone', async () => {
    await confirmThenCount();
    await undoDose(app.store, TODAY);
    expect(await describeStock(app, 5)).toBe('28 tablets left. Lasts until 31 March');
  });

  test('loses a second tablet that is taken after it', async () => {
    await confirmThenCount();
    await recordAmount(app, TODAY, 2, { isJustTaken: true });
    expect(await readBalance(app)).toBe(27);
  });

  test('is not changed by correcting the amount that was taken before it', async () => {
    await confirmThenCount();
    await recordAmount(app, TODAY, 2, { isJustTaken: false });
    expect(await readBalance(app)).toBe(28);
  });
});

test('an unconfirmed day counts as used', async () => {
  const app = await createPatientWithStock();
  await app.returnAt('2027-03-07T12:00Z');
  expect(await readBalance(app)).toBe(25);
});

test('a dose that was not taken uses nothing', async () => {
  const app = await createPatientWithStock();
  await app.returnAt('2027-03-07T12:00Z');
  await saveDoseOutcomes(app.store, ['2027-03-05'], 'notTaken');
  expect(await readBalance(app)).toBe(26);
});

test('a new count replaces the earlier count and its refills', async () => {
  const app = await createPatientWithStock();
  await refillStock(app, 5, 28);
  await countStock(app, 5, 10);
  expect(await readBalance(app)).toBe(10);
});

test('a refill needs a count', async () => {
  await expect(refillStock(await createPatient(), 5, 28)).rejects.toMatchObject(
    createExpectedError('stockNotCounted'),
  );
});

test.each([-1, 2.3, 2001])('a count of %d is refused', async (tabletCount) => {
  await expect(countStock(await createPatient(), 5, tabletCount)).rejects.toMatchObject(
    createExpectedError('tabletCountInvalid'),
  );
});

test.each([
  [0.5, () => {}, 'Run out, going by your last count'],
  [400, () => {}, 'Lasts more than a year'],
  [28, (app) => app.stopPlan('2027-03-11'), 'Enough for your plan, whose last dose is on 10 March'],
  [28, (app) => app.stopPlan(TODAY), 'No last day, because no doses are planned'],
  [28, (app) => app.returnAt('2027-01-04T12:00Z'), 'your count is dated in the future'],
])(
  'with %d tablets, case %# gives the reason for having no last day',
  async (tabletCount, changeDiary, expected) => {
    const app = await createPatientWithStock(tabletCount);
    await changeDiary(app);
    expect(await describeStock(app, 5)).toContain(expected);
  },
);

test('a count of tablets of unknown strength carries over when their strength is given', async () => {
  const app = await createPatientWithPlan({ strength: null });
  await countStock(app, null, 28);
  await app.returnAt('2027-03-07T12:00Z');
  await saveMedicineCorrection(app.store, { ...app.state.profile, strength: toStoredAmount(3) });
  expect(await describeStock(app, 3)).toBe('25 tablets left. Lasts until 31 March');
});

test('new tablets start without a count', async () => {
  const app = await createPatientWithStock();
  await saveMedicineSwitch(app.store, { ...app.state.profile, strength: toStoredAmount(3) });
  expect((await app.readDiary()).stockEntries).toEqual([]);
});

test('a combination after the move to mg leaves the tablets used before it', async () => {
  const app = await createPatientWithStock();
  await app.returnAt('2027-03-07T12:00Z');
  await addStrength(app, 1);
  await enterCombination(app, 5, { 1: 5 });
  expect(await describeStock(app, 5)).toBe('25 tablets left. Your plan uses none of these');
});

describe('a week after counting 28 tablets of 3 mg, of which each day takes one,', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithCombinations();
    await countStock(app, 3, 28);
    await app.returnAt('2027-03-11T12:00Z');
  });

  test('editing a combination does not change past use', async () => {
    await enterCombination(app, 4, { 1: 4 });
    expect(await readBalance(app, 3)).toBe(21);
  });

  test('removing another strength does not change past use', async () => {
    await deleteStrength(app.store, toStoredAmount(1));
    expect(await readBalance(app, 3)).toBe(21);
  });

  test('a different amount with no combination is not guessed', async () => {
    await recordAmount(app, '2027-03-06', 8);
    expect(await describeStock(app, 3)).toBe(
      'Cannot be worked out: no tablets are entered for the dose of 6 March',
    );
  });

  test('editing its combination the next morning does not change past use', async () => {
    await recordAmount(app, '2027-03-11', 8);
    await enterCombination(app, 8, { 3: 2, 1: 2 });
    await app.returnAt('2027-03-12T09:00Z');
    await enterCombination(app, 8, { 5: 1, 3: 1 });
    await restoreText(app, await createBackupText(app));
    expect(await readBalance(app, 3)).toBe(19);
  });

  test('the first combination for that amount answers for the past day', async () => {
    await recordAmount(app, '2027-03-06', 8);
    await enterCombination(app, 8, { 3: 2, 1: 2 });
    expect(await readBalance(app, 3)).toBe(20);
  });
});

describe('a year after a count of 1000', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithStock(1000);
    await app.returnAt('2028-03-04T12:00Z');
    await app.addInr('2028-03-04', 2.5);
  });

  test('the stock is read without the days before the last six weeks', async () => {
    await saveDoseOutcomes(app.store, [TODAY, '2028-03-01'], 'taken');
    await app.store.reminders.waitUntilIdle();
    const execute = jest.spyOn(app.device.database, 'execute');
    expect(await readBalance(app)).toBe(1000 - 366);
    const rows = (await Promise.all(execute.mock.results.map(({ value }) => value))).flat();
    expect(new Set(rows.filter(({ outcome }) => outcome).map(({ date }) => date))).toEqual(
      new Set(['2028-03-01']),
    );
  });

  test.each([
    ['a dose not taken', () => saveDoseOutcomes(app.store, ['2027-06-01'], 'notTaken'), 365],
    ['an edited day', () => app.enterDose('2027-06-30', 3), 368],
    ['a pause', () => app.addPause('2027-06-01', '2027-06-10'), 356],
    ['another plan', () => app.savePlan([2], { from: '2027-06-01', to: '2027-06-10' }), 376],
  ])('%s many months back still changes the balance', async (_change, changeDiary, usedCount) => {
    await changeDiary();
    expect(await readBalance(app)).toBe(1000 - usedCount);
  });
});

describe('the notification for tablets that last until 31 March', () => {
  test('comes once, 14 days ahead', async () => {
    const app = await createPatientWithStock();
    expect(await app.listPending('supply')).toMatchObject([{ at: { day: '2027-03-17' } }]);
  });

  test('follows the chosen number of days, also with dose reminders off', async () => {
    const app = await createPatientWithStock();
    await changeSettings(app.store, { supplyWarningDays: 5, reminderEnabled: false });
    expect(await app.listPending()).toMatchObject([{ at: { day: '2027-03-26' } }]);
  });

  test('names no drug or strength', async () => {
    const [{ title, body }] = await (await createPatientWithStock()).listPending('supply');
    expect(`${title} ${body}`).not.toMatch(/warfarin|\d/i);
  });

  test('fits the budget of 60 beside follow-ups', async () => {
    const app = await createPatientWithStock(28, {
      settings: { followUpMinutes: 30, supplyWarningDays: 1 },
    });
    expect(await app.listPending()).toHaveLength(60);
    expect(await app.listPending('supply')).toHaveLength(1);
  });

  test('leaves the tray after a refill', async () => {
    const app = await createPatientWithStock(28, { settings: { reminderEnabled: false } });
    await app.returnAt('2027-03-17T12:00Z');
    await app.store.reminders.waitUntilIdle();
    expect(app.device.reminders.tray.size).toBe(1);
    await refillStock(app, 5, 28);
    await app.store.reminders.waitUntilIdle();
    expect(app.device.reminders.tray.size).toBe(0);
  });
});
