import { REPORT_SECTIONS } from '../../src/diary/model';
import { readReportOptions, saveReportOptions } from '../../src/store/report';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { createReport, extractText } from '../support/report';
import { importCsv } from '../support/transfer';

const HISTORY = `date,strength,dose (mg),status,taken_at,planned_dose,inr,comment
2027-02-22,5,5,taken,18:04,,,
2027-02-23,5,5,taken,2027-02-24 00:20,,,
2027-02-24,5,7.5,missed,,,,
2027-02-25,5,5,not taken,,,,Nosebleed
2027-02-26,5,0,,,,,
2027-02-27,5,10,taken,,5,,
2027-03-01,5,,,,,3.7,Antibiotics`;

let app;
beforeAll(async () => {
  app = await createPatient();
  await importCsv(app, HISTORY);
  await app.savePlan([1, 1, 1, 1, 1, 1, 0.5]);
});

const createReportText = async (options) => extractText((await createReport(app, options)).html);

test('each dose state has its own mark, and the weekly total counts what was taken', async () => {
  expect(await createReportText()).toContain(
    '22 Feb 2027 | 1 18:04 | 1 * 24 Feb 00:20 | 1½ ? | X (1) | Skip | 2 ! (1) | – | 20 mg 5 of 7 days |',
  );
});

test('the total before a reading names the days that it leaves out', async () => {
  expect(await createReportText()).toContain(
    '1 Mar 2027 | 3.7 | High | 20 mg (1 not confirmed, 1 with no entry)',
  );
});

test('notes and INR comments form one dated list', async () => {
  expect(await createReportText()).toContain(
    'INR 3.7: Antibiotics | 1 Mar 2027 | | Nosebleed | 25 Feb 2027',
  );
});

test('a period that ends today includes today', async () => {
  expect(await createReportText({ periodDays: 1 })).toContain('1 Mar 2027 | | | | (1) |');
});

test('a period of chosen dates includes both of its ends', async () => {
  expect(await createReportText({ periodDays: 2, periodEnd: '2027-02-25' })).toContain(
    '22 Feb 2027 | | | 1½ ? | X (1) | | | |',
  );
});

test.each([
  ['doses', ['Week of', '32.5 mg a week', '20 mg', 'Bars:']],
  ['readings', ['3.7', 'High', 'Rosendaal', 'Line:']],
  ['chart', ['Chart', 'Bars:']],
  ['comments', ['Nosebleed', 'Antibiotics', 'Notes', 'Has a note']],
  ['times', ['18:04', '00:20']],
])('switching off %s removes %j from every page', async (section, traces) => {
  const fullText = await createReportText();
  const reducedText = await createReportText({
    sections: REPORT_SECTIONS.filter((name) => name !== section),
  });
  expect(traces.filter((trace) => fullText.includes(trace))).toEqual(traces);
  expect(traces.filter((trace) => reducedText.includes(trace))).toEqual([]);
});

test('the disclaimer and the source print with every section off', async () => {
  expect(await createReportText({ sections: [] })).toMatch(
    /entered by the patient.*no dosing advice/,
  );
});

test('an empty period is refused, even with entries in the week before it', async () => {
  await expect(createReport(app, { periodDays: 2, periodEnd: '2027-03-03' })).rejects.toMatchObject(
    { reason: 'emptyPeriod' },
  );
});

test('a week with two drugs has a total for each', async () => {
  const mixedApp = await createPatient({ unit: 'mg' });
  await importCsv(mixedApp, 'date,dose (mg),drug\n2027-03-01,2,Sintrom\n2027-03-02,5,Warfarin');
  expect(extractText((await createReport(mixedApp)).html)).toContain(
    '| 2 Sintrom | 5 Warfarin | – | – | | | | 2 mg Sintrom 5 mg Warfarin 2 of 7 days |',
  );
});

test.each([
  ['DE', 842],
  ['US', 792],
])('the region %s gets paper %s pt high', async (region, height) => {
  const locale = { languageTags: ['en'], region, uses24Hours: null, firstWeekday: 1 };
  expect((await createReport(await createPatientWithPlan({ locale }))).paper.height).toBe(height);
});

test('the last options are remembered as the only preset', async () => {
  const presetApp = await createPatient();
  const options = { periodDays: 365, periodEnd: null, sections: ['chart'], headerName: 'Иван' };
  await saveReportOptions(presetApp.store, { ...options, periodDays: 30 });
  await saveReportOptions(presetApp.store, options);
  expect((await presetApp.readDiary()).presets).toEqual([await readReportOptions(presetApp.store)]);
  expect(await readReportOptions(presetApp.store)).toMatchObject(options);
});

test('the current plan names an upcoming pause and a later plan', async () => {
  const plannedApp = await createPatientWithPlan();
  await plannedApp.addPause('2027-03-05', '2027-03-07');
  await plannedApp.savePlan([2], { from: '2027-03-08' });
  expect(extractText((await createReport(plannedApp)).html)).toContain(
    '5 Mar 2027 – 7 Mar 2027 | Pause | From 8 Mar 2027, with no end | Later plan: 2 tablets every day · 70 mg a week',
  );
});
