import { FixedOffsetZone, Info } from 'luxon';

import { memoize } from '../../memoize';
import { DAY_MS, toDayIndex } from './day';
import { type Instant, resolveInstant, type WallTime } from './instant';

/** Assumes that no zone changes its offset and changes it back within two such intervals. */
const SAMPLE_INTERVAL_DAYS = 7;

export const formatUtcOffset = memoize((offsetMinutes: number): string =>
  FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'short'),
);

/** `resolveInstant` for bulk input: luxon runs per row only near an offset transition. */
export function createZoneConverter(zoneName: string): (wallTime: WallTime) => Instant {
  const zone = Info.normalizeZone(zoneName);
  const getOffset = memoize((dayIndex: number) => formatUtcOffset(zone.offset(dayIndex * DAY_MS)));

  /** Returns the offset if it is the same at the samples on either side of `dayIndex`. */
  function findConstantOffset(dayIndex: number, intervalDays: number): string | null {
    // A day's wall times lie within a day of its UTC hours, in any zone.
    const offsetBefore = getOffset(Math.floor((dayIndex - 1) / intervalDays) * intervalDays);
    const offsetAfter = getOffset(Math.ceil((dayIndex + 2) / intervalDays) * intervalDays);
    return offsetBefore === offsetAfter ? offsetBefore : null;
  }

  return (wallTime) => {
    const dayIndex = toDayIndex(wallTime.day);
    const offset =
      findConstantOffset(dayIndex, SAMPLE_INTERVAL_DAYS) ?? findConstantOffset(dayIndex, 1);
    return offset
      ? (`${wallTime.day}T${wallTime.time}:00.000${offset}` as Instant)
      : resolveInstant(wallTime, zoneName);
  };
}
