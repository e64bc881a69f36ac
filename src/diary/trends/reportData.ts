import type { Appointment, Dose, Pause, Profile, ReportPreset } from '../model';
import type { PlanOutlook } from '../plan/outlook';
import { addDays, type Day, daysBetween, type Span } from '../time/day';
import type { Trends } from './trends';

/** A `periodDays` that reaches back before any valid entry. */
export const ALL_TIME_DAYS = 100_000;

export type ReportOptions = Omit<ReportPreset, 'id'>;

export type ReportPeriod = Pick<ReportPreset, 'periodDays' | 'periodEnd'>;

export type ReportData = Pick<ReportPreset, 'sections' | 'headerName'> & {
  profile: Profile;
  today: Day;
  trends: Trends;
  /** Starts a week before `trends.span`, for the total before the first reading. */
  doses: Dose[];
  outlook: PlanOutlook;
  /** Those within `trends.span` that ended before today. */
  endedPauses: Pause[];
  check: Appointment | undefined;
};

export function getReportSpan({ periodDays, periodEnd }: ReportPeriod, today: Day): Span {
  const to = periodEnd ?? today;
  return { from: addDays(to, 1 - periodDays), to };
}

export const createReportPeriod = ({ from, to }: Span): ReportPeriod => ({
  periodDays: daysBetween(from, to) + 1,
  periodEnd: to,
});
