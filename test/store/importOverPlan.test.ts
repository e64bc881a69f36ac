import { listUpcomingPauses } from '../../src/diary/plan/pause';
import { findPlanEnd } from '../../src/diary/plan/planEnd';
import { addDays } from '../../src/diary/time/day';
import { confirmDose } from '../../src/store/intake/intakes';
import { readPlanOutlook } from '../../src/store/plan/outlook';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { importCsv, previewCsv } from '../support/transfer';

const TODAY = '2027-03-04';
const ALL = { includeUpcoming: true, overwriteDuplicates: true };

const createCsv = (...rows) => ['date,dose (mg),status,comment', ...rows, ''].join('\n');
const listPauses = async (app) => listUpcomingPauses(await app.readDiary(), TODAY);

describe("another phone's export, with today taken, a Skip in the plan and a pause ahead", () => {
  const CYCLE = [1, 1, 0];
  let exportText;
  beforeAll(async () => {
    const source = await createPatient();
    await source.savePlan(CYCLE);
    await confirmDose(source.store, TODAY);
    await source.addPause('2027-03-10', '2027-03-11', 'Surgery');
    exportText = (await createCsvFile(source.store)).text;
  });

  describe('imported with the defaults after the plan was entered', () => {
    let app;
    beforeAll(async () => {
      app = await createPatient();
      await app.savePlan(CYCLE);
      await importCsv(app, exportText);
    });

    test("marks today's dose taken", async () => {
      expect(await app.readStateText(TODAY)).toBe('Taken at 12:00');
    });

    test("removes today's reminder", async () => {
      expect((await app.listPending()).filter(({ at }) => at.day === TODAY)).toEqual([]);
    });

    test('brings back the pause, and no other', async () => {
      expect(await listPauses(app)).toMatchObject([
        { from: '2027-03-10', to: '2027-03-11', reason: 'Surgery' },
      ]);
    });

    test('has nothing to save a second time', async () => {
      expect(await previewCsv(app, exportText, ALL)).toMatchObject({ doses: [], duplicates: [] });
    });
  });

  describe('imported with its coming doses into an empty diary', () => {
    let app;
    beforeEach(async () => {
      app = await createPatient();
      await importCsv(app, exportText, ALL);
    });

    test("does not make pauses of the plan's Skips", async () => {
      expect(await listPauses(app)).toMatchObject([{ from: '2027-03-10', to: '2027-03-11' }]);
    });

    test("lets a new plan replace the plan's Skips", async () => {
      await app.savePlan([2]);
      expect(await app.readAmountText('2027-03-06')).toBe('2 tablets');
    });

    test('warns two days before the doses run out', async () => {
      expect(findPlanEnd(await app.readDiary(), '2027-04-01')).toBe('2027-04-03');
    });
  });
});

describe('an export from before a pause was removed', () => {
  let app;
  let exportText;
  beforeAll(async () => {
    app = await createPatientWithPlan();
    await app.addPause('2027-03-10', '2027-03-11', 'Surgery');
    exportText = (await createCsvFile(app.store)).text;
    await app.removePause('2027-03-10');
  });

  test('has the days of that pause listed for a question', async () => {
    expect((await previewCsv(app, exportText)).upcomingPauseDates).toEqual([
      '2027-03-10',
      '2027-03-11',
    ]);
  });

  test('leaves the doses due if the pause no longer applies', async () => {
    await importCsv(app, exportText, { ...ALL, includePauses: false });
    expect(await app.readAmountTexts('2027-03-10', 2)).toEqual(['1 tablet', '1 tablet']);
  });
});

describe("the first release's export, which marks no pause,", () => {
  const createReleasedExport = (amounts) =>
    [
      'date,dose,unit,inr,comment,status,taken_at,measured_at,drug,strength_mg,planned_dose',
      ...amounts.map(
        (amount, index) =>
          `${addDays(TODAY, index)},${amount},tablet,,,${amount ? 'planned' : 'skip'},,,Warfarin,5,`,
      ),
      '',
    ].join('\r\n');

  test('pauses the coming days that it skips and the plan does not', async () => {
    const app = await createPatient();
    await app.savePlan([1, 1, 0]);
    await importCsv(app, createReleasedExport([1, 1, 0, 1, 1, 0, 0, 1, 0]));
    expect(await listPauses(app)).toMatchObject([{ from: '2027-03-10', to: '2027-03-10' }]);
  });

  test("does not make pauses of a cycle's Skips", async () => {
    const app = await createPatient();
    await importCsv(app, createReleasedExport([1, 1, 0, 1, 1, 0, 1]), ALL);
    expect(await listPauses(app)).toEqual([]);
  });
});

test("a spreadsheet's coming Skip outlasts a new plan", async () => {
  const app = await createPatient();
  await importCsv(app, createCsv('2027-03-05,5,,', '2027-03-06,0,,'), ALL);
  await app.savePlan([2]);
  expect(await app.readAmountTexts('2027-03-05', 2)).toEqual(['2 tablets', 'Skip']);
});

test.each([
  ['2027-03-03,5,taken,', 'Taken'],
  ['2027-03-03,7.5,taken,', 'Taken'],
  ['2027-03-03,5,not taken,', 'Not taken'],
  ['2027-03-03,forgot,,', 'Not taken'],
  ['2027-03-03,Pause,,', 'Skip'],
  ['2027-03-03,5,,', 'Missed'],
])('without overwriting, the row %s leaves an unanswered day %s', async (row, expectedState) => {
  const app = await createPatient();
  await app.savePlan([1], { from: '2027-03-03' });
  await importCsv(app, createCsv(row));
  expect(await app.readStateText('2027-03-03')).toBe(expectedState);
});

test("a status that answers a day keeps the day's note", async () => {
  const app = await createPatient();
  await app.enterDose(TODAY, 1, { note: 'Dentist' });
  await importCsv(app, createCsv(`${TODAY},5,taken,With food`));
  expect((await app.readDose(TODAY)).note).toBe('Dentist; With food');
});

test.each(['5,not taken', '5,missed', '0,', 'forgot,'])(
  'the cells %s for a taken day are listed as a contradiction',
  async (cells) => {
    const app = await createPatientWithPlan();
    await confirmDose(app.store, TODAY);
    expect(await previewCsv(app, createCsv(`${TODAY},${cells},`), ALL)).toMatchObject({
      contradictions: [{ date: TODAY }],
      unchangedCount: 0,
      doses: [],
    });
  },
);

test('a planned dose in a pause is listed as a contradiction, and is not counted as saved', async () => {
  const app = await createPatientWithPlan();
  await app.addPause('2027-03-10', '2027-03-11');
  expect(await previewCsv(app, createCsv('2027-03-10,5,,'), ALL)).toMatchObject({
    contradictions: [{ date: '2027-03-10' }],
    doses: [],
  });
});

test('every time of a dose taken in two parts survives export and import', async () => {
  const source = await createPatient();
  await importCsv(
    source,
    'Date,Name,Dose,Status,Time taken\n2027-03-01,Warfarin,3 mg,taken,08:00\n2027-03-01,Warfarin,2 mg,taken,20:00',
  );
  const app = await createPatient();
  await importCsv(app, (await createCsvFile(source.store)).text);
  expect(await app.readDose('2027-03-01')).toMatchObject({
    amount: 50_000,
    earlierTimes: ['2027-03-01T08:00:00.000+00:00'],
    takenAt: '2027-03-01T20:00:00.000+00:00',
  });
});

test('coming doses that change their unit and amount are worded as two plans', async () => {
  const app = await createPatient({ unit: 'mg' });
  const rows = [
    '2027-03-05,3 mg,',
    '2027-03-06,3 mg,',
    '2027-03-07,1 tablet,5',
    '2027-03-08,1 tablet,5',
  ];
  await importCsv(app, ['date,dose,strength_mg', ...rows].join('\n'), ALL);
  const { localization, profile } = app.state;
  const { plans } = await readPlanOutlook(app.store);
  expect(
    plans.map((plan) => [plan.startDate, ...localization.f.describePlan(plan, profile)]),
  ).toEqual([
    ['2027-03-05', '3\u00a0mg every day'],
    ['2027-03-07', '5\u00a0mg every day'],
  ]);
});
