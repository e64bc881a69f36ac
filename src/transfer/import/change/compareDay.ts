import { isSameQuantity } from '../../../diary/amounts/amount';
import type { Dose } from '../../../diary/model';
import {
  getActualQuantity,
  hasDose,
  hasSameContent,
  isDue,
  isManualSkip,
} from '../../../diary/plan/dose';
import { isSameSubstance } from '../../../diary/tablets/drugs';
import { appendText } from '../../../diary/text';
import type { ImportedDose } from '../types';

/**
 * - `added`: the diary has no dose for the day, or the file has only a note.
 * - `answered`: the file has a status for a day that the diary has unanswered.
 * - `differs`: `next` is saved only if the patient chooses to overwrite.
 * - `contradicts`: the diary keeps its taken dose or its pause. `next` is what the file says.
 */
export type DayComparison = {
  kind: 'unchanged' | 'added' | 'answered' | 'differs' | 'contradicts';
  next: Dose;
};

/** A blank cell erases nothing, and a taken dose stays taken. */
function overwriteDose(old: Dose, incoming: Dose, hasStatus: boolean): Dose {
  const oldQuantity = getActualQuantity(old);
  // The strength stored with a Skip was never entered for an amount.
  const inheritsStrength =
    incoming.unit === 'tablet' &&
    incoming.strength === null &&
    !!oldQuantity?.amount &&
    isSameSubstance(incoming.drug, old.drug);
  const next = inheritsStrength ? { ...incoming, strength: old.strength } : incoming;
  const nextQuantity = getActualQuantity(next);
  const keepsAmounts =
    next.takenAmount === null &&
    oldQuantity &&
    nextQuantity &&
    isSameQuantity(oldQuantity, nextQuantity);
  const keepsOutcome = old.outcome === 'taken' || (old.outcome === 'notTaken' && !hasStatus);
  const outcome = keepsOutcome ? old.outcome : incoming.outcome;
  const timeSource = keepsOutcome && !(outcome === 'taken' && incoming.takenAt) ? old : incoming;
  const keepsNote = incoming.note === null || old.note?.includes(incoming.note);
  return {
    ...(keepsAmounts ? old : next),
    id: old.id,
    outcome,
    takenAt: timeSource.takenAt,
    earlierTimes:
      timeSource.earlierTimes ?? (timeSource.takenAt === old.takenAt ? old.earlierTimes : null),
    late: timeSource.late,
    note: keepsNote ? old.note : incoming.note,
    createdAt: old.createdAt,
    updatedAt: incoming.updatedAt,
  };
}

/** `incoming` has no amount: it is a note, or a dose that the file calls forgotten. */
function compareNote(old: Dose, incoming: Dose, isForgotten: boolean): DayComparison {
  if (isForgotten && old.outcome === 'taken') return { kind: 'contradicts', next: incoming };
  const next = { ...old, note: appendText(old.note, incoming.note), updatedAt: incoming.updatedAt };
  if (isForgotten && isDue(old))
    return { kind: 'answered', next: { ...next, outcome: 'notTaken' } };
  return {
    kind: next.note === old.note ? 'unchanged' : 'added',
    next: { ...incoming, note: next.note },
  };
}

/** Compares the diary's day `old` with `incoming`, which is `imported` with the import's options applied. */
export function compareDay(
  old: Dose,
  incoming: Dose,
  imported: ImportedDose,
  isPaused: boolean,
): DayComparison {
  if (!hasDose(incoming)) return compareNote(old, incoming, imported.outcome === 'notTaken');
  const startsPause = !!imported.pause && old.outcome === 'unconfirmed' && !isManualSkip(old);
  if (!startsPause && hasSameContent(old, incoming)) return { kind: 'unchanged', next: old };
  const note = appendText(old.note, incoming.note);
  if (!hasDose(old)) return { kind: 'added', next: { ...incoming, note } };
  if (startsPause) return { kind: 'answered', next: { ...incoming, note } };

  const next = overwriteDose(old, incoming, imported.outcome !== null);
  const answersDay =
    imported.outcome === 'taken'
      ? old.outcome === 'unconfirmed'
      : imported.outcome === 'notTaken' && isDue(old);
  if (answersDay) return { kind: 'answered', next: { ...next, scheduleId: old.scheduleId, note } };
  const deniesIntake =
    old.outcome === 'taken' && imported.outcome !== null && imported.outcome !== 'taken';
  if (deniesIntake || (isPaused && isDue(next))) return { kind: 'contradicts', next: incoming };
  return { kind: hasSameContent(old, next) ? 'unchanged' : 'differs', next };
}
