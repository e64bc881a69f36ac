import { listLaterSchedules } from '../../diary/plan/schedule';
import { readUpcomingPauses } from '../../store/plan/pause';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useAppState, useToday } from '../state/store';
import { useQuery } from '../state/useQuery';

/** Names the upcoming pauses and plans, on whose days the current plan's amounts do not apply. */
export function PlanExceptions() {
  const { f } = useLocalization();
  const schedules = useAppState(({ overview }) => overview.schedules);
  const { data: pauses = [], failure } = useQuery(readUpcomingPauses, undefined);
  const lines = f.describePlanExceptions(pauses, listLaterSchedules(schedules, useToday()));
  return lines.length > 0 ? <Notice attention message={lines.join('\n')} /> : failure;
}
