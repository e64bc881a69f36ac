import { DAY_MS, editInstant } from './calendar';
import { requireThat } from './state';

/** A reading with no time counts as measured at noon UTC. */
const getMeasuredMs = ({ day, measuredAt }) => measuredAt?.epochMs ?? (day + 0.5) * DAY_MS;

export const sortReadings = (readings) =>
  readings.toSorted((a, b) => getMeasuredMs(a) - getMeasuredMs(b));

export function completeCheck({ diary }, readingDay) {
  if (diary.checkDay === null || readingDay < diary.checkDay) return;
  diary.doneCheckDays = [...diary.doneCheckDays, diary.checkDay];
  diary.checkDay = null;
}

export function setNextCheck(model, day) {
  requireThat(day === null || day >= model.now.day, 'the check is not in the past');
  model.diary.checkDay = day;
}

export function saveReading(model, { time, nextCheckDay, ...fields }) {
  const { diary, now } = model;
  const { id, day, value } = fields;
  const original = diary.readings.find((reading) => reading.id === id);
  const measuredAt = time && editInstant(original?.measuredAt, day, time, model.zone);
  requireThat(value >= 50 && value <= 1000, 'the INR is from 0.5 to 10');
  if (original?.day !== day || original.measuredAt !== measuredAt) {
    const isFuture = measuredAt ? measuredAt.epochMs > now.epochMs : day > now.day;
    requireThat(!isFuture, 'the reading is not in the future');
  }
  if (nextCheckDay !== null) {
    requireThat(nextCheckDay > day && nextCheckDay >= now.day, 'the next check lies ahead');
  }

  const reading = { ...fields, measuredAt };
  diary.readings = original
    ? diary.readings.with(diary.readings.indexOf(original), reading)
    : [...diary.readings, reading];
  if (original?.day !== day) completeCheck(model, day);
  if (nextCheckDay !== null) diary.checkDay = nextCheckDay;
}

export function deleteReading({ diary }, id) {
  diary.readings = diary.readings.filter((reading) => reading.id !== id);
}
