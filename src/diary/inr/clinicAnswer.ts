import type { DeviceState, Reading } from '../model';
import { type Day, daysBetween } from '../time/day';
import { dayOfInstant } from '../time/instant';

const MAX_VISIT_AGE_DAYS = 7;

export const NO_AWAITED_ANSWER: Partial<DeviceState> = { awaitedReadingIds: [] };

/** False for a new reading that only fills in history, and so does not lead on to the plan. */
export const startsVisit = (readingDate: Day, lastReadingDate: Day, today: Day): boolean =>
  readingDate >= lastReadingDate && daysBetween(readingDate, today) <= MAX_VISIT_AGE_DAYS;

/** True for the day on which `awaitedReading` was entered, whose dose the clinic may yet change. */
export const isAnswerAwaitedOn = (day: Day, awaitedReading: Reading | undefined): boolean =>
  awaitedReading !== undefined && dayOfInstant(awaitedReading.createdAt) === day;
