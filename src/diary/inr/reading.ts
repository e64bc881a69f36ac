import { mergeChanges } from '../change';
import type { Appointment, Change, Inr, Reading, RecordContext, TargetRange } from '../model';
import { trimToNull } from '../text';
import type { Day } from '../time/day';
import { correctInstant, getEpochMs, type Time } from '../time/instant';
import { assertNoProblem, assertSupportedDay, assertValid } from '../validation';
import { mayBeEarlyResult, replaceAppointment, replacesLaterAppointment } from './appointment';

/** An INR of 1.0, in the hundredths that readings are stored in. */
export const INR_SCALE = 100;

export type InrProblem = 'inrUnreadable' | 'inrTooPrecise' | 'inrTooLow' | 'inrTooHigh';

export function findInrProblem(value: number): InrProblem | null {
  if (!Number.isInteger(value)) return 'inrTooPrecise';
  if (value < 0.5 * INR_SCALE) return 'inrTooLow';
  return value > 10 * INR_SCALE ? 'inrTooHigh' : null;
}

/** Scales `unscaledValue` by `INR_SCALE`, without rounding. */
export function toExactInr(unscaledValue: number): number | InrProblem {
  const value = Math.round(unscaledValue * INR_SCALE);
  return value / INR_SCALE === unscaledValue ? (findInrProblem(value) ?? value) : 'inrTooPrecise';
}

/** Parses "2,5", "2.5" or "3". The sign has its own control. */
export function parseInr(input: string): number | InrProblem {
  const text = input.trim();
  return /^(\d+|\d*[.,]\d+)$/.test(text)
    ? toExactInr(Number(text.replace(',', '.')))
    : 'inrUnreadable';
}

/** Formats a stored INR with one decimal, or two if the second is not 0. */
export const serializeInrValue = (value: number): string =>
  (value / INR_SCALE).toFixed(value % 10 ? 2 : 1);

/** Equal for two readings whose patient-entered fields are equal. */
export const getReadingKey = ({
  date,
  measuredAt,
  sign,
  value,
  source,
  comment,
}: Omit<Reading, 'id' | 'createdAt'>): string =>
  JSON.stringify([date, measuredAt, sign, value, source, comment]);

/** Returns all readings of the day measured last. Without times, only the dates give an order. */
export function findLastReadings(readings: readonly Reading[]): Reading[] {
  const isAfter = (a: Reading, b: Reading) =>
    a.measuredAt && b.measuredAt
      ? getEpochMs(a.measuredAt) > getEpochMs(b.measuredAt)
      : a.date > b.date;
  const lastReading = readings.reduce<Reading | null>(
    (last, reading) => (last && !isAfter(reading, last) ? last : reading),
    null,
  );
  return readings.filter(({ date }) => date === lastReading?.date);
}

export type RangePosition = 'low' | 'in' | 'high';

/** Both bounds are in range, but ">3.0" lies above 3.0. */
export function getRangePosition({ value, sign }: Inr, range: TargetRange): RangePosition {
  const adjustedValue = value + (sign === '>' ? 0.5 : sign === '<' ? -0.5 : 0);
  if (adjustedValue < range.targetLow) return 'low';
  return adjustedValue > range.targetHigh ? 'high' : 'in';
}

export type ReadingEntry = Inr & {
  /** The reading being edited, or null for a new one. */
  id: string | null;
  date: Day;
  time: Time | null;
  source: Reading['source'];
  comment: string | null;
  /** Null leaves the appointment as it is. */
  nextCheck: Day | null;
  /** The answer to the question of `mayBeEarlyResult`. */
  isEarlyResult?: boolean;
  /** The answer to the question of `replacesLaterAppointment`. */
  replacesAppointment?: boolean;
};

/** As they are before the reading is saved. `openAppointments` has the latest first. */
type CheckRecords = { openAppointments: readonly Appointment[]; lastReadingDate: Day };

function updateAppointments(
  entry: ReadingEntry,
  readingId: string,
  { openAppointments, lastReadingDate }: CheckRecords,
  context: RecordContext,
): Change {
  const { date, nextCheck, isEarlyResult } = entry;
  const answered = openAppointments
    .slice(0, 1)
    .filter(
      (appointment) => entry.id === null && mayBeEarlyResult(date, lastReadingDate, appointment),
    )
    .map((appointment) => ({ ...appointment, earlyResultDate: isEarlyResult ? date : null }));
  if (nextCheck === null) return { appointments: answered };

  assertValid(nextCheck > date && nextCheck > lastReadingDate, 'checkNotAfterReading');
  const stillOpen = openAppointments
    .slice(isEarlyResult ? answered.length : 0)
    .filter((appointment) => appointment.date > date);
  const needsAnswer =
    stillOpen[0] && replacesLaterAppointment(date, nextCheck, stillOpen[0], context.now.day);
  assertValid(!needsAnswer || entry.replacesAppointment, 'appointmentUnanswered');
  const { time, location } = stillOpen.find((appointment) => appointment.date === nextCheck) ?? {};
  return mergeChanges([
    { appointments: isEarlyResult ? answered : [] },
    replaceAppointment(
      stillOpen,
      nextCheck,
      { time, location, sourceReadingId: readingId },
      context,
    ),
  ]);
}

export function enterReading(
  entry: ReadingEntry,
  original: Reading | undefined,
  checkRecords: CheckRecords,
  context: RecordContext,
): Change {
  const { now } = context;
  const { date, time, value, sign } = entry;
  assertValid(entry.id === null || original, 'noReading');
  assertNoProblem(findInrProblem(value));
  const recorded = original?.measuredAt ?? null;
  const measuredAt = time && correctInstant(recorded, { day: date, time }, now.zone);
  const isNewDay = original?.date !== date;
  if (isNewDay || measuredAt !== recorded) {
    assertValid(measuredAt ? getEpochMs(measuredAt) <= now.epochMs : date <= now.day, 'futureTime');
    assertSupportedDay(date, now.day);
  }
  const reading: Reading = {
    id: original?.id ?? context.newId(),
    date,
    measuredAt,
    value,
    sign,
    source: entry.source,
    comment: trimToNull(entry.comment),
    createdAt: original?.createdAt ?? now.instant,
  };
  return { readings: [reading], ...updateAppointments(entry, reading.id, checkRecords, context) };
}
