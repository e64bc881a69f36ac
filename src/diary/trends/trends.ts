import { AMOUNT_SCALE, getMilligrams, hasSameTablets, isComparable } from '../amounts/amount';
import { getReadingPosition, type TargetRangeHistory } from '../inr/targetRange';
import { computeTimeInRange, type TimeInRange } from '../inr/timeInRange';
import type { Medicine, Period, Reading, Unit } from '../model';
import type { AmountRun } from '../plan/amountRuns';
import { isSameSubstance } from '../tablets/drugs';
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  getEarlierDay,
  getLaterDay,
  getWeekSpan,
  isWithin,
  type Span,
} from '../time/day';
import { addToUnion, intersectPeriods, toPeriod, toSpan } from '../time/period';

const MIN_CHART_DAY_COUNT = 7;
const MAX_DAILY_SPAN_DAYS = 100;
const MAX_WEEKLY_SPAN_DAYS = 550;

export type Grouping = 'day' | 'week' | 'month';

/** The doses of one medicine within one day, week or month. */
export type DoseAggregate = Medicine & {
  bucketStart: Day;
  /** The last date with an amount above 0, if any. */
  lastDoseDate: Day | null;
  /** Includes Skips and doses not taken. */
  dayCount: number;
  takenSum: number;
  unconfirmedSum: number;
  takenCount: number;
  /** Taken, not taken or missed. A dose that is still planned is not counted. */
  dueCount: number;
  differentAmountCount: number;
};

/** Amounts are daily averages in `Trends.doseUnit`. */
export type DoseBar = {
  start: Day;
  taken: number;
  unconfirmed: number;
  hasDifferentAmount: boolean;
};

export type Trends = {
  span: Span;
  /** The ranges that held within `span`. */
  range: TargetRangeHistory;
  grouping: Grouping;
  bars: DoseBar[];
  doseUnit: Unit;
  /** The bars count tablets that the patient no longer has. */
  isFormerTablets: boolean;
  /** The drug of `bars`. */
  doseDrug: string | null;
  /** Each substance with a dose within `span`, latest first. */
  drugs: { drug: string; lastDoseDate: Day }[];
  /** The days that have a note. */
  noteSpans: Span[];
  /** Doses through this date are not comparable with the later ones, so they have no bars. */
  incomparableThrough: Day | null;
  readings: Reading[];
  inRangeCount: number;
  timeInRange: TimeInRange | null;
  takenCount: number;
  dueCount: number;
};

export function selectGrouping({ from, to }: Span): Grouping {
  const dayCount = daysBetween(from, to);
  if (dayCount <= MAX_DAILY_SPAN_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_SPAN_DAYS ? 'week' : 'month';
}

export type AggregateOptions = { grouping: Grouping; firstWeekday: number; today: Day };

function getBucketStart(day: Day, { grouping, firstWeekday }: AggregateOptions): Day {
  if (grouping === 'day') return day;
  return grouping === 'week'
    ? getWeekSpan(day, firstWeekday).from
    : (`${day.slice(0, 8)}01` as Day);
}

const createEmptyAggregate = (
  { drug, unit, strength }: Medicine,
  bucketStart: Day,
): DoseAggregate => ({
  drug,
  unit,
  strength,
  bucketStart,
  lastDoseDate: null,
  dayCount: 0,
  takenSum: 0,
  unconfirmedSum: 0,
  takenCount: 0,
  dueCount: 0,
  differentAmountCount: 0,
});

/** Gives one aggregate for each bucket that the unanswered days of a run reach. */
export function aggregateUnansweredDays(
  { days, medicine, cycle }: AmountRun,
  isUnanswered: (day: Day) => boolean,
  options: AggregateOptions,
) {
  const aggregates: DoseAggregate[] = [];
  let aggregate: DoseAggregate | undefined;
  days.forEach((date, index) => {
    if (!isUnanswered(date)) return;
    const bucketStart = getBucketStart(date, options);
    if (aggregate?.bucketStart !== bucketStart) {
      aggregate = createEmptyAggregate(medicine, bucketStart);
      aggregates.push(aggregate);
    }
    aggregate.dayCount++;
    const amount = cycle[index % cycle.length];
    if (!amount) return;
    aggregate.lastDoseDate = date;
    aggregate.unconfirmedSum += amount;
    if (date < options.today) aggregate.dueCount++;
  });
  return aggregates;
}

function findLatest(aggregates: readonly DoseAggregate[]): DoseAggregate | undefined {
  const dates = aggregates.flatMap(({ lastDoseDate }) => lastDoseDate ?? []);
  const lastDate = dates.length > 0 && dates.reduce(getLaterDay);
  return aggregates.find(({ lastDoseDate }) => lastDoseDate === lastDate);
}

/** Returns the date of the last dose that cannot share a scale with the latest one. */
export function findLastIncomparableDate(aggregates: readonly DoseAggregate[]): Day | null {
  const latest = findLatest(aggregates);
  const incomparable = latest ? aggregates.filter((other) => !isComparable(other, latest)) : [];
  return findLatest(incomparable)?.lastDoseDate ?? null;
}

function buildBars(aggregates: readonly DoseAggregate[]): DoseBar[] {
  const dayCounts = new Map<Day, number>();
  for (const { bucketStart, dayCount } of aggregates) {
    dayCounts.set(bucketStart, (dayCounts.get(bucketStart) ?? 0) + dayCount);
  }
  const bars = new Map<Day, DoseBar>();
  for (const aggregate of aggregates) {
    const start = aggregate.bucketStart;
    const computeAverage = (sum: number) =>
      (getMilligrams(sum, aggregate) ?? sum / AMOUNT_SCALE) / (dayCounts.get(start) ?? 1);
    const bar = bars.get(start) ?? { start, taken: 0, unconfirmed: 0, hasDifferentAmount: false };
    bar.taken += computeAverage(aggregate.takenSum);
    bar.unconfirmed += computeAverage(aggregate.unconfirmedSum);
    bar.hasDifferentAmount ||= aggregate.differentAmountCount > 0;
    bars.set(start, bar);
  }
  return [...bars.values()].sort((a, b) => (a.start < b.start ? -1 : 1));
}

function listDrugs(aggregates: readonly DoseAggregate[]): Trends['drugs'] {
  const latest = findLatest(aggregates);
  if (!latest?.lastDoseDate) return [];
  const { drug, lastDoseDate } = latest;
  return [
    { drug, lastDoseDate },
    ...listDrugs(aggregates.filter((other) => !isSameSubstance(other.drug, drug))),
  ];
}

function listNoteSpans(notes: readonly Period[], span: Span): Span[] {
  const union: Period[] = [];
  for (const note of notes) addToUnion(union, intersectPeriods(note, toPeriod(span)));
  return union.map(toSpan);
}

/** The one meaning of "3 months", for the chart and the report. */
export const getRecentMonthsSpan = (monthCount: number, today: Day): Span => ({
  from: addDays(addMonths(today, -monthCount), 1),
  to: today,
});

/** Leaves out the time before `firstEntryDay`, so that a short history fills the chart. */
export function getChartSpan(monthCount: number | null, firstEntryDay: Day, today: Day): Span {
  const historyStart = getEarlierDay(firstEntryDay, addDays(today, 1 - MIN_CHART_DAY_COUNT));
  const rangeStart =
    monthCount === null ? historyStart : getRecentMonthsSpan(monthCount, today).from;
  return { from: getLaterDay(rangeStart, historyStart), to: today };
}

type TrendsInput = Pick<Trends, 'span' | 'range' | 'grouping' | 'incomparableThrough'> & {
  currentMedicine: Medicine;
  aggregates: DoseAggregate[];
  /** The aggregates of the days after `incomparableThrough`. */
  comparableAggregates: DoseAggregate[];
  /** Includes the readings around `span` that time in range needs. */
  nearbyReadings: Reading[];
  notes: Period[];
};

export function buildTrends({
  currentMedicine,
  aggregates,
  comparableAggregates,
  nearbyReadings,
  notes,
  ...input
}: TrendsInput): Trends {
  const { span, range } = input;
  const readings = nearbyReadings.filter(({ date }) => isWithin(date, span));
  const latest = findLatest(comparableAggregates);
  const isInTablets = latest !== undefined && getMilligrams(0, latest) === null;
  return {
    ...input,
    bars: buildBars(comparableAggregates),
    doseUnit: isInTablets ? 'tablet' : 'mg',
    isFormerTablets: isInTablets && !hasSameTablets(latest, currentMedicine),
    doseDrug: latest?.drug ?? null,
    drugs: listDrugs(aggregates),
    noteSpans: listNoteSpans(notes, span),
    readings,
    inRangeCount: readings.filter((reading) => getReadingPosition(reading, range) === 'in').length,
    timeInRange: computeTimeInRange(nearbyReadings, range, span),
    takenCount: aggregates.reduce((sum, { takenCount }) => sum + takenCount, 0),
    dueCount: aggregates.reduce((sum, { dueCount }) => sum + dueCount, 0),
  };
}
