import { getMedicine, type Measure, sumQuantities } from '../amounts/amount';
import { mergeChanges } from '../change';
import { deriveId } from '../ids';
import type { Change, Medicine, Period, Quantity, Schedule } from '../model';
import { type Day, daysBetween } from '../time/day';
import { hasOverlap, intersectPeriods, subtractPeriods } from '../time/period';

export const MAX_CYCLE_LENGTH = 28;
export const DAYS_PER_WEEK = 7;

type Cycle = Pick<Schedule, 'startDate' | 'cycle'>;

/** Negative before `startDate`, where it counts from the end of `cycle`. */
const getCycleIndex = ({ startDate, cycle }: Cycle, day: Day) =>
  daysBetween(startDate, day) % cycle.length;

export function getCycleAmount(schedule: Cycle, day: Day): number {
  const amount = schedule.cycle.at(getCycleIndex(schedule, day));
  if (amount === undefined) throw new Error(`cycle is empty for startDate ${schedule.startDate}`);
  return amount;
}

/** Returns the cycle rotated so that its first amount is that of `day`. */
export function rotateCycle(schedule: Cycle, day: Day): number[] {
  const index = getCycleIndex(schedule, day);
  return schedule.cycle.slice(index).concat(schedule.cycle.slice(0, index));
}

export const listCycleQuantities = (schedule: Medicine & Pick<Schedule, 'cycle'>): Quantity[] =>
  schedule.cycle.map((amount) => ({ ...getMedicine(schedule), amount }));

export type WeeklyTotal = Measure & { isAverage: boolean };

/** If weeks differ, because the cycle length does not divide 7, the average is rounded to 2 decimals. */
export function computeWeeklyTotal(plan: Medicine & Pick<Schedule, 'cycle'>): WeeklyTotal | null {
  const cycleTotal = sumQuantities(listCycleQuantities(plan));
  if (!cycleTotal) return null;
  const isAverage = DAYS_PER_WEEK % plan.cycle.length !== 0;
  const value = Number(
    ((cycleTotal.value * DAYS_PER_WEEK) / plan.cycle.length).toFixed(isAverage ? 2 : 8),
  );
  return { value, unit: cycleTotal.unit, isAverage };
}

/** Returns the part of `schedule` within `period`, with every date's amount unchanged. */
function clipSchedule(schedule: Schedule, period: Period): Schedule {
  const clipped = intersectPeriods(schedule, period);
  return { ...schedule, ...clipped, cycle: rotateCycle(schedule, clipped.startDate) };
}

/** Returns the parts of `schedule` outside `sortedPeriods`. The first part keeps the id. */
export const subtractFromSchedule = (
  schedule: Schedule,
  sortedPeriods: readonly Period[],
): Schedule[] =>
  subtractPeriods(schedule, sortedPeriods).map((gap, index) => ({
    ...clipSchedule(schedule, gap),
    id: index === 0 ? schedule.id : deriveId(schedule.id, gap.startDate),
  }));

/** Removes `period` from `schedules`, and returns the removed parts with the change. */
export function removePeriod(schedules: readonly Schedule[], period: Period) {
  const affected = schedules.filter((schedule) => hasOverlap(schedule, period));
  const change: Change = {
    removedSchedules: affected.map(({ id }) => id),
    schedules: affected.flatMap((schedule) => subtractFromSchedule(schedule, [period])),
  };
  return { change, removedParts: affected.map((schedule) => clipSchedule(schedule, period)) };
}

/** Splits `schedules` at `firstDay`, and sets the result of `getFields` on the parts from that day. */
export function updateSchedulesFrom(
  schedules: readonly Schedule[],
  firstDay: Day,
  getFields: (schedule: Schedule) => Partial<Schedule>,
): Change {
  const { change, removedParts } = removePeriod(schedules, { startDate: firstDay, endDate: null });
  const updatedParts = removedParts.map((part) => ({
    ...part,
    ...getFields(part),
    id: deriveId(part.id, part.startDate),
  }));
  return mergeChanges([change, { schedules: updatedParts }]);
}
