import type { DayOverride, Schedule } from '../../diary/model';
import { groupPlans, type Plan } from '../../diary/plan/plan';
import { addDays, type Day, getLaterDay } from '../../diary/time/day';
import { hasOverlap } from '../../diary/time/period';
import { previewStop, stopPlan } from '../../store/plan/schedules';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/inputs/usePicker';
import { useAppState, useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useStopPlan() {
  const { t, f } = useLocalization();
  const messages = t.plan;
  const profile = useProfile();
  const today = useToday();
  const schedules = useAppState(({ overview }) => overview.schedules);
  const { pickDay } = usePicker();
  const { askChoice, askConfirmation } = useDialogs();
  const runAction = useAction();

  function askToRemoveDoses(doses: DayOverride[]) {
    const message = doses.map((dose) => f.describeOverride(dose, profile)).join('\n');
    return askChoice({ title: messages.remainingDoses, message }, [
      { label: messages.removeRemaining, value: true },
      { label: messages.keepRemaining, value: false },
    ]);
  }

  function describeOtherPlans(plan: Plan, stopDay: Day, stoppedSchedules: Schedule[]): string[] {
    const otherPlans = groupPlans(schedules).filter((other) => !hasOverlap(other, plan));
    return otherPlans.flatMap((other) => {
      if (other.endDate === addDays(stopDay, -1))
        return t.planWording.earlierPlanEnds(f.formatDay(other.endDate, 'long'));
      if (other.startDate < stopDay) return [];
      const isStopped = stoppedSchedules.some((schedule) => hasOverlap(schedule, other));
      return t.common.labelled(
        isStopped ? messages.alsoStops : t.planWording.laterPlanStays,
        f.formatPlanPeriod(other),
      );
    });
  }

  return (plan: Plan) =>
    runAction(async (store) => {
      const from = getLaterDay(today, plan.startDate);
      const day = await pickDay(messages.stopFrom, from, { from, to: plan.endDate ?? undefined });
      if (!day) return null;

      const request = { scheduleId: plan.id, from: day };
      const { stoppedSchedules, manualDoses } = await previewStop(store, request);
      const message = [
        messages.stopMessage,
        ...describeOtherPlans(plan, day, stoppedSchedules),
      ].join('\n');
      if (
        !(await askConfirmation(
          { title: messages.stopTitle(f.formatDay(day, 'long')), message },
          messages.stop,
        ))
      )
        return null;
      const removesManualDoses = manualDoses.length > 0 && (await askToRemoveDoses(manualDoses));
      if (removesManualDoses === null) return null;

      await stopPlan(store, { ...request, removesManualDoses });
      return messages.stopped;
    });
}
