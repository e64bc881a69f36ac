import { FixedOffsetZone, IANAZone, SystemZone } from 'luxon';

import type { Clock } from '../device';

/** ICU's name for a zone that it cannot identify. It has offset 0, whatever the phone's is. */
const UNKNOWN_ZONE = 'Etc/Unknown';

/** A zone with no region: GMT+08:00 on Android, GMT+0800 on iOS. */
const GMT_OFFSET = /^GMT([+-]\d\d):?(\d\d)$/;

/** Hermes can report a zone name that it rejects as input. Such a zone becomes a fixed offset. */
function getZone(): string {
  // A formatter keeps the time zone that it was created in, so it is not cached.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const offset = GMT_OFFSET.exec(timeZone);
  if (offset) return `UTC${offset[1]}:${offset[2]}`;
  if (timeZone !== UNKNOWN_ZONE && IANAZone.create(timeZone).isValid) return timeZone;
  // The last resort, because on Hermes this offset follows a zone change only after a restart.
  return FixedOffsetZone.instance(SystemZone.instance.offset(Date.now())).name;
}

export const clock: Clock = { epochMs: () => Date.now(), zone: getZone };
