import { isSameQuantity } from '../amounts/amount';
import type { DayRecords, Dose } from '../model';
import { addDays, type Day, daysBetween, getLaterDay, type Span } from '../time/day';
import { findCoveringPeriod, reachesDay, toSpan } from '../time/period';
import { getActualQuantity, getPlannedQuantity } from './dose';
import {
  type DatedQuantity,
  findScheduledQuantity,
  groupPlans,
  groupQuantityRuns,
  type Plan,
  type QuantityRun,
} from './plan';
import { createEmptyDayFinder } from './planEnd';
import { createDayResolver, findNextDueDose } from './resolveDay';
import { DAYS_PER_WEEK } from './schedule';

/** Days on which the plans alone do not say what to take. */
export type PlanException =
  | ({ kind: 'pause'; reason: string | null } & Span)
  | ({ kind: 'edited' } & QuantityRun)
  | { kind: 'answered'; from: Day; dose: Dose }
  /** After a plan and any pause that follows it, there is no dose until `nextDoseDate`, if ever. */
  | { kind: 'gap'; from: Day; nextDoseDate: Day | null };

/** What the patient will take from `today` on. */
export type PlanOutlook = {
  today: Day;
  /** In date order. The first may not have begun. */
  plans: Plan[];
  exceptions: PlanException[];
  resolveDay: (day: Day) => Dose | undefined;
};

function differsFromPlan({ date, quantity }: DatedQuantity, { schedules }: DayRecords): boolean {
  const scheduled = findScheduledQuantity(schedules, date);
  if (!scheduled) return quantity !== null;
  return !quantity || !isSameQuantity(quantity, scheduled);
}

function listExceptions(
  records: DayRecords,
  { today, plans, resolveDay }: Omit<PlanOutlook, 'exceptions'>,
): PlanException[] {
  const isPaused = (day: Day) => findCoveringPeriod(records.pauses, day) !== undefined;
  const pauses = records.pauses.filter((pause) => reachesDay(pause, today));
  const editedDays = records.overrides
    .filter(({ date }) => date >= today && !isPaused(date) && resolveDay(date)?.source !== 'intake')
    .map((override) => ({ date: override.date, quantity: getPlannedQuantity(override) }))
    .filter((day) => differsFromPlan(day, records));
  const answeredDoses = records.intakes
    .filter(({ date }) => date >= today)
    .flatMap(({ date }) => resolveDay(date) ?? [])
    .filter(
      (dose) =>
        isPaused(dose.date) ||
        differsFromPlan({ date: dose.date, quantity: getActualQuantity(dose) }, records),
    );
  const findEmptyDay = createEmptyDayFinder(records);
  const gapStarts = plans.flatMap(
    ({ endDate }) => (endDate && findEmptyDay(addDays(endDate, 1))) ?? [],
  );

  return [
    ...answeredDoses.map((dose): PlanException => ({ kind: 'answered', from: dose.date, dose })),
    ...gapStarts.map((from): PlanException => ({
      kind: 'gap',
      from,
      nextDoseDate: findNextDueDose(records, from)?.date ?? null,
    })),
    ...pauses.map((pause): PlanException => ({
      kind: 'pause',
      ...toSpan(pause),
      reason: pause.reason,
    })),
    ...groupQuantityRuns(editedDays).map((run): PlanException => ({ kind: 'edited', ...run })),
  ].sort((a, b) => daysBetween(b.from, a.from));
}

/** `records` must hold everything from `today` on. */
export function buildPlanOutlook(records: DayRecords, today: Day): PlanOutlook {
  const resolveDay = createDayResolver(records);

  // The wording of a plan names these dates, so it must give their real amounts.
  function resolveQuantity({ date }: DatedQuantity): DatedQuantity {
    const dose = resolveDay(date);
    return { date, quantity: dose ? getActualQuantity(dose) : null };
  }

  const schedules = records.schedules.filter((schedule) => reachesDay(schedule, today));
  const plans = groupPlans(schedules).map((plan) => ({
    ...plan,
    firstDays: plan.firstDays.filter(({ date }) => date >= today).map(resolveQuantity),
  }));
  const outlook = { today, plans, resolveDay };
  return { ...outlook, exceptions: listExceptions(records, outlook) };
}

/** Whole weeks from the plan's next day, enough to hold its first days and one cycle. */
export function getPlanPreviewSpan({ startDate, firstDays, pattern }: Plan, today: Day): Span {
  const from = getLaterDay(today, startDate);
  const weekCount = Math.ceil((firstDays.length + (pattern?.cycle.length ?? 0)) / DAYS_PER_WEEK);
  return { from, to: addDays(from, weekCount * DAYS_PER_WEEK - 1) };
}
