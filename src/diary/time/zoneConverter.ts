import { FixedOffsetZone, Info } from 'luxon';

import { memoize } from '../../memoize';
import { DAY_MS } from './day';
import { type Instant, resolveInstant, type WallTime } from './instant';

/** Assumes that no zone changes its offset and changes it back within two such intervals. */
const SAMPLE_INTERVAL_MS = 7 * DAY_MS;

export const formatUtcOffset = (offsetMinutes: number): string =>
  FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'short');

/** `resolveInstant` for bulk input: luxon runs per row only near an offset transition. */
export function createZoneConverter(zoneName: string): (wallTime: WallTime) => Instant {
  const zone = Info.normalizeZone(zoneName);
  const sampleOffset = memoize((index: number) =>
    formatUtcOffset(zone.offset(index * SAMPLE_INTERVAL_MS)),
  );
  return (wallTime) => {
    const localIso = `${wallTime.day}T${wallTime.time}:00.000`;
    const approximateMs = Date.parse(`${localIso}Z`);
    const offsetBefore = sampleOffset(Math.floor((approximateMs - DAY_MS) / SAMPLE_INTERVAL_MS));
    const offsetAfter = sampleOffset(Math.ceil((approximateMs + DAY_MS) / SAMPLE_INTERVAL_MS));
    return offsetBefore === offsetAfter
      ? (`${localIso}${offsetBefore}` as Instant)
      : resolveInstant(wallTime, zoneName);
  };
}
