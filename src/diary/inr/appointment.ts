import type { Appointment, Change, RecordContext } from '../model';
import { trimToNull } from '../text';
import {
  addDays,
  type Day,
  daysBetween,
  getEarlierDay,
  getLaterDay,
  MAX_DAY,
  MIN_DAY,
} from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';

export const MAX_EARLY_DAYS = 7;

export const APPOINTMENT_DEFAULTS = {
  time: null,
  location: null,
  sourceReadingId: null,
  earlyResultDate: null,
  isClosed: false,
} satisfies Partial<Appointment>;

export type AppointmentDetails = Partial<
  Pick<Appointment, 'time' | 'location' | 'sourceReadingId'>
>;

/** `appointment` must be open. */
export const isOverdue = (appointment: Appointment, today: Day): boolean =>
  appointment.date < today;

/** Derived, so that deleting or back-dating the reading reopens the appointment. */
export const isAppointmentDone = (appointment: Appointment, lastReadingDate: Day): boolean =>
  appointment.isClosed ||
  getEarlierDay(appointment.date, appointment.earlyResultDate ?? MAX_DAY) <= lastReadingDate;

/** Tomorrow's date can be true after a flight west. A later one was entered under a wrong clock. */
export const getLatestCredibleDate = (today: Day): Day => addDays(today, 1);

export const isFutureReading = ({ date }: { date: Day }, today: Day): boolean =>
  date > getLatestCredibleDate(today);

export const getLastReadingDate = (readings: readonly { date: Day }[], through = MAX_DAY): Day =>
  readings
    .filter(({ date }) => date <= through)
    .reduce((lastDate, { date }) => getLaterDay(lastDate, date), MIN_DAY);

/** True for a new latest reading up to a week before `appointment`, which may have been that check. */
export const mayBeEarlyResult = (
  readingDate: Day,
  lastReadingDate: Day,
  { date }: Appointment,
): boolean =>
  lastReadingDate < readingDate &&
  readingDate < date &&
  daysBetween(readingDate, date) <= MAX_EARLY_DAYS;

/**
 * For the `appointments` whose early result moves to `newDate`, or is deleted if that is null.
 * An answer that stayed would close the appointment for another reading, without a question.
 */
export const clearEarlyResults = (
  appointments: readonly Appointment[],
  newDate: Day | null,
): Change => ({
  appointments: appointments
    .filter(({ earlyResultDate }) => newDate === null || newDate < (earlyResultDate ?? MIN_DAY))
    .map((appointment) => ({ ...appointment, earlyResultDate: null })),
});

/** True if `nextCheck` comes with a back-dated reading, so that `appointment` may be the newer of the two. */
export const replacesLaterAppointment = (
  readingDate: Day,
  nextCheck: Day,
  { date }: Appointment,
  today: Day,
): boolean => readingDate < today && readingDate < date && nextCheck !== date;

/** Only one appointment is open at a time. A null date clears it. */
export function replaceAppointment(
  openAppointments: readonly Appointment[],
  date: Day | null,
  { time = null, location = null, sourceReadingId = null }: AppointmentDetails,
  { now, newId }: RecordContext,
): Required<Pick<Change, 'appointments' | 'removedAppointments'>> {
  const removedAppointments = openAppointments.map(({ id }) => id);
  if (date === null) return { removedAppointments, appointments: [] };
  assertValid(date >= now.day, 'checkInPast');
  assertSupportedDay(date, now.day);
  return {
    removedAppointments,
    appointments: [
      {
        ...APPOINTMENT_DEFAULTS,
        id: newId(),
        date,
        time,
        location: trimToNull(location),
        sourceReadingId,
      },
    ],
  };
}
