import type { DayOverride, Schedule } from '../../diary/model';
import { groupPlans, type Plan } from '../../diary/plan/plan';
import { addDays, type Day, later } from '../../diary/time/day';
import { hasOverlap } from '../../diary/time/period';
import { previewStop, stopPlan } from '../../store/plan/schedules';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/usePicker';
import { useAppState, useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useStopPlan() {
  const { t, f } = useLocalization();
  const messages = t.plan;
  const profile = useProfile();
  const today = useToday();
  const schedules = useAppState(({ overview }) => overview.schedules);
  const { pickDay } = usePicker();
  const { ask, confirm } = useDialogs();
  const runAction = useAction();

  function askToRemoveDoses(doses: DayOverride[]) {
    const message = doses.map((dose) => f.describeOverride(dose, profile)).join('\n');
    return ask({ title: messages.remainingDoses, message }, [
      { label: messages.removeRemaining, value: true },
      { label: messages.keepRemaining, value: false },
    ]);
  }

  function describeOtherPlans(plan: Plan, stopDay: Day, stoppedSchedules: Schedule[]): string[] {
    const otherPlans = groupPlans(schedules).filter((other) => !hasOverlap(other, plan));
    return otherPlans.flatMap((other) => {
      if (other.endDate === addDays(stopDay, -1))
        return t.planWording.earlierPlanEnds(f.day(other.endDate, 'long'));
      if (other.startDate < stopDay) return [];
      const isStopped = stoppedSchedules.some((schedule) => hasOverlap(schedule, other));
      return t.common.labelled(
        isStopped ? messages.alsoStops : t.planWording.laterPlanStays,
        f.planPeriod(other),
      );
    });
  }

  return (plan: Plan) =>
    runAction(async (store) => {
      const from = later(today, plan.startDate);
      const day = await pickDay(messages.stopFrom, from, { from, to: plan.endDate ?? undefined });
      if (!day) return null;

      const request = { scheduleId: plan.id, from: day };
      const { stoppedSchedules, manualDoses } = await previewStop(store, request);
      const message = [
        messages.stopMessage,
        ...describeOtherPlans(plan, day, stoppedSchedules),
      ].join('\n');
      if (
        !(await confirm({ title: messages.stopTitle(f.day(day, 'long')), message }, messages.stop))
      )
        return null;
      const removesManualDoses = manualDoses.length > 0 && (await askToRemoveDoses(manualDoses));
      if (removesManualDoses === null) return null;

      await stopPlan(store, { ...request, removesManualDoses });
      return messages.stopped;
    });
}
