import { getMedicine, hasSameTablets } from '../amounts/amount';
import { assertValidAmount } from '../amounts/limits';
import type { Change, Dose, Quantity, RuleContext } from '../model';
import { appendText } from '../text';
import type { Day } from '../time/day';
import { dayOfInstant } from '../time/instant';
import { assertValid } from '../validation';
import { hasDose, isComing, newDose, UNCONFIRMED, updated } from './dose';

export type DoseEdit = {
  /** The day of the record being edited, or null for a new one. */
  from: Day | null;
  date: Day;
  /** Null leaves the stored amount exactly as it is. */
  planned: Quantity | null;
  note: string | null;
  /** The answer to "was it taken?", for a dose entered on a past day. */
  wasTaken?: boolean;
};

/** The record being edited, and any other that is on the chosen day. */
export type EditedDays = { original: Dose | undefined; targetDateDose: Dose | undefined };

export type DoseQuestion = 'move' | 'changeTaken' | 'replaceOccupant' | 'wasTaken';

function entersPastDose(edit: DoseEdit, original: Dose | undefined, today: Day): boolean {
  const amount = edit.planned?.amount ?? original?.amount;
  const wasDueThere = original?.date === edit.date && !!original.amount;
  const answered = !!original && original.outcome !== 'unconfirmed';
  return edit.date < today && !!amount && !wasDueThere && !answered;
}

/** What to ask before saving, in order. */
export function doseQuestions(edit: DoseEdit, days: EditedDays, today: Day): DoseQuestion[] {
  const { original, targetDateDose } = days;
  const changesDose = edit.planned !== null || (hasDose(original) && edit.from !== edit.date);
  const questions: DoseQuestion[] = [];
  if (hasDose(original) && edit.from !== edit.date) questions.push('move');
  if (changesDose && original?.outcome === 'taken') questions.push('changeTaken');
  if (changesDose && hasDose(targetDateDose)) questions.push('replaceOccupant');
  if (entersPastDose(edit, original, today)) questions.push('wasTaken');
  return questions;
}

function withPlanned(dose: Dose, planned: Quantity, { profile, now }: RuleContext): Dose {
  assertValidAmount(planned, profile);
  assertValid(!isComing(dose, now.day) || hasSameTablets(planned, profile), 'medicineChanged');
  const { amount } = planned;
  const changed = { ...dose, ...getMedicine(planned), amount, scheduleId: null };
  if (dose.takenAmount !== null) {
    assertValid(planned.unit === dose.unit && hasSameTablets(planned, dose), 'medicineChanged');
    return dose.takenAmount === amount ? { ...changed, takenAmount: null } : changed;
  }
  if (amount > 0) return changed;
  assertValid(dose.outcome !== 'taken', 'takenCannotBeSkip');
  return { ...changed, ...UNCONFIRMED };
}

export function editDose(edit: DoseEdit, days: EditedDays, context: RuleContext): Change {
  const { original, targetDateDose } = days;
  const { profile, now } = context;
  const { date, planned } = edit;
  const moves = original !== undefined && original.date !== date;
  assertValid(!moves || original.outcome === 'unconfirmed' || date <= now.day, 'futureDay');
  assertValid(
    !moves || !original.takenAt || dayOfInstant(original.takenAt) >= date,
    'timeBeforeDose',
  );

  const note = appendText(targetDateDose?.note ?? null, edit.note);
  const removedDoses = moves ? [original.date] : [];
  const blank = () => newDose(date, profile, null, context);
  if (!planned && !hasDose(original)) {
    if (original && edit.note === null) return { removedDoses: [original.date] };
    assertValid(edit.note !== null && note !== null, 'amountMissing');
    return {
      removedDoses,
      doses: [updated(targetDateDose ?? original ?? blank(), { date, note }, now)],
    };
  }

  // Replacing a Taken dose would invite taking that day's dose again.
  assertValid(targetDateDose?.outcome !== 'taken', 'dayAlreadyTaken');
  let dose = updated(original ?? blank(), { date, note, ...(moves && { scheduleId: null }) }, now);
  if (planned) dose = withPlanned(dose, planned, context);
  if (edit.wasTaken && entersPastDose(edit, original, now.day)) dose.outcome = 'taken';
  return { removedDoses, doses: [dose] };
}
