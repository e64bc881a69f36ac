import { tapTodaysDose, THURSDAY_NOON } from '../../acceptance/steps';
import { CATALOGUES_BY_LOCALE } from '../../support/catalogues';
import { app } from '../app';

test.each(Object.entries(CATALOGUES_BY_LOCALE))(
  'a patient can set up, enter a dose and confirm it in %s',
  async (locale, t) => {
    await app.install(THURSDAY_NOON, { locale });
    await app.tap(t.setup.start);
    await app.type(t.drugPicker.search, 'sintrom');
    await app.tapRow('Sintrom');
    await app.type(t.medicine.strength, '4');
    await app.tap(t.setup.finish);
    await app.tap(t.today.addDose);
    await app.tap(t.common.increase(t.amounts.amount));
    app.see(`¼ ${t.amounts.tablets(0.25)}`);
    await app.tap(t.common.save);
    app.see(t.today.tapToConfirm);
    await app.setClock('2027-03-04T17:04Z');
    await tapTodaysDose(app);
    app.see(t.states.takenAt('17:04'));
  },
);

test("the app follows a change of the phone's language", async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.setLocale('de-DE');
  app.seeControl('Heute');
});

test('the language setting overrides the phone and survives a restart', async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.tap('More');
  await app.tap('Language: English');
  await app.tap('Deutsch');
  app.see('Sprache');
  await app.restart();
  app.see('7,5 mg');
});
