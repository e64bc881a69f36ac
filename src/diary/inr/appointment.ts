import type { Appointment, Change, RecordContext } from '../model';
import type { Day } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';

export const isOverdue = (check: Appointment, today: Day): boolean =>
  !check.done && check.date < today;

/** The appointments that a reading on this day fulfils, marked done. */
export const completeChecks = (
  openAppointments: readonly Appointment[],
  readingDay: Day,
): Appointment[] =>
  openAppointments
    .filter(({ date }) => date <= readingDay)
    .map((check) => ({ ...check, done: true }));

/** Only one appointment is open at a time. A null date clears it. */
export function replaceCheck(
  openAppointments: readonly Appointment[],
  date: Day | null,
  sourceReadingId: string | null,
  { now, newId }: RecordContext,
): Required<Pick<Change, 'appointments' | 'removedAppointments'>> {
  const removedAppointments = openAppointments.map(({ id }) => id);
  if (date === null) return { removedAppointments, appointments: [] };
  assertValid(date >= now.day, 'checkInPast');
  assertSupportedDay(date, now.day);
  return {
    removedAppointments,
    appointments: [{ id: newId(), date, sourceReadingId, done: false }],
  };
}
