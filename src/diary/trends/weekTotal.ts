import { isComparable } from '../amounts/amount';
import type { Dose, Quantity } from '../model';
import { getActualQuantity, hasDose, isDue } from '../plan/dose';
import { DAYS_PER_WEEK } from '../plan/schedule';
import { addDays, type Day, listDays } from '../time/day';

export const listWeekBefore = (day: Day): Day[] =>
  listDays({ from: addDays(day, -DAYS_PER_WEEK), to: addDays(day, -1) });

type QuantityGroup = [Quantity, ...Quantity[]];

export type WeekTotal = {
  /** The amounts of the days that are no longer due, in groups that can each be summed. */
  groups: QuantityGroup[];
  unconfirmedDayCount: number;
  emptyDayCount: number;
};

/** `doses` lie within one week. */
export function computeWeekTotal(doses: readonly (Dose | undefined)[]): WeekTotal {
  const recordedDoses = doses.filter((dose): dose is Dose => hasDose(dose));
  const settledDoses = recordedDoses.filter((dose) => !isDue(dose));
  const groups: QuantityGroup[] = [];
  for (const dose of settledDoses) {
    const quantity = dose.outcome === 'taken' && getActualQuantity(dose);
    if (!quantity) continue;
    const group = groups.find(([first]) => isComparable(first, quantity));
    if (group) group.push(quantity);
    else groups.push([quantity]);
  }
  const lastDose = settledDoses.at(-1);
  return {
    // A week of Skips has a total of 0, unlike a week with nothing confirmed.
    groups: groups.length === 0 && lastDose ? [[{ ...lastDose, amount: 0 }]] : groups,
    unconfirmedDayCount: recordedDoses.length - settledDoses.length,
    emptyDayCount: DAYS_PER_WEEK - recordedDoses.length,
  };
}
