import {
  confirmDose,
  editTakenTime,
  readMissed,
  saveDoseOutcomes,
  saveIntakeMove,
  saveTakenAmount,
  undoDoses,
} from '../../src/store/intake/intakes';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { confirmWithAnswers } from '../support/intakeQuestions';
import {
  createExpectedError,
  createPatient,
  createPatientWithPlan,
  openApp,
  toStoredAmount,
} from '../support/patient';
import { createReport, extractText } from '../support/report';
import { createBackupText, importCsv, restoreText } from '../support/transfer';

const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';

let app;

describe("today's 2 tablets, chosen by mistake at 00:20 for yesterday's 1", () => {
  beforeEach(async () => {
    app = await createPatient();
    await app.savePlan([1, 2]);
    await app.returnAt(`${FRIDAY}T00:20Z`);
    await confirmWithAnswers(app, FRIDAY);
  });

  describe.each([
    ['as an intake', () => saveIntakeMove(app.store, { from: FRIDAY, to: THURSDAY })],
    ["by the editor's date", () => app.enterDose(THURSDAY, null, { from: FRIDAY })],
  ])('moved %s', (_route, move) => {
    beforeEach(move);

    test("keep their amount and time, beside yesterday's plan", async () => {
      expect(await app.readDose(THURSDAY)).toMatchObject({
        amount: toStoredAmount(1),
        takenAmount: toStoredAmount(2),
        takenAt: `${FRIDAY}T00:20:00.000+00:00`,
        late: true,
      });
    });

    test('leave today with its dose and its reminder', async () => {
      expect([await app.readAmountText(FRIDAY), await app.readStateText(FRIDAY)]).toEqual([
        '2 tablets',
        'Planned',
      ]);
      expect(await app.listPending(`dose_${FRIDAY}`)).toHaveLength(1);
    });
  });

  test('cannot be moved onto a day that is taken', async () => {
    await confirmWithAnswers(app, THURSDAY);
    await expect(saveIntakeMove(app.store, { from: FRIDAY, to: THURSDAY })).rejects.toMatchObject(
      createExpectedError('dayAlreadyTaken'),
    );
  });
});

describe('raising the amount of a taken day from 1 to 2', () => {
  beforeEach(async () => {
    app = await createPatientWithPlan();
    await confirmDose(app.store, THURSDAY);
  });

  test('is refused until the patient says what is meant', async () => {
    await expect(app.enterDose(THURSDAY, 2)).rejects.toMatchObject(
      createExpectedError('questionUnanswered'),
    );
  });

  test.each([
    ['intake', 1, 2],
    ['plan', 2, 1],
    ['both', 2, null],
  ])('meant as %s stores amount %s and takenAmount %s', async (amountMeaning, planned, taken) => {
    await app.enterDose(THURSDAY, 2, { amountMeaning });
    expect(await app.readDose(THURSDAY)).toMatchObject({
      amount: toStoredAmount(planned),
      takenAmount: toStoredAmount(taken),
    });
  });
});

describe('a dose confirmed at 18:05, with more recorded at 00:30', () => {
  const BOTH_TIMES = 'Taken at 18:05 and Fri 5 Mar, 00:30';

  beforeEach(async () => {
    app = await createPatientWithPlan({ now: `${THURSDAY}T18:05Z` });
    await confirmDose(app.store, THURSDAY);
    await app.returnAt(`${FRIDAY}T00:30Z`);
    await saveTakenAmount(app.store, THURSDAY, app.createQuantity(2), { isJustTaken: true });
  });

  test('keeps both times', async () => {
    expect(await app.readStateText(THURSDAY)).toBe(BOTH_TIMES);
  });

  test('has both times in the report', async () => {
    expect(extractText((await createReport(app)).html)).toContain('18:05 5 Mar 00:30');
  });

  test('has both times after a backup is restored', async () => {
    const newPhone = await openApp({ now: `${FRIDAY}T12:00Z` });
    await restoreText(newPhone, await createBackupText(app));
    expect(await newPhone.readStateText(THURSDAY)).toBe(BOTH_TIMES);
  });

  test('has both times after an export is imported', async () => {
    const newPhone = await createPatient({ now: `${FRIDAY}T12:00Z` });
    await importCsv(newPhone, (await createCsvFile(app.store)).text);
    expect(await newPhone.readStateText(THURSDAY)).toBe(BOTH_TIMES);
  });

  test('can have its first time corrected alone', async () => {
    const [firstTime] = (await app.readDose(THURSDAY)).earlierTimes;
    await editTakenTime(app.store, THURSDAY, { day: THURSDAY, time: '17:30' }, firstTime);
    expect(await app.readStateText(THURSDAY)).toBe('Taken at 17:30 and Fri 5 Mar, 00:30');
  });
});

test('undoing days that were marked together leaves the diary as it was', async () => {
  app = await createPatientWithPlan();
  await app.enterDose(FRIDAY, 2);
  await app.returnAt('2027-04-08T12:00Z');
  const expected = await app.readDiary();
  const days = (await readMissed(app.store)).map(({ date }) => date);
  await saveDoseOutcomes(app.store, days, 'notTaken');
  await undoDoses(app.store, days);
  expect(await app.readDiary()).toEqual(expected);
});
