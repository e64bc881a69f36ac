import type { Change, DayRecords, Dose, Intake } from '../model';
import { getDoseState, hasImplicitOverride, toIntake, toOverride, updateDose } from '../plan/dose';
import type { Day } from '../time/day';
import {
  correctedInstant,
  dayOfInstant,
  epochOf,
  HOUR_MS,
  type Instant,
  type Now,
  type WallTime,
} from '../time/instant';
import { assertValid } from '../validation';

const RECENT_MS = 12 * HOUR_MS;
const DOUBLE_TAP_MS = 1000;
const NIGHT_ENDS = '06:00';

function assertConfirmable(dose: Dose | undefined, now: Now): asserts dose is Dose {
  assertValid(dose && dose.amount !== null, 'noDose');
  assertValid(dose.amount > 0, 'skipNotConfirmable');
  assertValid(dose.date <= now.day, 'futureDay');
}

function statedTime(dose: Dose, at: WallTime, now: Now): Instant {
  const instant = correctedInstant(dose.takenAt, at, now.zone);
  assertValid(epochOf(instant) <= now.epochMs, 'futureTime');
  assertValid(at.day >= dose.date, 'timeBeforeDose');
  return instant;
}

/** Taken now, or at a stated time. Confirming twice changes nothing. */
export function confirm(dose: Dose | undefined, now: Now, at?: WallTime): Change {
  if (dose?.outcome === 'taken') return {};
  assertConfirmable(dose, now);
  const takenAt = at ? statedTime(dose, at, now) : now.instant;
  const late = dose.date < now.day;
  return { intakes: [toIntake(updateDose(dose, { outcome: 'taken', takenAt, late }, now))] };
}

export function correctTime(dose: Dose | undefined, at: WallTime, now: Now): Change {
  assertValid(dose?.outcome === 'taken', 'noDose');
  return { intakes: [toIntake(updateDose(dose, { takenAt: statedTime(dose, at, now) }, now))] };
}

/** Removes the intake of `day`, which then has the amount of the records beneath it. */
export function removeIntake({ intakes, overrides }: DayRecords, day: Day, today: Day): Change {
  const intake = intakes.find(({ date }) => date === day);
  if (!intake) return {};
  const needsOverride =
    hasImplicitOverride(intake, today) && !overrides.some(({ date }) => date === day);
  return { removedIntakes: [day], overrides: needsOverride ? [toOverride(intake)] : [] };
}

/** Marks days from memory, so with no time and no late flag. Days already answered stay. */
export function setDoseOutcomes(
  doses: readonly Dose[],
  outcome: 'taken' | 'notTaken',
  now: Now,
): Change {
  const open = doses.filter((dose) => dose.outcome === 'unconfirmed');
  for (const dose of open) assertConfirmable(dose, now);
  return { intakes: open.map((dose) => toIntake(updateDose(dose, { outcome }, now))) };
}

function takenWithin(
  dose: Pick<Intake, 'takenAt'> | undefined,
  epochMs: number,
  spanMs: number,
): boolean {
  return !!dose?.takenAt && Math.abs(epochMs - epochOf(dose.takenAt)) < spanMs;
}

/** Within twelve hours, when another dose may be a double one. */
export const takenRecently = (dose: Dose | Intake | undefined, epochMs: number): boolean =>
  takenWithin(dose, epochMs, RECENT_MS);

export const isDoubleTap = (dose: Dose | undefined, epochMs: number): boolean =>
  takenWithin(dose, epochMs, DOUBLE_TAP_MS);

/** Soon after midnight, a tap on today's dose may be meant for yesterday's. */
export const mayMeanYesterday = (yesterdays: Dose | undefined, now: Now): boolean =>
  now.time < NIGHT_ENDS && !!yesterdays && getDoseState(yesterdays, now.day) === 'missed';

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
  if (takenRecently(byTime, epochMs)) return byTime;
  return byDay?.takenAt === null && byDay.date > dayOfInstant(byTime.takenAt) ? byDay : byTime;
}
