import type { Change, Dose, RecordContext, Schedule } from '../model';
import { getDoseState, UNCONFIRMED, updated } from '../plan/dose';
import { scheduledDose } from '../plan/schedule';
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

function refuseUnlessDue(dose: Dose | undefined, now: Now): asserts dose is Dose {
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
  refuseUnlessDue(dose, now);
  const takenAt = at ? statedTime(dose, at, now) : now.instant;
  return { doses: [updated(dose, { outcome: 'taken', takenAt, late: dose.date < now.day }, now)] };
}

export function correctTime(dose: Dose | undefined, at: WallTime, now: Now): Change {
  assertValid(dose?.outcome === 'taken', 'noDose');
  return { doses: [updated(dose, { takenAt: statedTime(dose, at, now) }, now)] };
}

/**
 * `coveringSchedules` are those that cover the dose's date, oldest first. A new plan leaves a taken
 * dose unchanged, so a dose that becomes due again takes the amount of the plan now in force.
 */
export function unconfirmDose(
  dose: Dose | undefined,
  coveringSchedules: Schedule[],
  context: RecordContext,
): Change {
  assertValid(dose, 'noDose');
  if (dose.amount === null && dose.note === null) return { removedDoses: [dose.date] };
  const unconfirmed = updated(dose, UNCONFIRMED, context.now);
  const [schedule] = coveringSchedules;
  const isFromReplacedPlan =
    dose.scheduleId !== null && coveringSchedules.every(({ id }) => id !== dose.scheduleId);
  const needsNewAmount =
    schedule &&
    isFromReplacedPlan &&
    dose.outcome !== 'unconfirmed' &&
    dose.date >= context.now.day;
  return {
    doses: [
      needsNewAmount ? scheduledDose(schedule, dose.date, unconfirmed, context) : unconfirmed,
    ],
  };
}

/** Marks days from memory, so with no time and no late flag. Days already answered stay. */
export function setDoseOutcomes(
  doses: readonly Dose[],
  outcome: 'taken' | 'notTaken',
  now: Now,
): Change {
  const open = doses.filter((dose) => dose.outcome === 'unconfirmed');
  for (const dose of open) refuseUnlessDue(dose, now);
  return { doses: open.map((dose) => updated(dose, { outcome }, now)) };
}

function takenWithin(dose: Dose | undefined, epochMs: number, spanMs: number): boolean {
  return !!dose?.takenAt && Math.abs(epochMs - epochOf(dose.takenAt)) < spanMs;
}

/** Within twelve hours, when another dose may be a double one. */
export const takenRecently = (dose: Dose | undefined, epochMs: number): boolean =>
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
export function lastTakenOf(
  byTime: Dose | undefined,
  byDay: Dose | undefined,
  epochMs: number,
): Dose | undefined {
  if (!byTime?.takenAt) return byDay;
  if (takenRecently(byTime, epochMs)) return byTime;
  return byDay?.takenAt === null && byDay.date > dayOfInstant(byTime.takenAt) ? byDay : byTime;
}
