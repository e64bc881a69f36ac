import { expect } from '@playwright/test';

import { renderDoseSheet } from '../../src/report/renderDoseSheet';
import { readDoseSheetData } from '../../src/store/doseSheet';
import { createPatientWithCombinations, enterCombination } from '../support/supply';
import { listTextRuns, test } from './print';

async function createPatient(languageTag = 'en-GB') {
  const region = languageTag.slice(3);
  const locale = { languageTags: [languageTag], region, uses24Hours: null, firstWeekday: 1 };
  return createPatientWithCombinations({ locale, settings: { patientName: 'Margaret Whitfield' } });
}

const createSheet = async (app) =>
  renderDoseSheet(await readDoseSheetData(app.store), app.state.localization);

for (const languageTag of ['en-GB', 'en-US', 'de-DE']) {
  test(`four weeks of two strengths a day fit one page in ${languageTag}`, async ({
    printPages,
  }) => {
    const pages = await printPages(await createSheet(await createPatient(languageTag)));
    expect(pages.map((text) => text.match(/1 × 3 mg/g)?.length)).toEqual([28]);
  });
}

test('a Skip is as large as a dose', async ({ printPdf }) => {
  const app = await createPatient('de-DE');
  await app.addPause('2027-03-10', '2027-03-12');
  const runs = await listTextRuns(await printPdf(await createSheet(app)));
  const getFontSize = (prefix) => runs.find(({ text }) => text.startsWith(prefix)).fontSize;
  expect(getFontSize('Pause')).toBeCloseTo(getFontSize('3,5'), 0);
});

test("the patient's name is in large type", async ({ printPdf }) => {
  const runs = await listTextRuns(await printPdf(await createSheet(await createPatient())));
  expect(runs.find(({ text }) => text.startsWith('Margaret')).fontSize).toBeGreaterThan(23);
});

test('large combinations and long notes continue on pages that each have the name', async ({
  printPages,
}) => {
  const app = await createPatient();
  await enterCombination(app, 4, { 5: 0.5, 1: 1, 0.5: 1 });
  await enterCombination(app, 3.5, { 3: 0.25, 1: 2.5, 0.5: 0.5 });
  await app.addPause('2027-03-10', '2027-03-12', 'Surgery');
  await app.addNote('Heparin <b>injections</b> '.repeat(150), '2027-03-11', '2027-03-14');
  const pages = await printPages(await createSheet(app));
  expect(pages.length).toBeGreaterThan(1);
  for (const text of pages) expect(text).toMatch(/Margaret Whitfield.*Printed on/);
  expect(pages.join().match(/<b>injections<\/b>/g)).toHaveLength(150);
});
