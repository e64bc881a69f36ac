import { formatSinceInrText } from '../../src/i18n/formats/sinceInrFormats';
import { formatWeekTotal } from '../../src/i18n/formats/totalFormats';
import { readLatestReadings } from '../../src/store/inr/readings';
import { readSinceInr } from '../../src/store/inr/sinceInr';
import { confirmDose } from '../../src/store/intake/intakes';
import { createClinicStory } from '../support/clinicStory';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { importCsv } from '../support/transfer';

async function readSummaryText(app) {
  const { profile, localization } = app.state;
  const text = formatSinceInrText(await readSinceInr(app.store), profile, localization);
  return text.replaceAll('\u00a0', ' ');
}

/** One tablet a day, all taken, and a reading on 18 February. */
async function createSteadyDiary() {
  const app = await createPatient();
  await app.savePlan([1], { from: '2027-01-01', pastTaken: true });
  await app.addInr('2027-02-18', 2.4);
  return app;
}

test("the text answers the clinic's questions, newest first", async () => {
  expect(await readSummaryText(await createClinicStory())).toBe(
    `Since your last INR (11 Feb 2027 – 4 Mar 2027)
INR, 4 Mar 2027: 3.8 (Meter) · 3.1 (Lab)
INR, 11 Feb 2027: 2.4
Drug: Warfarin, 5 mg tablets

The last 7 days
Wed 3 Mar: 1 tablet (5 mg)
Tue 2 Mar: 1 tablet (5 mg)
Mon 1 Mar: 1½ tablets (7.5 mg)
Sun 28 Feb: 1 tablet (5 mg)
Sat 27 Feb: Pause
Fri 26 Feb: Pause
Thu 25 Feb: Pause
Total confirmed: 22.5 mg

Missed or different
20 Feb 2027: Not taken

Changes of plan
23 Feb 2027 – 27 Feb 2027: Pause (Dental treatment)

Notes
2 Mar 2027: Nosebleed
23 Feb 2027 – 27 Feb 2027: Heparin injections
13 Feb 2027 – 19 Feb 2027: Antibiotic`,
  );
});

test.each([
  [['2027-02-01', '2027-02-28'], '2027-02-28'],
  [['2027-02-01', '2027-03-01'], '2027-02-01'],
  [['2027-02-01', '2027-03-04', '2027-03-04'], '2027-02-01'],
  [['2027-03-04'], '2027-02-04'],
  [[], '2027-02-04'],
  [['1990-01-01'], '2026-09-02'],
])('on 4 March, with readings on %j, it starts on %s', async (dates, expectedStart) => {
  const app = await createPatient();
  await app.savePlan([1], { from: '2027-01-01' });
  for (const date of dates) await app.addInr(date, 2.5);
  expect((await readSinceInr(app.store)).span).toEqual({ from: expectedStart, to: '2027-03-04' });
});

test('the visit for a result of six days ago starts at the result before it', async () => {
  const app = await createSteadyDiary();
  await app.addInr('2027-02-26', 3.5);
  expect((await readSinceInr(app.store, '2027-02-26')).span.from).toBe('2027-02-18');
});

test('an uneventful time says so under each question', async () => {
  expect(await readSummaryText(await createSteadyDiary())).toContain(
    'Missed or different: None recorded\n\nChanges of plan: None recorded\n\nNotes: None recorded',
  );
});

test('today joins the seven days once its dose is confirmed', async () => {
  const app = await createSteadyDiary();
  await confirmDose(app.store, '2027-03-04');
  expect(await readSummaryText(app)).toMatch(
    /7 days\nThu 4 Mar: 1 tablet.*Fri 26 Feb[^\n]*\nTotal confirmed: 35 mg/s,
  );
});

test('an unconfirmed day is neither worded nor counted as taken', async () => {
  const app = await createSteadyDiary();
  await app.returnAt('2027-03-05T12:00Z');
  expect(await readSummaryText(app)).toMatch(
    /Thu 4 Mar: Not confirmed \(1 tablet\).*Total confirmed: 30 mg \(1 not confirmed\)/s,
  );
});

test.each([
  [
    'a day changed by hand',
    (app) => app.enterDose('2027-03-04', 0),
    '4 Mar 2027: Changed for the day: no dose instead of 1 tablet',
  ],
  [
    'a new plan',
    (app) => app.savePlan([1.5]),
    '4 Mar 2027: New plan: 1½ tablets every day · 52.5 mg a week',
  ],
  [
    'a note that began earlier and goes on',
    (app) => app.addNote('Amiodarone', '2026-05-01', null),
    'From 1 May 2026, ongoing: Amiodarone',
  ],
  [
    "a result's comment",
    (app) => app.addInr('2027-03-04', 4, { comment: 'Illness' }),
    '4 Mar 2027: INR 4.0: Illness',
  ],
  [
    'days after a plan was stopped',
    async (app) => {
      await app.stopPlan('2027-03-04');
      await app.returnAt('2027-03-07T12:00Z');
    },
    '4 Mar 2027 – 6 Mar 2027: No entry',
  ],
])('it lists %s', async (_name, changeDiary, expectedLine) => {
  const app = await createSteadyDiary();
  await changeDiary(app);
  expect((await readSummaryText(app)).split('\n')).toContain(expectedLine);
});

test('it lists a doubled dose with both amounts', async () => {
  const app = await createPatientWithPlan();
  await importCsv(app, 'date,dose (mg),strength,planned_dose\n2027-03-03,10,5,5');
  expect(await readSummaryText(app)).toContain(
    '3 Mar 2027: Different amount taken: 2 tablets instead of 1 tablet',
  );
});

test('many missed days share one line', async () => {
  const app = await createPatient({ unit: 'mg', now: '2027-02-20T12:00Z' });
  const rows = Array.from(
    { length: 10 },
    (_, index) => `2027-02-1${index},5,${index % 2 ? 'not taken' : 'taken'}`,
  );
  await importCsv(app, ['date,dose (mg),status', ...rows].join('\n'));
  expect(await readSummaryText(app)).toContain(
    'Not taken (19 Feb, 17 Feb, 15 Feb, 13 Feb, 11 Feb)',
  );
});

test.each([
  ['a week of doses', () => {}, '35 mg'],
  ['a week in a pause', (app) => app.addPause('2027-02-20', '2027-03-03'), '0 mg'],
])(
  'the total before a reading after %s leaves out its own day',
  async (_name, prepare, expectedTotal) => {
    const app = await createPatient();
    await prepare(app);
    await app.savePlan([1], { from: '2027-02-01', pastTaken: true });
    await app.addInr('2027-03-01', 2.5);
    const [{ weekTotal }] = await readLatestReadings(app.store, 1);
    const { profile, localization } = app.state;
    expect(formatWeekTotal(weekTotal, profile, localization).replace('\u00a0', ' ')).toBe(
      expectedTotal,
    );
  },
);
