import type { Day } from './day';
import type { Change, Check, Stamp } from './model';
import { refuseFarDay, refuseUnless } from './refusal';

export const isOverdue = (check: Check, today: Day): boolean => !check.done && check.date < today;

/** The appointments that a reading on this day fulfils, marked done. */
export const completeChecks = (openChecks: readonly Check[], readingDay: Day): Check[] =>
  openChecks.filter(({ date }) => date <= readingDay).map((check) => ({ ...check, done: true }));

/** Only one appointment is open at a time. A null date clears it. */
export function replaceCheck(
  openChecks: readonly Check[],
  date: Day | null,
  sourceReadingId: string | null,
  { now, newId }: Stamp,
): Required<Pick<Change, 'checks' | 'removedChecks'>> {
  const removedChecks = openChecks.map(({ id }) => id);
  if (date === null) return { removedChecks, checks: [] };
  refuseUnless(date >= now.day, 'checkInPast');
  refuseFarDay(date, now.day);
  return { removedChecks, checks: [{ id: newId(), date, sourceReadingId, done: false }] };
}
