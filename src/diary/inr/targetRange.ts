import type { FormerTargetRange, Inr, TargetRange } from '../model';
import { addDays, type Day, getEarlierDay, MAX_DAY, MIN_DAY, type Span } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';
import { getRangePosition, type RangePosition } from './reading';

/** The latest range, and any before it in date order. */
export type TargetRangeHistory = TargetRange & { formerRanges?: FormerTargetRange[] };

/** The first period starts on `MIN_DAY`, and the last ends on `MAX_DAY`. */
export type TargetRangePeriod = TargetRange & Span;

const pickLimits = ({ targetLow, targetHigh }: TargetRange): TargetRange => ({
  targetLow,
  targetHigh,
});

export const isSameRange = (a: TargetRange, b: TargetRange): boolean =>
  a.targetLow === b.targetLow && a.targetHigh === b.targetHigh;

export const getTargetRange = (history: TargetRangeHistory, day: Day): TargetRange =>
  history.formerRanges?.find(({ lastDay }) => day <= lastDay) ?? history;

/** Judges `reading` by the range of its own day. */
export const getReadingPosition = (
  reading: Inr & { date: Day },
  history: TargetRangeHistory,
): RangePosition => getRangePosition(reading, getTargetRange(history, reading.date));

const getDayAfter = (former: FormerTargetRange | undefined) =>
  former ? addDays(former.lastDay, 1) : MIN_DAY;

export const getLatestRangePeriod = (history: TargetRangeHistory): TargetRangePeriod => ({
  ...pickLimits(history),
  from: getDayAfter(history.formerRanges?.at(-1)),
  to: MAX_DAY,
});

export function listRangePeriods(history: TargetRangeHistory): TargetRangePeriod[] {
  const { formerRanges = [] } = history;
  const formerPeriods = formerRanges.map((former, index) => ({
    ...pickLimits(former),
    from: getDayAfter(formerRanges[index - 1]),
    to: former.lastDay,
  }));
  return [...formerPeriods, getLatestRangePeriod(history)];
}

/** Each period starts after the one before it, the last gets no end, and equal neighbours merge. */
function joinPeriods(
  periods: readonly Omit<TargetRangePeriod, 'from'>[],
): Required<TargetRangeHistory> {
  const distinctPeriods = periods.filter((period, index) => {
    const nextPeriod = periods[index + 1];
    return !nextPeriod || !isSameRange(period, nextPeriod);
  });
  const latestPeriod = distinctPeriods.pop();
  if (!latestPeriod) throw new Error('periods is empty');
  return {
    ...pickLimits(latestPeriod),
    formerRanges: distinctPeriods.map((period) => ({ ...pickLimits(period), lastDay: period.to })),
  };
}

/** Returns only the ranges that held within `span`. */
export const clipRangeHistory = (history: TargetRangeHistory, span: Span): TargetRangeHistory => ({
  ...pickLimits(getTargetRange(history, span.to)),
  formerRanges: history.formerRanges?.filter(
    ({ lastDay }) => lastDay >= span.from && lastDay < span.to,
  ),
});

/** A null `from` corrects every day, and so removes the former ranges. */
export type TargetRangeEdit = TargetRange & { from: Day | null };

export function editRangeHistory(
  history: TargetRangeHistory,
  { from, ...range }: TargetRangeEdit,
  today: Day,
) {
  const latestPeriod = { ...range, to: MAX_DAY };
  if (from === null) return joinPeriods([latestPeriod]);
  assertSupportedDay(from, today);
  // The profile's range is shown as today's, so it cannot start later.
  assertValid(from <= today, 'futureTime');
  const earlierPeriods = listRangePeriods(history)
    .filter((period) => period.from < from)
    .map((period) => ({ ...period, to: getEarlierDay(period.to, addDays(from, -1)) }));
  return joinPeriods([...earlierPeriods, latestPeriod]);
}

/** The range that takes over the days of a removed period: the previous one, or else the next. */
export function findReplacementRange(history: TargetRangeHistory, { from, to }: Span): TargetRange {
  return getTargetRange(history, from === MIN_DAY ? addDays(to, 1) : addDays(from, -1));
}

export function removeRangePeriod(history: TargetRangeHistory, removed: Span) {
  const limits = pickLimits(findReplacementRange(history, removed));
  return joinPeriods(
    listRangePeriods(history).map((period) =>
      period.from === removed.from ? { ...period, ...limits } : period,
    ),
  );
}
