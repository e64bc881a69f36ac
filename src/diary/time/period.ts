import type { Period } from '../model';
import { addDays, type Day, getEarlierDay, getLaterDay, MAX_DAY, type Span } from './day';

export const toSpan = ({ startDate, endDate }: Period): Span => ({
  from: startDate,
  to: endDate ?? MAX_DAY,
});

export const toPeriod = ({ from, to }: Span): Period => ({
  startDate: from,
  endDate: to === MAX_DAY ? null : to,
});

export const reachesDay = ({ endDate }: Period, day: Day): boolean =>
  endDate === null || endDate >= day;

export const coversDay = (period: Period, day: Day): boolean =>
  period.startDate <= day && reachesDay(period, day);

export const hasOverlap = (a: Period, b: Period): boolean =>
  reachesDay(a, b.startDate) && reachesDay(b, a.startDate);

export const compareByStartDate = (a: Period, b: Period): number =>
  a.startDate > b.startDate ? 1 : a.startDate < b.startDate ? -1 : 0;

/** `a` and `b` must overlap. */
export const intersectPeriods = (a: Period, b: Period): Period =>
  toPeriod({
    from: getLaterDay(a.startDate, b.startDate),
    to: getEarlierDay(toSpan(a).to, toSpan(b).to),
  });

/** A binary search. `sortedPeriods` must be sorted by `startDate`. */
function countPeriodsStartedBy(sortedPeriods: readonly Period[], day: Day): number {
  let low = 0;
  let high = sortedPeriods.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedPeriods[middle] as Period).startDate <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `sortedPeriods` must be sorted and must not overlap. */
export function findCoveringPeriod<Item extends Period>(
  sortedPeriods: readonly Item[],
  day: Day,
): Item | undefined {
  if (sortedPeriods.length === 0) return undefined;
  const period = sortedPeriods[countPeriodsStartedBy(sortedPeriods, day) - 1];
  return period && reachesDay(period, day) ? period : undefined;
}

/** Merges `period` into `union`, which stays sorted and disjoint. Returns what it overlapped. */
export function addToUnion(union: Period[], period: Period): Period[] {
  const { from, to } = toSpan(period);
  const startedCount = countPeriodsStartedBy(union, from);
  const firstIndex = findCoveringPeriod(union, from) ? startedCount - 1 : startedCount;
  const overlapped = union.slice(firstIndex, countPeriodsStartedBy(union, to));
  const merged = toPeriod({
    from: getEarlierDay(from, overlapped[0]?.startDate ?? from),
    to: getLaterDay(to, toSpan(overlapped.at(-1) ?? period).to),
  });
  union.splice(firstIndex, overlapped.length, merged);
  return overlapped;
}

/** Returns the parts of `period` outside `sortedPeriods`, which must not overlap each other. */
export function subtractPeriods(period: Period, sortedPeriods: readonly Period[]): Period[] {
  const gaps: Period[] = [];
  let { startDate } = period;
  for (const other of sortedPeriods) {
    if (!hasOverlap(other, period)) continue;
    if (other.startDate > startDate)
      gaps.push({ startDate, endDate: addDays(other.startDate, -1) });
    if (other.endDate === null) return gaps;
    startDate = addDays(other.endDate, 1);
  }
  return reachesDay(period, startDate) ? [...gaps, { startDate, endDate: period.endDate }] : gaps;
}
