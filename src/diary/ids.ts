import type { Day } from './time/day';

/** A stable id for what the record `id` yields on `day`. The id of a UUID is a UUID too. */
export const deriveId = (id: string, day: Day): string =>
  id.slice(0, -8) + day.slice(0, 4) + day.slice(5, 7) + day.slice(8);
