import { isComparable, medicineOf } from './amount';
import type { Day } from './day';
import { newDose, updated } from './dose';
import { type Limits, limitsFor, MAX_AMOUNTS, type OwnLimits } from './limits';
import type { Change, Dose, Medicine, Quantity, RuleContext } from './model';
import { refuseFarDay, refuseUnless } from './refusal';
import { amountIn } from './shownAmount';

/** Twice the limit for planning, so that a doubled dose can always be recorded. */
export function getTakenAmountLimits(medicine: Medicine, ownLimits: OwnLimits): Limits {
  const { highest, step } = limitsFor(medicine, ownLimits);
  return { highest: Math.min(2 * highest, MAX_AMOUNTS[medicine.unit]), step };
}

/** A dose stores both amounts in one unit: its own if `taken` converts exactly, else that of `taken`. */
function convertToCommonUnit(dose: Dose, taken: Quantity) {
  if (!dose.amount) return { ...medicineOf(taken), amount: dose.amount, takenAmount: taken.amount };
  refuseUnless(isComparable(dose, taken), 'medicineChanged');
  const takenAmount = amountIn(taken, dose);
  if (takenAmount !== null) return { ...medicineOf(dose), amount: dose.amount, takenAmount };
  const amount = amountIn({ ...medicineOf(dose), amount: dose.amount }, taken);
  refuseUnless(amount !== null, 'medicineChanged');
  return { ...medicineOf(taken), amount, takenAmount: taken.amount };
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
  refuseUnless(date <= now.day, 'futureDay');
  refuseFarDay(date, now.day);
  refuseUnless(Number.isInteger(taken.amount) && taken.amount > 0, 'takenAmountMissing');
  refuseUnless(taken.amount <= getTakenAmountLimits(taken, profile).highest, 'amountOverLimit');

  const dose = existing ?? newDose(date, taken, null, context);
  const amounts = convertToCommonUnit(dose, taken);
  const takenAmount = amounts.takenAmount === amounts.amount ? null : amounts.takenAmount;
  // Unless `isJustTaken`, a taken dose keeps its time and a past day gets none.
  const isTakenNow = isJustTaken || (dose.outcome !== 'taken' && date === now.day);
  const time = isTakenNow && { takenAt: now.instant, late: date < now.day };
  return { doses: [updated(dose, { ...amounts, ...time, takenAmount, outcome: 'taken' }, now)] };
}
