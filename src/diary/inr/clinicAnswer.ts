import type { DeviceState } from '../deviceState';
import { type Day, daysBetween } from '../time/day';

const MAX_VISIT_AGE_DAYS = 7;

export const NO_AWAITED_ANSWER: Partial<DeviceState> = { awaitedReadingIds: [] };

/** False for a reading so old that no answer to it is still to come. */
export const isVisitDate = (readingDate: Day, today: Day): boolean =>
  daysBetween(readingDate, today) <= MAX_VISIT_AGE_DAYS;

/** False for a new reading that only fills in history, and so does not lead on to the plan. */
export const startsVisit = (readingDate: Day, lastReadingDate: Day, today: Day): boolean =>
  readingDate >= lastReadingDate && isVisitDate(readingDate, today);
