import assert from 'node:assert/strict';

import { resolveSpan } from '../../src/diary/plan/resolveDay';
import { addDays, indexByDate, MAX_DAY, MIN_DAY } from '../../src/diary/time/day';

/** Exceeds the farthest day that an action can name. */
const HORIZON_DAYS = 240;

const SUBSTANCES = { Coumadin: 'Warfarin' };

export const ALL_DAYS = { from: MIN_DAY, to: MAX_DAY };

/** Milligrams as stored, or null for tablets of unknown strength. */
export const convertToMg = (amount, { unit, strength }) =>
  unit === 'mg' ? amount : strength && (amount * strength) / 10_000;

/** Equal for equal quantities, such as one 5 mg tablet and 5 mg. `amount` is as stored. */
export function formatQuantity(amount, medicine) {
  if (!amount) return amount === 0 ? 'skip' : 'none';
  const mg = convertToMg(amount, medicine);
  return `${(mg ?? amount) / 10_000} ${mg ? 'mg' : 'tablets'} of ${SUBSTANCES[medicine.drug] ?? medicine.drug}`;
}

/** In these functions `dose` is undefined for an empty day. */
export const formatPlanned = (dose) => formatQuantity(dose?.amount, dose);
export const formatActual = (dose) => formatQuantity(dose?.takenAmount ?? dose?.amount, dose);
export const isAnswered = (dose) => dose !== undefined && dose.outcome !== 'unconfirmed';
export const isDue = (dose) => !isAnswered(dose) && dose?.amount > 0;

/** All that the patient sees of a day's dose. */
export function formatDose(dose) {
  const label = dose?.amount ? ` (${dose.amount / 10_000} ${dose.unit} ${dose.drug})` : '';
  if (!isAnswered(dose)) return formatPlanned(dose) + label;
  const { outcome, takenAt, late } = dose;
  return `${formatPlanned(dose)}${label}, ${outcome} ${formatActual(dose)} at ${takenAt} late=${late}`;
}

export const formatDay = (dose) => `${formatDose(dose)}, note=${dose?.note ?? null}`;

/** The app's state, its `diary` of records, and `days`: a map of every date that is not empty. */
export async function takeSnapshot(app, previous) {
  const { now, profile, overview, deviceState } = app.state;
  const diary = await app.readDiary();
  const diaryJson = JSON.stringify(diary);
  const lastDay = addDays(now.day, HORIZON_DAYS);
  const days =
    previous?.diaryJson === diaryJson && previous.lastDay === lastDay
      ? previous.days
      : indexByDate(resolveSpan(diary, { from: MIN_DAY, to: lastDay }));
  return { now, today: now.day, profile, overview, deviceState, diary, diaryJson, lastDay, days };
}

/** Returns the dates that `format` gives differently in the two snapshots. */
export function listChangedDays(before, after, format = formatDay) {
  if (before.days === after.days) return [];
  return [...new Set([...before.days.keys(), ...after.days.keys()])]
    .filter((date) => date <= before.lastDay && date <= after.lastDay)
    .filter((date) => format(before.days.get(date)) !== format(after.days.get(date)))
    .sort();
}

export function assertSameRecords(actual, expected) {
  if (actual.diaryJson === expected.diaryJson) return;
  assert.deepEqual(JSON.parse(actual.diaryJson), JSON.parse(expected.diaryJson));
}

/** Like `assert.equal`, but the message has both values as well as `subject`. */
export function assertEqual(actual, expected, subject) {
  if (actual !== expected) assert.fail(`${subject}\n  actual: ${actual}\nexpected: ${expected}`);
}

/** `entries` holds dates, or objects with `date`, `from` and `to`, or `startDate` and `endDate`. */
export const includesDay = (entries, date) =>
  entries.some((entry) => {
    const from = entry.from ?? entry.startDate;
    if (!from) return (entry.date ?? entry) === date;
    return from <= date && date <= (entry.to ?? entry.endDate ?? date);
  });
