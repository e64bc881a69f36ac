import { isUsableWith } from '../amounts/amount';
import type { Change, DayRecords, Medicine, RuleContext } from '../model';
import { addDays, type Day, getEarlierDay, listDays, MAX_DAY } from '../time/day';
import { findCoveringPeriod, reachesDay, toPeriod } from '../time/period';
import { assertValid } from '../validation';
import { hasDose } from './dose';
import { groupPlans, type Plan } from './plan';
import { createDayResolver } from './resolveDay';
import { rotateCycle } from './schedule';

export type PlanShortfall = {
  plan: Plan;
  lastDay: Day;
  /** False for a plan that does not repeat, or is for former tablets. */
  canContinue: boolean;
  /** The check's date or the eve of a later plan, whichever is first. Null if there is neither. */
  continuedEndDate: Day | null;
};

/** Finds the plan that leaves a day without a dose by `checkDate`, or by tomorrow if that is null. */
export function findPlanShortfall(
  records: DayRecords,
  checkDate: Day | null,
  medicine: Medicine,
  today: Day,
): PlanShortfall | null {
  const resolveDose = createDayResolver(records);
  const emptyDay = listDays({ from: today, to: checkDate ?? addDays(today, 1) }).find(
    (day) => !findCoveringPeriod(records.schedules, day) && !hasDose(resolveDose(day)),
  );
  if (!emptyDay) return null;
  const plans = groupPlans(records.schedules);
  const plan = plans.findLast(({ startDate }) => startDate < emptyDay);
  if (!plan?.endDate) return null;

  const laterPlan = plans.find(({ startDate }) => startDate > emptyDay);
  const to = getEarlierDay(
    checkDate ?? MAX_DAY,
    laterPlan ? addDays(laterPlan.startDate, -1) : MAX_DAY,
  );
  return {
    plan,
    lastDay: plan.endDate,
    canContinue: plan.pattern !== undefined && isUsableWith(plan, medicine),
    continuedEndDate: toPeriod({ from: today, to }).endDate,
  };
}

/** The cycle stays in step. Past days after the plan's end stay empty. */
export function continuePlan(shortfall: PlanShortfall | null, { now, newId }: RuleContext): Change {
  const segment = shortfall?.plan.segments.at(-1);
  assertValid(segment && shortfall?.canContinue, 'noPlan');
  const continued = { ...segment, endDate: shortfall.continuedEndDate };
  if (reachesDay(segment, addDays(now.day, -1))) return { schedules: [continued] };
  const id = newId();
  const cycle = rotateCycle(segment, now.day);
  return {
    schedules: [
      { ...continued, id, planId: id, startDate: now.day, cycle, createdAt: now.instant },
    ],
  };
}
