import { listLaterPlans } from '../../diary/schedule';
import { readUpcomingPauses } from '../../store/pause';
import { useWording } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useAppState, useToday } from './store';
import { useQuery } from './useQuery';

/** Names the upcoming pauses and plans, on whose days the current plan's amounts do not apply. */
export function PlanExceptions() {
  const { f } = useWording();
  const schedules = useAppState(({ overview }) => overview.schedules);
  const { data: pauses = [], failure } = useQuery(readUpcomingPauses, undefined);
  const lines = f.describePlanExceptions(pauses, listLaterPlans(schedules, useToday()));
  return lines.length > 0 ? <Notice attention message={lines.join('\n')} /> : failure;
}
