import { THURSDAY_NOON } from '../acceptance/steps';

export const PLAN_TOURS = {
  async 'a later plan'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.plan.title);
    await app.tap(t.plan.change);
    await app.tapRow(t.scheduleEntry.kinds.daily);
    await app.tapRow(t.scheduleEditor.start);
    await app.pick('2027-03-21');
    await app.tap(t.amounts.spokenFraction(1, 2));
    await app.tap(t.common.save);
    await app.tap(t.scheduleReview.replace);
    await captureScreen('plan-with-later-plan', t.plan.later);
  },

  async 'a pause'({ app, t, textScale, captureScreen }) {
    const [reason] = t.pause.suggestions;
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.pause.title);
    await app.tapRow(t.common.firstDay);
    await app.pick('2027-03-04');
    await app.tapRow(t.common.lastDay);
    await app.pick('2027-03-07');
    await app.tap(reason);
    await captureScreen('pause-new', t.pause.daysAfter);
    await app.tap(t.common.save);
    await app.tap(t.plan.title);
    await captureScreen('plan-with-pause', t.planWording.exceptions);
    await app.tap(t.plan.stop);
    await app.pick('2027-03-04');
    await captureScreen('dialog-stop-plan', t.plan.stopMessage);
    await app.tap(t.plan.stop);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Today);
    await captureScreen('today-paused', `${t.pause.title} (${reason})`);
    await app.tap(t.tabs.Calendar);
    await app.tap(/^\D+ 5\b/);
    await captureScreen('dose-editor-paused', t.pause.open);
    await app.tap(t.common.back);
    await captureScreen('calendar-paused', t.calendar.addSingle);
    await app.tap(t.tabs.More);
    await app.tap(t.pause.title);
    await captureScreen('pause-list', t.pause.upcoming);
    await app.tap(t.pause.add);
    await app.tapRow(t.common.firstDay);
    await app.pick('2027-03-04');
    await captureScreen('pause-overlap', t.validationErrors.pauseOverlaps);
    await app.tapRow(t.pause.open);
    await captureScreen('pause-editor', t.pause.remove);
    await app.tap(t.pause.endEarly);
    await app.pick('2027-03-06');
    await captureScreen('pause-early-end', t.pause.changedDays);
    await app.tap(t.common.back);
    await app.tap(t.pause.remove);
    await captureScreen('pause-removal', t.pause.removeMessage);
  },
};
