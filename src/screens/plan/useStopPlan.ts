import type { DayOverride } from '../../diary/model';
import { groupPlans, type Plan } from '../../diary/plan/plan';
import { later } from '../../diary/time/day';
import { hasOverlap } from '../../diary/time/period';
import { previewStop, stopPlan } from '../../store/plan/schedules';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/usePicker';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useStopPlan() {
  const { t, f } = useLocalization();
  const messages = t.plan;
  const profile = useProfile();
  const today = useToday();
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

  return (plan: Plan) =>
    runAction(async (store) => {
      const from = later(today, plan.startDate);
      const day = await pickDay(messages.stopFrom, from, { from, to: plan.endDate ?? undefined });
      if (!day) return null;

      const request = { scheduleId: plan.id, from: day };
      const { stoppedSchedules, manualDoses } = await previewStop(store, request);
      const otherPlanLines = groupPlans(stoppedSchedules)
        .filter((other) => !hasOverlap(other, plan))
        .map((other) => t.common.labelled(messages.alsoStops, f.planPeriod(other)));
      const message = [messages.stopMessage, ...otherPlanLines].join('\n');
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
