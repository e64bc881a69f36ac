import { sumQuantities } from '../amounts/amount';
import { type ShownMeasure, showTotal } from '../amounts/shownAmount';
import type { Quantity, Schedule } from '../model';
import { addDays, type Day, getEarlierDay, listDays, type Span } from '../time/day';
import { hasOverlap, toPeriod, toSpan } from '../time/period';
import { findScheduledQuantity, groupPlans } from './plan';
import { DAYS_PER_WEEK } from './schedule';

export type ComparedDay = { day: Day; previous: Quantity | null; next: Quantity | null };

export type Comparison = {
  /** 'daily' and 'weekly' compare two repeating patterns, and 'dated' compares the days of `span`. */
  kind: 'daily' | 'weekly' | 'dated';
  span: Span;
  days: ComparedDay[];
  previousTotal: ShownMeasure | null;
  nextTotal: ShownMeasure | null;
};

function compareSpan(
  span: Span,
  previousSchedules: readonly Schedule[],
  nextSchedules: readonly Schedule[],
): Comparison {
  const days = listDays(span).map((day) => ({
    day,
    previous: findScheduledQuantity(previousSchedules, day),
    next: findScheduledQuantity(nextSchedules, day),
  }));
  const [medicine] = nextSchedules;
  const previousQuantities = days.flatMap(({ previous }) => previous ?? []);
  return {
    kind: 'dated',
    span,
    days,
    previousTotal: medicine ? showTotal(previousQuantities, medicine) : null,
    nextTotal: sumQuantities(days.flatMap(({ next }) => next ?? [])),
  };
}

function comparePattern(pattern: Schedule, previousSchedules: readonly Schedule[]): Comparison {
  const from = pattern.startDate;
  const lastDay = addDays(from, Math.max(pattern.cycle.length, DAYS_PER_WEEK) - 1);
  const span = { from, to: getEarlierDay(lastDay, toSpan(pattern).to) };
  const previousPatterns = groupPlans(previousSchedules).map((plan) => plan.pattern);
  const overlapped = previousSchedules.filter((schedule) => hasOverlap(schedule, toPeriod(span)));
  const compared = [...overlapped, pattern];
  const areWeeksComparable =
    span.to === lastDay &&
    overlapped.every(
      (schedule) => previousPatterns.includes(schedule) && schedule.startDate <= from,
    ) &&
    compared.every(({ cycle }) => DAYS_PER_WEEK % cycle.length === 0);
  if (!areWeeksComparable) return compareSpan(span, overlapped, [pattern]);

  const isDaily = compared.every(({ cycle }) => new Set(cycle).size === 1);
  // The whole previous week is compared, even if that plan has fewer days left.
  const extended = overlapped.map((schedule) => ({ ...schedule, endDate: null }));
  const comparison = compareSpan(span, extended, [pattern]);
  return { ...comparison, kind: isDaily ? 'daily' : 'weekly' };
}

/** Compares a draft's `segments` with `previousSchedules`: its dated days by week, then its pattern. */
export function compareSchedules(
  segments: readonly Schedule[],
  previousSchedules: readonly Schedule[],
) {
  const { pattern, firstDays = [] } = groupPlans(segments)[0] ?? {};
  const datedDays = firstDays.map(({ date }) => date);
  const datedWeeks = datedDays
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map((from) => ({
      from,
      to: getEarlierDay(addDays(from, DAYS_PER_WEEK - 1), datedDays.at(-1) ?? from),
    }))
    .map((span) => compareSpan(span, previousSchedules, segments));
  return { datedWeeks, pattern: pattern && comparePattern(pattern, previousSchedules) };
}
