import type { Pause } from '../../diary/model';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { daysBetween, getDayOfMonth, getWeekSpan, type Span } from '../../diary/time/day';
import { findCoveringPeriod } from '../../diary/time/period';
import type { DayView } from './dayViews';

export type DayRun<Key> = Span & { key: Key; days: DayView[] };

/** Splits `days` wherever the result of `getKey` changes. */
export function groupDayRuns<Key>(days: readonly DayView[], getKey: (view: DayView) => Key) {
  const runs: DayRun<Key>[] = [];
  for (const view of days) {
    const key = getKey(view);
    const run = runs.at(-1);
    if (run && run.key === key) {
      run.to = view.day;
      run.days.push(view);
    } else {
      runs.push({ key, from: view.day, to: view.day, days: [view] });
    }
  }
  return runs;
}

/** A run's key is its pause, if any. A dose that was answered within a pause splits it. */
export const groupByPause = (days: readonly DayView[], pauses: readonly Pause[]) =>
  groupDayRuns(days, ({ day, dose }) =>
    dose?.source === 'pause' ? findCoveringPeriod(pauses, day) : undefined,
  );

/** `days` must lie within `month`. A run's key is its row in the month's grid. */
export function groupByWeek(days: readonly DayView[], month: Span, firstWeekday: number) {
  const blankCellCount = daysBetween(getWeekSpan(month.from, firstWeekday).from, month.from);
  return groupDayRuns(days, ({ day }) =>
    Math.floor((blankCellCount + getDayOfMonth(day) - 1) / DAYS_PER_WEEK),
  );
}
