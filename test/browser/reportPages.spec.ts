import { expect } from '@playwright/test';

import { generateSampleDiary } from '../../dev/sampleDiary';
import { REPORT_SECTIONS } from '../../src/diary/model';
import { addDays, listDays } from '../../src/diary/time/day';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { createPatient, openApp } from '../support/patient';
import { createReport } from '../support/report';
import { importCsv } from '../support/transfer';
import { listTextRuns, test } from './print';

const NAME = 'Иван Łukasz 王';
const PATIENT_DETAILS = {
  headerName: NAME,
  birthDate: '1948-05-17',
  patientNumber: '943 476 5919',
  treatmentReason: 'Atrial fibrillation',
};
const COMMENT = 'Started a course of antibiotics for a chest infection, and ate less than usual..';

const LOCALES = {
  A4: { languageTags: ['en-GB'], region: 'GB', uses24Hours: null, firstWeekday: 1 },
  Letter: { languageTags: ['en-US'], region: 'US', uses24Hours: null, firstWeekday: 7 },
};

/** A time on every dose, a reading every two weeks, and an 80-character comment on every fifth. */
async function createDenseDiary(dayCount, locale) {
  const app = await createPatient({ locale });
  const days = listDays({ from: addDays('2027-03-04', 1 - dayCount), to: '2027-03-03' });
  const rows = days.map(
    (day, index) =>
      `${day};1.5;5;22:04;${index % 14 ? '' : 3.4};${index % 70 ? '' : COMMENT};10:30`,
  );
  await importCsv(
    app,
    ['date;tablets;strength;taken_at;inr;comment;measured_at', ...rows].join('\n'),
  );
  await app.savePlan([1, 1, 1, 1, 1, 1, 1.5]);
  return { app, doseCount: days.length, readingCount: Math.ceil(days.length / 14) };
}

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

function expectNumberedPages(pages) {
  const pageLabels = pages.map((text) => /page \d+ of \d+/.exec(text)?.[0]);
  expect(pageLabels).toEqual(pages.map((_, index) => `page ${index + 1} of ${pages.length}`));
}

for (const [paperName, locale] of Object.entries(LOCALES)) {
  for (const [periodDays, maxPageCount] of [
    [92, 2],
    [366, 4],
    [3653, 30],
  ]) {
    test(`${periodDays} days print whole on at most ${maxPageCount} ${paperName} pages`, async ({
      printPages,
    }) => {
      const { app, doseCount, readingCount } = await createDenseDiary(periodDays, locale);
      const pages = await printPages(await createReport(app, { periodDays, ...PATIENT_DETAILS }));
      expectNumberedPages(pages);
      expect(pages.length).toBeLessThanOrEqual(maxPageCount);
      expect(countMatches(pages.join(), /1½ (22:04|10:04 PM)/g)).toBe(doseCount);
      expect(countMatches(pages.join(), /10:30( AM)? 3\.4 High/g)).toBe(readingCount);
    });
  }

  test(`a report without the chart prints only its numbered ${paperName} pages`, async ({
    printPages,
  }) => {
    const { app } = await createDenseDiary(366, locale);
    const sections = REPORT_SECTIONS.filter((section) => section !== 'chart');
    expectNumberedPages(await printPages(await createReport(app, { periodDays: 366, sections })));
  });
}

for (const [tag, t] of Object.entries(CATALOGUES_BY_LOCALE)) {
  test(`a year's report prints as many pages as it numbers in ${tag}`, async ({ printPages }) => {
    const app = await openApp({ locale: { ...LOCALES.A4, languageTags: [tag] } });
    await app.store.write(({ now }) => generateSampleDiary(400, now, 1));
    const pages = await printPages(await createReport(app, { periodDays: 365 }));
    expect(pages.at(-1)).toContain(t.report.page(pages.length, pages.length));
  });
}

for (const tag of ['es-US', 'fr-CA']) {
  test(`92 days with a full page 1 print on 2 Letter pages in ${tag}`, async ({ printPages }) => {
    const { app } = await createDenseDiary(92, { ...LOCALES.Letter, languageTags: [tag] });
    await app.addPause('2027-02-23', '2027-02-27', 'Dental treatment');
    await app.addNote('Antibiotic', '2027-02-13', '2027-02-19');
    await app.addNote('Heparin injections', '2027-02-23', '2027-02-27');
    await app.addNote('Nosebleed', '2027-03-02');
    await app.addInr('2027-03-04', 3.8, { time: '08:10', source: 'meter', comment: COMMENT });
    expect(
      await printPages(await createReport(app, { periodDays: 92, ...PATIENT_DETAILS })),
    ).toHaveLength(2);
  });
}

test('a page of recent notes leaves the latest results on page 1', async ({ printPages }) => {
  const { app } = await createDenseDiary(28, LOCALES.Letter);
  for (let index = 0; index < 25; index++)
    await app.addNote(`${index} ${COMMENT}`, '2027-03-01', '2027-03-02');
  const [firstPage] = await printPages(await createReport(app));
  expect(firstPage).toMatch(/Latest INR results.*Since your last INR/);
});

test.describe('a report of one year', () => {
  let report;
  test.beforeAll(async () => {
    const { app } = await createDenseDiary(366, LOCALES.Letter);
    report = await createReport(app, { periodDays: 366, headerName: NAME });
  });

  test('has the whole summary on page 1', async ({ printPages }) => {
    const [firstPage] = await printPages(report);
    expect(firstPage).toMatch(
      /Period.*Next check.*Warfarin, 5 mg tablets 2\.0–3\.0.*3\.4 High.*Rosendaal.*37\.5 mg a week.*Line: INR/,
    );
  });

  test('repeats the name, a table header and the disclaimer on every page', async ({
    printPages,
  }) => {
    for (const text of await printPages(report)) {
      expect(text).toMatch(
        /Иван Łukasz 王.*(Next check|Date INR|Date Comment|Week of Sun).*entered by the patient.*no dosing advice/,
      );
    }
  });

  test('uses no type below 9 pt', async ({ printPdf }) => {
    const runs = await listTextRuns(await printPdf(report));
    expect(Math.min(...runs.map(({ fontSize }) => fontSize))).toBeCloseTo(9, 1);
  });
});

test('markup in a comment prints as typed', async ({ printPages }) => {
  const app = await createPatient();
  await app.addInr('2027-03-04', 1.8, { comment: 'INR <2 & <b>ill</b>' });
  const [text] = await printPages(await createReport(app));
  expect(text).toContain('INR <2 & <b>ill</b>');
});

for (const [name, unit, marker] of [
  ['prose', 'Seen at the clinic Ω. ', /Ω/g],
  ['capitals without spaces', 'WWWWWWWWMMMMMMMMOOOOЖ', /Ж/g],
  ['Chinese', '今天鼻子出血了王去看医生', /王/g],
  ['short lines', 'Ж\n', /Ж/g],
]) {
  test(`a comment of ${name} that is longer than a page is printed whole`, async ({
    printPages,
  }) => {
    const app = await createPatient();
    await app.addInr('2027-03-04', 2.5, { comment: unit.repeat(400) });
    const pages = await printPages(await createReport(app));
    expectNumberedPages(pages);
    expect(countMatches(pages.join().normalize('NFKC'), marker)).toBe(400);
  });
}
