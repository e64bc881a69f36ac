import { loadLocalization } from '../../src/i18n/localization';
import { changeSettings } from '../../src/store/profile';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { createPatient, createPatientWithPlan } from '../support/patient';
import { createReport, extractText } from '../support/report';
import { readCsv } from '../support/transfer';

const createLocale = (tag, overrides) => ({
  languageTags: [tag],
  region: tag.slice(3),
  uses24Hours: null,
  firstWeekday: 1,
  ...overrides,
});

const loadFormats = async (tag, overrides) =>
  (await loadLocalization(null, createLocale(tag, overrides))).f;

test.each([
  ['en-GB', ['½ tablet', '1 tablet', '1½ tablets', '2 tablets']],
  ['es-ES', ['½ comprimido', '1 comprimido', '1½ comprimidos', '2 comprimidos']],
  ['it-IT', ['½ compressa', '1 compressa', '1½ compresse', '2 compresse']],
  ['de-DE', ['½ Tablette', '1 Tablette', '1½ Tabletten', '2 Tabletten']],
  ['fr-FR', ['½ comprimé', '1 comprimé', '1½ comprimé', '2 comprimés']],
  ['pt-PT', ['½ comprimido', '1 comprimido', '1½ comprimidos', '2 comprimidos']],
  ['nl-NL', ['½ tablet', '1 tablet', '1½ tablet', '2 tabletten']],
])('%s pluralises tablets as %j', async (tag, expected) => {
  const f = await loadFormats(tag);
  expect([0.5, 1, 1.5, 2].map((value) => f.formatMeasure({ value, unit: 'tablet' }))).toEqual(
    expected,
  );
});

test.each([
  ['en-GB', '2.25'],
  ['de-DE', '2,25'],
  ['es-MX', '2.25'],
])('%s writes an INR as %s', async (tag, expected) => {
  expect((await loadFormats(tag)).formatInrValue(225)).toBe(expected);
});

test.each([
  ['en-US', null, /^6:04\sPM$/],
  ['en-US', true, /^18:04$/],
  ['de-DE', null, /^18:04$/],
])('%s with uses24Hours=%s writes a time as %s', async (tag, uses24Hours, expected) => {
  expect((await loadFormats(tag, { uses24Hours })).formatTime('18:04')).toMatch(expected);
});

test.each([
  [['ca-ES', 'es-ES'], 'es'],
  [['ja-JP'], 'en'],
])("the phone's languages %j select %s", async (languageTags, expected) => {
  expect((await loadLocalization(null, createLocale('en-GB', { languageTags }))).language).toBe(
    expected,
  );
});

test('changing the language rewrites the pending notifications', async () => {
  const app = await createPatientWithPlan();
  await changeSettings(app.store, { language: 'de' });
  expect((await app.listPending())[0].title).toContain('Donnerstag, 4. März');
});

test("the report follows the phone's language and first day of the week", async () => {
  const app = await createPatientWithPlan({ locale: createLocale('pt-BR', { firstWeekday: 7 }) });
  expect(extractText((await createReport(app)).html)).toContain('| dom | seg | ter |');
});

describe.each(Object.entries(CATALOGUES_BY_LOCALE))('the %s catalogue', (_tag, t) => {
  test('has a distinct word for each dose state', () => {
    const { planned, taken, missed, notConfirmed, notTaken, skip, none } = t.states;
    expect(new Set([planned, taken, missed, notConfirmed, notTaken, skip, none]).size).toBe(7);
  });

  test('uses column, unit and status words that the importer reads', async () => {
    const { date, dose, unit } = t.csvImport.fields;
    const rows = [t.states.taken, t.states.notTaken, t.states.missed, t.states.planned].map(
      (state, index) => [`2027-03-0${index + 1}`, 2, t.amounts.tablets(2), state].join(';'),
    );
    const { entries } = await readCsv(
      await createPatient(),
      [[date, dose, unit, 'status'].join(';'), ...rows].join('\n'),
      { strength: null },
    );
    expect(entries.doses.map(({ outcome }) => outcome)).toEqual([
      'taken',
      'notTaken',
      'unconfirmed',
      'unconfirmed',
    ]);
  });
});

// The iPhone's decimal keypad has only the digits and the region's decimal separator.
test.each([
  ['en-GB', '.'],
  ['en-DE', ','],
  ['es-ES', ','],
  ['es-MX', '.'],
  ['it-IT', ','],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
  ['pt-PT', ','],
  ['nl-NL', ','],
])('in %s, the examples in number errors need only digits and "%s"', async (tag, separator) => {
  const { t } = await loadLocalization(null, createLocale(tag));
  const { amountUnreadable, amountAmbiguous, inrUnreadable } = t.validationErrors;
  const messages = [amountUnreadable, amountAmbiguous, inrUnreadable].join(' ');
  expect(new Set(messages.match(/(?<=\d)\D(?=\d)|\p{No}/gu))).toEqual(new Set(separator));
});

test('English says "schedule" only in "Add schedule"', () => {
  const listTexts = (value) =>
    typeof value === 'object' ? Object.values(value).flatMap(listTexts) : String(value);
  const texts = listTexts(CATALOGUES_BY_LOCALE['en-GB']);
  expect(texts.filter((text) => /\bschedules?\b/i.test(text))).toEqual(['Add schedule']);
});
