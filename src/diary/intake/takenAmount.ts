import { getMagnitude, getMedicine, isComparable } from '../amounts/amount';
import { getLimits, type Limits, MAX_AMOUNTS, type OwnLimits } from '../amounts/limits';
import { convertAmount } from '../amounts/shownAmount';
import type { Change, Dose, Medicine, Quantity, RuleContext } from '../model';
import { createDose, getActualQuantity, listIntakeTimes, toIntake, updateDose } from '../plan/dose';
import { type Day, daysBetween } from '../time/day';
import type { ClockContext } from '../time/zoneChange';
import { assertSupportedDay, assertValid } from '../validation';
import { isConfirmableDay } from './confirming';
import { resolveStatedTime, type StatedTime, toTimeFields } from './intakeTimes';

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
  const takenAmount = convertAmount(taken, dose);
  if (takenAmount !== null) return { ...getMedicine(dose), amount: dose.amount, takenAmount };
  const amount = convertAmount({ ...getMedicine(dose), amount: dose.amount }, taken);
  assertValid(amount !== null, 'medicineChanged');
  return { ...getMedicine(taken), amount, takenAmount: taken.amount };
}

/** Returns the fields that mark `dose` as taken with the amount `taken`. */
export function toTakenAmountFields(dose: Dose, taken: Quantity): Partial<Dose> {
  const amounts = convertToCommonUnit(dose, taken);
  const takenAmount = amounts.takenAmount === amounts.amount ? null : amounts.takenAmount;
  return { ...amounts, takenAmount, outcome: 'taken' };
}

export function assertValidTakenAmount(taken: Quantity, ownLimits: OwnLimits): void {
  assertValid(Number.isInteger(taken.amount) && taken.amount > 0, 'takenAmountMissing');
  assertValid(taken.amount <= getTakenAmountLimits(taken, ownLimits).highest, 'amountOverLimit');
}

/** True if some of `taken` may have been taken just now, which the double-dose questions must know. */
export function mayBeJustTaken(
  date: Day,
  dose: Dose | undefined,
  taken: Quantity,
  today: Day,
): boolean {
  if (daysBetween(date, today) > 1) return false;
  const recorded = dose?.outcome === 'taken' && getActualQuantity(dose);
  if (!recorded) return date < today;
  return getMagnitude(taken) > getMagnitude(recorded);
}

/** With neither field, a taken dose keeps its times and a past day gets none. */
export type TakenTime = { isJustTaken?: boolean; at?: StatedTime };

/** Marks `date` as taken with the amount `taken`. It keeps what was planned, and earlier times. */
export function recordTakenAmount(
  date: Day,
  existing: Dose | undefined,
  taken: Quantity,
  { isJustTaken, at }: TakenTime,
  context: RuleContext & ClockContext,
): Change {
  const { now, profile } = context;
  const wasTaken = existing?.outcome === 'taken';
  assertValid(wasTaken || isConfirmableDay(date, context), 'futureDay');
  assertSupportedDay(date, now.day);
  assertValidTakenAmount(taken, profile);

  const dose = existing ?? createDose(date, taken, null, context);
  const times = listIntakeTimes(dose);
  if (at) times.push(resolveStatedTime(date, at, context));
  else if (isJustTaken || (!wasTaken && date >= now.day)) times.push(now.instant);
  const late = wasTaken ? dose.late : times.length > 0 && date < now.day;
  const fields = { ...toTakenAmountFields(dose, taken), ...toTimeFields(times), late };
  return { intakes: [toIntake(updateDose(dose, fields, now))] };
}
