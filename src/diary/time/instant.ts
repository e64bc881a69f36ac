import { DateTime, FixedOffsetZone } from 'luxon';

import type { Day } from './day';

/** ISO 8601 with the offset it had, so that its day and time read the same from any zone. */
export type Instant = string & { readonly brand: 'Instant' };

/** A wall-clock time, as HH:mm. */
export type Time = string & { readonly brand: 'Time' };

export type WallTime = { day: Day; time: Time };

export type Now = WallTime & { instant: Instant; epochMs: number; zone: string };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const isTime = (text: string): text is Time => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const getInstantDay = (instant: Instant): Day => instant.slice(0, 10) as Day;

export const getInstantTime = (instant: Instant): Time => instant.slice(11, 16) as Time;

export const getEpochMs = (instant: Instant): number => Date.parse(instant);

export function createNow(epochMs: number, zone: string): Now {
  const instant = DateTime.fromMillis(epochMs, { zone }).toISO() as Instant;
  return { instant, epochMs, zone, day: getInstantDay(instant), time: getInstantTime(instant) };
}

/**
 * A time that the clocks repeat is its first occurrence. One that they jump over keeps its
 * digits, with the offset from before the jump.
 */
export function resolveInstant({ day, time }: WallTime, zone: string): Instant {
  const occurrences = DateTime.fromISO(`${day}T${time}`, { zone }).getPossibleOffsets();
  const epochMs = Math.min(...occurrences.map((occurrence) => occurrence.toMillis()));
  const offset = (Date.parse(`${day}T${time}:00Z`) - epochMs) / MINUTE_MS;
  return DateTime.fromMillis(epochMs, {
    zone: FixedOffsetZone.instance(offset),
  }).toISO() as Instant;
}

/** A corrected time stays in the zone where it was first recorded. */
export function correctInstant(recorded: Instant | null, to: WallTime, zone: string): Instant {
  if (recorded === null || getInstantDay(recorded) !== to.day) return resolveInstant(to, zone);
  if (getInstantTime(recorded) === to.time) return recorded;
  const original = DateTime.fromISO(recorded, { setZone: true });
  const recordedHere = original.offset === original.setZone(zone).offset;
  return resolveInstant(to, recordedHere ? zone : original.zone.name);
}
