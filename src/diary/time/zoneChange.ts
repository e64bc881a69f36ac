import { DateTime } from 'luxon';

import type { DeviceState, ZoneChange } from '../deviceState';
import type { Settings } from '../model';
import { addDays, type Day, daysBetween } from './day';
import {
  createNow,
  getEpochMs,
  getInstantDay,
  HOUR_MS,
  type Instant,
  type Now,
  resolveInstant,
  type Time,
  type WallTime,
} from './instant';

export const NIGHT_END_TIME = '06:00';
const MAX_STORED_CHANGE_COUNT = 6;
const LONG_SHIFT_MINUTES = 6 * 60;
const PASSED_OVER_DURATION_MS = 24 * HOUR_MS;
const NOTICE_DURATION_MS = 48 * HOUR_MS;

export type ClockContext = Pick<DeviceState, 'zoneChanges' | 'futureIntakeKeys'> & { now: Now };

/** True until 06:00 on `day`, while a patient may still count the time to the evening before. */
export const isBeforeMorningOf = (day: Day, at: WallTime): boolean =>
  at.day < day || (at.day === day && at.time < NIGHT_END_TIME);

/** Returns the stored changes, plus a new one if `now.zone` is not the stored zone. */
export function trackZoneChanges(
  { zone, zoneChanges }: DeviceState,
  settings: Settings | null,
  now: Now,
): ZoneChange[] {
  if (!settings || zone === null || zone === now.zone) return zoneChanges;
  const reminderTime = settings.reminderEnabled ? settings.reminderTime : null;
  const change = { fromZone: zone, at: now.instant, reminderTime, isAcknowledged: false };
  return [...zoneChanges, change].slice(-MAX_STORED_CHANGE_COUNT);
}

/** Positive if the clock moved forward. */
function getShiftMinutes({ at, fromZone }: ZoneChange): number {
  const arrival = DateTime.fromISO(at, { setZone: true });
  return arrival.offset - arrival.setZone(fromZone).offset;
}

const isNewerThan = ({ at }: ZoneChange, durationMs: number, now: Now) =>
  Math.abs(now.epochMs - getEpochMs(at)) < durationMs;

/** The reminder time of `date` in the zone that was left. Null if reminders were off. */
export const getFormerDueTime = ({ fromZone, reminderTime }: ZoneChange, date: Day) =>
  reminderTime && resolveInstant({ day: date, time: reminderTime }, fromZone);

/** Dates in two zones differ by two days at most. */
export const listChangesNear = (date: Day, zoneChanges: ZoneChange[]): ZoneChange[] =>
  zoneChanges.filter(({ at }) => Math.abs(daysBetween(getInstantDay(at), date)) <= 2);

/** Returns when the dose of `date` was due, if that was before the clock moved back. */
export function findEarlierDueTime(date: Day, { now, zoneChanges }: ClockContext): Instant | null {
  for (const change of listChangesNear(date, zoneChanges)) {
    const dueAt = getFormerDueTime(change, date);
    const cutoffMs = Math.min(getEpochMs(change.at), now.epochMs);
    if (dueAt && getEpochMs(dueAt) <= cutoffMs && getShiftMinutes(change) < 0) return dueAt;
  }
  return null;
}

/** True for a day after the clock moved forward far, or out of the evening before. */
export const isYesterdayPassedOver = ({ now, zoneChanges }: ClockContext): boolean =>
  zoneChanges.some((change) => {
    if (!isNewerThan(change, PASSED_OVER_DURATION_MS, now)) return false;
    const shiftMinutes = getShiftMinutes(change);
    const isFormerNight = isBeforeMorningOf(now.day, createNow(now.epochMs, change.fromZone));
    return shiftMinutes >= LONG_SHIFT_MINUTES || (shiftMinutes > 0 && isFormerNight);
  });

export type ZoneChangeSummary = {
  shiftMinutes: number;
  /** The reminder time in the former zone, and the same moment on the present clock. */
  reminder: { formerTime: Time; localTime: Time } | null;
  passedOverDay: Day | null;
  repeatedDay: Day | null;
};

/** Returns what Today says about the latest change, or null if there is nothing to say. */
export function summarizeZoneChange(
  context: ClockContext,
  isYesterdayMissed: boolean,
): ZoneChangeSummary | null {
  const { now, zoneChanges } = context;
  const change = zoneChanges.findLast(
    (candidate) =>
      isNewerThan(candidate, NOTICE_DURATION_MS, now) && getShiftMinutes(candidate) !== 0,
  );
  if (!change || change.isAcknowledged) return null;
  const arrivalDay = getInstantDay(change.at);
  const dueAt = getFormerDueTime(change, arrivalDay);
  return {
    shiftMinutes: getShiftMinutes(change),
    reminder: dueAt &&
      change.reminderTime && {
        formerTime: change.reminderTime,
        localTime: createNow(getEpochMs(dueAt), now.zone).time,
      },
    passedOverDay:
      isYesterdayMissed && isYesterdayPassedOver(context) ? addDays(now.day, -1) : null,
    repeatedDay:
      createNow(getEpochMs(change.at), change.fromZone).day > arrivalDay ? arrivalDay : null,
  };
}
