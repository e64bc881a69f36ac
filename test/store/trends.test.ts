import { confirmDose } from '../../src/store/intake/intakes';
import { deleteDose } from '../../src/store/plan/doses';
import { readNearestDay, readTrends } from '../../src/store/trends';
import { createPatient } from '../support/patient';
import { importCsv } from '../support/transfer';

async function createPatientWithRows(...rows) {
  const app = await createPatient();
  const csv = ['date,dose,status,drug,inr', ...rows].join('\n');
  await importCsv(app, csv, { answers: { strength: null }, includeUpcoming: true });
  return app;
}

test('an empty diary has no trends', async () => {
  expect(await readTrends((await createPatient()).store, null)).toBeNull();
});

test.each([
  [1, '2027-02-05', 'day'],
  [3, '2026-12-05', 'day'],
  [6, '2026-09-05', 'week'],
  [12, '2026-03-05', 'week'],
  [null, '2020-01-15', 'month'],
])('monthCount=%s starts on %s and groups by %s', async (monthCount, from, grouping) => {
  const app = await createPatientWithRows('2020-01-15,5 mg');
  expect(await readTrends(app.store, monthCount)).toMatchObject({
    span: { from, to: '2027-03-04' },
    grouping,
  });
});

test.each([1, 3, 6, 12, null])(
  'with three weeks of history, monthCount=%s starts on its first day',
  async (monthCount) => {
    const app = await createPatientWithRows('2027-02-12,5 mg');
    expect(await readTrends(app.store, monthCount)).toMatchObject({
      span: { from: '2027-02-12', to: '2027-03-04' },
      grouping: 'day',
    });
  },
);

test('a history of two days is shown within a week', async () => {
  const app = await createPatientWithRows('2027-03-03,5 mg');
  expect((await readTrends(app.store, 3)).span).toEqual({ from: '2027-02-26', to: '2027-03-04' });
});

const MIXED_WEEK = [
  '2027-03-01,8 mg,taken',
  '2027-03-02,4 mg,missed',
  '2027-03-03,5 mg,not taken',
  '2027-03-04,2 mg,planned',
];

test('a weekly bar is the average per recorded day, with unconfirmed doses apart', async () => {
  const app = await createPatientWithRows('2020-01-15,5 mg', ...MIXED_WEEK);
  const { bars } = await readTrends(app.store, 6);
  expect(bars).toMatchObject([{ start: '2027-03-01', taken: 2, unconfirmed: 1.5 }]);
});

test.each([
  ['a pause', (app) => app.addPause('2027-03-05', '2027-03-05'), [1, 0, 3, 1, 2]],
  ['a changed day', (app) => app.enterDose('2027-03-05', 9), [1, 9, 3, 1, 2]],
  ['a deleted day', (app) => deleteDose(app.store, '2027-03-05'), [1, 3, 1, 2]],
  ['a taken dose', (app) => confirmDose(app.store, '2027-03-04'), [0, 2, 3, 1, 2]],
  [
    'a new plan that ends',
    (app) => app.savePlan([7, 8], { from: '2027-03-06', to: '2027-03-07' }),
    [1, 2, 7, 8],
  ],
])(
  'the unconfirmed bars of a cycle of 1, 2 and 3 mg follow %s',
  async (_name, changeDiary, expectedAmounts) => {
    const app = await createPatient({ unit: 'mg' });
    await app.savePlan([1, 2, 3]);
    await changeDiary(app);
    await app.returnAt('2027-03-08T12:00Z');
    const { bars } = await readTrends(app.store, 1);
    expect(bars.map(({ unconfirmed }) => unconfirmed)).toEqual(expectedAmounts);
  },
);

test('doses confirmed counts neither a Skip nor a dose that is still planned', async () => {
  const app = await createPatientWithRows('2027-02-28,0', ...MIXED_WEEK);
  expect(await readTrends(app.store, 1)).toMatchObject({ takenCount: 1, dueCount: 3 });
});

test.each([
  ['another drug', '2027-03-01,3 mg,,Sintrom,2.5'],
  ['tablets of unknown strength', '2027-03-01,1 tablet,,,2.5'],
])('earlier doses of %s get no bars but keep their readings', async (_name, earlierRow) => {
  const app = await createPatientWithRows('2027-02-20,9 mg', earlierRow, '2027-03-02,5 mg');
  expect(await readTrends(app.store, 6)).toMatchObject({
    incomparableThrough: '2027-03-01',
    bars: [{ taken: 5 }],
    readings: [{ value: 250 }],
  });
});

test('time in range uses a reading from before the period', async () => {
  const app = await createPatientWithRows('2027-01-20,,,,2.5', '2027-02-15,,,,2.5');
  expect((await readTrends(app.store, 1)).timeInRange).toMatchObject({ dayCount: 10 });
});

test.each([
  ['2027-02-12', { day: '2027-02-10', previousDay: null, nextDay: '2027-02-20' }],
  ['2027-02-17', { day: '2027-02-20', previousDay: '2027-02-10', nextDay: null }],
])('the entry nearest to %s is %j', async (day, expected) => {
  const app = await createPatientWithRows(
    '2027-01-01,5 mg',
    '2027-02-10,5 mg',
    '2027-02-20,,,,2.5',
  );
  expect(
    await readNearestDay(app.store, { day, span: { from: '2027-02-05', to: '2027-03-04' } }),
  ).toMatchObject(expected);
});
