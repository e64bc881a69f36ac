import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';

/** Matches the text that `format` gives for any argument. */
const matchFormat = (format) =>
  new RegExp(
    `^${format('\0').replaceAll('\u00a0', ' ').split('\0').map(RegExp.escape).join('.*')}`,
  );

export const INTAKE_TOURS = {
  async 'a flight and a wrong clock'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.see(t.today.tapToConfirm);
    await app.setClock('2027-03-04T17:00-08:00', 'America/Los_Angeles');
    await captureScreen('today-new-zone', t.setup.reminderTime);
    await tapTodaysDose(app);
    await captureScreen('dialog-already-due', t.confirming.anotherTime);
    await app.tap(t.confirming.anotherTime);
    await app.pick('16:00');
    await captureScreen('dialog-which-time', t.intake.whichMoment);
    await app.tap(t.common.cancel);
    await app.tap(t.common.ok);

    await app.setClock('2027-03-08T16:00-08:00');
    await app.tap(t.unconfirmed.review);
    await app.tap(t.unconfirmed.all);
    await (textScale > 1 ? app.tapRow(t.intake.mark) : app.tap(t.unconfirmed.markNotTaken));
    await captureScreen('dialog-mark-days', t.common.cancel);
    await app.tap(t.unconfirmed.markNotTaken);
    await captureScreen('unconfirmed-marked', t.common.undo);
    await app.tap(t.common.undo);
    await app.tap(t.common.back);
    await tapTodaysDose(app);
    await app.dontSee(t.today.tapToConfirm);

    await app.setClock('2027-03-04T17:10-08:00');
    await captureScreen('today-future-dose', t.common.undo);
    await app.tap(matchFormat(t.intake.moveTo));
    await captureScreen('dialog-move-intake', t.common.cancel);
    await app.tap(t.common.cancel);
    await app.tap(t.tabs.Calendar);
    await app.tap(/^\D+ 8\b/);
    await app.tap(t.common.increase(t.amounts.amount));
    await app.tap(t.common.save);
    await captureScreen('dialog-plan-or-intake', t.intake.planAndIntake);
    await app.tap(t.intake.planAndIntake);
    await app.tap(t.tabs.Today);
    await app.setClock('2027-02-10T12:00-08:00');
    await captureScreen('today-future-reading', t.intake.correctDate);
    await app.setClock('2027-03-08T19:00-08:00');
    await captureScreen('today-reached-dose', t.confirming.pastYes);
  },
};
