import { REPORT_SECTIONS } from '../../src/diary/model';
import { deleteDose } from '../../src/store/plan/doses';
import { createPatientWithPlan } from '../support/patient';
import { createReport, extractText } from '../support/report';
import { createTabletPlanCsv, importCsv } from '../support/transfer';

let app;
beforeEach(async () => {
  app = await createPatientWithPlan();
});

const createReportText = async (options) => extractText((await createReport(app, options)).html);

test('the large table gives each date its real amount', async () => {
  await app.enterDose('2027-03-05', 0.5);
  await deleteDose(app.store, '2027-03-06');
  await app.addPause('2027-03-08', '2027-03-09');
  expect(await createReportText()).toContain(
    'Wed 10 Mar | 1 | ½ | No dose | 1 | Skip | Skip | 1 |',
  );
});

describe('with a new plan from tomorrow', () => {
  beforeEach(() => app.savePlan([2], { from: '2027-03-05' }));

  test('the large table shows the new plan', async () => {
    expect(await createReportText()).toMatch(
      /Current plan: 70 mg a week Fri 5 Mar .* Thu 11 Mar (\| 2 ){7}/,
    );
  });

  test("today's amount is named too", async () => {
    expect(await createReportText()).toContain('4 Mar 2027 | 1 tablet on Thu 4 Mar');
  });
});

test.each([
  ['the current plan', '2027-03-05'],
  ['a later plan', '2027-03-15'],
])('if %s is of other tablets, no count of them is printed', async (_name, from) => {
  await app.stopPlan(from);
  await importCsv(app, createTabletPlanCsv(from), {
    answers: { strength: null },
    includeUpcoming: true,
  });
  const text = await createReportText();
  expect(text).toContain('Enter again');
  expect(text).not.toMatch(/\b(2|14) tablets|Enter again every day/);
});

test('every coming pause is named', async () => {
  const days = ['2027-04-01', '2027-05-01', '2027-06-01', '2027-07-01', '2027-08-01'];
  for (const day of days) await app.addPause(day, day, 'Dentist');
  expect((await createReportText()).match(/Pause \(Dentist\)/g)).toHaveLength(days.length);
});

test('a plan that ends on the eve of a pause is followed by no dose', async () => {
  await app.stopPlan('2027-03-10');
  await app.addPause('2027-03-10', '2027-03-12');
  expect(await createReportText()).toMatch(
    /\| Pause \| From Sat,? 13 Mar 2027 \| No dose is planned/,
  );
});

describe.each([
  ['running', '2027-03-06T12:00Z'],
  ['ended', '2027-03-20T12:00Z'],
])('the reason of a pause that is %s', (_name, now) => {
  beforeEach(async () => {
    await app.addPause('2027-03-05', '2027-03-09', 'Surgery');
    await app.returnAt(now);
  });

  test('is printed once', async () => {
    expect((await createReportText()).match(/Surgery/g)).toHaveLength(1);
  });

  test('is left out with the comments', async () => {
    const sections = REPORT_SECTIONS.filter((name) => name !== 'comments');
    expect(await createReportText({ sections })).not.toContain('Surgery');
  });
});
