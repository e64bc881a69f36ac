import type { Medicine } from '../model';
import { type Day, listDays, type Span } from '../time/day';
import { findCoveringPeriod } from '../time/period';
import { createPlanResolver, type PlanRecords } from './resolveDay';
import { rotateCycle } from './schedule';

/** Consecutive days that one record decides. Their amounts repeat `cycle` from its start. */
export type AmountRun = { days: Day[]; medicine: Medicine; cycle: number[] };

/**
 * The returned function gives the planned amounts of a span, ignoring intakes. It calls `resolveDay`
 * only where a record starts or has ended, which a chart of many unanswered years needs.
 */
export function createRunResolver(records: PlanRecords) {
  const resolveDose = createPlanResolver(records);
  const periods = [
    ...records.schedules,
    ...records.pauses,
    ...records.overrides.map(({ date }) => ({ startDate: date, endDate: date })),
  ];
  const startDates = new Set(periods.map(({ startDate }) => startDate));
  const endDates = new Set(periods.map(({ endDate }) => endDate));

  function resolveRun(days: Day[]): AmountRun | undefined {
    const dose = days[0] && resolveDose(days[0]);
    if (!dose || dose.amount === null) return undefined;
    const schedule = dose.source === 'schedule' && findCoveringPeriod(records.schedules, dose.date);
    return {
      days,
      medicine: dose,
      cycle: schedule ? rotateCycle(schedule, dose.date) : [dose.amount],
    };
  }

  return function resolveRuns(span: Span): AmountRun[] {
    const days = listDays(span);
    const daysByRun: Day[][] = [];
    let startIndex = 0;
    days.forEach((day, index) => {
      const nextDay = days[index + 1];
      if (nextDay && !endDates.has(day) && !startDates.has(nextDay)) return;
      daysByRun.push(days.slice(startIndex, index + 1));
      startIndex = index + 1;
    });
    return daysByRun.map(resolveRun).filter((run) => run !== undefined);
  };
}
