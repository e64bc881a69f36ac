import type { Change, Dose, Intake } from '../model';
import { listIntakeTimes, toIntake, updateDose } from '../plan/dose';
import { addDays, type Day } from '../time/day';
import {
  correctInstant,
  createNow,
  getEpochMs,
  getInstantDay,
  type Instant,
  MINUTE_MS,
  type Now,
  resolveInstant,
  type Time,
  type WallTime,
} from '../time/instant';
import { type ClockContext, listChangesNear } from '../time/zoneChange';
import { assertValid } from '../validation';

/** A phone corrects its own clock by this much without anything being wrong. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** A `WallTime` is read in the present zone, or in that of the time which it corrects. */
export type StatedTime = WallTime | Instant;

type DatedIntake = Pick<Intake, 'date' | 'takenAt' | 'updatedAt'>;

/** True if `intake` lies ahead of the clock, so the clock was wrong then or is wrong now. */
export function isFutureIntake({ date, takenAt, updatedAt }: DatedIntake, now: Now): boolean {
  if (takenAt === null && date <= now.day) return false;
  return getEpochMs(takenAt ?? updatedAt) > now.epochMs + CLOCK_TOLERANCE_MS;
}

/** It changes when the patient corrects the time, or answers the day afresh. */
export const getIntakeKey = ({ date, takenAt, updatedAt }: DatedIntake): string =>
  `${date} ${takenAt ?? updatedAt}`;

/** Like `isFutureIntake`, but it stays true to the end of the intake's day, whose dose may be due. */
export const wasAheadOfClock = (
  intake: DatedIntake,
  { now, futureIntakeKeys }: Omit<ClockContext, 'zoneChanges'>,
): boolean =>
  isFutureIntake(intake, now) ||
  (intake.date >= now.day && futureIntakeKeys.includes(getIntakeKey(intake)));

export const listFutureIntakeKeys = (intakes: readonly Intake[], context: ClockContext): string[] =>
  intakes.filter((intake) => wasAheadOfClock(intake, context)).map(getIntakeKey);

export function toTimeFields(times: readonly Instant[]): Pick<Intake, 'takenAt' | 'earlierTimes'> {
  const sortedTimes = [...new Set(times)].sort((a, b) => getEpochMs(a) - getEpochMs(b));
  const takenAt = sortedTimes.pop() ?? null;
  return { takenAt, earlierTimes: sortedTimes.length > 0 ? sortedTimes : null };
}

const listFormerZones = (date: Day, { zoneChanges }: ClockContext) =>
  listChangesNear(date, zoneChanges).map(({ fromZone }) => fromZone);

const hasDayBegunAt = (date: Day, at: Instant, context: ClockContext) =>
  getInstantDay(at) >= date ||
  listFormerZones(date, context).some((zone) => createNow(getEpochMs(at), zone).day >= date);

/** Validates `at` as a time for the dose of `date`. `correctedTime` is the time that it replaces. */
export function resolveStatedTime(
  date: Day,
  at: StatedTime,
  context: ClockContext,
  correctedTime: Instant | null = null,
): Instant {
  const { now } = context;
  const instant = typeof at === 'string' ? at : correctInstant(correctedTime, at, now.zone);
  assertValid(getEpochMs(instant) <= now.epochMs, 'futureTime');
  assertValid(hasDayBegunAt(date, instant, context), 'timeBeforeDose');
  return instant;
}

/**
 * Returns the past moments, latest first, that `time` can mean for a dose of yesterday or later:
 * on either day, and on the clock of a zone that was left meanwhile.
 */
export function listTimeCandidates(date: Day, time: Time, context: ClockContext): Instant[] {
  const { now } = context;
  const candidatesByEpoch = new Map<number, Instant>();
  for (const zone of [...listFormerZones(date, context), now.zone]) {
    for (const day of [addDays(date, -1), date, addDays(date, 1)]) {
      const instant = resolveInstant({ day, time }, zone);
      if (getEpochMs(instant) <= now.epochMs && hasDayBegunAt(date, instant, context)) {
        candidatesByEpoch.set(getEpochMs(instant), instant);
      }
    }
  }
  return [...candidatesByEpoch.values()].sort((a, b) => getEpochMs(b) - getEpochMs(a));
}

/** Replaces `oldTime`, by default the latest time of `dose`. A null `at` removes it. */
export function correctTime(
  dose: Dose | undefined,
  at: StatedTime | null,
  context: ClockContext,
  oldTime = dose?.takenAt ?? null,
): Change {
  assertValid(dose?.outcome === 'taken', 'noDose');
  const times = listIntakeTimes(dose).filter((time) => time !== oldTime);
  if (at) times.push(resolveStatedTime(dose.date, at, context, oldTime));
  return { intakes: [toIntake(updateDose(dose, toTimeFields(times), context.now))] };
}
