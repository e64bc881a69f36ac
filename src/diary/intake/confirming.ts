import type { Change, DayRecords, Dose, Intake } from '../model';
import { hasImplicitOverride, toIntake, toOverride, updateDose } from '../plan/dose';
import type { Day } from '../time/day';
import { getEpochMs, getInstantDay, HOUR_MS, type Now } from '../time/instant';
import { type ClockContext, findEarlierDueTime } from '../time/zoneChange';
import { assertValid } from '../validation';
import { resolveStatedTime, type StatedTime } from './intakeTimes';

export const RECENT_DOSE_MS = 12 * HOUR_MS;
const DOUBLE_TAP_MS = 1000;

/** True also for a later date whose reminder fired before a flight west. */
export const isConfirmableDay = (date: Day, context: ClockContext): boolean =>
  date <= context.now.day || findEarlierDueTime(date, context) !== null;

function assertHasAmount(dose: Dose | undefined): asserts dose is Dose {
  assertValid(dose && dose.amount !== null, 'noDose');
  assertValid(dose.amount > 0, 'skipNotConfirmable');
}

/** Marks `dose` as taken at `at`, by default now. It is idempotent. */
export function confirmIntake(
  dose: Dose | undefined,
  context: ClockContext,
  at?: StatedTime,
): Change {
  if (dose?.outcome === 'taken') return {};
  assertHasAmount(dose);
  assertValid(isConfirmableDay(dose.date, context), 'futureDay');
  const { now } = context;
  const takenAt = at ? resolveStatedTime(dose.date, at, context) : now.instant;
  const late = dose.date < now.day;
  return { intakes: [toIntake(updateDose(dose, { outcome: 'taken', takenAt, late }, now))] };
}

/** Removes the intakes of `days`, which then have the amounts of the records beneath them. */
export function removeIntakes(records: DayRecords, days: readonly Day[], today: Day): Change {
  const removedDates = new Set(days);
  const overrideDates = new Set(records.overrides.map(({ date }) => date));
  const intakes = records.intakes.filter(({ date }) => removedDates.has(date));
  return {
    removedIntakes: intakes.map(({ date }) => date),
    overrides: intakes
      .filter((intake) => hasImplicitOverride(intake, today) && !overrideDates.has(intake.date))
      .map(toOverride),
  };
}

/** Sets `outcome` on the unconfirmed ones of `doses`, with no time and no `late` flag. */
export function setDoseOutcomes(
  doses: readonly Dose[],
  outcome: 'taken' | 'notTaken',
  now: Now,
): Change {
  const open = doses.filter((dose) => dose.outcome === 'unconfirmed');
  for (const dose of open) {
    assertHasAmount(dose);
    assertValid(dose.date <= now.day, 'futureDay');
  }
  return { intakes: open.map((dose) => toIntake(updateDose(dose, { outcome }, now))) };
}

/** True if `dose.takenAt` is less than 12 hours before `epochMs`, or after it. */
export const isRecentlyTaken = (dose: Dose | Intake | undefined, epochMs: number): boolean =>
  !!dose?.takenAt && epochMs - getEpochMs(dose.takenAt) < RECENT_DOSE_MS;

export const isDoubleTap = (dose: Dose | undefined, epochMs: number): boolean =>
  !!dose?.takenAt && Math.abs(epochMs - getEpochMs(dose.takenAt)) < DOUBLE_TAP_MS;

/**
 * Goes by the time taken, unless a later day was confirmed with no time. A time within twelve hours
 * of `epochMs` always wins, because the double-dose warnings read the result.
 */
export function findLastTaken(
  byTime: Intake | undefined,
  byDay: Intake | undefined,
  epochMs: number,
): Intake | undefined {
  if (!byTime?.takenAt) return byDay;
  if (isRecentlyTaken(byTime, epochMs)) return byTime;
  return byDay?.takenAt === null && byDay.date > getInstantDay(byTime.takenAt) ? byDay : byTime;
}
