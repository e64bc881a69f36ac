import { getMedicine, hasSameTablets } from '../amounts/amount';
import { assertValidAmount } from '../amounts/limits';
import { mergeChanges } from '../change';
import { moveIntake } from '../intake/moveIntake';
import {
  assertValidTakenAmount,
  recordTakenAmount,
  toTakenAmountFields,
} from '../intake/takenAmount';
import type { Change, DayRecords, Dose, Quantity, RecordContext, RuleContext } from '../model';
import { setDayNote } from '../notes/dayNote';
import { appendText } from '../text';
import type { Day } from '../time/day';
import { getInstantDay, type Now } from '../time/instant';
import { findCoveringPeriod } from '../time/period';
import type { ClockContext } from '../time/zoneChange';
import { assertValid } from '../validation';
import {
  createDose,
  getActualQuantity,
  hasDose,
  isDue,
  isUpcoming,
  toIntake,
  toOverride,
  UNCONFIRMED,
  updateDose,
} from './dose';
import { clearDays } from './overrides';
import { createDayResolver, resolveDay } from './resolveDay';

export type DoseEdit = {
  /** The day being edited, or null for a new entry. */
  from: Day | null;
  date: Day;
  /** Null leaves the planned amount exactly as it is. */
  planned: Quantity | null;
  note: string | null;
  /** Whether the saved note of `from` goes to `date` with its dose. By default it stays. */
  movesNote?: boolean;
  /** The answer to "was it taken?", for a dose entered on a past day. */
  wasTaken?: boolean;
  /** What a new `planned` on a taken day corrects: the plan, the amount taken, or both. */
  amountMeaning?: 'plan' | 'intake' | 'both';
  /** With `amountMeaning` 'intake': the additional amount was taken just now. */
  isJustTaken?: boolean;
};

export type DoseQuestion =
  | 'move'
  | 'moveIntake'
  | 'planOrIntake'
  | 'changeTaken'
  | 'replaceTargetDose'
  | 'wasTaken'
  | 'noteDay';

/** Returns the dose being edited, and any other that is on the chosen date. */
export function resolveEditedDays({ from, date }: DoseEdit, records: DayRecords) {
  const resolveDose = createDayResolver(records);
  return {
    original: from === null ? undefined : resolveDose(from),
    targetDateDose: from === date ? undefined : resolveDose(date),
  };
}

function entersPastDose(edit: DoseEdit, original: Dose | undefined, today: Day): boolean {
  const amount = edit.planned?.amount ?? original?.amount;
  const wasDueOnDate = original?.date === edit.date && !!original.amount;
  const isAnswered = !!original && original.outcome !== 'unconfirmed';
  return edit.date < today && !!amount && !wasDueOnDate && !isAnswered;
}

/** A taken dose takes its planned amount along only as a single entry that goes to an empty day. */
function isIntakeMove(edit: DoseEdit, records: DayRecords): boolean {
  const { original, targetDateDose } = resolveEditedDays(edit, records);
  if (original?.outcome !== 'taken' || original.date === edit.date) return false;
  const isSingleEntry = !!original.amount && !findCoveringPeriod(records.schedules, original.date);
  return !isSingleEntry || hasDose(targetDateDose);
}

/** True if one amount stands for both the plan and the intake, and `edit` changes it. */
const isAmountAmbiguous = ({ date, planned }: DoseEdit, original: Dose | undefined) =>
  !!planned?.amount &&
  original?.date === date &&
  original.outcome === 'taken' &&
  original.takenAmount === null;

/** A saved note may be about the day, such as a nosebleed, rather than about the dose that moves. */
const isNoteDayAmbiguous = ({ from, date, note }: DoseEdit, original: Dose | undefined) =>
  from !== date && note !== null && hasDose(original) && !!original?.note;

/** Returns what to ask before saving, in order. */
export function listDoseQuestions(edit: DoseEdit, records: DayRecords, today: Day): DoseQuestion[] {
  const { original, targetDateDose } = resolveEditedDays(edit, records);
  const noteQuestions: DoseQuestion[] = isNoteDayAmbiguous(edit, original) ? ['noteDay'] : [];
  if (isIntakeMove(edit, records)) return ['moveIntake', ...noteQuestions];
  if (isAmountAmbiguous(edit, original)) return ['planOrIntake'];
  const movesDose = hasDose(original) && edit.from !== edit.date;
  const changesDose = edit.planned !== null || movesDose;
  const questions: DoseQuestion[] = [];
  if (movesDose) questions.push('move');
  if (changesDose && original?.outcome === 'taken') questions.push('changeTaken');
  if (changesDose && hasDose(targetDateDose)) questions.push('replaceTargetDose');
  if (entersPastDose(edit, original, today)) questions.push('wasTaken');
  return [...questions, ...noteQuestions];
}

function setPlannedAmount(dose: Dose, planned: Quantity, { profile, now }: RuleContext): Dose {
  assertValidAmount(planned, profile);
  assertValid(!isUpcoming(dose, now.day) || hasSameTablets(planned, profile), 'medicineChanged');
  const { amount } = planned;
  const changed = { ...dose, ...getMedicine(planned), amount };
  if (dose.takenAmount !== null) {
    assertValid(planned.unit === dose.unit && hasSameTablets(planned, dose), 'medicineChanged');
    return dose.takenAmount === amount ? { ...changed, takenAmount: null } : changed;
  }
  if (amount > 0) return changed;
  assertValid(dose.outcome !== 'taken', 'takenCannotBeSkip');
  return { ...changed, ...UNCONFIRMED };
}

/** Within a pause only an intake can be removed, so that the records beneath stay unchanged. */
function removeDose(dose: Dose, { pauses, schedules }: DayRecords, now: Now): Change {
  assertValid(dose.source !== 'pause', 'dayPaused');
  const removedIntakes = [dose.date];
  if (findCoveringPeriod(pauses, dose.date)) return { removedIntakes };
  return { removedIntakes, ...clearDays([dose], schedules, now) };
}

function editDayNotes(edit: DoseEdit, records: DayRecords, context: RecordContext): Change {
  const { original, targetDateDose } = resolveEditedDays(edit, records);
  const { notes } = records;
  if (original && isNoteDayAmbiguous(edit, original) && !edit.movesNote) {
    return setDayNote(notes, original.date, edit.note, context);
  }
  return mergeChanges([
    original && original.date !== edit.date ? setDayNote(notes, original.date, null, context) : {},
    setDayNote(notes, edit.date, appendText(targetDateDose?.note ?? null, edit.note), context),
  ]);
}

export function editDose(
  edit: DoseEdit,
  records: DayRecords,
  context: RuleContext & ClockContext,
): Change {
  const { original, targetDateDose } = resolveEditedDays(edit, records);
  const { profile, now } = context;
  const { date, planned } = edit;
  const isMove = original !== undefined && original.date !== date;
  const changes = [editDayNotes(edit, records, context)];
  const movesDose = isMove && hasDose(original);
  if (!planned && !movesDose) {
    assertValid(original || edit.note !== null, 'amountMissing');
    return mergeChanges(changes);
  }

  if (original && isIntakeMove(edit, records)) {
    if (planned?.amount) assertValidTakenAmount(planned, profile);
    const move = { from: original.date, to: date, taken: planned };
    return mergeChanges([...changes, moveIntake(move, records, context)]);
  }
  const amountMeaning = isAmountAmbiguous(edit, original) ? edit.amountMeaning : 'both';
  assertValid(amountMeaning, 'questionUnanswered');
  if (planned && amountMeaning === 'intake') {
    return mergeChanges([...changes, recordTakenAmount(date, original, planned, edit, context)]);
  }

  if (movesDose) {
    assertValid(original.outcome === 'unconfirmed' || date <= now.day, 'futureDay');
    assertValid(!original.takenAt || getInstantDay(original.takenAt) >= date, 'timeBeforeDose');
    changes.push(removeDose(original, records, now));
  }
  // Replacing a Taken dose would invite taking that day's dose again.
  assertValid(targetDateDose?.outcome !== 'taken', 'dayAlreadyTaken');

  const base = original && hasDose(original) ? original : createDose(date, profile, null, context);
  let dose = updateDose(base, { date, scheduleId: null }, now);
  if (planned) dose = setPlannedAmount(dose, planned, context);
  const keptIntake = amountMeaning === 'plan' && getActualQuantity(base);
  if (keptIntake) dose = { ...dose, ...toTakenAmountFields(dose, keptIntake) };
  // A pause would hide the override, so the saved amount would not apply.
  assertValid(!isDue(dose) || !findCoveringPeriod(records.pauses, date), 'dayPaused');
  if (edit.wasTaken && entersPastDose(edit, original, now.day)) dose.outcome = 'taken';
  const intakes = dose.outcome === 'unconfirmed' ? [] : [toIntake(dose)];
  return mergeChanges([
    ...changes,
    { removedIntakes: [date], intakes, overrides: [toOverride(dose)] },
  ]);
}

/** Removes the dose of `day` and keeps its note. On a day with no dose, it removes the note. */
export function deleteDay(day: Day, records: DayRecords, context: RecordContext): Change {
  const dose = resolveDay(records, day);
  return dose && hasDose(dose)
    ? removeDose(dose, records, context.now)
    : setDayNote(records.notes, day, null, context);
}
