import { expect } from '@playwright/test';

import { renderAlertCard } from '../../src/report/renderAlertCard';
import { renderDoseSheet } from '../../src/report/renderDoseSheet';
import { readDoseSheetData } from '../../src/store/doseSheet';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { createPatient } from '../support/patient';
import { listTextRuns, test } from './print';

const POINTS_PER_MM = 72 / 25.4;
const BANK_CARD_WIDTH_MM = 85.6;

const CARD_DETAILS = { patientName: 'Иван Łukasz', clinicPhone: '020 7946 0000' };

async function createDoseSheet(languageTag, region) {
  const locale = { languageTags: [languageTag], region, uses24Hours: null, firstWeekday: 1 };
  const app = await createPatient({ locale });
  await app.savePlan([1.5]);
  return renderDoseSheet(await readDoseSheetData(app.store), app.state.localization);
}

async function createAlertCard() {
  const app = await createPatient({ settings: CARD_DETAILS });
  const { profile, now, localization } = app.state;
  return renderAlertCard({ profile, lastReadings: [] }, now.day, localization);
}

const SHEET_CASES = [
  ['en-GB', 'US', 'Letter'],
  ...Object.keys(CATALOGUES_BY_LOCALE).map((tag) => [tag, tag.slice(3), 'A4']),
];

for (const [languageTag, region, paperName] of SHEET_CASES) {
  test(`the ${languageTag} dose sheet prints four weeks on one ${paperName} page`, async ({
    printPages,
  }) => {
    const pages = await printPages(await createDoseSheet(languageTag, region));
    expect(pages.map((text) => text.match(/1½/g)?.length)).toEqual([28]);
  });
}

test('the alert card prints both sides on one page', async ({ printPages }) => {
  expect(await printPages(await createAlertCard())).toEqual([
    expect.stringMatching(/I take an anticoagulant.*Иван Łukasz.*Warfarin.*020 7946 0000/),
  ]);
});

test('a printed side of the alert card is as wide as a bank card', async ({ printPdf }) => {
  const runs = await listTextRuns(await printPdf(await createAlertCard()));
  const findLeftEdge = (prefix) => runs.find(({ text }) => text.startsWith(prefix)).left;
  const sideWidthMm = (findLeftEdge('020') - findLeftEdge('Warfarin')) / POINTS_PER_MM;
  expect(sideWidthMm).toBeCloseTo(BANK_CARD_WIDTH_MM, 0);
});
