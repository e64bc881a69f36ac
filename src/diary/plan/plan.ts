import { getMedicine, isSameQuantity } from '../amounts/amount';
import { showUpcomingQuantity } from '../amounts/shownAmount';
import type { Medicine, Period, Quantity, Schedule } from '../model';
import { addDays, type Day, daysBetween, listDays, type Span } from '../time/day';
import { findCoveringPeriod, toSpan } from '../time/period';
import {
  computeWeeklyTotal,
  DAYS_PER_WEEK,
  getCycleAmount,
  listCycleQuantities,
  type WeeklyTotal,
} from './schedule';

/** A null `quantity` is a day with no dose. */
export type DatedQuantity = { date: Day; quantity: Quantity | null };

/** The consecutive segments of one save, which the patient sees as one plan. */
export type Plan = Medicine &
  Period & {
    /** The id of the first segment. */
    id: string;
    segments: [Schedule, ...Schedule[]];
    /** The days with their own amounts: those before `pattern`, or all days of a plan without one. */
    firstDays: DatedQuantity[];
    /** The segment whose cycle repeats. */
    pattern: Schedule | undefined;
  };

export const getScheduledQuantity = (schedule: Schedule, day: Day): Quantity => ({
  ...getMedicine(schedule),
  amount: getCycleAmount(schedule, day),
});

export function findScheduledQuantity(schedules: readonly Schedule[], day: Day): Quantity | null {
  const schedule = findCoveringPeriod(schedules, day);
  return schedule ? getScheduledQuantity(schedule, day) : null;
}

const countDays = (period: Period) => daysBetween(period.startDate, toSpan(period).to) + 1;

const isRepeating = (segment: Schedule) => countDays(segment) > segment.cycle.length;

function createPlan(segments: Plan['segments']): Plan {
  const [firstSegment] = segments;
  const lastSegment = segments.at(-1) ?? firstSegment;
  const isSingleWeek = segments.length === 1 && firstSegment.cycle.length === DAYS_PER_WEEK;
  const isPattern = (segment: Schedule) =>
    isSingleWeek ? countDays(segment) >= DAYS_PER_WEEK : isRepeating(segment);
  const patternIndex = segments.findIndex(isPattern);
  const datedSegments = patternIndex === -1 ? segments : segments.slice(0, patternIndex);
  return {
    ...getMedicine(lastSegment),
    id: firstSegment.id,
    startDate: firstSegment.startDate,
    endDate: lastSegment.endDate,
    segments,
    firstDays: datedSegments.flatMap((segment) =>
      listDays(toSpan(segment)).map((date) => ({
        date,
        quantity: getScheduledQuantity(segment, date),
      })),
    ),
    // New tablets split a pattern in mg into segments with the same amounts.
    pattern: segments.findLast(isPattern),
  };
}

/** True if `next` has the amounts that `pattern` would give if it went on. */
const continuesPattern = (next: Schedule, pattern: Schedule) =>
  next.cycle.length === pattern.cycle.length &&
  next.cycle.every((_, index) => {
    const day = addDays(next.startDate, index);
    return isSameQuantity(getScheduledQuantity(next, day), getScheduledQuantity(pattern, day));
  });

/**
 * A plan that another one interrupts is returned once for each of its periods. So is an imported
 * one whose amounts change after a pattern, because the wording of a plan ends with its pattern.
 */
export function groupPlans(sortedSchedules: readonly Schedule[]): Plan[] {
  const groups: Plan['segments'][] = [];
  for (const schedule of sortedSchedules) {
    const group = groups.at(-1);
    const pattern = group?.find(isRepeating);
    const isContinuation =
      group?.[0].planId === schedule.planId &&
      group.at(-1)?.endDate === addDays(schedule.startDate, -1) &&
      (!pattern || continuesPattern(schedule, pattern));
    if (isContinuation) group.push(schedule);
    else groups.push([schedule]);
  }
  return groups.map(createPlan);
}

/** Returns null unless the plan has a pattern that lasts a week. */
export const computePlanWeeklyTotal = ({ pattern }: Plan): WeeklyTotal | null =>
  pattern && countDays(pattern) >= DAYS_PER_WEEK ? computeWeeklyTotal(pattern) : null;

/** True if `plan` has doses of other tablets than `current`, of which no figure is safe to show. */
export const isOutdatedPlan = ({ segments }: Plan, current: Medicine): boolean =>
  segments
    .flatMap(listCycleQuantities)
    .some((quantity) => showUpcomingQuantity(quantity, current).outdated);

/** An outdated plan has no total, from which its daily amount could be worked out. */
export const showPlanWeeklyTotal = (plan: Plan, current: Medicine): WeeklyTotal | null =>
  isOutdatedPlan(plan, current) ? null : computePlanWeeklyTotal(plan);

export type QuantityRun = Span & Pick<DatedQuantity, 'quantity'>;

/** Joins consecutive days that have the same quantity. */
export function groupQuantityRuns(sortedDays: readonly DatedQuantity[]): QuantityRun[] {
  const runs: QuantityRun[] = [];
  for (const { date, quantity } of sortedDays) {
    const run = runs.at(-1);
    const isContinuation =
      run?.to === addDays(date, -1) &&
      (run.quantity && quantity
        ? isSameQuantity(run.quantity, quantity)
        : run.quantity === quantity);
    if (isContinuation) run.to = date;
    else runs.push({ from: date, to: date, quantity });
  }
  return runs;
}

/** Returns the shortest cycle that gives every day the same amount as `cycle`. */
export function reduceCycle(cycle: readonly number[]): number[] {
  const repeatsAfter = (length: number) =>
    cycle.length % length === 0 && cycle.every((amount, index) => amount === cycle[index % length]);
  return cycle.slice(0, cycle.findIndex((_, index) => repeatsAfter(index + 1)) + 1);
}
