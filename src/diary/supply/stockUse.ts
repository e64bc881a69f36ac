import type { Dose, Profile, StockEntry } from '../model';
import { listIntakeTimes } from '../plan/dose';
import { DAYS_PER_WEEK } from '../plan/schedule';
import { addDays, type Day, daysBetween, getDayOfMonth } from '../time/day';
import { getEpochMs, getInstantDay, type Instant } from '../time/instant';
import { findUsedTablets, type TabletContext } from './dayTablets';

/** The tablets that some days used. From `unknownDate` on, `usedCount` is incomplete. */
export type StockUse = { usedCount: number; unknownDate: Day | null };

/** The use from a count up to the day before `untilDate`. It is a cache, never a patient's record. */
export type StockCheckpoint = StockUse & { untilDate: Day };

/** A dose of up to this many days before a count uses its tablets, if it was taken after the count. */
export const MAX_LATE_DOSE_DAYS = DAYS_PER_WEEK;

/** A count with its latest checkpoint, or else with an empty one `MAX_LATE_DOSE_DAYS` before it. */
export type CountWithCheckpoint = { count: StockEntry; checkpoint: StockCheckpoint };

/** All that the use of a past day takes from the profile. A checkpoint holds for one such key. */
export function getMedicineKey(profile: Profile): string {
  const { drug, unit, strength, strengths, medicineChangedAt } = profile;
  const listedStrengths = strengths.map((listed) => listed.strength);
  return JSON.stringify([drug, unit, strength, listedStrengths, medicineChangedAt]);
}

/** The first day of a month, at least a week ago, so that everyday edits come after it. */
export function getCheckpointDate(today: Day): Day {
  const weekAgo = addDays(today, -DAYS_PER_WEEK);
  return addDays(weekAgo, 1 - getDayOfMonth(weekAgo));
}

function countTablets(dose: Dose, { strength }: StockEntry, context: TabletContext) {
  const parts = findUsedTablets(dose, context);
  return parts && (parts.find((part) => part.strength === strength)?.count ?? 0);
}

function wasTakenBeforeCount(dose: Dose, { doseTiming, createdAt }: StockEntry): boolean {
  const [firstTime] = listIntakeTimes(dose);
  const isBeforeCount = (time: Instant) => getEpochMs(time) <= getEpochMs(createdAt);
  if (dose.date < getInstantDay(createdAt)) return !firstTime || isBeforeCount(firstTime);
  if (doseTiming !== 'afterConfirmation') return doseTiming === 'afterDose';
  // If that confirmation was undone, the dose was still among the counted tablets.
  return dose.outcome === 'taken' && isBeforeCount(firstTime ?? dose.createdAt);
}

/** The tablets that `dose` takes from those of `count`. Null if that is not known. */
export function computeDayUse(
  dose: Dose,
  count: StockEntry,
  context: TabletContext,
): number | null {
  const countDay = getInstantDay(count.createdAt);
  const isTooOld = dose.date < countDay && daysBetween(dose.date, countDay) > MAX_LATE_DOSE_DAYS;
  if (dose.outcome === 'notTaken' || isTooOld) return 0;
  const totalCount = countTablets(dose, count, context);
  if (dose.date > countDay || !wasTakenBeforeCount(dose, count)) return totalCount;

  const [, ...laterTimes] = listIntakeTimes(dose);
  if (!laterTimes.some((time) => getEpochMs(time) > getEpochMs(count.createdAt))) return 0;
  const plannedCount = countTablets({ ...dose, takenAmount: null }, count, context);
  if (totalCount === null || plannedCount === null) return null;
  return Math.max(0, totalCount - plannedCount);
}

export function addDayUse(
  { usedCount, unknownDate }: StockUse,
  dose: Dose,
  count: StockEntry,
  context: TabletContext,
): StockUse {
  const dayUse = computeDayUse(dose, count, context);
  if (dayUse === null) return { usedCount, unknownDate: unknownDate ?? dose.date };
  return { usedCount: usedCount + dayUse, unknownDate };
}

/** Returns monthly checkpoints after `checkpoint`. The last one is at `untilDate`. */
export function buildCheckpoints(
  { count, checkpoint }: CountWithCheckpoint,
  sortedDoses: readonly Dose[],
  untilDate: Day,
  context: TabletContext,
): StockCheckpoint[] {
  const checkpoints: StockCheckpoint[] = [];
  let use: StockUse = checkpoint;
  for (const dose of sortedDoses) {
    if (dose.date < checkpoint.untilDate || dose.date >= untilDate) continue;
    if (getDayOfMonth(dose.date) === 1) checkpoints.push({ ...use, untilDate: dose.date });
    use = addDayUse(use, dose, count, context);
  }
  return [...checkpoints, { ...use, untilDate }];
}
