import type { Appointment, Change, RecordContext } from '../model';
import { addDays, type Day, later, MAX_DAY, MIN_DAY } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';

/** `appointment` must be open. */
export const isOverdue = (appointment: Appointment, today: Day): boolean =>
  appointment.date < today;

/** Derived, so that deleting or back-dating the reading reopens the appointment. */
export const isAppointmentDone = (appointment: Appointment, lastReadingDate: Day): boolean =>
  appointment.isClosed || appointment.date <= lastReadingDate;

/** Tomorrow's date can be true after a flight west. A later one was entered under a wrong clock. */
export const getLatestCredibleDate = (today: Day): Day => addDays(today, 1);

export const isFutureReading = ({ date }: { date: Day }, today: Day): boolean =>
  date > getLatestCredibleDate(today);

export const getLastReadingDate = (readings: readonly { date: Day }[], through = MAX_DAY): Day =>
  readings
    .filter(({ date }) => date <= through)
    .reduce((lastDate, { date }) => later(lastDate, date), MIN_DAY);

/** Only one appointment is open at a time. A null date clears it. */
export function replaceAppointment(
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
    appointments: [{ id: newId(), date, sourceReadingId, isClosed: false }],
  };
}
