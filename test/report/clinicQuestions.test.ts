import { listDays } from '../../src/diary/time/day';
import { readReportData, readReportOptions, saveReportOptions } from '../../src/store/report';
import { readTrends } from '../../src/store/trends';
import { createClinicStory } from '../support/clinicStory';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { createReport, extractText } from '../support/report';
import { importCsv } from '../support/transfer';

const createReportText = async (app, options) =>
  extractText((await createReport(app, options)).html);

test.each([
  ['since the last INR', '2027-02-08'],
  ['before the last INR', '2027-02-25'],
])(
  'a note repeated on five days %s is printed once, with its dates',
  async (_name, readingDate) => {
    const app = await createPatientWithPlan();
    await app.addInr(readingDate, 2.5);
    for (const day of listDays({ from: '2027-02-10', to: '2027-02-14' }))
      await app.addNote('Surgery', day);
    const text = await createReportText(app);
    expect(text.match(/Surgery|10 Feb 2027 – 14 Feb 2027/g).sort()).toEqual([
      '10 Feb 2027 – 14 Feb 2027',
      'Surgery',
    ]);
  },
);

test('a note that began before the period and lasts into it is printed', async () => {
  const app = await createPatientWithPlan();
  await app.addInr('2027-02-25', 2.5);
  await app.addNote('Amiodarone', '2026-01-01', '2027-02-10');
  expect(await createReportText(app)).toContain('1 Jan 2026 – 10 Feb 2027 | Amiodarone');
});

describe('after a switch from warfarin to Sintrom', () => {
  let text;
  beforeAll(async () => {
    const app = await createPatient({ drug: 'Sintrom', unit: 'mg', strength: null });
    const rows = listDays({ from: '2027-02-22', to: '2027-03-03' }).map(
      (day) => `${day},5,Warfarin`,
    );
    await importCsv(app, ['date,dose (mg),drug', ...rows].join('\n'));
    await app.addInr('2027-03-04', 2.5);
    text = await createReportText(app);
  });

  test.each([
    ['the drug', 'Sintrom Warfarin until 3 Mar 2027'],
    ['the last seven days', '5 Warfarin | 5 Warfarin | 35 mg Warfarin |'],
    ['the bars', 'Bars: daily dose in mg (Warfarin)'],
    ['the total before a reading', '2.5 | In range | 35 mg Warfarin |'],
    ['a weekly total', '5 | 5 | 35 mg Warfarin |'],
  ])('the report names warfarin beside %s', (_name, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

test.each([
  [1, 30],
  [3, 90],
  [6, 180],
  [12, 365],
])('%i months are the same days on the chart and in the report', async (monthCount, periodDays) => {
  const app = await createPatientWithPlan({ now: '2028-08-31T12:00Z' });
  await app.addInr('2026-01-15', 2.5);
  const report = await readReportData(app.store, { periodDays, periodEnd: null, sections: [] });
  expect(report.trends.span).toEqual((await readTrends(app.store, monthCount)).span);
});

test('dates chosen months ago are offered again as a period that ends today', async () => {
  const app = await createPatientWithPlan();
  const options = await readReportOptions(app.store);
  await saveReportOptions(app.store, { ...options, periodDays: 45, periodEnd: '2027-03-04' });
  await app.returnAt('2027-08-01T12:00Z');
  expect(await readReportOptions(app.store)).toMatchObject({ periodDays: 90, periodEnd: null });
});

describe('a period that ends before the newest result', () => {
  let text;
  beforeAll(async () => {
    text = await createReportText(await createClinicStory(), { periodEnd: '2027-02-28' });
  });

  test('says so', () => {
    expect(text).toContain(
      'This period leaves out newer INR results. The newest is dated 4 Mar 2027.',
    );
  });

  test('calls none of its results the latest or last', () => {
    expect(text).not.toMatch(/(Latest|last) INR/);
  });
});

test('a long note does not push an earlier bleed or the results off page 1', async () => {
  const app = await createClinicStory();
  await app.addNote('A long talk with the nurse. '.repeat(70), '2027-03-03');
  expect(await createReportText(app)).toMatch(/Nosebleed.*Latest INR results.*page 2 of/);
});
