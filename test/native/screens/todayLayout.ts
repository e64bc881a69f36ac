import { de } from '../../../src/i18n/de';
import { es } from '../../../src/i18n/es';
import { tapTodaysDose, THURSDAY_NOON } from '../../acceptance/steps';
import { CATALOGUES_BY_LOCALE } from '../../support/catalogues';
import { countStock, createPatientWithCombinations, fillPillBox } from '../../support/supply';
import { app } from '../app';
import { listTextsOutOfView, measureFrame } from '../layout/viewport';

const AFTER_MIDNIGHT = '2027-03-06T00:10Z';

/** 4 mg in two tablets, with three warnings, blocked reminders, a missed day, low stock and a note. */
async function launchBusyDay() {
  const diary = await createPatientWithCombinations();
  await countStock(diary, 3, 5);
  await fillPillBox(diary);
  await diary.enterDose('2027-03-08', 4);
  await diary.addNote('Antibiotic', '2027-03-04', null);
  await diary.returnAt(AFTER_MIDNIGHT);
  await diary.addInr('2027-03-05', 4.6);
  diary.device.reminders.blocked = ['permission'];
  await app.launch(diary, { width: 360 });
  await app.tapRow('Next check');
  await app.tap('2 weeks');
  await app.type('Place (optional)', 'Anticoagulation clinic, Elm Road Surgery');
  await app.tap('Save');
  app.see('Clinic’s answer not entered');
}

describe.each(Object.entries(CATALOGUES_BY_LOCALE))('at 360 × 740 in %s', (locale, t) => {
  const checkDate = new RegExp(`${t.check.inDays(14).replaceAll('\u00a0', ' ')}$`);

  test('the amount, its state and the next check are in view on a quiet day', async () => {
    await app.install(THURSDAY_NOON, { sample: 'month', width: 360, locale });
    expect(await listTextsOutOfView(['1½', t.states.planned, checkDate])).toEqual([]);
  });

  test('the amount, its state and the next check are in view on a busy day', async () => {
    await launchBusyDay();
    await app.setLocale(locale);
    expect(await listTextsOutOfView(['4', t.states.planned, checkDate])).toEqual([]);
  });
});

test('listTextsOutOfView reports a text that needs scrolling', async () => {
  await launchBusyDay();
  expect(await listTextsOutOfView(['Add note'])).toEqual(['Add note']);
});

test.each([
  ['de-DE', de],
  ['es-ES', es],
])(
  'at twice the text size on 320 dp in %s, the amount and the sign of a warning are in view',
  async (locale, t) => {
    await app.install(THURSDAY_NOON, { sample: 'month', width: 320, textScale: 2, locale });
    await app.setClock(AFTER_MIDNIGHT);
    expect(await listTextsOutOfView(['1½', t.amounts.tablets(1.5), t.today.warningBelow])).toEqual(
      [],
    );
  },
);

test.each([1, 2])(
  'a warning neither moves nor resizes the dose at text scale %d',
  async (textScale) => {
    await app.install(THURSDAY_NOON, { sample: 'month', width: 360, textScale });
    const expectedFrame = await measureFrame('today-dose');
    await app.setClock(AFTER_MIDNIGHT);
    app.see('Warning below');
    expect(await measureFrame('today-dose')).toEqual(expectedFrame);
  },
);

test('confirming neither moves nor resizes the dose', async () => {
  await app.install(THURSDAY_NOON, { sample: 'month', width: 360 });
  const expectedFrame = await measureFrame('today-dose');
  await tapTodaysDose(app);
  expect(await measureFrame('today-dose')).toEqual(expectedFrame);
});
