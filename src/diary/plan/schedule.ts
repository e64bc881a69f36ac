import { getMedicine, type Measure, sumQuantities } from '../amounts/amount';
import type { Change, Dose, Medicine, RecordContext, Schedule } from '../model';
import {
  addDays,
  type Day,
  daysBetween,
  earlier,
  indexByDate,
  later,
  listDays,
  weekOf,
} from '../time/day';
import type { Now } from '../time/instant';
import { hasDose, isDue, newDose, unplanDoses, updated } from './dose';

export const MAX_CYCLE_LENGTH = 28;
export const WEEK = 7;

/** How far past today, and past any day being looked at, a plan's doses exist. */
export const DAYS_AHEAD = 90;

type Cycle = Pick<Schedule, 'startDate' | 'cycle'>;
export type Period = Pick<Schedule, 'startDate' | 'endDate'>;

function amountOn({ startDate, cycle }: Cycle, day: Day): number {
  const amount = cycle.at(daysBetween(startDate, day) % cycle.length);
  if (amount === undefined) throw new Error('A schedule has an empty cycle');
  return amount;
}

/** The same cycle, turned so that it starts on another day. */
export const cycleFrom = (schedule: Cycle, day: Day): number[] =>
  schedule.cycle.map((_, index) => amountOn(schedule, addDays(day, index)));

/** One turn of a plan, as it is shown: a week by weekday, any other from its next day on. */
export function planDays(plan: Cycle, today: Day, firstWeekday: number) {
  const next = later(today, plan.startDate);
  const from = plan.cycle.length === WEEK ? weekOf(next, firstWeekday).from : next;
  return cycleFrom(plan, from).map((amount, index) => ({ day: addDays(from, index), amount }));
}

const reaches = ({ endDate }: Period, day: Day) => endDate === null || endDate >= day;

export const covers = (period: Period, day: Day): boolean =>
  period.startDate <= day && reaches(period, day);

export const overlap = (a: Period, b: Period): boolean =>
  reaches(a, b.startDate) && reaches(b, a.startDate);

export type WeeklyTotal = Measure & { isAverage: boolean };

/** If weeks differ, because the cycle length does not divide 7, the average is rounded to 2 decimals. */
export function computeWeeklyTotal(plan: Medicine & Pick<Schedule, 'cycle'>): WeeklyTotal | null {
  const cycleTotal = sumQuantities(plan.cycle.map((amount) => ({ ...getMedicine(plan), amount })));
  if (!cycleTotal) return null;
  const isAverage = WEEK % plan.cycle.length !== 0;
  const value = Number(((cycleTotal.value * WEEK) / plan.cycle.length).toFixed(isAverage ? 2 : 8));
  return { value, unit: cycleTotal.unit, isAverage };
}

/** The schedule's dose for a day, keeping the identity and note of the record that is there. */
export function scheduledDose(
  schedule: Schedule,
  day: Day,
  there: Dose | undefined,
  context: RecordContext,
) {
  const amount = amountOn(schedule, day);
  const dose = there
    ? updated(there, { ...getMedicine(schedule), amount }, context.now)
    : newDose(day, schedule, amount, context);
  dose.scheduleId = schedule.id;
  return dose;
}

/** Fills the empty days after each schedule's last generated one. The oldest schedule goes first. */
export function extendSchedules(
  schedules: readonly Schedule[],
  existing: readonly Dose[],
  through: Day,
  context: RecordContext,
): Change {
  const days = indexByDate(existing);
  const doses: Dose[] = [];
  const extended = schedules.map((schedule) => {
    const to = earlier(schedule.endDate ?? through, through);
    for (const day of listDays({ from: addDays(schedule.generatedThrough, 1), to })) {
      if (hasDose(days.get(day))) continue;
      const dose = scheduledDose(schedule, day, days.get(day), context);
      days.set(day, dose);
      doses.push(dose);
    }
    return { ...schedule, generatedThrough: to };
  });
  return { schedules: extended, doses };
}

/** Ends schedules on the eve of a day. Those that had not begun by then go altogether. */
export function endSchedules(
  schedules: readonly Schedule[],
  from: Day,
): Required<Pick<Change, 'schedules' | 'removedSchedules'>> {
  const endDate = addDays(from, -1);
  return {
    removedSchedules: schedules.filter(({ startDate }) => startDate >= from).map(({ id }) => id),
    schedules: schedules
      .filter(({ startDate }) => startDate < from)
      .map((schedule) => ({
        ...schedule,
        endDate,
        generatedThrough: earlier(schedule.generatedThrough, endDate),
      })),
  };
}

export const unconfirmedOf = (schedules: readonly Schedule[], doses: readonly Dose[]): Dose[] =>
  doses.filter(
    (dose) => dose.outcome === 'unconfirmed' && schedules.some(({ id }) => id === dose.scheduleId),
  );

/** The schedules that reach a day, oldest first, and every record from that day on. */
export type PlanAhead = { schedules: readonly Schedule[]; doses: readonly Dose[] };

/** Also stops the newer overlapping schedules, which only fill the gaps of `schedule`. */
export function planStop(
  schedule: Schedule,
  from: Day,
  removesManualDoses: boolean,
  ahead: PlanAhead,
  now: Now,
) {
  const index = ahead.schedules.findIndex(({ id }) => id === schedule.id);
  const stopped = ahead.schedules.slice(index).filter((other) => overlap(other, schedule));
  const manualDoses = ahead.doses.filter((dose) => isDue(dose) && dose.scheduleId === null);
  const removedDoses = [
    ...unconfirmedOf(stopped, ahead.doses),
    ...(removesManualDoses ? manualDoses : []),
  ];
  const change: Change = { ...endSchedules(stopped, from), ...unplanDoses(removedDoses, now) };
  return { change, otherPlans: stopped.slice(1), manualDoses };
}

/** The schedule that gives today's dose, else the next to begin. */
export function currentPlan(schedules: readonly Schedule[], today: Day): Schedule | undefined {
  const coming = schedules.filter(({ startDate }) => startDate > today);
  return (
    schedules.find((schedule) => covers(schedule, today)) ??
    coming.sort((a, b) => daysBetween(b.startDate, a.startDate))[0]
  );
}

export function listLaterPlans(schedules: readonly Schedule[], today: Day): Schedule[] {
  const plan = currentPlan(schedules, today);
  return schedules.filter((other) => other !== plan && other.startDate > today);
}

/** The last day of the unbroken run of schedules that covers a day. Null if none does or it has no end. */
function plannedUntil(schedules: readonly Schedule[], day: Day): Day | null {
  const endDate = schedules.find((schedule) => covers(schedule, day))?.endDate;
  if (!endDate) return null;
  const next = addDays(endDate, 1);
  return schedules.some((other) => covers(other, next)) ? plannedUntil(schedules, next) : endDate;
}

/** The last day of a plan that ends within two days, or has ended, with no dose to follow it. */
export function planRunsOut({ schedules, doses }: PlanAhead, lastEnded: Day | null, today: Day) {
  const days = indexByDate(doses);
  if (!schedules.some((schedule) => covers(schedule, today))) {
    return hasDose(days.get(today)) ? null : lastEnded;
  }
  const last = plannedUntil(schedules, today);
  const soon = last !== null && daysBetween(today, last) <= 2;
  return soon && !hasDose(days.get(addDays(last, 1))) ? last : null;
}
