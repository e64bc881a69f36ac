import { getMedicine, isSameQuantity } from '../amounts/amount';
import type { DayRecords, Dose, Note, Pause, Quantity, Reading } from '../model';
import { mergeRepeatedNotes, type NoteContent } from '../notes/note';
import { getActualQuantity, getDoseState, getPlannedQuantity, hasDose } from '../plan/dose';
import { findScheduledQuantity, groupPlans, type Plan } from '../plan/plan';
import { createDayResolver } from '../plan/resolveDay';
import {
  addDays,
  type Day,
  daysBetween,
  getEarlierDay,
  getLaterDay,
  isWithin,
  listDays,
  type Span,
} from '../time/day';
import { findCoveringPeriod, hasOverlap, toPeriod } from '../time/period';
import { computeWeekTotal, listWeekBefore, type WeekTotal } from './weekTotal';

/** The clinic may not call about Friday's result until Monday. */
const MAX_RECENT_READING_AGE_DAYS = 3;
const DAYS_WITHOUT_READING = 28;
const MAX_SUMMARY_DAYS = 183;

/** A day that did not go as its plan or pause says. */
export type DoseDeviation = { date: Day } & (
  | { kind: 'missed' | 'notTaken' | 'noEntry' }
  | { kind: 'differentAmount' | 'edited'; actual: Quantity; expected: Quantity | null }
);

/** What the clinic asks about at a result. Each list is sorted by date. */
export type SinceInr = {
  span: Span;
  readings: Reading[];
  week: { date: Day; dose: Dose | undefined }[];
  weekTotal: WeekTotal;
  deviations: DoseDeviation[];
  pauses: Pause[];
  newPlans: Plan[];
  notes: NoteContent[];
};

/** Just after a reading, the questions are about the days that led up to it. */
export const isRecentReading = (readingDate: Day, lastDay: Day): boolean =>
  daysBetween(readingDate, lastDay) <= MAX_RECENT_READING_AGE_DAYS;

/** `readingDate` is null if there is no reading to start from. */
export function getSummarySpan(readingDate: Day | null, firstEntryDate: Day, lastDay: Day): Span {
  const from = readingDate ?? getLaterDay(firstEntryDate, addDays(lastDay, -DAYS_WITHOUT_READING));
  return {
    from: getLaterDay(getEarlierDay(from, lastDay), addDays(lastDay, -MAX_SUMMARY_DAYS)),
    to: lastDay,
  };
}

function getExpectedQuantity({ pauses, schedules }: DayRecords, day: Day): Quantity | null {
  const pause = findCoveringPeriod(pauses, day);
  if (pause) return { ...getMedicine(pause), amount: 0 };
  return findScheduledQuantity(schedules, day);
}

function findDeviation(
  date: Day,
  dose: Dose | undefined,
  records: DayRecords,
  today: Day,
): DoseDeviation | null {
  const actual = dose && getActualQuantity(dose);
  if (!actual) return date < today ? { date, kind: 'noEntry' } : null;
  const state = getDoseState(dose, today);
  if (state === 'missed' || state === 'notTaken') return { date, kind: state };
  if (dose.takenAmount !== null) {
    return { date, kind: 'differentAmount', actual, expected: getPlannedQuantity(dose) };
  }
  const expected = getExpectedQuantity(records, date);
  const isEdited = expected ? !isSameQuantity(actual, expected) : actual.amount === 0;
  return isEdited ? { date, kind: 'edited', actual, expected } : null;
}

/** `records` must start a week before `span`. `notes` and `readings` are those of `span`. */
type SummaryInput = { span: Span; records: DayRecords; notes: Note[]; readings: Reading[] };

export function buildSinceInr(
  { span, records, notes, readings }: SummaryInput,
  today: Day,
): SinceInr {
  const resolveDay = createDayResolver(records);
  const lastDose = resolveDay(span.to);
  const includesLastDay = span.to < today ? hasDose(lastDose) : lastDose?.source === 'intake';
  const week = listWeekBefore(addDays(span.to, includesLastDay ? 1 : 0)).map((date) => ({
    date,
    dose: resolveDay(date),
  }));
  return {
    span,
    readings,
    week,
    weekTotal: computeWeekTotal(week.map(({ dose }) => dose)),
    deviations: listDays(span).flatMap(
      (date) => findDeviation(date, resolveDay(date), records, today) ?? [],
    ),
    pauses: records.pauses.filter((pause) => hasOverlap(pause, toPeriod(span))),
    newPlans: groupPlans(records.schedules).filter(({ startDate }) => isWithin(startDate, span)),
    notes: mergeRepeatedNotes(notes),
  };
}
