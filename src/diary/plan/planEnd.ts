import type { DayRecords } from '../model';
import { addDays, type Day, daysBetween } from '../time/day';
import { getInstantDay } from '../time/instant';
import { findCoveringPeriod } from '../time/period';
import { hasDose, isManualSkip } from './dose';
import { createDayResolver } from './resolveDay';

const WARNING_DAYS = 2;

/** Doses entered ahead of their day, as by an import, run out like a schedule. Sorted by date. */
function listLastDays({ schedules, overrides }: DayRecords): Day[] {
  const advanceDates = overrides
    .filter(({ amount, date, createdAt }) => amount && getInstantDay(createdAt) < date)
    .map(({ date }) => date);
  return [...schedules.flatMap(({ endDate }) => endDate ?? []), ...advanceDates].sort();
}

/**
 * The returned function skips pauses and manual Skips from a day on. It gives the first other day
 * if nothing is planned for it, else null.
 */
export function createEmptyDayFinder(records: DayRecords): (from: Day) => Day | null {
  const resolveDose = createDayResolver(records);
  return (from) => {
    for (let day = from; !findCoveringPeriod(records.schedules, day); day = addDays(day, 1)) {
      const dose = resolveDose(day);
      if (!isManualSkip(dose)) return hasDose(dose) ? null : day;
    }
    return null;
  };
}

/** True if no dose follows `lastDay`, either at once or straight after a pause or Skip. */
export const isFollowedByEmptyDay = (records: DayRecords, lastDay: Day): boolean =>
  createEmptyDayFinder(records)(addDays(lastDay, 1)) !== null;

/** For each plan that no dose follows: the day after it, and the day after a pause that follows it. */
export function listPlanEndNoticeDays(records: DayRecords): Day[] {
  const findEmptyDay = createEmptyDayFinder(records);
  const noticeDays = listLastDays(records).flatMap((lastDay) => {
    const nextDay = addDays(lastDay, 1);
    const emptyDay = findEmptyDay(nextDay);
    return emptyDay ? [nextDay, emptyDay] : [];
  });
  return [...new Set(noticeDays)];
}

/** Returns the last day of a plan that ends within two days, or has ended, with no dose to follow. */
export function findPlanEnd(records: DayRecords, today: Day): Day | null {
  const findEmptyDay = createEmptyDayFinder(records);
  const lastDays = listLastDays(records);
  if (findEmptyDay(today)) return lastDays.findLast((day) => day < today) ?? null;
  const endsSoon = (day: Day) => day >= today && daysBetween(today, day) <= WARNING_DAYS;
  return lastDays.find((day) => endsSoon(day) && findEmptyDay(addDays(day, 1))) ?? null;
}
