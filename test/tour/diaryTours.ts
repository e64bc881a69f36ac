import { tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';

export const DIARY_TOURS = {
  async 'daily doses'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await captureScreen('today', t.today.tapToConfirm);
    await app.setClock('2027-03-09T00:10Z');
    await captureScreen('today-missed', t.unconfirmed.review);
    await tapTodaysDose(app);
    await captureScreen('dialog-which-day', t.confirming.whichDayTitle);
    await app.tap(t.common.cancel);
    await app.tapRow(t.today.yesterday);
    await captureScreen('dialog-missed', t.confirming.justNow);
    await app.tap(t.confirming.justNow);
    await app.tap(t.unconfirmed.review);
    await captureScreen('unconfirmed', t.unconfirmed.intro);
    await app.tap(t.common.back);
    await tapTodaysDose(app);
    await captureScreen('dialog-recent-dose', t.confirming.recordAnyway);
    await app.tap(t.confirming.recordAnyway);
    await app.dontSee(t.today.tapToConfirm);
    await app.setClock('2027-03-09T08:00Z');
    await tapTodaysDose(app);
    await captureScreen('dialog-taken', t.confirming.editTime);
    await app.tap(t.takenAmount.title);
    await app.tap(t.common.increase(t.takenAmount.total));
    await captureScreen('taken-amount', t.takenAmount.total);
    await app.tap(t.common.save);
    await app.tap(t.takenAmount.earlier);
    await captureScreen('today-taken', t.check.title);
    await app.tap(t.tabs.Calendar);
    await captureScreen('calendar', t.calendar.addSingle);
    await app.tap(t.calendar.legend);
    await captureScreen('dialog-calendar-legend', t.report.legend.skip);
    await app.tap(t.common.ok);
    await app.tap(/^\D+ 9\b/);
    await captureScreen('dose-editor', t.confirming.editTime);
    await app.tap(t.amounts.other);
    await captureScreen('dialog-other-amount', t.amounts.typeIn.tablet);
    await app.tap(t.common.cancel);
    await app.tapRow(t.doseEditor.date);
    await captureScreen('dialog-date', t.doseEditor.date);
    await app.cancelPicker();
    await app.tap(t.common.delete);
    await captureScreen('dialog-delete', t.doseEditor.deleteTitle);
  },

  async 'a clinic visit'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.Inr);
    await captureScreen('inr-list', t.inr.badge.in);
    await app.tap(t.inr.add);
    await app.type(t.inrEditor.value, '3,6');
    await captureScreen('inr-editor', t.inrEditor.commentPrompt);
    await app.tap(t.inrEditor.showSign);
    await captureScreen('inr-editor-sign', t.inrEditor.sign);
    await app.tap(t.common.back);
    await captureScreen('dialog-discard', t.common.discardTitle);
    await app.tap(t.common.keepEditing);
    await app.tap(t.common.save);
    await captureScreen('visit', t.visit.question);
    await app.tap(t.visit.changedPlan);
    await app.tap(t.scheduleEntry.newPlan);
    await captureScreen('schedule-methods', t.scheduleEntry.orNewPlan);
    await app.tapRow(t.scheduleEntry.copyPlan);
    await app.tap(t.scheduleEntry.firstDays.add);
    await captureScreen('dialog-first-days', t.scheduleEntry.firstDays.question);
    await app.tap('1');
    await app.tap(t.states.skip);
    await captureScreen('schedule-editor', t.scheduleEditor.preview);
    await app.tap(t.common.save);
    await captureScreen('schedule-review', t.scheduleChanges.weekTotal);
    await app.tap(t.scheduleReview.replace);
    await app.tapRow(t.check.title);
    await app.pick('2027-03-11');
    await app.tapRow(t.appointment.time);
    await app.pick('08:15');
    await app.type(t.appointment.location, 'Elm Road Surgery');
    await captureScreen('next-check', t.check.hint);
    await app.tap(t.common.save);
    await app.tap(t.tabs.Today);
    await captureScreen('today-skip', t.today.skipDay(t.today.genericName('Warfarin')));
    await app.tap(t.tabs.More);
    await app.tap(t.plan.title);
    await captureScreen('plan', t.plan.stop);
  },

  async 'the chart and printouts'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: '5y' });
    await app.tap(t.tabs.Chart);
    await app.seeChart();
    await captureScreen('chart', t.statistics.method);
    await app.tap(t.chart.allTime);
    await captureScreen(
      'chart-all-time',
      `${t.chart.line} ${t.chart.bars.month(`${t.amounts.mg} (Warfarin)`)}`,
    );
    await app.tap(t.reportBuilder.title);
    await app.tap(t.reportBuilder.customPeriod);
    await captureScreen('report-builder', t.common.lastDay);
    await app.tap(t.reportBuilder.generate);
    await captureScreen('dialog-pdf', t.reportBuilder.ready);
    await app.tap(t.common.done);
    await app.tap(t.common.back);
    await app.tap(t.tabs.More);
    await app.tap(t.doseSheet.title);
    await captureScreen('dose-sheet', t.doseSheet.intro);
    await app.tap(t.common.back);
    await app.tap(t.alertCard.title);
    await app.tap(t.alertCard.edit);
    await app.type(t.alertCard.fields.clinicPhone, '020 7946 0000');
    await captureScreen('alert-card-editor', t.alertCard.allOptional);
    await app.tap(t.common.save);
    await captureScreen('alert-card', t.visit.callClinic);
  },
};
