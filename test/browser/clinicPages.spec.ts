import { expect } from '@playwright/test';

import { renderAlertCard } from '../../src/report/renderAlertCard';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { createClinicStory } from '../support/clinicStory';
import { createReport } from '../support/report';
import { listTextRuns, test } from './print';

const BANK_CARD_HEIGHT_PT = (54 * 72) / 25.4;
const HEADING_BASELINE_PT = 17;

const REPORT_OPTIONS = {
  periodDays: 90,
  headerName: 'Иван Łukasz',
  birthDate: '1948-05-17',
  patientNumber: 'A-1234',
  treatmentReason: 'Atrial fibrillation',
};

const LONG_CARD_DETAILS = {
  patientName: 'Maria de los Ángeles Fernández de Córdoba y Martínez-Wolfeschlegelstein',
  treatmentReason:
    'Mechanical mitral valve, atrial fibrillation and two pulmonary embolisms after surgery in 2019',
  emergencyName: 'My daughter, or her husband if she does not answer during working hours',
  emergencyPhone: '+44 (0)20 7946 0001',
  clinicPhone: 'Anticoagulation clinic, weekdays: 020 7946 0000',
};

const createLocale = (tag) => ({
  languageTags: [tag],
  region: tag.slice(3),
  uses24Hours: null,
  firstWeekday: 1,
});

async function createAlertCard(tag, settings) {
  const { state } = await createClinicStory({ locale: createLocale(tag), settings });
  return renderAlertCard(
    { ...state.overview, profile: state.profile },
    state.now.day,
    state.localization,
  );
}

for (const tag of ['en-US', ...Object.keys(CATALOGUES_BY_LOCALE)]) {
  test(`page 1 of 2 answers the clinic's questions in ${tag}`, async ({ printPages }) => {
    const app = await createClinicStory({ locale: createLocale(tag) });
    const { t } = app.state.localization;
    const { meter, lab } = t.readingDetails.sources;
    const pages = await printPages(await createReport(app, REPORT_OPTIONS));
    const expectedParts = [
      'A-1234',
      t.sinceInr.title,
      '22[.,]5 mg',
      t.states.notTaken,
      'Dental treatment',
      'Nosebleed',
      'Heparin injections',
      'Antibiotic',
      `3[.,]1.*${lab}`,
      `3[.,]8.*${meter}`,
      t.plan.title,
      t.chart.line,
    ];
    expect(pages).toEqual([
      expect.stringMatching(expectedParts.join('.*').replaceAll('\u00a0', ' ')),
      expect.not.stringContaining('Heparin'),
    ]);
  });
}

for (const [name, tag, settings] of [
  ['long details', 'en-GB', LONG_CARD_DETAILS],
  ['long details', 'de-DE', LONG_CARD_DETAILS],
  ['a reason of 200 capitals', 'pt-PT', { ...LONG_CARD_DETAILS, treatmentReason: 'W'.repeat(200) }],
]) {
  test(`the ${tag} alert card with ${name} stays at wallet size, with each number on one line`, async ({
    printPdf,
  }) => {
    const runs = await listTextRuns(await printPdf(await createAlertCard(tag, settings)));
    const hintBaseline = Math.max(...runs.map(({ baseline }) => baseline));
    const baselines = runs
      .map(({ baseline }) => baseline)
      .filter((baseline) => baseline < hintBaseline);
    const lines = baselines.map((baseline) =>
      runs
        .filter((run) => run.baseline === baseline)
        .map(({ text }) => text)
        .join('')
        .replace(/\s/g, ''),
    );
    expect(Math.max(...baselines) - Math.min(...baselines)).toBeLessThan(
      BANK_CARD_HEIGHT_PT - HEADING_BASELINE_PT,
    );
    expect(lines).toContainEqual(expect.stringContaining('+44(0)2079460001'));
    expect(lines).toContainEqual(expect.stringContaining('02079460000'));
  });
}
