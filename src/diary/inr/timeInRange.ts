import type { Reading } from '../model';
import { groupByDate, type Span, toDayIndex } from '../time/day';
import type { RangePosition } from './reading';
import { listRangePeriods, type TargetRangeHistory } from './targetRange';

export const MAX_INTERPOLATED_DAYS = 56;

export type TimeInRange = {
  /** Unrounded. The three values sum to 100. */
  percentages: Record<RangePosition, number>;
  dayCount: number;
};

type Point = { dayIndex: number; value: number };

export const isInterpolated = (start: Point, end: Point): boolean =>
  end.dayIndex - start.dayIndex <= MAX_INTERPOLATED_DAYS;

export function averageByDay(readings: readonly Pick<Reading, 'date' | 'value'>[]): Point[] {
  const points = [...groupByDate(readings)].map(([date, dayReadings]) => ({
    dayIndex: toDayIndex(date),
    value: dayReadings.reduce((sum, { value }) => sum + value, 0) / dayReadings.length,
  }));
  return points.sort((a, b) => a.dayIndex - b.dayIndex);
}

function interpolateValue(start: Point, end: Point, dayIndex: number): number {
  return (
    start.value +
    ((end.value - start.value) * (dayIndex - start.dayIndex)) / (end.dayIndex - start.dayIndex)
  );
}

/** The fraction of a linear change of size `spread` that lies beyond a limit by up to `excess`. */
function computeFractionBeyond(excess: number, spread: number): number {
  if (excess <= 0) return 0;
  return excess >= spread ? 1 : excess / spread;
}

/**
 * Rosendaal's linear interpolation by calendar day, clipped to `span`. `readings` should include
 * those up to `MAX_INTERPOLATED_DAYS` outside `span`. Returns null if no interval qualifies.
 */
export function computeTimeInRange(
  readings: readonly Pick<Reading, 'date' | 'value'>[],
  rangeHistory: TargetRangeHistory,
  span?: Span,
): TimeInRange | null {
  const firstIndex = span ? toDayIndex(span.from) : -Infinity;
  const lastIndex = span ? toDayIndex(span.to) : Infinity;
  // A change of range cuts an interval at the first day of the new range.
  const ranges = listRangePeriods(rangeHistory).map((period) => ({
    ...period,
    startIndex: Math.max(toDayIndex(period.from), firstIndex),
    endIndex: Math.min(toDayIndex(period.to) + 1, lastIndex),
  }));
  const points = averageByDay(readings);
  let [dayCount, daysBelow, daysAbove] = [0, 0, 0];
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start || !isInterpolated(start, end)) return;
    for (const { targetLow, targetHigh, startIndex, endIndex } of ranges) {
      const from = Math.max(start.dayIndex, startIndex);
      const to = Math.min(end.dayIndex, endIndex);
      if (from >= to) continue;
      const fromValue = interpolateValue(start, end, from);
      const toValue = interpolateValue(start, end, to);
      const spread = Math.abs(toValue - fromValue);
      dayCount += to - from;
      daysBelow +=
        (to - from) * computeFractionBeyond(targetLow - Math.min(fromValue, toValue), spread);
      daysAbove +=
        (to - from) * computeFractionBeyond(Math.max(fromValue, toValue) - targetHigh, spread);
    }
  });
  if (dayCount === 0) return null;
  const low = (100 * daysBelow) / dayCount;
  const high = (100 * daysAbove) / dayCount;
  return {
    percentages: { low, in: (100 * (dayCount - daysBelow - daysAbove)) / dayCount, high },
    dayCount,
  };
}

/** Rounds to whole numbers that still sum to 100, by the largest remainder method. */
export function roundPercentages({ percentages }: TimeInRange): TimeInRange['percentages'] {
  const rounded = {
    low: Math.floor(percentages.low),
    in: Math.floor(percentages.in),
    high: Math.floor(percentages.high),
  };
  const getRemainder = (position: RangePosition) => percentages[position] - rounded[position];
  const positions: RangePosition[] = ['low', 'high', 'in'];
  positions.sort((a, b) => getRemainder(b) - getRemainder(a));
  const shortfall = 100 - rounded.low - rounded.in - rounded.high;
  for (const position of positions.slice(0, shortfall)) rounded[position]++;
  return rounded;
}
