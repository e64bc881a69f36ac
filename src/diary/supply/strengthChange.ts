import { getLimits } from '../amounts/limits';
import type {
  Change,
  DayRecords,
  ListedStrength,
  Medicine,
  Profile,
  RuleContext,
  SupplyRecords,
  TabletPart,
} from '../model';
import { validateProfile } from '../profile';
import type { Day } from '../time/day';
import { assertValid } from '../validation';
import { endCombinations, isCurrentCombination } from './combinations';
import { convertPlanToMg } from './convertToMg';
import { hasSeveralStrengths, hasStrength, listStrengths } from './strengths';

const usesStrength = (parts: readonly TabletPart[], strength: number | null) =>
  parts.some((part) => part.strength === strength);

export function hasTabletsOfUnknownStrength(records: DayRecords & SupplyRecords): boolean {
  const { intakes, overrides, schedules, stockEntries } = records;
  const doses = [...intakes, ...overrides.filter(({ amount }) => amount), ...schedules];
  const tabletRecords = [...doses.filter(({ unit }) => unit === 'tablet'), ...stockEntries];
  return tabletRecords.some(({ strength }) => strength === null);
}

/** With a second strength, a count of tablets is ambiguous, so the unit and the plan move to mg. */
export function addStrength(
  added: ListedStrength,
  records: DayRecords,
  { profile, now }: RuleContext,
): Change {
  const strengths = [...listStrengths(profile), added].sort((a, b) => a.strength - b.strength);
  const listingProfile = { ...profile, strengths, strength: profile.strength ?? added.strength };
  if (strengths.length === 1) return { profile: validateProfile(listingProfile) };
  return {
    ...convertPlanToMg(records, now.day),
    profile: validateProfile({ ...listingProfile, unit: 'mg' }),
  };
}

export function setTabletColour(edited: ListedStrength, profile: Profile): Change {
  assertValid(hasStrength(profile, edited.strength), 'medicineChanged');
  const strengths = listStrengths(profile).map((listed) =>
    listed.strength === edited.strength ? edited : listed,
  );
  return { profile: validateProfile({ ...profile, strengths }) };
}

/** Ends the combinations that use `strength` before `firstDay`, and removes its stock. Doses stay. */
export function removeStrength(
  strength: number,
  { combinations, stockEntries, firstDay }: SupplyRecords & { firstDay: Day },
  { profile, now }: RuleContext,
): Change {
  const strengths = profile.strengths.filter((listed) => listed.strength !== strength);
  const [lowest] = strengths;
  assertValid(lowest && hasStrength(profile, strength), 'medicineChanged');
  const replacedFields = strength === profile.strength && {
    strength: lowest.strength,
    medicineChangedAt: now.instant,
    // `highestTablets` counted tablets of the removed strength.
    highestTablets: null,
    highestMg: profile.highestTablets ? getLimits(profile, profile).highest : profile.highestMg,
  };
  return {
    profile: validateProfile({ ...profile, ...replacedFields, strengths }),
    ...endCombinations(
      combinations.filter(({ parts }) => usesStrength(parts, strength)),
      firstDay,
      now.day,
    ),
    removedStockEntries: stockEntries
      .filter((entry) => entry.strength === strength)
      .map(({ id }) => id),
  };
}

/** The profile's `strengths` after a change of medicine, and the change to the supply records. */
type SupplyUpdate = { strengths: ListedStrength[]; change: Change };

/** Other tablets start with no colours, combinations or stock. The pill box still holds the old ones. */
export function switchSupply(
  next: Medicine,
  supply: SupplyRecords,
  profile: Profile,
): SupplyUpdate {
  if (next.drug === profile.drug && next.strength === profile.strength) {
    return { strengths: profile.strengths, change: {} };
  }
  const removedCombinations = supply.combinations.map(({ id }) => id);
  const removedStockEntries = supply.stockEntries.map(({ id }) => id);
  return { strengths: [], change: { removedCombinations, removedStockEntries } };
}

/**
 * After a correction the tablets are the same ones, so their colour, stock and pill box stay.
 * A combination that used a wrong strength no longer adds up, and is removed.
 */
export function correctSupply(
  next: Medicine,
  supply: SupplyRecords,
  profile: Profile,
): SupplyUpdate {
  const { drug, strength } = next;
  const correctStrength = <Item extends { strength: number | null }>(item: Item): Item =>
    item.strength === profile.strength ? { ...item, strength } : item;
  const pillBoxDays = supply.pillBoxDays
    .filter((day) => day.drug === profile.drug)
    .map((day) => ({
      ...correctStrength(day),
      drug,
      parts: day.parts?.map(correctStrength) ?? null,
    }));

  if (strength === profile.strength)
    return { strengths: profile.strengths, change: { pillBoxDays } };
  if (hasSeveralStrengths(profile)) return switchSupply(next, supply, profile);
  return {
    strengths: strength === null ? [] : profile.strengths.map(correctStrength),
    change: {
      pillBoxDays,
      stockEntries: supply.stockEntries.map(correctStrength),
      removedCombinations: supply.combinations
        .filter(({ parts }) => usesStrength(parts, profile.strength))
        .map(({ id }) => id),
    },
  };
}

/** What `change` takes away, for the patient to confirm. */
export function listSupplyLosses(change: Change, supply: SupplyRecords) {
  const endedIds = new Set([
    ...(change.removedCombinations ?? []),
    ...(change.combinations ?? []).map(({ id }) => id),
  ]);
  return {
    combinations: supply.combinations.filter(
      (combination) => isCurrentCombination(combination) && endedIds.has(combination.id),
    ),
    removesStock: !!change.removedStockEntries?.length,
  };
}

export type SupplyLosses = ReturnType<typeof listSupplyLosses>;
