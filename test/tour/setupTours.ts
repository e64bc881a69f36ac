import { THURSDAY_NOON } from '../acceptance/steps';

const OTHER_DRUG_CSV = 'date,dose,drug\n2027-03-04,5 mg,Warfarin\n2027-03-05,5 mg,Warfarin';

export const SETUP_TOURS = {
  async 'setup and empty states'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, denyNotifications: true });
    await captureScreen('welcome', t.setup.tagline);
    await app.tap(t.setup.start);
    await captureScreen('drug-picker', t.drugPicker.otherHint);
    await app.type(t.drugPicker.search, 'eliquis');
    await captureScreen('drug-rejected', t.drugPicker.notAntagonist('Eliquis'));
    await app.type(t.drugPicker.search, 'phenprocoumon');
    await app.tap(/^Phenprocoumon:/);
    await captureScreen('setup-details', t.setup.finish);
    await app.tap(t.setup.finish);
    await captureScreen('today-empty', t.reminders.problems.permission);
    await app.tap(t.calendar.addSchedule);
    await app.tapRow(t.scheduleEntry.kinds.daily);
    await captureScreen('schedule-empty', t.scheduleEditor.preview);
    await app.tap(t.common.save);
    await captureScreen('dialog-refusal', t.validationErrors.cycleIncomplete);
    await app.tap(t.common.ok);
    await app.tap(t.common.back);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Inr);
    await captureScreen('inr-empty', t.inr.empty);
    await app.tap(t.tabs.Chart);
    await captureScreen('chart-empty', t.chart.empty);
    await app.tap(t.tabs.More);
    await app.tap(t.plan.title);
    await captureScreen('plan-empty', t.plan.empty);
    await app.tap(t.common.back);
    await app.tap(t.unconfirmed.title);
    await captureScreen('unconfirmed-empty', t.unconfirmed.empty);
    await app.tap(t.common.back);
    await app.tap(t.csvImport.title);
    await app.tapToPick(t.csvImport.chooseFile, { name: 'plan.csv', text: OTHER_DRUG_CSV });
    await app.tap(t.csvImport.includeUpcoming);
    await app.tap(t.csvImport.confirm);
    await app.tap(t.plan.title);
    await captureScreen('plan-outdated', t.amounts.outdatedWhy);
    await app.corruptDatabase();
    await captureScreen('recovery', t.recovery.damaged);
  },

  async settings({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await captureScreen('more', t.erase.title);
    for (const [name, title, expectedText] of [
      ['target-range', t.range.title, t.range.hint],
      ['reminders', t.reminders.title, t.reminders.sendTest],
      ['highest-dose', t.limit.title, t.limit.hint],
      ['language', t.language.title, t.language.system],
    ]) {
      await app.tapRow(title);
      await captureScreen(name, expectedText);
      await app.tap(t.common.back);
    }
    await app.tapRow(t.range.title);
    await app.type(t.range.high, '3.5');
    await app.tap(t.common.save);
    await captureScreen('dialog-range-change', t.rangeHistory.question);
    await app.tap(t.rangeHistory.isNew);
    await app.pick('2027-03-04');
    await app.tapRow(t.range.title);
    await captureScreen('target-range-history', t.rangeHistory.removeHint);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Inr);
    await captureScreen('inr-list-former-range', t.inr.badge.in);
    await app.tap(t.tabs.More);
    await app.tapRow(t.medicine.title);
    await app.type(t.medicine.strength, '2');
    await captureScreen('medicine', t.medicine.strengthHint);
    await app.tap(t.common.save);
    await captureScreen('dialog-medicine-change', t.medicine.whyTitle);
    await app.tap(t.medicine.mistaken);
    await captureScreen('dialog-correct-history', t.medicine.correctTitle);
    await app.tap(t.common.cancel);
    await app.tap(t.common.save);
    await app.tap(t.medicine.switched);
    await captureScreen('removed-doses', t.medicine.removeMessage);
  },
};
