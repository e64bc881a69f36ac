import { convertToMg, getLimit, isSameDrug } from './amounts';
import { HOUR_MS } from './calendar';
import { completeCheck, sortReadings } from './readings';
import {
  appendNote,
  copyDiary,
  getDose,
  hasAmount,
  isUnconfirmed,
  requireThat,
  updateDose,
} from './state';

/** A backup lists readings by the time measured, which becomes their order of entry. */
export const createBackup = ({ diary }) => ({
  ...copyDiary(diary),
  readings: sortReadings(diary.readings),
});

export function restoreBackup(model, backupDiary, keepRecentDoses) {
  const { now } = model;
  const previous = createBackup(model);
  model.diary = copyDiary(backupDiary);
  for (const [day, dose] of previous.doses) {
    const isRecent = dose.takenAt
      ? dose.takenAt.epochMs >= now.epochMs - 48 * HOUR_MS
      : day >= now.day - 2;
    if (keepRecentDoses && dose.outcome === 'taken' && isRecent) model.diary.doses.set(day, dose);
  }
  model.undoDiary = previous.profile && previous;
  model.snoozes = [];
}

export function undoTransfer(model) {
  requireThat(model.undoDiary, 'nothing has changed since the import or restore');
  model.diary = model.undoDiary;
}

function isRowValid(model, { day, amount, unit, inr, outcome }) {
  const isAnswered = amount > 0 && (outcome === 'taken' || outcome === 'notTaken');
  if (day > model.now.day && (inr !== null || isAnswered)) return false;
  return amount === null || amount <= getLimit(model.diary.profile, unit);
}

function getImportedOutcome(model, row, old, markPastTaken) {
  if (old.outcome === 'taken') return 'taken';
  if (row.amount === 0) return 'unconfirmed';
  if (row.outcome) return row.outcome;
  return isUnconfirmed(old) && markPastTaken && row.day < model.now.day ? 'taken' : old.outcome;
}

/** Returns no fields if the diary already has the row's quantity, in whichever unit. */
function getImportedAmounts(model, { amount, unit }, old, tabletStrength) {
  const strength = unit === 'tablet' ? tabletStrength : null;
  const medicine = { drug: model.diary.profile.drug, unit, strength };
  const oldAmount = old.takenAmount ?? old.amount;
  if (amount === 0 && (oldAmount === 0 || old.outcome === 'taken')) return {};
  if (amount > 0 && oldAmount > 0 && isSameDrug(medicine, old.medicine)) {
    medicine.strength ??= old.medicine.strength;
    const mg = convertToMg(amount, medicine);
    if (mg === convertToMg(oldAmount, old.medicine) && (mg || amount === oldAmount)) return {};
  }
  return { amount, medicine, takenAmount: null, planId: null };
}

function importDose(model, row, options) {
  const old = getDose(model, row.day);
  const note = row.inr === null ? row.comment : null;
  if (row.amount === null) {
    updateDose(model, row.day, { note: appendNote(old.note, note) });
    return;
  }
  if (hasAmount(old) && !options.overwriteDuplicates) return;
  const outcome = getImportedOutcome(model, row, old, options.markPastTaken);
  if (outcome === 'unconfirmed' && row.day >= model.now.day && !options.includeUpcoming) return;
  updateDose(model, row.day, {
    ...getImportedAmounts(model, row, old, options.strength),
    outcome,
    note: hasAmount(old) ? (note ?? old.note) : appendNote(old.note, note),
  });
}

function importReading(model, { day, inr, comment }, id, overwriteDuplicates) {
  const { diary } = model;
  const existing = sortReadings(diary.readings.filter((reading) => reading.day === day));
  if (existing.length > 0 && !overwriteDuplicates) return;
  const match = existing.find(({ value, sign }) => value === inr && sign === null);
  if (match && existing.length === 1 && (!comment || comment === match.comment)) return;
  const old = match ?? existing[0] ?? { measuredAt: null, comment: null };
  const reading = { ...old, id, day, value: inr, sign: null, comment: comment ?? old.comment };
  diary.readings = [...diary.readings.filter((other) => other.day !== day), reading];
  completeCheck(model, day);
}

/** `rows` has one row per day. `readingIds` maps a day to the id that the store gave its reading. */
export function importRows(model, rows, options, readingIds) {
  model.undoDiary = createBackup(model);
  const blankOutcome = rows.some(({ outcome }) => outcome) ? 'unconfirmed' : null;
  for (const row of rows.toSorted((a, b) => a.day - b.day)) {
    if (!isRowValid(model, row)) continue;
    importDose(model, { ...row, outcome: row.outcome ?? blankOutcome }, options);
    if (row.inr !== null)
      importReading(model, row, readingIds.get(row.day), options.overwriteDuplicates);
  }
}
