import { getMedicine, getMilligrams, isSameQuantity } from '../amounts/amount';
import type { Dose, PillBoxDay, TabletPart } from '../model';
import { getPlannedQuantity } from '../plan/dose';
import type { Day } from '../time/day';
import { findShownTablets, getPartsKey, sumPartsMg, type TabletContext } from './dayTablets';

export const PILL_BOX_DAY_COUNTS = [7, 14] as const;

/** What belongs in the compartment of `date`. Null for an answered day, which needs none. */
export function buildPillBoxDay(
  date: Day,
  dose: Dose | undefined,
  context: TabletContext,
): PillBoxDay | null {
  if (dose && dose.outcome !== 'unconfirmed') return null;
  const quantity = dose && getPlannedQuantity(dose);
  if (!dose || !quantity) return { ...getMedicine(context.profile), date, amount: 0, parts: [] };
  return { ...quantity, date, parts: findShownTablets(dose, context) };
}

/** The tablets of each strength in `days`, strongest first. Null if a day's tablets are not known. */
export function sumTablets(days: readonly PillBoxDay[]): TabletPart[] | null {
  const countsByStrength = new Map<number | null, number>();
  for (const { parts } of days) {
    if (!parts) return null;
    for (const { strength, count } of parts) {
      countsByStrength.set(strength, (countsByStrength.get(strength) ?? 0) + count);
    }
  }
  return [...countsByStrength]
    .map(([strength, count]) => ({ strength, count }))
    .sort((a, b) => (b.strength ?? 0) - (a.strength ?? 0));
}

function hasSameContents(filled: PillBoxDay, planned: PillBoxDay): boolean {
  if (!isSameQuantity(filled, planned)) return false;
  if (planned.amount === 0) return true;
  if (filled.drug !== planned.drug) return false;
  if (!filled.parts) return true;
  if (planned.parts) return getPartsKey(filled.parts) === getPartsKey(planned.parts);
  const plannedMg = getMilligrams(planned.amount, planned);
  return plannedMg === null || sumPartsMg(filled.parts) === plannedMg;
}

export type PillBoxMismatch = { filled: PillBoxDay; planned: PillBoxDay };

/** The days still to take whose compartment was filled with something else than is planned now. */
export function listPillBoxMismatches(
  filledDays: readonly PillBoxDay[],
  resolveDay: (day: Day) => Dose | undefined,
  context: TabletContext,
): PillBoxMismatch[] {
  return filledDays.flatMap((filled) => {
    const planned = buildPillBoxDay(filled.date, resolveDay(filled.date), context);
    return planned && !hasSameContents(filled, planned) ? { filled, planned } : [];
  });
}
