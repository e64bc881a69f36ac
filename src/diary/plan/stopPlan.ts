import { applyChange, mergeChanges } from '../change';
import type { DayRecords } from '../model';
import type { Day } from '../time/day';
import type { Now } from '../time/instant';
import { reachesDay } from '../time/period';
import { assertValid } from '../validation';
import { clearDays } from './overrides';
import { removePeriod } from './schedule';

export type StopRequest = {
  scheduleId: string;
  /** The first day without the plan. */
  from: Day;
  removesManualDoses: boolean;
};

/** Ends every segment of the schedule's plan. `records` must hold everything from `from` on. */
export function reviewStop(
  { scheduleId, from, removesManualDoses }: StopRequest,
  records: DayRecords,
  now: Now,
) {
  const schedule = records.schedules.find(({ id }) => id === scheduleId);
  assertValid(schedule && reachesDay(schedule, from), 'noPlan');
  const segments = records.schedules.filter(({ planId }) => planId === schedule.planId);
  const { change, removedParts } = removePeriod(segments, { startDate: from, endDate: null });
  const manualDoses = records.overrides.filter(({ date, amount }) => date >= from && amount);
  const remainingSchedules = applyChange(records, change).schedules;
  const manualChange = removesManualDoses ? clearDays(manualDoses, remainingSchedules, now) : {};
  return {
    change: mergeChanges([change, manualChange]),
    stoppedSchedules: removedParts,
    manualDoses,
  };
}
