import { IANAZone } from 'luxon';

// In the model a `day` is a count of days since 1970, and a `date` is its ISO text.
// An instant is `{ day, time, epochMs }`: the wall clock as recorded, and the moment it denotes.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const parseDate = (date) => Date.parse(date) / DAY_MS;

export const formatDay = (day) =>
  day === null ? null : new Date(day * DAY_MS).toISOString().slice(0, 10);

export const listDays = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const offsetCache = new Map();

function getOffsetMs(zone, epochMs) {
  // Every simulated zone changes its offset on a whole UTC hour.
  const key = `${zone} ${Math.floor(epochMs / HOUR_MS)}`;
  if (!offsetCache.has(key))
    offsetCache.set(key, IANAZone.create(zone).offset(epochMs) * MINUTE_MS);
  return offsetCache.get(key);
}

const getWallClockMs = (day, time) => day * DAY_MS + Date.parse(`1970-01-01T${time}Z`);

export function convertEpoch(epochMs, zone) {
  const wallClockMs = epochMs + getOffsetMs(zone, epochMs);
  const time = new Date(wallClockMs).toISOString().slice(11, 16);
  return { day: Math.floor(wallClockMs / DAY_MS), time, epochMs };
}

/** A `time` that daylight saving repeats or omits uses the offset from before the transition. */
export function convertWallTime(day, time, zone) {
  const wallClockMs = getWallClockMs(day, time);
  const offsets = [-DAY_MS, DAY_MS].map((shiftMs) => getOffsetMs(zone, wallClockMs + shiftMs));
  const validOffset = offsets.find((offset) => getOffsetMs(zone, wallClockMs - offset) === offset);
  return { day, time, epochMs: wallClockMs - (validOffset ?? offsets[0]) };
}

/** A time edited within its day keeps the offset of the zone in which it was recorded. */
export function editInstant(recorded, day, time, zone) {
  if (recorded?.day !== day) return convertWallTime(day, time, zone);
  if (recorded.time === time) return recorded;
  const local = convertEpoch(recorded.epochMs, zone);
  if (local.day === day && local.time === recorded.time) return convertWallTime(day, time, zone);
  const shiftMs = getWallClockMs(day, time) - getWallClockMs(day, recorded.time);
  return { day, time, epochMs: recorded.epochMs - (recorded.epochMs % MINUTE_MS) + shiftMs };
}

export const parseInstant = (text) =>
  text && {
    day: parseDate(text.slice(0, 10)),
    time: text.slice(11, 16),
    epochMs: Date.parse(text),
  };
