import { AMOUNT_SCALE, getMilligrams, toExactAmount } from '../amounts/amount';
import { convertAmount, showDose } from '../amounts/shownAmount';
import type { Combination, CombinationPart, Dose, Profile, Quantity, TabletPart } from '../model';
import { getActualQuantity, isUpcoming } from '../plan/dose';
import { isSameSubstance } from '../tablets/drugs';
import type { Day } from '../time/day';
import { getInstantDay } from '../time/instant';
import { reachesDay } from '../time/period';
import { hasStrength } from './strengths';

/** `combinations` is sorted by `startDate`, and holds all that reach the days in question. */
export type TabletContext = { profile: Profile; combinations: readonly Combination[]; today: Day };

/** In plain milligrams. The products are summed as integers, so the result is exact. */
export const sumPartsMg = (parts: readonly TabletPart[]): number =>
  parts.reduce((sum, { strength, count }) => sum + (strength ?? 0) * count, 0) / AMOUNT_SCALE ** 2;

export const getPartsKey = (parts: readonly TabletPart[]): string =>
  parts
    .map(({ strength, count }) => `${count}x${strength}`)
    .sort()
    .join();

/** The stored mg under which a combination for `quantity` is kept. Null if it can have none. */
export function getCombinationAmount(quantity: Quantity | null, profile: Profile): number | null {
  if (!quantity?.amount || !isSameSubstance(quantity.drug, profile.drug)) return null;
  const mg = getMilligrams(quantity.amount, quantity);
  return mg === null ? null : toExactAmount(mg);
}

/** True if `dose` was entered as a count of tablets that the patient had on its day. */
function isInOwnTablets(dose: Dose, { profile, today }: TabletContext): boolean {
  if (dose.unit !== 'tablet' || !isSameSubstance(dose.drug, profile.drug)) return false;
  if (hasStrength(profile, dose.strength)) return true;
  const { medicineChangedAt } = profile;
  if (medicineChangedAt === null || isUpcoming(dose, today)) return false;
  return dose.date <= getInstantDay(medicineChangedAt);
}

function findCombination(dose: Dose, context: TabletContext): Combination | undefined {
  const amount = getCombinationAmount(getActualQuantity(dose), context.profile);
  const versions = context.combinations.filter((combination) => combination.amount === amount);
  // The dates are ignored here, so that a clock that goes back cannot revive a former combination.
  if (isUpcoming(dose, context.today)) return versions.find(({ endDate }) => endDate === null);
  const version = versions.find((combination) => reachesDay(combination, dose.date));
  // A combination also answers for the days before it that had no tablets of their own.
  return version && version.startDate > dose.date && isInOwnTablets(dose, context)
    ? undefined
    : version;
}

/** The patient's combination for a dose that reads in mg. Null if there is none. */
export function findShownCombination(dose: Dose, context: TabletContext): CombinationPart[] | null {
  const combination = findCombination(dose, context);
  if (!combination) return null;
  return showDose(dose, context.profile, context.today)?.unit === 'mg' ? combination.parts : null;
}

/** The amount to offer a combination for, if `dose` reads in mg and has none. */
export function findAmountWithoutCombination(dose: Dose, context: TabletContext): number | null {
  const { profile, today } = context;
  if (showDose(dose, profile, today)?.unit !== 'mg' || findCombination(dose, context)) return null;
  const amount = getCombinationAmount(getActualQuantity(dose), profile);
  // A dose that was taken as a count of tablets keeps that count, whatever is entered now.
  return isUpcoming(dose, today) || !isInOwnTablets(dose, context) ? amount : null;
}

/** The tablets that the screens name for `dose`: its combination or its count. Null for mg alone. */
export function findShownTablets(dose: Dose, context: TabletContext): TabletPart[] | null {
  const { profile } = context;
  const quantity = getActualQuantity(dose);
  if (!quantity?.amount) return [];
  const combination = findCombination(dose, context);
  if (combination) return combination.parts;
  if (dose.strength !== profile.strength || !isSameSubstance(dose.drug, profile.drug)) return null;
  const count = profile.unit === 'tablet' ? convertAmount(quantity, profile) : null;
  return count === null ? null : [{ strength: dose.strength, count }];
}

/** The tablets that `dose` takes from stock. Null if the patient has not said which they are. */
export function findUsedTablets(dose: Dose, context: TabletContext): TabletPart[] | null {
  const shownTablets = findShownTablets(dose, context);
  if (shownTablets || !isInOwnTablets(dose, context)) return shownTablets;
  return [{ strength: dose.strength, count: dose.takenAmount ?? dose.amount ?? 0 }];
}
