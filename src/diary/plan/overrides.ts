import type { Change, DayOverride, Schedule } from '../model';
import type { Now } from '../time/instant';
import { findCoveringPeriod } from '../time/period';
import { toOverride } from './dose';

/** Leaves the dates of `doses` with no dose. A date that `schedules` cover is marked as deleted. */
export function clearDays(
  doses: readonly DayOverride[],
  schedules: readonly Schedule[],
  now: Now,
): Change {
  return {
    removedOverrides: doses.map(({ date }) => date),
    overrides: doses
      .filter(({ date }) => findCoveringPeriod(schedules, date))
      .map((dose) => ({ ...toOverride(dose), amount: null, updatedAt: now.instant })),
  };
}
