import { AMOUNT_SCALE, QUARTER_TABLET } from '../amounts/amount';
import { MAX_AMOUNTS } from '../amounts/limits';
import { showQuantity } from '../amounts/shownAmount';
import { mergeChanges } from '../change';
import type { Change, Combination, DayRecords, Profile, RuleContext } from '../model';
import { getPlannedQuantity } from '../plan/dose';
import { listCycleQuantities } from '../plan/schedule';
import { addDays, type Day } from '../time/day';
import { getInstantDay } from '../time/instant';
import { reachesDay } from '../time/period';
import { assertValid } from '../validation';
import { getCombinationAmount, getPartsKey, sumPartsMg } from './dayTablets';
import { hasStrength, listStrengths } from './strengths';

export type CombinationEdit = Pick<Combination, 'amount' | 'parts'>;

export const isCurrentCombination = ({ endDate }: Combination): boolean => endDate === null;

/** True if `parts` are quarter-tablet counts of distinct strengths that add up to `amount` exactly. */
export function isValidCombination({ amount, parts }: CombinationEdit): boolean {
  const isValidCount = (count: number) =>
    count > 0 && count <= MAX_AMOUNTS.tablet && count % QUARTER_TABLET === 0;
  return (
    parts.length > 0 &&
    parts.every(({ count }) => isValidCount(count)) &&
    new Set(parts.map(({ strength }) => strength)).size === parts.length &&
    sumPartsMg(parts) === amount / AMOUNT_SCALE
  );
}

/** Ends `combinations` before `firstDay`, so that earlier days keep them. */
export function endCombinations(
  combinations: readonly Combination[],
  firstDay: Day,
  today: Day,
): Change {
  // One that was entered today, with no dose taken since, is a slip that is being corrected.
  const isUnused = ({ startDate, createdAt }: Combination) =>
    startDate > firstDay || (startDate === firstDay && getInstantDay(createdAt) >= today);
  const affected = combinations.filter((combination) => reachesDay(combination, firstDay));
  return {
    removedCombinations: affected.filter(isUnused).map(({ id }) => id),
    combinations: affected
      .filter((combination) => !isUnused(combination))
      .map((combination) => ({ ...combination, endDate: addDays(firstDay, -1) })),
  };
}

/** `versions` are the stored combinations of `edit.amount`. */
export function editCombination(
  edit: CombinationEdit,
  { versions, firstDay }: { versions: readonly Combination[]; firstDay: Day },
  { profile, now, newId }: RuleContext,
): Change {
  const { amount } = edit;
  const parts = edit.parts
    .filter(({ count }) => count !== 0)
    .sort((a, b) => b.strength - a.strength);
  assertValid(
    parts.every(({ strength }) => hasStrength(profile, strength)),
    'medicineChanged',
  );
  assertValid(isValidCombination({ amount, parts }), 'combinationMismatch');
  const current = versions.find(isCurrentCombination);
  if (current && getPartsKey(current.parts) === getPartsKey(parts)) return {};

  const period = { startDate: firstDay, endDate: null };
  return mergeChanges([
    endCombinations(versions, firstDay, now.day),
    {
      combinations: [{ id: newId(), amount, parts, ...period, createdAt: now.instant }],
      // Today offers combinations for other amounts only once `strengths` is filled.
      profile: { ...profile, strengths: listStrengths(profile) },
    },
  ]);
}

/** The planned amounts from `today` on that read in mg, and so can have a combination. */
export function listPlannedMgAmounts(records: DayRecords, profile: Profile, today: Day): number[] {
  const scheduled = records.schedules
    .filter((schedule) => reachesDay(schedule, today))
    .flatMap(listCycleQuantities);
  const entered = records.overrides
    .filter(({ date }) => date >= today)
    .flatMap((override) => getPlannedQuantity(override) ?? []);
  return [...scheduled, ...entered]
    .filter((quantity) => showQuantity(quantity, profile).unit === 'mg')
    .flatMap((quantity) => getCombinationAmount(quantity, profile) ?? []);
}
