import type { Appointment, Dose, PatientDetails, Pause, Profile, ReportPreset } from '../model';
import type { NoteContent } from '../notes/note';
import type { PlanOutlook } from '../plan/outlook';
import { addDays, type Day, daysBetween, type Span } from '../time/day';
import type { SinceInr } from './sinceInr';
import { getRecentMonthsSpan, type Trends } from './trends';

/** A `periodDays` that reaches back before any valid entry. */
export const ALL_TIME_DAYS = 100_000;

/** The `periodDays` that stand for a number of months ending today. */
export const MONTH_COUNTS = new Map([
  [30, 1],
  [90, 3],
  [180, 6],
  [365, 12],
]);

const MAX_MONTH_DAYS = 31;

export type ReportOptions = Omit<ReportPreset, 'id'>;

export type ReportPeriod = Pick<ReportPreset, 'periodDays' | 'periodEnd'>;

export type ReportData = Pick<ReportPreset, 'sections'> & {
  patient: PatientDetails;
  profile: Profile;
  today: Day;
  trends: Trends;
  /** Starts a week before `trends.span`, for the total before the first reading. */
  doses: Dose[];
  /** Those within `trends.span`, with repeats merged. */
  notes: NoteContent[];
  /** Null if the period leaves newer readings out. */
  sinceInr: SinceInr | null;
  /** The date of the last reading, if it lies after the period. */
  newerReadingDate: Day | null;
  outlook: PlanOutlook;
  /** Those within `trends.span` that ended before today. */
  endedPauses: Pause[];
  check: Appointment | undefined;
};

export function getReportSpan({ periodDays, periodEnd }: ReportPeriod, today: Day): Span {
  const monthCount = periodEnd === null && MONTH_COUNTS.get(periodDays);
  if (monthCount) return getRecentMonthsSpan(monthCount, today);
  const to = periodEnd ?? today;
  return { from: addDays(to, 1 - periodDays), to };
}

export const createReportPeriod = ({ from, to }: Span): ReportPeriod => ({
  periodDays: daysBetween(from, to) + 1,
  periodEnd: to,
});

/** Dates chosen on an earlier day give way to the shortest offered period that is as long. */
export function refreshReportPeriod(
  { periodDays, periodEnd }: ReportPeriod,
  today: Day,
): ReportPeriod {
  if (periodEnd === today) return { periodDays, periodEnd };
  const offeredDays = [...MONTH_COUNTS].find(
    ([, monthCount]) => periodDays <= monthCount * MAX_MONTH_DAYS,
  )?.[0];
  return { periodDays: offeredDays ?? ALL_TIME_DAYS, periodEnd: null };
}

export function findNewerReadingDate(
  [lastReading]: readonly { date: Day }[],
  span: Span,
): Day | null {
  return lastReading && lastReading.date > span.to ? lastReading.date : null;
}
