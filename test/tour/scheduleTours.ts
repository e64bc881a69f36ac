import { THURSDAY_NOON } from '../acceptance/steps';

export const SCHEDULE_TOURS = {
  async 'entering a schedule'({ app, t, textScale, captureScreen }) {
    const [quarter, half] = [1, 2].map((quarters) => t.amounts.spokenFraction(0, quarters));
    const { kinds } = t.scheduleEntry;
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.Calendar);
    await app.tap(t.calendar.addSchedule);
    await app.tapRow(kinds.cycle);
    await captureScreen('schedule-cycle', t.scheduleEditor.cycleLength);
    await app.tap(t.amounts.other);
    await captureScreen('dialog-all-amounts', t.scheduleEntry.typeAmount);
    await app.tap(t.scheduleEntry.typeAmount);
    await app.type(t.amounts.typeIn.tablet, '5');
    await app.tap(t.common.ok);
    await captureScreen('dialog-raise-limit', t.raiseLimit.confirm(`5 ${t.amounts.tablets(5)}`));
    await app.tap(t.common.cancel);
    await app.tap(t.common.back);

    await app.tapRow(kinds.dated);
    for (const key of [t.states.skip, half, quarter, half, half]) await app.tap(key);
    await captureScreen('schedule-day-by-day', t.scheduleEditor.preview);
    await app.tap(t.common.back);

    await app.tapRow(kinds.daily);
    await app.tap(t.amounts.spokenFraction(1, 2));
    await app.tap(t.common.save);
    await captureScreen('schedule-replace-or-keep', t.scheduleChanges.ifKept);
  },

  async "waiting for the clinic's answer"({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.Calendar);
    await app.setClock('2027-03-16T10:00Z');
    await app.tap(t.plan.title);
    await app.tap(t.plan.stop);
    await app.pick('2027-03-25');
    await app.tap(t.plan.stop);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Today);
    await app.tap(t.today.addInr);
    await app.type(t.inrEditor.value, '4,6');
    await app.tap(t.check.weeks(2));
    await app.tap(t.common.save);
    await captureScreen('dialog-early-result', t.appointment.yesThatCheck);
    await app.tap(t.appointment.yesThatCheck);
    await app.tap(t.clinicAnswer.notHeardYet);
    await captureScreen('today-awaited-answer', t.clinicAnswer.notEntered);
    await app.tap(t.clinicAnswer.same);
    await captureScreen('dialog-continue-plan', t.continuePlan.decline);
  },
};
