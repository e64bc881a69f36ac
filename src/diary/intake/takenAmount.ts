import { getMedicine, isComparable } from '../amounts/amount';
import { getLimits, type Limits, MAX_AMOUNTS, type OwnLimits } from '../amounts/limits';
import { amountIn } from '../amounts/shownAmount';
import type { Change, Dose, Medicine, Quantity, RuleContext } from '../model';
import { createDose, toIntake, updateDose } from '../plan/dose';
import type { Day } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';

/** Twice the limit for planning, so that a doubled dose can always be recorded. */
export function getTakenAmountLimits(medicine: Medicine, ownLimits: OwnLimits): Limits {
  const { highest, step } = getLimits(medicine, ownLimits);
  return { highest: Math.min(2 * highest, MAX_AMOUNTS[medicine.unit]), step };
}

/** A dose stores both amounts in one unit: its own if `taken` converts exactly, else that of `taken`. */
function convertToCommonUnit(dose: Dose, taken: Quantity) {
  if (!dose.amount)
    return { ...getMedicine(taken), amount: dose.amount, takenAmount: taken.amount };
  assertValid(isComparable(dose, taken), 'medicineChanged');
  const takenAmount = amountIn(taken, dose);
  if (takenAmount !== null) return { ...getMedicine(dose), amount: dose.amount, takenAmount };
  const amount = amountIn({ ...getMedicine(dose), amount: dose.amount }, taken);
  assertValid(amount !== null, 'medicineChanged');
  return { ...getMedicine(taken), amount, takenAmount: taken.amount };
}

/** Marks `date` as taken with the amount `taken`, and keeps what was planned. */
export function recordTakenAmount(
  date: Day,
  existing: Dose | undefined,
  taken: Quantity,
  isJustTaken: boolean,
  context: RuleContext,
): Change {
  const { now, profile } = context;
  assertValid(date <= now.day, 'futureDay');
  assertSupportedDay(date, now.day);
  assertValid(Number.isInteger(taken.amount) && taken.amount > 0, 'takenAmountMissing');
  assertValid(taken.amount <= getTakenAmountLimits(taken, profile).highest, 'amountOverLimit');

  const dose = existing ?? createDose(date, taken, null, context);
  const amounts = convertToCommonUnit(dose, taken);
  const takenAmount = amounts.takenAmount === amounts.amount ? null : amounts.takenAmount;
  // Unless `isJustTaken`, a taken dose keeps its time and a past day gets none.
  const isTakenNow = isJustTaken || (dose.outcome !== 'taken' && date === now.day);
  const time = isTakenNow && { takenAt: now.instant, late: date < now.day };
  const takenDose = updateDose(dose, { ...amounts, ...time, takenAmount, outcome: 'taken' }, now);
  return { intakes: [toIntake(takenDose)] };
}
